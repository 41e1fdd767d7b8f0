import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';

import { navigationRef } from '@/navigation/navigationRef';
import { usePreferencesStore } from '@/stores/preferencesStore';
import type { Locale } from '@contract/primitives';
import { signInWithPassword } from '@dev/client/auth';
import { resetServer } from '@dev/client/control';
import { startMemberSession, type Member } from '@dev/client/members';
import { createEmulatorClients } from '@dev/emulatorClients';
import { createStandIns } from '@dev/standIns/createStandIns';
import { createDevice, type DeviceState } from '@dev/standIns/device';
import { createVideoStandIn } from '@dev/standIns/videoStandIn';
import type { PushMessage } from '@services/pushService';

import App from '../../App';
import { openConnection, resetNetwork, waitForRequests } from './app/network';
import { openLink, pressBack, setAppState, setUpOperatingSystem } from './app/operatingSystem';

export { network } from './app/network';

type RenderOptions = {
  /** Starts in this member's session. */
  member?: Member;
  /** The phone's language. */
  language?: Locale;
  device?: Partial<DeviceState>;
  /** The link that launches the app. */
  launchLink?: string;
};

configure({ asyncUtilTimeout: 20_000 });

let closeRunningApp: (() => Promise<void>) | undefined;

/** Waits until the app has nothing left to send or render, apart from requests that a test holds. */
async function waitForIdle() {
  let hadRequests;
  do {
    // A response takes three turns of the event loop to render and to cause the next request.
    // The others are a margin.
    for (let turn = 0; turn < 6; turn += 1) await new Promise((resolve) => setTimeout(resolve));
    hadRequests = await waitForRequests();
  } while (hadRequests);
}

/** The store outlives a render, and saves each change, so its saved value is put back. */
async function clearPreferencesFromMemory() {
  const key = usePreferencesStore.persist.getOptions().name;
  const saved = await AsyncStorage.getItem(key);
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await (saved ? AsyncStorage.setItem(key, saved) : AsyncStorage.removeItem(key));
}

async function launchApp(device, { member, language, launchLink }: RenderOptions) {
  setUpOperatingSystem({ language, launchLink });
  const connection = openConnection(device);
  const firebase = createEmulatorClients(connection.host, getReactNativePersistence(AsyncStorage));
  let unmount;
  // As when the process is killed, nothing more is sent or received.
  closeRunningApp = async () => {
    closeRunningApp = undefined;
    connection.close();
    unmount?.();
    await waitForIdle();
    await Promise.all(Object.values(firebase).map((client) => deleteApp(client.auth.app)));
    await clearPreferencesFromMemory();
  };

  if (member) {
    // The member signed in earlier, when the phone was online.
    const { isOnline } = device.store.getState();
    device.store.setState({ isOnline: true });
    await signInWithCustomToken(firebase.session.auth, member.customToken);
    device.store.setState({ isOnline });
  }
  const services = { ...createStandIns(device), video: createVideoStandIn(device), firebase };
  ({ unmount } = render(<App services={services} />));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });
  await waitForIdle();
}

async function runAndWait(action: () => unknown) {
  await act(async () => void (await action()));
  await waitForIdle();
}

/**
 * Renders the app on a new phone, against the emulators, and waits for its first screen's data.
 * A second call in one test closes the first phone.
 */
export async function renderApp({ language = 'en', ...options }: RenderOptions = {}) {
  await closeRunningApp?.();
  await AsyncStorage.clear();
  const device = createDevice(options.device);
  await launchApp(device, { ...options, language });

  async function emitVideoEvent(event) {
    await screen.findByTestId('video');
    await runAndWait(() => device.videoEvents.emit(event));
  }

  return {
    device,
    waitForIdle,
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    async waitForRoute(name: string) {
      await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
      await waitForIdle();
    },
    navigate: (name: string, params?: object) =>
      runAndWait(() => navigationRef.navigate(name, params)),
    setDevice: (changes: Partial<DeviceState>) => runAndWait(() => device.store.setState(changes)),
    /** A camera reports one code on `frameCount` frames in a row. */
    async scanCode(content: string, frameCount = 1) {
      await screen.findByTestId('camera');
      await runAndWait(() => {
        for (let frame = 0; frame < frameCount; frame += 1) device.scans.emit(content);
      });
    },
    emitPush: (message: PushMessage) => runAndWait(() => device.pushMessages.emit(message)),
    advanceVideo: (positionSeconds: number) =>
      emitVideoEvent({ type: 'progress', positionSeconds }),
    pauseVideoBySystem: () => emitVideoEvent({ type: 'systemPause' }),
    finishVideo: () => emitVideoEvent({ type: 'end' }),
    failVideo: () => emitVideoEvent({ type: 'error' }),
    openLink: (url: string) => runAndWait(() => openLink(url)),
    sendToBackground: () => runAndWait(() => setAppState('background')),
    returnToForeground: () => runAndWait(() => setAppState('active')),
    pressBack: () => runAndWait(() => pressBack(screen.UNSAFE_root)),
    /** Kills the app. Its storage stays. */
    close: async () => closeRunningApp?.(),
    /** Kills the app and opens it again. */
    async restart({ launchLink }: Pick<RenderOptions, 'launchLink'> = {}) {
      await closeRunningApp?.();
      await launchApp(device, { language, launchLink });
    },
  };
}

/** Moves the account to a phone that is not rendered, and returns the member in its new session. */
export async function signInOnSecondPhone(member: Member) {
  return startMemberSession(await signInWithPassword(member));
}

beforeEach(async () => {
  // Responses from the emulators arrive at any time, so no act() scope can contain them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNetwork();
  await resetServer();
});

afterEach(() => closeRunningApp?.());
