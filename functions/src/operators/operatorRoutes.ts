import { idSchema } from '@contract/primitives';
import { emailSchema, passwordSchema } from '@contract/textInput';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { idParamsSchema } from '../admin/fieldSchemas';
import { createPageSchema, pageQuerySchema, readPage } from '../admin/paging';
import { readRecord } from '../admin/records';
import { firestore } from '../database/firestore';
import { shopRecordSchema } from '../shops/shops';
import { createOperator } from './createOperator';
import { operators, operatorSchema, roleSchema, type Role } from './operators';
import { assertOperatorShops, readOperatorShops } from './operatorShops';
import { setOperatorPassword, updateOperator } from './updateOperator';

const MAX_SHOPS_PER_OPERATOR = 100;

const tag = 'Operators';
const roles: Role[] = ['town'];
const recordRoute = { tag, roles, params: idParamsSchema, response: operatorSchema };

const password = passwordSchema.describe('8 to 128 characters');
const shopIds = z
  .array(idSchema)
  .max(MAX_SHOPS_PER_OPERATOR)
  .overwrite((ids) => [...new Set(ids)])
  .describe('At least one shop for the role `shop`, and none for the role `town`');

export const operatorRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'get',
    path: '/v1/me',
    tag,
    summary: 'Get the signed-in operator and their shops',
    roles: ['town', 'shop'],
    response: operatorSchema.extend({
      shops: z.array(shopRecordSchema).describe('The records of `shopIds`'),
    }),
    handle: async ({ operator }) => ({
      ...operator,
      shops: await readOperatorShops(operator.shopIds),
    }),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/v1/operators',
    tag,
    summary: 'List operators, newest first',
    roles,
    query: pageQuerySchema,
    response: createPageSchema(operatorSchema),
    handle: ({ query }) => readPage(operators, operators.orderBy('createdAt', 'desc'), query),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/v1/operators',
    tag,
    summary: 'Create an operator for the town or for shops',
    roles,
    status: 201,
    body: z.strictObject({
      email: emailSchema.describe('An address that no member or other operator uses'),
      password,
      role: roleSchema,
      shopIds: shopIds.default([]),
    }),
    response: operatorSchema,
    async handle({ body, ...context }) {
      await assertOperatorShops(body);
      const details = { role: body.role, shopIds: body.shopIds };
      return createOperator(body, context.now, (writer, { id }) =>
        writeAuditEntry(writer, context, { targetId: id, details }),
      );
    },
  }),
  defineAdminRoute({
    ...recordRoute,
    method: 'get',
    path: '/v1/operators/:id',
    summary: 'Get one operator',
    handle: ({ params: { id } }) => readRecord(firestore, operators, id),
  }),
  defineAdminRoute({
    ...recordRoute,
    method: 'patch',
    path: '/v1/operators/:id',
    summary: "Change an operator's role or shops, or reactivate the operator",
    body: z.strictObject({ role: roleSchema, shopIds, active: z.boolean() }).partial(),
    handle: ({ params, body, ...context }) => updateOperator(context, params.id, body),
  }),
  defineAdminRoute({
    ...recordRoute,
    method: 'post',
    path: '/v1/operators/:id/deactivate',
    summary: 'Deactivate one operator',
    description: 'Takes effect at once. The last active town operator cannot be deactivated.',
    handle: ({ params, ...context }) => updateOperator(context, params.id, { active: false }),
  }),
  defineAdminRoute({
    ...recordRoute,
    method: 'post',
    path: '/v1/operators/:id/password',
    summary: 'Set a new password for an operator',
    description: "The operator's earlier ID tokens stop working.",
    body: z.strictObject({ password }),
    handle: ({ params, body, ...context }) =>
      setOperatorPassword(context, params.id, body.password),
  }),
];
