import * as Location from 'expo-location';

import { nativeLocation } from '@services/native/nativeLocation';

import { PERMISSION_CASES } from './permissionResponses';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function setFix(accuracy) {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 34.35, longitude: 134.05, accuracy },
  });
}

beforeEach(() => Location.hasServicesEnabledAsync.mockResolvedValue(true));
afterEach(() => jest.useRealTimers());

test.each(PERMISSION_CASES)('reads the answer to the prompt as %s', async (state, response) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocation.requestPermission()).toBe(state);
});

test('returns a high-accuracy position without a system dialog', async () => {
  setFix(12);

  expect(await nativeLocation.getPosition()).toEqual({
    status: 'located',
    position: { lat: 34.35, lng: 134.05, accuracyM: 12 },
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

test('reports that location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocation.getPosition()).toEqual({ status: 'disabled' });
});

test.each([null, 0, -1])('has no position when the accuracy is %s', async (accuracy) => {
  setFix(accuracy);

  expect(await nativeLocation.getPosition()).toEqual({ status: 'unavailable' });
});

test('has no position when the phone gets no fix', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await nativeLocation.getPosition()).toEqual({ status: 'unavailable' });
});

test('has no position when the phone does not answer within 10 seconds', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
