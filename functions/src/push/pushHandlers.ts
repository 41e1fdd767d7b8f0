import { getNotificationSettings } from './getNotificationSettings';
import { registerDevice } from './registerDevice';
import { updateNotificationSetting } from './updateNotificationSetting';

export const pushHandlers = { getNotificationSettings, registerDevice, updateNotificationSetting };
