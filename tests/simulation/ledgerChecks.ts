import { firestore } from '@functions/database/firestore';

import { containsFields } from './delivery';
import {
  DAILY_ADVERT_LIMIT,
  filterRows,
  getIssuedPoints,
  getJapanDate,
  SETTINGS,
  sumAmounts,
} from './model';

/** Bypasses the server's schemas, which would refuse to read the invalid documents that these checks detect. */
async function readDocumentsById(collectionName) {
  const { docs } = await firestore.collection(collectionName).get();
  return Object.fromEntries(docs.map((document) => [document.id, document.data()]));
}

function* checkWallet(memberId, wallet, rows) {
  const balances = { points: 0, keys: 0 };
  for (const { currency, amount, balanceAfter, transactionNumber } of rows) {
    balances[currency] += amount;
    if (balances[currency] < 0)
      yield `Row ${transactionNumber} left ${balances[currency]} ${currency}`;
    if (balances[currency] !== balanceAfter)
      yield `Row ${transactionNumber} has a wrong balanceAfter`;
  }
  if (!containsFields(wallet, { ...balances, rowCount: rows.length })) {
    yield `The wallet of ${memberId} differs from its rows, which sum to ${JSON.stringify(balances)}`;
  }
}

/** The model has one row per acknowledged effect, and none for a cancelled or refused request. */
function* checkEffects(memberId, storedRows, expectedRows) {
  const rowCount = Math.max(storedRows.length, expectedRows.length);
  for (let index = 0; index < rowCount; index++) {
    const [stored, expected] = [storedRows[index], expectedRows[index]];
    if (containsFields(stored, expected)) continue;
    yield `Row ${index + 1} of ${memberId} is ${JSON.stringify(stored)}, expected ${JSON.stringify(expected)}`;
    return;
  }
}

const ROW_COUNT_LIMITS = {
  video: { limit: DAILY_ADVERT_LIMIT, groupBy: ['localDate'] },
  health: { limit: DAILY_ADVERT_LIMIT, groupBy: ['localDate'] },
  town: { limit: 1, groupBy: ['localDate', 'refId'] },
  event_earn: { limit: 1, groupBy: ['refId'] },
  survey: { limit: 1, groupBy: ['refId'] },
};

function* checkMemberLimits(rows) {
  for (const row of rows) {
    const { type, transactionNumber, amount } = row;
    if (row.localDate !== getJapanDate(Date.parse(row.createdAt))) {
      yield `Row ${transactionNumber} has a wrong localDate`;
    }
    const offsetPoints = sumAmounts(filterRows(rows, { refId: transactionNumber }));
    if (Math.abs(offsetPoints) > Math.abs(amount)) {
      yield `Row ${transactionNumber} of ${amount} points is offset by ${offsetPoints}`;
    }
    const { limit = Infinity, groupBy = [] } = ROW_COUNT_LIMITS[type] ?? {};
    const group = { type, ...Object.fromEntries(groupBy.map((field) => [field, row[field]])) };
    if (filterRows(rows, group).length > limit) {
      yield `${row.memberId} has more than ${limit} rows of ${JSON.stringify(group)}`;
    }
  }
}

function* checkShopLimits(shops, rows) {
  for (const localDate of new Set(rows.map((row) => row.localDate))) {
    for (const { id } of shops) {
      const points = getIssuedPoints(rows, id, localDate);
      if (points > SETTINGS.maxPointsPerShopDay) yield `${id} issued ${points} on ${localDate}`;
    }
  }
}

function* checkStocks(items, storedItems, rows) {
  for (const { id, stock } of items.filter((item) => item.stock !== null)) {
    const soldCount = filterRows(rows, { refId: id }).length;
    if (soldCount > stock || storedItems[id].stock !== stock - soldCount) {
      yield `Item ${id} had ${stock}, sold ${soldCount} and has ${storedItems[id].stock} left`;
    }
  }
}

/** Returns the violations in the stored documents. */
export async function checkLedger({ model, shops, items }) {
  const wallets = await readDocumentsById('wallets');
  const rows = Object.values(await readDocumentsById('ledgerRows')).sort(
    (first, second) => first.sequence - second.sequence,
  );
  const memberViolations = Object.keys(model.members).flatMap((memberId) => {
    const memberRows = filterRows(rows, { memberId });
    return [
      ...checkWallet(memberId, wallets[memberId], memberRows),
      ...checkEffects(memberId, memberRows, filterRows(model.rows, { memberId })),
      ...checkMemberLimits(memberRows),
    ];
  });
  return [
    ...new Set(memberViolations),
    ...checkShopLimits(shops, rows),
    ...checkStocks(items, await readDocumentsById('exchangeItems'), rows),
  ];
}
