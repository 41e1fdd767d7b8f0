import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from '@services/native/nativePush';

import { DENIED, GRANTED, PERMISSION_CASES } from './permissionResponses';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const LINK = 'machikagi://history';
const TEXT = { title: 'Points received', body: '50 P' };

/** A message sent straight through APNs or FCM, as the library's native code serialises it. */
function buildNotification(data) {
  const request =
    Platform.OS === 'ios'
      ? {
          content: { ...TEXT, data: null },
          trigger: { type: 'push', payload: { aps: {}, ...data } },
        }
      : { content: { ...TEXT, data }, trigger: { type: 'push' } };
  return { request };
}

function setLaunchTap(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLaunchTap(null));
}

function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = nativePush.onMessage(listener);
  const [receive] = Notifications.addNotificationReceivedListener.mock.lastCall;
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, unsubscribe, receive, tap };
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getNotificationChannelAsync.mockResolvedValue({ id: 'default' });
  setLaunchTap(null);
});

test.each(PERMISSION_CASES)('reads the permission as %s', async (state, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativePush.getPermission()).toBe(state);
});

test("reads Android's denial before the first prompt as undetermined", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);

  expect(await nativePush.getPermission()).toBe(
    Platform.OS === 'android' ? 'undetermined' : 'denied',
  );
});

test('has a channel before the prompt on Android, and none on iOS', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return GRANTED;
  });

  await nativePush.requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test("registers the device's own token", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });

  expect(await nativePush.register()).toEqual({ pushToken: 'token-1', platform: Platform.OS });
});

test('neither registers nor prompts without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });

  expect(await nativePush.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('delivers a message that arrives while the app is open', () => {
  const { listener, receive } = subscribeListener();

  receive(buildNotification({ link: LINK }));

  expect(listener.mock.calls).toEqual([[{ ...TEXT, link: LINK, wasTapped: false }]]);
});

test('delivers a tap', () => {
  const { listener, tap } = subscribeListener();

  tap({ notification: buildNotification({ link: LINK }) });

  expect(listener.mock.calls).toEqual([[{ ...TEXT, link: LINK, wasTapped: true }]]);
});

test('ignores a link that is not text', () => {
  const { listener, receive } = subscribeListener();

  receive(buildNotification({ link: 7 }));

  expect(listener.mock.calls).toEqual([[{ ...TEXT, link: null, wasTapped: false }]]);
});

test('delivers the tap that launched the app to the first subscriber only', () => {
  setLaunchTap({ notification: buildNotification({ link: LINK }) });

  const first = subscribeListener();
  const second = subscribeListener();

  expect(first.listener.mock.calls).toEqual([[{ ...TEXT, link: LINK, wasTapped: true }]]);
  expect(second.listener).not.toHaveBeenCalled();
});
