import { ANSWERS } from '../support/builders/surveys';
import { deliverCommand } from './delivery';
import {
  createAdvertClaim,
  createBoxOpening,
  createCheckIn,
  createExchange,
  createPayment,
  createPlaybackStart,
  createStepReport,
  createSurveySubmission,
} from './memberCommands';
import { DAY_MS, filterRows, getRemainingPoints, getToday, JAPAN_OFFSET_MS } from './model';
import {
  createAdjustment,
  createEventCredit,
  createEventFileCredit,
  createPurchaseCredit,
  createRefund,
  createReversal,
} from './operatorCommands';
import { ADVERT_DURATION_MS, setTime } from './town';

const BUSY_MEMBER_COUNT = 3;
const RECENT_ROW_COUNT = 4;

/** A few busy members get half of the operations, so that they reach the daily limits. */
export function pickPhone({ random, phones }) {
  return random.pickItem(random.drawInt(0, 1) ? phones : phones.slice(0, BUSY_MEMBER_COUNT));
}

/** Mostly within `limit`, and often exactly at it or 1 above. */
function pickAmount(random, limit) {
  const drawWithin = () => random.drawInt(0, limit);
  return Math.max(1, random.pickItem([drawWithin(), drawWithin(), drawWithin(), limit, limit + 1]));
}

/** One of the member's latest rows, or of anyone's if the member has none. */
function pickRecentRow({ model, random }, phone, types) {
  const rows = model.rows.filter((row) => types.includes(row.type));
  const memberRows = filterRows(rows, { memberId: phone.uid });
  return random.pickItem((memberRows.length > 0 ? memberRows : rows).slice(-RECENT_ROW_COUNT));
}

function getShopOperator({ shops }, row) {
  return shops.find((shop) => shop.id === row.shopId).operator;
}

async function watchAdvert(simulation, phone, quest) {
  const { model, random } = simulation;
  if (quest === 'health') {
    const secondsToday = Math.floor(((model.nowMs + JAPAN_OFFSET_MS) % DAY_MS) / 1000);
    const steps = Math.min(random.drawInt(0, 12_000), secondsToday);
    await deliverCommand(simulation, createStepReport(phone, getToday(model), steps));
  }
  const { advertPlaybackId } = await deliverCommand(simulation, createPlaybackStart(phone, quest));
  if (!advertPlaybackId) return undefined;
  await setTime(simulation, model.nowMs + ADVERT_DURATION_MS);
  return createAdvertClaim(phone, quest, advertPlaybackId);
}

/** `generate` returns a command, or undefined when none is possible now. */
const MEMBER_OPERATIONS = {
  payment: {
    weight: 8,
    generate: ({ model, random, shops }, phone) =>
      createPayment(
        phone,
        random.pickItem(shops),
        pickAmount(random, model.members[phone.uid].points),
      ),
  },
  exchange: {
    weight: 4,
    generate: ({ random, limitedItem, unlimitedItems }, phone) =>
      createExchange(phone, random.pickItem([limitedItem, ...unlimitedItems])),
  },
  boxOpening: { weight: 5, generate: (_simulation, phone) => createBoxOpening(phone) },
  checkIn: {
    weight: 3,
    generate: ({ random, spots }, phone) => createCheckIn(phone, random.pickItem(spots)),
  },
  survey: {
    weight: 2,
    generate: ({ survey }, phone) => createSurveySubmission(phone, survey, ANSWERS),
  },
  video: { weight: 3, generate: (simulation, phone) => watchAdvert(simulation, phone, 'video') },
  health: { weight: 3, generate: (simulation, phone) => watchAdvert(simulation, phone, 'health') },
};

const OPERATOR_OPERATIONS = {
  purchaseCredit: {
    weight: 8,
    generate({ random, shops }, phone) {
      const purchaseYen = random.pickItem([99, 100, 50_099, 50_100, ...Array(12).fill(null)]);
      const shop = random.pickItem(shops);
      return createPurchaseCredit(phone, shop, purchaseYen ?? random.drawInt(100, 40_000));
    },
  },
  eventCredit: {
    weight: 2,
    generate: ({ townOperator, event }, phone) => createEventCredit(townOperator, phone, event),
  },
  refund: {
    weight: 3,
    generate(simulation, phone) {
      const payment = pickRecentRow(simulation, phone, ['payment']);
      if (!payment) return undefined;
      const amount = pickAmount(
        simulation.random,
        getRemainingPoints(simulation.model.rows, payment),
      );
      return createRefund(getShopOperator(simulation, payment), payment, amount);
    },
  },
  reversal: {
    weight: 2,
    generate(simulation, phone) {
      const credit = pickRecentRow(simulation, phone, ['purchase_earn']);
      return credit && createReversal(getShopOperator(simulation, credit), credit);
    },
  },
  adjustment: {
    weight: 2,
    generate(simulation, phone) {
      const credit = pickRecentRow(simulation, phone, ['purchase_earn', 'event_earn']);
      if (!credit) return undefined;
      const amount = pickAmount(
        simulation.random,
        getRemainingPoints(simulation.model.rows, credit),
      );
      return createAdjustment(simulation.townOperator, credit, amount);
    },
  },
};

const FILE_OPERATION = {
  weight: 1,
  generate({ random, phones, townOperator, event }, phone) {
    const members = new Set([phone, random.pickItem(phones), random.pickItem(phones)]);
    return createEventFileCredit(townOperator, [...members], event);
  },
};

const OPERATIONS_BY_SCOPE = {
  member: MEMBER_OPERATIONS,
  operator: OPERATOR_OPERATIONS,
  // A file is left out, because its lines commit one by one.
  atomic: { ...MEMBER_OPERATIONS, ...OPERATOR_OPERATIONS },
  all: { ...MEMBER_OPERATIONS, ...OPERATOR_OPERATIONS, eventFile: FILE_OPERATION },
};

/** Ends, because every scope has an operation that is always possible. */
export async function generateCommand(simulation, phone, scope = 'all') {
  const operations = OPERATIONS_BY_SCOPE[scope];
  const { generate } = operations[simulation.random.pickWeightedKey(operations)];
  return (await generate(simulation, phone)) ?? generateCommand(simulation, phone, scope);
}
