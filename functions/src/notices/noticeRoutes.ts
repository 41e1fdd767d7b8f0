import { idSchema } from '@contract/primitives';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { dateTimeSchema, idParamsSchema, mediaUrlSchema, nameSchema } from '../admin/fieldSchemas';
import { createPageSchema, pageQuerySchema, readPage } from '../admin/paging';
import { readActiveRecord, readRecord } from '../admin/records';
import { firestore } from '../database/firestore';
import { events } from '../events/events';
import { assertShopAccess, type Role } from '../operators/operators';
import { noticeRecordSchema, notices } from './notices';
import { createNotice, updateNotice } from './noticeWrites';

const noticeFieldsSchema = z.strictObject({
  title: nameSchema,
  body: z.string().trim().min(1).max(5_000),
  imageUrl: mediaUrlSchema.nullable(),
  publishedAt: dateTimeSchema.describe('Members do not see the notice before this time'),
});

const { title, imageUrl, publishedAt } = noticeFieldsSchema.shape;
const newNoticeSchema = noticeFieldsSchema.extend({
  imageUrl: imageUrl.default(null),
  publishedAt: publishedAt.optional(),
});

const roles: Role[] = ['town', 'shop'];
const noticeRoute = { tag: 'Notices', roles, response: noticeRecordSchema };

export const noticeRoutes: AdminRoute[] = [
  defineAdminRoute({
    ...noticeRoute,
    method: 'get',
    path: '/v1/notices',
    summary: 'List notices, newest first',
    query: pageQuerySchema.extend({
      shopId: idSchema.optional().describe('Required for a shop operator'),
    }),
    response: createPageSchema(noticeRecordSchema),
    handle({ query, operator }) {
      assertShopAccess(operator, query.shopId ?? null);
      const matches = query.shopId ? notices.where('shopId', '==', query.shopId) : notices;
      return readPage(notices, matches.orderBy('createdAt', 'desc'), query);
    },
  }),
  defineAdminRoute({
    ...noticeRoute,
    method: 'post',
    path: '/v1/notices',
    summary: 'Publish a notice, now or at a later time',
    description: 'Members receive one push message, when the notice first appears.',
    status: 201,
    body: newNoticeSchema.extend({
      shopId: idSchema.nullable().default(null).describe('The sender. Null for the town.'),
    }),
    handle: (request) => createNotice(request, { ...request.body, eventId: null }),
  }),
  defineAdminRoute({
    ...noticeRoute,
    method: 'get',
    path: '/v1/notices/:id',
    summary: 'Get one notice',
    params: idParamsSchema,
    async handle({ params: { id }, operator }) {
      const notice = await readRecord(firestore, notices, id);
      assertShopAccess(operator, notice.shopId);
      return notice;
    },
  }),
  defineAdminRoute({
    ...noticeRoute,
    method: 'patch',
    path: '/v1/notices/:id',
    summary: 'Change some fields of one notice',
    params: idParamsSchema,
    body: noticeFieldsSchema.partial(),
    handle: (request) => updateNotice(request, request.params.id, request.body),
  }),
  defineAdminRoute({
    ...noticeRoute,
    method: 'post',
    path: '/v1/notices/:id/deactivate',
    summary: 'Withdraw one notice',
    description: 'This is final, so a shop cannot restore a notice that the town has withdrawn.',
    params: idParamsSchema,
    handle: (request) => updateNotice(request, request.params.id, { active: false }),
  }),
  defineAdminRoute({
    ...noticeRoute,
    method: 'post',
    path: '/v1/events/:id/notice',
    summary: 'Publish an event as a town notice',
    description: "The notice shows the event's current date, venue and reward.",
    roles: ['town'],
    status: 201,
    params: idParamsSchema,
    body: newNoticeSchema.extend({ title: title.optional().describe("Default: the event's name") }),
    async handle({ params: { id }, body, ...context }) {
      const event = await readActiveRecord(firestore, events, id);
      return createNotice(context, { title: event.name, ...body, shopId: null, eventId: id });
    },
  }),
];
