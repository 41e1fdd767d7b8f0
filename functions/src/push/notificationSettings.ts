import { notificationSettingsSchema, type NotificationSettings } from '@contract/push';

import { defineCollection } from '../database/firestore';

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  town: true,
  shops: true,
  points: true,
};

/** Keyed by the member's uid. Separate from the device, so that they survive a change of phone. */
export const notificationSettings = defineCollection(
  'notificationSettings',
  notificationSettingsSchema,
);
