import { memberNumberSchema } from '@contract/memberNumber';
import { idSchema } from '@contract/primitives';
import { z } from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { idempotencyHeadersSchema } from '../admin/fieldSchemas';
import { creditEvent } from './creditEvent';
import { creditPurchase } from './creditPurchase';
import { operatorRowSchema } from './operatorRow';

const creditSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('purchase_earn'),
    memberNumber: memberNumberSchema,
    shopId: idSchema,
    purchaseYen: z.int().min(1).max(100_000_000),
  }),
  z.strictObject({
    type: z.literal('event_earn'),
    memberNumber: memberNumberSchema,
    eventId: idSchema,
  }),
]);

export const creditRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'post',
    path: '/v1/credits',
    tag: 'Credits',
    summary: 'Credit purchase points or event points to a member',
    roles: ['town', 'shop'],
    status: 201,
    headers: idempotencyHeadersSchema,
    body: creditSchema,
    response: operatorRowSchema,
    handle: ({ body, headers, ...context }) =>
      body.type === 'purchase_earn'
        ? creditPurchase(context, body, headers['idempotency-key'])
        : creditEvent(context, body, headers['idempotency-key']),
  }),
];
