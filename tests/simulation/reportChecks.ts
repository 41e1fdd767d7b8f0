import { callAdmin } from '@dev/client/admin';

import { containsFields } from './delivery';
import { filterRows, sumAmounts } from './model';

function sumPoints(rows, fields) {
  return Math.abs(sumAmounts(filterRows(rows, { currency: 'points', ...fields })));
}

function sumByType(rows, types) {
  return Object.fromEntries(types.map((type) => [type, sumPoints(rows, { type })]));
}

function computeSettlement(rows) {
  const sums = sumByType(rows, ['payment', 'refund', 'purchase_earn', 'adjustment']);
  return {
    paymentPoints: sums.payment,
    refundPoints: sums.refund,
    issuedPoints: sums.purchase_earn,
    correctionPoints: sums.adjustment,
    owedYen: sums.payment - sums.refund - sums.purchase_earn + sums.adjustment,
  };
}

function computePointsReport(rows) {
  const forfeitedPoints = sumPoints(rows, { type: 'adjustment', refId: null });
  return {
    issued: sumByType(rows, ['purchase_earn', 'event_earn', 'survey', 'lottery_win']),
    spent: sumByType(rows, ['payment', 'exchange', 'support', 'goods']),
    refundedPoints: sumPoints(rows, { type: 'refund' }),
    correctedPoints: sumPoints(rows, { type: 'adjustment' }) - forfeitedPoints,
    forfeitedPoints,
  };
}

function* listMonthReports({ model, shops }, month) {
  const rows = model.rows.filter((row) => row.localDate.startsWith(month));
  const totals = computeSettlement(rows.filter((row) => row.shopId !== null));
  yield [`/v1/settlements?month=${month}`, { totals }];
  for (const { id } of shops) {
    const settlement = computeSettlement(filterRows(rows, { shopId: id }));
    yield [`/v1/shops/${id}/settlement?month=${month}`, settlement];
  }

  const [from, to] = [rows[0].localDate, rows.at(-1).localDate];
  const openingPoints = sumPoints(model.rows.filter((row) => row.localDate < from));
  const outstandingPoints = sumPoints(model.rows.filter((row) => row.localDate <= to));
  const report = { ...computePointsReport(rows), openingPoints, outstandingPoints };
  yield [`/v1/reports/points?from=${from}&to=${to}`, report];
}

/** Yields each report's path with the fields that the model expects of it. */
function* listReports(simulation) {
  const { rows, members } = simulation.model;
  for (const month of new Set(rows.map((row) => row.localDate.slice(0, 7)))) {
    yield* listMonthReports(simulation, month);
  }
  const wallets = Object.values(members);
  const outstandingPoints = wallets.reduce((sum, wallet) => sum + wallet.points, 0);
  yield ['/v1/reports/points', { ...computePointsReport(rows), outstandingPoints }];
  yield ['/v1/reports/donations', { records: [{ points: sumPoints(rows, { type: 'support' }) }] }];
  const counts = { walletCount: wallets.length, rowCount: rows.length };
  yield ['/v1/reports/reconciliation', { isBalanced: true, ...counts }];
}

/** Returns the violations in the settlement and the reports. */
export async function checkReports(simulation) {
  const violations = [];
  for (const [path, expected] of listReports(simulation)) {
    const report = await callAdmin(simulation.townOperator, 'GET', path).catch(String);
    if (containsFields(report, expected)) continue;
    violations.push(`${path} is ${JSON.stringify(report)}, expected ${JSON.stringify(expected)}`);
  }
  return violations;
}
