import { orderStatusSchema } from '@contract/exchange';
import { transactionNumberSchema } from '@contract/ledger';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { createPageSchema, pageQuerySchema, readPage } from '../admin/paging';
import { readRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { orderRecordSchema, orders } from './orders';

const operatorOrderSchema = orderRecordSchema.omit({ memberId: true });

const pickupCodeParamsSchema = z.object({ pickupCode: transactionNumberSchema });

export const orderRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'get',
    path: '/v1/orders',
    tag: 'Exchange',
    summary: 'List orders and donations, newest first',
    roles: ['town'],
    query: pageQuerySchema.extend({ status: orderStatusSchema.optional() }),
    response: createPageSchema(operatorOrderSchema),
    handle({ query }) {
      const matches = query.status ? orders.where('status', '==', query.status) : orders;
      return readPage(orders, matches.orderBy('createdAt', 'desc'), query);
    },
  }),
  defineAdminRoute({
    method: 'get',
    path: '/v1/orders/:pickupCode',
    tag: 'Exchange',
    summary: 'Find an order by its pickup code',
    roles: ['town'],
    params: pickupCodeParamsSchema,
    response: operatorOrderSchema,
    handle: ({ params: { pickupCode } }) => readRecord(firestore, orders, pickupCode, 'pickupCode'),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/v1/orders/:pickupCode/handover',
    tag: 'Exchange',
    summary: 'Mark an order as handed over',
    description: 'Responds with 409 the second time, so that one code cannot collect two items.',
    roles: ['town'],
    params: pickupCodeParamsSchema,
    response: operatorOrderSchema,
    handle: ({ params: { pickupCode }, ...context }) =>
      firestore.runTransaction(async (transaction) => {
        const order = await readRecord(transaction, orders, pickupCode, 'pickupCode');
        if (order.status !== 'awaiting_pickup') {
          throw new Refusal('order_not_awaiting_pickup', `The order has status=${order.status}`);
        }
        const changes = { status: 'handed_over', handedOverAt: context.now.toISOString() } as const;
        transaction.update(orders.doc(order.id), changes);
        writeAuditEntry(transaction, context, { targetId: order.id, details: changes });
        return { ...order, ...changes };
      }),
  }),
];
