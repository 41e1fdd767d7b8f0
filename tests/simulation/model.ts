// What the specification says the server holds. The model imports nothing from the server or the
// contract, so that a mistake there cannot repeat itself here. It is plain data, so a race can be
// tried on a copy.

export const DAY_MS = 24 * 3_600_000;
export const JAPAN_OFFSET_MS = 9 * 3_600_000;

export const SETTINGS = { yenPerPoint: 100, maxPointsPerPurchase: 500, maxPointsPerShopDay: 2_000 };
export const DAILY_ADVERT_LIMIT = 3;

/** The prize for each integer that the server's random source can return. */
export const PRIZE_POINTS_BY_DRAW = [200, 20, 20, 20, 0, 0, 0, 0];

export function createModel(nowMs) {
  return {
    nowMs,
    lotteryDraw: 0,
    members: {},
    /** Every row that the server must hold, in the order of writing. */
    rows: [],
    /** By idempotency key: `{ status: 'cancelled' }` or `{ status: 'committed', result }`. */
    requests: {},
    /** By item id. Null is unlimited. */
    stocks: {},
  };
}

export function createMemberModel() {
  return {
    points: 0,
    keys: 0,
    sessionId: null,
    isDeleted: false,
    playbackId: null,
    stepsByDate: {},
  };
}

export function getJapanDate(timeMs) {
  return new Date(timeMs + JAPAN_OFFSET_MS).toISOString().slice(0, 10);
}

export function getToday(model) {
  return getJapanDate(model.nowMs);
}

export function appendRow(model, memberId, fields) {
  const row = { memberId, currency: 'points', shopId: null, localDate: getToday(model), ...fields };
  model.members[memberId][row.currency] += row.amount;
  model.rows.push(row);
}

export function filterRows(rows, fields) {
  const entries = Object.entries(fields);
  return rows.filter((row) => entries.every(([name, value]) => row[name] === value));
}

export function sumAmounts(rows) {
  return rows.reduce((sum, row) => sum + row.amount, 0);
}

/** What can still be refunded of a payment, or corrected of a credit. */
export function getRemainingPoints(rows, row) {
  return Math.abs(row.amount + sumAmounts(filterRows(rows, { refId: row.transactionNumber })));
}

/** The purchase points that a shop issued on a day, less the corrections of those credits. */
export function getIssuedPoints(rows, shopId, localDate) {
  const credits = filterRows(rows, { type: 'purchase_earn', shopId, localDate });
  return credits.reduce((sum, credit) => sum + getRemainingPoints(rows, credit), 0);
}

function predictResult(model, command, observed) {
  const member = model.members[command.memberId];
  const record = model.requests[command.idempotencyKey];
  if (command.sessionId) {
    if (member.isDeleted) return { refusal: 'account_deleted' };
    if (member.sessionId !== command.sessionId) return { refusal: 'session_replaced' };
  }
  if (record) return record.result ?? { refusal: 'request_cancelled' };
  if (member?.isDeleted) return { refusal: 'account_deleted' };

  const expected = command.apply(model, observed);
  if (command.idempotencyKey && !expected.refusal) {
    const { wallet, ...result } = observed;
    model.requests[command.idempotencyKey] = { status: 'committed', result };
  }
  return expected;
}

/**
 * Applies one delivery of `command` to `model`, and returns the fields that its response must have.
 * Only the identifiers that the server chooses are taken from the `observed` response.
 */
export function predictResponse(model, command, observed) {
  const expected = predictResult(model, command, observed);
  if (expected.refusal || !command.returnsWallet) return expected;
  const { points, keys } = model.members[command.memberId];
  return { ...expected, wallet: { points, keys } };
}
