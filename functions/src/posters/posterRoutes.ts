import { Readable } from 'node:stream';

import * as z from 'zod';

import { defineAdminRoute, RawResponse, type AdminRoute } from '../admin/adminRoute';
import { idParamsSchema, reasonSchema } from '../admin/fieldSchemas';
import { readRecord, requireActiveRecord, saveRecord } from '../admin/records';
import { firestore } from '../database/firestore';
import { readQuery } from '../database/readDocuments';
import { readAccessibleShop } from '../operators/readAccessibleShop';
import { generateQrToken, shopRecordSchema, shops, type ShopRecord } from '../shops/shops';
import { readSettings } from '../town/settings';
import { renderPosters } from './renderPosters';

const POSTER_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
};

function createPosterResponse(posterShops: ShopRecord[], townName: string): RawResponse {
  return new RawResponse(200, POSTER_HEADERS, Readable.from(renderPosters(posterShops, townName)));
}

export const posterRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'get',
    path: '/v1/shops/:id/poster',
    tag: 'Posters',
    summary: "Get one shop's payment poster as a printable A4 page",
    roles: ['town', 'shop'],
    rawContentType: 'text/html',
    params: idParamsSchema,
    response: z.never(),
    async handle({ operator, params: { id } }) {
      const [shop, settings] = await Promise.all([
        readAccessibleShop(operator, id),
        readSettings(),
      ]);
      return createPosterResponse([requireActiveRecord(shop, 'id', id)], settings.name);
    },
  }),
  defineAdminRoute({
    method: 'get',
    path: '/v1/posters',
    tag: 'Posters',
    summary: 'Get the posters of all active shops, one A4 page each, ordered by name',
    roles: ['town'],
    rawContentType: 'text/html',
    response: z.never(),
    async handle() {
      const [activeShops, settings] = await Promise.all([
        readQuery(shops.where('active', '==', true).orderBy('name')),
        readSettings(),
      ]);
      return createPosterResponse(activeShops, settings.name);
    },
  }),
  defineAdminRoute({
    method: 'post',
    path: '/v1/shops/:id/replace-qr-token',
    tag: 'Posters',
    summary: "Replace a shop's qrToken, which voids its printed posters at once",
    roles: ['town'],
    params: idParamsSchema,
    body: z.strictObject({ reason: reasonSchema.optional() }),
    response: shopRecordSchema,
    handle: ({ params: { id }, body, ...context }) =>
      firestore.runTransaction(async (transaction) => {
        const previous = await readRecord(transaction, shops, id);
        const shop = {
          ...previous,
          qrToken: generateQrToken(),
          updatedAt: context.now.toISOString(),
        };
        saveRecord(transaction, context, shops, shop, { reason: body.reason });
        return shop;
      }),
  }),
];
