import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';

import type { PermissionState } from '../permissions';
import type { PushMessage, PushService } from '../pushService';
import { toPermissionState } from './toPermissionState';

/** app.config.ts names this channel as the default for messages that arrive in the background. */
const CHANNEL_ID = 'default';

const linkDataSchema = z.object({ link: z.string() });
const apnsTriggerSchema = z.object({ payload: linkDataSchema });

function toMessage({ request }: Notifications.Notification, wasTapped: boolean): PushMessage {
  // On iOS content.data holds only the `body` key of Expo's own push service, so the custom keys of
  // a plain APNs message are read from the trigger.
  const data =
    Platform.OS === 'ios'
      ? apnsTriggerSchema.safeParse(request.trigger).data?.payload
      : linkDataSchema.safeParse(request.content.data).data;
  return {
    title: request.content.title ?? '',
    body: request.content.body ?? '',
    link: data?.link ?? null,
    wasTapped,
  };
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    // The system's settings show this name, so it follows the phone's language and not the app's.
    name: getLocales()[0].languageCode === 'ja' ? 'お知らせ' : 'Notices',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<PermissionState> {
  const permission = toPermissionState(await Notifications.getPermissionsAsync());
  if (Platform.OS !== 'android' || permission !== 'denied') return permission;
  // Android 13 and later report `denied` before the first prompt, which also creates the channel.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel ? 'denied' : 'undetermined';
}

// No notification handler is set: without one the system shows nothing while the app is open, and
// the app shows the message itself.
export const nativePush: PushService = {
  getPermission,

  async requestPermission() {
    await createChannel();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },

  async register() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    await createChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return {
      pushToken: z.string().parse(data),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    };
  },

  onMessage(listener) {
    // The library keeps the last tap until it is cleared, and would deliver it to the next
    // subscriber, who may be another member.
    function handleTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(toMessage(notification, true));
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        listener(toMessage(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) handleTap(launchTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  dismissMessages: () => Notifications.dismissAllNotificationsAsync(),
};
