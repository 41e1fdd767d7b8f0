import { getLocalDate } from '@contract/japanTime';

import type { AdminContext } from '../admin/adminRoute';
import { requireActiveRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { assertShopAccess } from '../operators/operators';
import { getMemberId } from '../sessions/memberNumbers';
import { shops } from '../shops/shops';
import { DEFAULT_SETTINGS, settingsRef, type Settings } from '../town/settings';
import { auditAndNotifyRow } from './auditAndNotifyRow';
import { operatorRowSchema, toOperatorRow, type OperatorRow } from './operatorRow';
import { createShopCreditDay, getShopCreditDayRef } from './shopCreditDays';

type PurchaseCredit = { memberNumber: string; shopId: string; purchaseYen: number };

/** Refuses a purchase that earns nothing or passes a limit. `issuedPoints` is the shop's day so far. */
function computePoints(purchaseYen: number, issuedPoints: number, settings: Settings): number {
  const { yenPerPoint, maxPointsPerPurchase, maxPointsPerShopDay } = settings;
  const field = 'purchaseYen';
  const points = Math.floor(purchaseYen / yenPerPoint);
  if (points === 0) {
    const message = `purchaseYen=${purchaseYen} is below yenPerPoint=${yenPerPoint}`;
    throw new Refusal('purchase_too_small', message, { field, yenPerPoint });
  }
  if (points > maxPointsPerPurchase) {
    const message = `points=${points} exceeds maxPointsPerPurchase=${maxPointsPerPurchase}`;
    throw new Refusal('purchase_limit_exceeded', message, { field, maxPointsPerPurchase });
  }
  const remainingPoints = Math.max(0, maxPointsPerShopDay - issuedPoints);
  if (points > remainingPoints) {
    const message = `points=${points} exceeds the day's remainingPoints=${remainingPoints}`;
    throw new Refusal('shop_daily_limit_exceeded', message, { field, remainingPoints });
  }
  return points;
}

export async function creditPurchase(
  context: AdminContext,
  input: PurchaseCredit,
  idempotencyKey: string,
): Promise<OperatorRow> {
  const { shopId, purchaseYen } = input;
  assertShopAccess(context.operator, shopId);
  const today = getLocalDate(context.now);
  const creditDayRef = getShopCreditDayRef(shopId, today);
  return runLedgerOperation({
    name: 'creditPurchase',
    input,
    idempotencyKey,
    actor: { operatorId: context.operator.id, memberId: await getMemberId(input.memberNumber) },
    now: context.now,
    refs: { shop: shops.doc(shopId), settings: settingsRef, creditDay: creditDayRef },
    resultSchema: operatorRowSchema,
    apply({ documents, transaction, appendRow }) {
      const { name: label } = requireActiveRecord(documents.shop, 'shopId', shopId);
      const issuedPoints = documents.creditDay?.issuedPoints ?? 0;
      const settings = documents.settings ?? DEFAULT_SETTINGS;
      const amount = computePoints(purchaseYen, issuedPoints, settings);

      const row = appendRow({ currency: 'points', type: 'purchase_earn', amount, label, shopId });
      transaction.set(creditDayRef, createShopCreditDay(today, issuedPoints + amount));
      auditAndNotifyRow(transaction, context, row, { purchaseYen });
      return toOperatorRow(row);
    },
  });
}
