import { deliverCommand } from './delivery';
import { createExchange, createPayment, createResolution } from './memberCommands';
import { filterRows, getIssuedPoints, getToday, SETTINGS } from './model';
import { createPurchaseCredit, createRefund } from './operatorCommands';
import { addItem } from './town';
import { generateCommand } from './workload';

function getHighestBalancePhones({ model, phones }, count) {
  const getPoints = (phone) => model.members[phone.uid].points;
  return phones.toSorted((first, second) => getPoints(second) - getPoints(first)).slice(0, count);
}

/** Each of these payments takes more than half of the balance. */
function createLargePayment({ model, random, shops }, phone) {
  const amount = Math.floor(model.members[phone.uid].points / 2) + 1;
  return createPayment(phone, random.pickItem(shops), amount);
}

/** Issues points until the shop's daily limit allows at most one more of the largest credits. */
async function createCreditsAtShopLimit(simulation) {
  const { model, random, shops } = simulation;
  const { yenPerPoint, maxPointsPerPurchase, maxPointsPerShopDay } = SETTINGS;
  const shop = random.pickItem(shops);
  const getIssuablePoints = () =>
    maxPointsPerShopDay - getIssuedPoints(model.rows, shop.id, getToday(model));
  const phones = getHighestBalancePhones(simulation, 2);
  const createCredit = (phone, points) => createPurchaseCredit(phone, shop, points * yenPerPoint);
  while (getIssuablePoints() > maxPointsPerPurchase) {
    await deliverCommand(simulation, createCredit(phones[0], maxPointsPerPurchase));
  }
  return phones.map((phone) => createCredit(phone, Math.max(1, getIssuablePoints())));
}

/** Each returns the commands to send at once. The run takes them in turn. */
export const RACES = {
  duplicateRace: async (simulation, phone) =>
    Array(2).fill(await generateCommand(simulation, phone, 'atomic')),

  async resolutionRace(simulation, phone) {
    const command = await generateCommand(simulation, phone, 'member');
    const commands = [command, createResolution(phone, command)];
    return simulation.random.drawInt(0, 1) ? commands : commands.toReversed();
  },

  overdraftRace(simulation) {
    const [phone] = getHighestBalancePhones(simulation, 1);
    return [createLargePayment(simulation, phone), createLargePayment(simulation, phone)];
  },

  async lastStockRace(simulation) {
    const item = await addItem(simulation, { kind: 'goods', pricePoints: 10, stock: 1 });
    return getHighestBalancePhones(simulation, 2).map((phone) => createExchange(phone, item));
  },

  shopLimitRace: createCreditsAtShopLimit,

  async refundRace(simulation) {
    const [phone] = getHighestBalancePhones(simulation, 1);
    const { receipt } = await deliverCommand(simulation, createLargePayment(simulation, phone));
    if (!receipt) return [];
    const { transactionNumber, amount } = receipt;
    const [payment] = filterRows(simulation.model.rows, { transactionNumber });
    const createFullRefund = () => createRefund(simulation.townOperator, payment, amount);
    return [createFullRefund(), createFullRefund()];
  },

  mixedRace: async (simulation, phone) => [
    await generateCommand(simulation, phone, 'member'),
    await generateCommand(simulation, phone, 'operator'),
    await generateCommand(simulation, phone, 'atomic'),
  ],
};
