import { eventKindSchema } from '@contract/notices';
import * as z from 'zod';

import type { AdminRoute } from '../admin/adminRoute';
import { createContentRoutes } from '../admin/contentRoutes';
import { dateTimeSchema, nameSchema, pointsSchema } from '../admin/fieldSchemas';
import { eventRecordSchema, events } from './events';

const eventFieldsSchema = z.strictObject({
  name: nameSchema,
  kind: eventKindSchema,
  rewardPoints: pointsSchema,
  startsAt: dateTimeSchema.nullable(),
  venue: z.string().trim().max(200),
  active: z.boolean(),
});
const { kind, startsAt, venue, active } = eventFieldsSchema.shape;

export const eventRoutes: AdminRoute[] = createContentRoutes({
  path: '/v1/events',
  tag: 'Events',
  noun: 'event',
  collection: events,
  recordSchema: eventRecordSchema,
  createSchema: eventFieldsSchema.extend({
    kind: kind.default('event'),
    startsAt: startsAt.default(null),
    venue: venue.default(''),
    active: active.default(true),
  }),
  updateSchema: eventFieldsSchema.partial(),
});
