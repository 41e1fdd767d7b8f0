import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { idempotencyHeadersSchema, pointsSchema, reasonSchema } from '../admin/fieldSchemas';
import {
  operatorRowSchema,
  readAccessibleRow,
  toOperatorRow,
  transactionParamsSchema,
} from './operatorRow';
import { refundPayment } from './refundPayment';
import { readRemainingPoints } from './remainingPoints';
import { createShopDayRoute } from './shopDayRoute';

const tag = 'Payments';

export const paymentRoutes: AdminRoute[] = [
  createShopDayRoute({
    path: '/v1/shops/:id/payments',
    tag,
    summary: "List a shop's payments and refunds on one day, with the totals",
    type: 'payment',
    offsetType: 'refund',
    toTotals: (rowCount, points, offsetPoints) => ({
      paymentCount: rowCount,
      paymentPoints: points,
      refundPoints: offsetPoints,
      netPoints: points - offsetPoints,
    }),
    totalsSchema: z.object({
      paymentCount: z.int(),
      paymentPoints: z.int(),
      refundPoints: z.int().describe('Refunds made on this day, also of earlier payments'),
      netPoints: z.int().describe('`paymentPoints` less `refundPoints`'),
    }),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/v1/payments/:transactionNumber',
    tag,
    summary: 'Find a payment by its transaction number',
    description: "A shop operator finds only their own shops' payments.",
    roles: ['town', 'shop'],
    params: transactionParamsSchema,
    response: operatorRowSchema.extend({
      refundedPoints: z.int().describe('The sum of the refunds of this payment'),
      refundablePoints: z.int().describe('The most that can still be refunded'),
    }),
    async handle({ operator, params }) {
      const payment = await readAccessibleRow(operator, params.transactionNumber, ['payment']);
      const refundablePoints = await readRemainingPoints(payment);
      const refundedPoints = -payment.amount - refundablePoints;
      return { ...toOperatorRow(payment), refundedPoints, refundablePoints };
    },
  }),
  defineAdminRoute({
    method: 'post',
    path: '/v1/payments/:transactionNumber/refunds',
    tag,
    summary: 'Refund a payment in full or in part',
    description:
      'The refunds of one payment never add up to more than was paid. A refund counts in the ' +
      'settlement of the month in which it is made.',
    roles: ['town', 'shop'],
    status: 201,
    params: transactionParamsSchema,
    headers: idempotencyHeadersSchema,
    body: z.strictObject({
      amount: pointsSchema.describe('The points to return to the member'),
      reason: reasonSchema.describe('Why the payment is refunded. It is kept in the audit log'),
    }),
    response: operatorRowSchema,
    handle: ({ params, body, headers, ...context }) =>
      refundPayment(context, { ...params, ...body }, headers['idempotency-key']),
  }),
];
