import { memberNumberSchema } from '@contract/memberNumber';
import { idSchema } from '@contract/primitives';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import {
  idempotencyHeadersSchema,
  idParamsSchema,
  pointsSchema,
  reasonSchema,
} from '../admin/fieldSchemas';
import { adjustCredit, adjustmentResultSchema, reverseCredit } from './correctCredit';
import { creditEvent } from './creditEvent';
import { creditEventFile, eventFileResultSchema } from './creditEventFile';
import { creditPurchase } from './creditPurchase';
import { operatorRowSchema, transactionParamsSchema } from './operatorRow';
import { paymentRoutes } from './paymentRoutes';
import { createShopDayRoute } from './shopDayRoute';

const tag = 'Credits';

const memberNumber = memberNumberSchema.describe("The 10 digits on the member's card");

const creditSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('purchase_earn'),
    memberNumber,
    shopId: idSchema.describe('The shop that issues the points. `GET /v1/me` lists yours'),
    purchaseYen: z.int().min(1).max(100_000_000).describe('The price of the purchase in yen'),
  }),
  z.strictObject({
    type: z.literal('event_earn'),
    memberNumber,
    eventId: idSchema.describe('The event or volunteer activity. It sets the number of points'),
  }),
]);

const reason = reasonSchema.describe('Why the credit was wrong. It is kept in the audit log');

export const creditRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'post',
    path: '/v1/credits',
    tag,
    summary: 'Credit purchase points or event points to a member',
    description:
      "A purchase earns 1 P for each full `yenPerPoint`, within the town's `maxPointsPerPurchase` " +
      'and `maxPointsPerShopDay`. Only the town credits event points, once per member per event.',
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
  defineAdminRoute({
    method: 'post',
    path: '/v1/events/:id/credits',
    tag,
    summary: "Credit an event's points to every member number in a file",
    description:
      'The body is a CSV or .xlsx file with a `会員番号` or `memberNumber` column, or with the ' +
      'numbers alone in its first column. A refused line does not stop the others. Sending the ' +
      'file again credits only those who do not have the points yet.',
    roles: ['town'],
    acceptsFile: true,
    params: idParamsSchema,
    response: eventFileResultSchema,
    handle: ({ params, file, ...context }) => creditEventFile(context, params.id, file),
  }),
  createShopDayRoute({
    path: '/v1/shops/:id/credits',
    tag,
    summary: "List a shop's purchase credits and their corrections on one day, with the totals",
    type: 'purchase_earn',
    offsetType: 'adjustment',
    toTotals: (rowCount, points, offsetPoints) => ({
      creditCount: rowCount,
      creditPoints: points,
      correctionPoints: offsetPoints,
      netPoints: points - offsetPoints,
    }),
    totalsSchema: z.object({
      creditCount: z.int(),
      creditPoints: z.int(),
      correctionPoints: z.int().describe('Reversals and adjustments made on this day'),
      netPoints: z.int().describe('`creditPoints` less `correctionPoints`'),
    }),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/v1/credits/:transactionNumber/reversal',
    tag,
    summary: 'Reverse a purchase credit on the day it was made',
    description:
      'Takes back the whole credit. On a later day, or if the member has spent the points, it is ' +
      'refused, and the town makes an adjustment instead.',
    roles: ['town', 'shop'],
    status: 201,
    params: transactionParamsSchema,
    headers: idempotencyHeadersSchema,
    body: z.strictObject({ reason }),
    response: operatorRowSchema,
    handle: ({ params, body, headers, ...context }) =>
      reverseCredit(context, { ...params, ...body }, headers['idempotency-key']),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/v1/credits/:transactionNumber/adjustments',
    tag,
    summary: 'Correct a wrong credit by deducting all or part of it',
    description:
      'Applies to purchase, event, survey and lottery points. The balance never goes below 0: ' +
      '`alreadySpentPoints` states the rest, which a later adjustment can still deduct.',
    roles: ['town'],
    status: 201,
    params: transactionParamsSchema,
    headers: idempotencyHeadersSchema,
    body: z.strictObject({ amount: pointsSchema.describe('The points to take back'), reason }),
    response: adjustmentResultSchema,
    handle: ({ params, body, headers, ...context }) =>
      adjustCredit(context, { ...params, ...body }, headers['idempotency-key']),
  }),
  ...paymentRoutes,
];
