import { coordinatesSchema } from '@contract/primitives';
import { emailSchema } from '@contract/textInput';
import { getCountries } from 'libphonenumber-js/mobile';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { nameSchema, pointsSchema } from '../admin/fieldSchemas';
import { firestore } from '../database/firestore';
import { DEFAULT_SETTINGS, readSettings, settingsRef, settingsSchema } from './settings';

const settingsChangesSchema = z
  .strictObject({
    name: nameSchema,
    mapCenter: coordinatesSchema.nullable(),
    contactName: z.string().trim().max(100),
    contactPhone: z.string().normalize('NFKC').trim().max(30),
    contactEmail: emailSchema.or(z.literal('')),
    contactHours: z.string().trim().max(100),
    termsUrl: z
      .url({ protocol: /^https$/ })
      .max(2_000)
      .nullable(),
    yenPerPoint: z.int().min(1).max(100_000),
    maxPointsPerPurchase: pointsSchema,
    maxPointsPerShopDay: pointsSchema,
    smsCountries: z.array(z.enum(getCountries())).min(1).max(250),
  })
  .partial();

export const settingsRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'get',
    path: '/v1/settings',
    tag: 'Settings',
    summary: "Get the town's settings",
    roles: ['town'],
    response: settingsSchema,
    handle: readSettings,
  }),
  defineAdminRoute({
    method: 'patch',
    path: '/v1/settings',
    tag: 'Settings',
    summary: "Change some of the town's settings",
    roles: ['town'],
    body: settingsChangesSchema,
    response: settingsSchema,
    handle: (request) =>
      firestore.runTransaction(async (transaction) => {
        const current = (await transaction.get(settingsRef)).data() ?? DEFAULT_SETTINGS;
        const settings = { ...current, ...request.body };
        transaction.set(settingsRef, settings);
        writeAuditEntry(transaction, request, { targetId: settingsRef.id, details: request.body });
        return settings;
      }),
  }),
];
