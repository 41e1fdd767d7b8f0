import { getFunctionsUrl } from '../client/addresses';
import { callAdmin } from '../client/admin';
import { registerOperator, resetClock, resetServer } from '../client/control';
import { signUpMember } from '../client/members';
import { EMULATOR_HOST } from '../emulatorConfig';
import logins from '../logins.json';
import { getDemoShop, setDemoClock, type DemoTown } from './demoTown';
import { seedExchange } from './seedExchange';
import { seedNotices } from './seedNotices';
import { seedPoints } from './seedPoints';
import { seedQuests } from './seedQuests';
import { seedShops } from './seedShops';
import { seedSurveys } from './seedSurveys';
import { DEMO_TOWN_SETTINGS } from './townSettings';

/**
 * Replaces the emulators' data with the demo town, through the admin API and the callables.
 * `clientHost` is the address at which the phone or browser reaches this computer.
 */
export async function seedDemoTown(clientHost = EMULATOR_HOST): Promise<DemoTown> {
  await resetServer();
  await setDemoClock(-45, '09:00');

  const townOperator = await registerOperator(logins.townOperator, 'town');
  await callAdmin(townOperator, 'PATCH', '/v1/settings', DEMO_TOWN_SETTINGS);
  const shops = await seedShops(townOperator);
  const operatedShop = getDemoShop({ shops }, '和菓子 さくら堂');
  await signUpMember(logins.newcomer);
  const town: DemoTown = {
    townOperator,
    shopOperator: await registerOperator(logins.shopOperator, 'shop', [operatedShop.id]),
    member: await signUpMember(logins.member),
    regular: await signUpMember(logins.regular),
    shops,
    mediaUrl: `${getFunctionsUrl(clientHost)}/controlStandIns/media`,
  };

  // History lists rows in the order of writing, so the steps go from older dates to newer ones.
  for (const seed of [seedPoints, seedExchange, seedSurveys, seedQuests, seedNotices]) {
    await seed(town);
    await resetClock();
  }
  return town;
}
