import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createNativeNetwork } from '@services/native/nativeNetwork';

// NetInfo's own JavaScript runs here, on the preset's mock of its native module.
const nativeModule = Object.assign(NativeModules.RNCNetInfo, { configure: jest.fn() });

const WIFI = { type: 'wifi', isConnected: true };
const NO_CONNECTION = { type: 'none', isConnected: false };

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected probe'));

async function subscribeListener(nativeState) {
  nativeModule.getCurrentState.mockResolvedValue(nativeState);
  const network = createNativeNetwork();
  const listener = jest.fn();
  network.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return { network, listener };
}

test('is online when connected with unknown reachability', async () => {
  const { listener } = await subscribeListener(WIFI);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('is online while the connection is unknown', async () => {
  const { listener } = await subscribeListener({ type: 'unknown', isConnected: null });

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no probe', async () => {
  await subscribeListener(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reports a lost connection', async () => {
  const { listener } = await subscribeListener(WIFI);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', NO_CONNECTION);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('finds a restored connection on refresh', async () => {
  const { network, listener } = await subscribeListener(NO_CONNECTION);
  nativeModule.getCurrentState.mockResolvedValue(WIFI);

  await network.refresh();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('finds a connection that was restored while the app was in the background', async () => {
  const { listener } = await subscribeListener(NO_CONNECTION);
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  nativeModule.getCurrentState.mockResolvedValue(WIFI);

  handleAppStateChange('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});
