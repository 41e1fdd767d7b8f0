import type { AdminContext } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { requireActiveRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { assertShopAccess } from '../operators/operators';
import { getMemberId } from '../sessions/memberNumbers';
import { shops } from '../shops/shops';
import { DEFAULT_SETTINGS, settingsRef } from '../town/settings';
import { operatorRowSchema, type OperatorRow } from './operatorRow';

type PurchaseCredit = { memberNumber: string; shopId: string; purchaseYen: number };

export async function creditPurchase(
  context: AdminContext,
  input: PurchaseCredit,
  idempotencyKey: string,
): Promise<OperatorRow> {
  const { shopId, purchaseYen } = input;
  assertShopAccess(context.operator, shopId);
  return runLedgerOperation({
    name: 'creditPurchase',
    input,
    idempotencyKey,
    actor: { operatorId: context.operator.id, memberId: await getMemberId(input.memberNumber) },
    now: context.now,
    refs: { shop: shops.doc(shopId), settings: settingsRef },
    resultSchema: operatorRowSchema,
    apply({ documents, transaction, appendRow }) {
      const shop = requireActiveRecord(documents.shop, 'shopId', shopId);
      const { yenPerPoint } = documents.settings ?? DEFAULT_SETTINGS;
      const amount = Math.floor(purchaseYen / yenPerPoint);
      if (amount === 0) {
        const message = `purchaseYen=${purchaseYen} is below yenPerPoint=${yenPerPoint}`;
        throw new Refusal('purchase_too_small', message, { field: 'purchaseYen', yenPerPoint });
      }
      const label = shop.name;
      const row = appendRow({ currency: 'points', type: 'purchase_earn', amount, label, shopId });
      writeAuditEntry(transaction, context, { targetId: row.transactionNumber, details: input });
      return row;
    },
  });
}
