import { signInWithCustomToken, signInWithPassword } from '@dev/client/auth';
import { updateStandInState } from '@dev/client/control';
import { startMemberSession } from '@dev/client/members';
import { enableTwoStep } from '@dev/client/sms';

import { requestCode, verifyCode } from '../support/builders/account';
import { createExchangeItem } from '../support/builders/exchange';
import { createMember } from '../support/builders/members';
import { registerDevice } from '../support/builders/notices';
import { createShopOperator, getTownOperator } from '../support/builders/operators';
import { createAdvert, createSpot, setPrizes } from '../support/builders/quests';
import { createSurvey, getSurvey } from '../support/builders/surveys';
import { createEvent, createShop, updateSettings } from '../support/builders/town';
import { createMemberModel, getToday, PRIZE_POINTS_BY_DRAW, SETTINGS } from './model';

const MEMBER_COUNT = 40;
const SHOP_COUNT = 4;
const SPOT_COUNT = 3;
const TWO_STEP_INTERVAL = 3;

/** A transaction that Firestore retries draws again, and must get the same integer. */
const DRAW_REPEAT_COUNT = 20;

export const ADVERT_DURATION_MS = 15_000;

/** Sets the clock and the next lottery draw, on the server and in the model. */
export async function setTime({ model, random }, nowMs) {
  model.nowMs = nowMs;
  model.lotteryDraw = random.drawInt(0, PRIZE_POINTS_BY_DRAW.length - 1);
  await updateStandInState({
    frozenTime: new Date(nowMs).toISOString(),
    nextRandomInts: Array(DRAW_REPEAT_COUNT).fill(model.lotteryDraw),
  });
}

async function activatePhone(simulation, signedInMember) {
  const phone = { ...signedInMember, sessionId: crypto.randomUUID() };
  simulation.model.members[phone.uid].sessionId = phone.sessionId;
  simulation.phones[phone.index] = phone;
  await registerDevice(phone);
  return phone;
}

/** Puts a new member at `index` of the active phones. */
export async function addMember(simulation, index) {
  const member = { ...(await createMember()), index, hasTwoStep: index % TWO_STEP_INTERVAL === 0 };
  const memberCount = Object.keys(simulation.model.members).length;
  if (member.hasTwoStep) await enableTwoStep(member, `090${12_340_000 + memberCount}`);
  simulation.model.members[member.uid] = createMemberModel();
  await activatePhone(simulation, member);
}

async function signInWithCode(signIn) {
  const { customToken } = await verifyCode(signIn, 'signIn', await requestCode(signIn, 'signIn'));
  return signInWithCustomToken(customToken);
}

/** Returns the new phone, or the old one if the member has used up their SMS quota. */
export async function movePhone(simulation, phone) {
  const signIn = await signInWithPassword(phone);
  try {
    const { idToken } = await (phone.hasTwoStep ? signInWithCode : startMemberSession)(signIn);
    return await activatePhone(simulation, { ...phone, idToken });
  } catch (error) {
    if (error.reason === 'sms_limit_reached') return phone;
    throw error;
  }
}

export async function addItem(simulation, fields) {
  const item = await createExchangeItem(fields);
  simulation.items.push(item);
  simulation.model.stocks[item.id] = item.stock;
  return item;
}

/** Once a day, so that the once-only rules and the stock keep being reached in a long run. */
export async function publishDailyContent(simulation) {
  const { model, random, phones } = simulation;
  if (simulation.contentDate === getToday(model)) return;
  simulation.contentDate = getToday(model);
  simulation.event = await createEvent({ rewardPoints: random.drawInt(100, 500) });
  const survey = await createSurvey({ rewardPoints: random.drawInt(5, 50) });
  simulation.survey = await getSurvey(phones[0], survey);
  simulation.limitedItem = await addItem(simulation, { kind: 'goods', pricePoints: 80, stock: 3 });
}

export async function setUpTown(simulation) {
  await setTime(simulation, simulation.model.nowMs);
  simulation.townOperator = await getTownOperator();
  await updateSettings(SETTINGS);
  await createAdvert({ durationSeconds: ADVERT_DURATION_MS / 1000 });
  await setPrizes(
    [...new Set(PRIZE_POINTS_BY_DRAW)].map((points) => ({
      points,
      weight: PRIZE_POINTS_BY_DRAW.filter((drawPoints) => drawPoints === points).length,
    })),
  );
  simulation.unlimitedItems = [
    await addItem(simulation, { kind: 'exchange', pricePoints: 150, stock: null }),
    await addItem(simulation, { kind: 'support', pricePoints: 30, stock: null }),
  ];
  for (let index = 0; index < SHOP_COUNT; index++) {
    const shop = await createShop({ name: `Shop ${index}` });
    simulation.shops.push({ ...shop, operator: await createShopOperator(shop) });
  }
  for (let index = 0; index < SPOT_COUNT; index++) simulation.spots.push(await createSpot());
  for (let index = 0; index < MEMBER_COUNT; index++) await addMember(simulation, index);
}
