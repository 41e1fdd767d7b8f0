import { createReceipt, paymentResultSchema } from '@contract/payments';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { shops } from '../shops/shops';

export const createPayment: Handler<'createPayment'> = (input, { caller, now }) =>
  runLedgerOperation({
    name: 'createPayment',
    input,
    idempotencyKey: input.idempotencyKey,
    actor: { caller },
    now,
    refs: { shop: shops.doc(input.shopId) },
    resultSchema: paymentResultSchema,
    apply({ documents: { shop }, appendRow }) {
      if (!shop?.active || shop.qrToken !== input.qrToken) {
        const message = `No active shop has shopId=${input.shopId} and this qrToken`;
        throw new Refusal('not_member_shop', message);
      }
      const row = appendRow({
        currency: 'points',
        type: 'payment',
        amount: -input.amount,
        label: shop.name,
        shopId: shop.id,
      });
      return { receipt: createReceipt(row) };
    },
  });
