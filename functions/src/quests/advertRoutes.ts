import * as z from 'zod';

import type { AdminRoute } from '../admin/adminRoute';
import { createContentRoutes } from '../admin/contentRoutes';
import { assertMediaUrl, mediaUrlSchema, nameSchema } from '../admin/fieldSchemas';
import { advertRecordSchema, adverts } from './adverts';

const advertFieldsSchema = z.strictObject({
  sponsorName: nameSchema,
  videoUrl: mediaUrlSchema,
  durationSeconds: z
    .int()
    .min(1)
    .max(300)
    .describe("The file's length, rounded down. No key is granted before this time has passed."),
  active: z.boolean(),
});

export const advertRoutes: AdminRoute[] = createContentRoutes({
  path: '/v1/adverts',
  tag: 'Quests',
  noun: 'advert',
  collection: adverts,
  recordSchema: advertRecordSchema,
  createSchema: advertFieldsSchema.extend({
    active: advertFieldsSchema.shape.active.default(true),
  }),
  updateSchema: advertFieldsSchema.partial(),
  beforeSave: ({ context, record }) => assertMediaUrl(context, 'videoUrl', record.videoUrl),
});
