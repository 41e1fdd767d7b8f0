import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { DEFAULT_NOTIFICATION_SETTINGS, notificationSettings } from './notificationSettings';

export const updateNotificationSetting: Handler<'updateNotificationSetting'> = (
  { category, isEnabled },
  { caller },
) =>
  firestore.runTransaction(async (transaction) => {
    const settingsRef = notificationSettings.doc(caller.uid);
    const { previous } = await readMemberDocuments(transaction, caller, { previous: settingsRef });
    const settings = { ...(previous ?? DEFAULT_NOTIFICATION_SETTINGS), [category]: isEnabled };
    transaction.set(settingsRef, settings);
    return { settings };
  });
