import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { DEFAULT_NOTIFICATION_SETTINGS, notificationSettings } from './notificationSettings';

export const getNotificationSettings: Handler<'getNotificationSettings'> = async (
  _input,
  { caller },
) => {
  const { settings } = await readMemberDocuments(firestore, caller, {
    settings: notificationSettings.doc(caller.uid),
  });
  return { settings: settings ?? DEFAULT_NOTIFICATION_SETTINGS };
};
