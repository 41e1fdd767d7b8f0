import * as z from 'zod';

import type { CallableDefinitions } from './definitions';
import { emptySchema } from './primitives';

export const pushRegistrationSchema = z.object({
  // Firestore compares only the first 1,500 bytes of an indexed string.
  pushToken: z.string().regex(/^[\x21-\x7e]{1,1500}$/),
  platform: z.enum(['ios', 'android']),
});

export const notificationSettingsSchema = z.object({
  town: z.boolean(),
  shops: z.boolean(),
  points: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const pushCategorySchema = notificationSettingsSchema.keyof();
export type PushCategory = z.infer<typeof pushCategorySchema>;

const settingsResponseSchema = z.object({ settings: notificationSettingsSchema });

export const pushCallables = {
  /** The request's `locale` becomes the language of the device's messages. */
  registerDevice: { request: pushRegistrationSchema, response: emptySchema },
  getNotificationSettings: { request: emptySchema, response: settingsResponseSchema },
  updateNotificationSetting: {
    request: z.object({ category: pushCategorySchema, isEnabled: z.boolean() }),
    response: settingsResponseSchema,
  },
} satisfies CallableDefinitions;
