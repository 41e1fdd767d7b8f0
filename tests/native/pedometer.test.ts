import AsyncStorage from '@react-native-async-storage/async-storage';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { createNativePedometer } from '@services/native/pedometer/createNativePedometer';

import { PERMISSION_CASES } from './permissionResponses';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    isAvailableAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const { SdkAvailabilityStatus, RecordingMethod } = HealthConnect;
const TODAY = '2027-01-10';
const DAY_START = '2027-01-09T15:00:00.000Z';
const DAY_END = '2027-01-10T15:00:00.000Z';

function buildRecord(count, metadata = {}) {
  const recordingMethod = RecordingMethod.RECORDING_METHOD_AUTOMATICALLY_RECORDED;
  return { count, metadata: { dataOrigin: 'phone', recordingMethod, ...metadata } };
}

function emitSensorTotals(...totals) {
  const [listener] = Pedometer.watchStepCount.mock.lastCall;
  totals.forEach((steps) => listener({ steps }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  HealthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE);
});

test('has no source on a phone without a step sensor', async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(false);

  expect(await createNativePedometer().getSource()).toBe('unavailable');
});

test.each(PERMISSION_CASES)("reads the sensor's permission as %s", async (state, response) => {
  Pedometer.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativePedometer().getPermission()).toBe(state);
});

if (Platform.OS === 'ios') {
  test('reads the total of the day in Japan time', async () => {
    Pedometer.getStepCountAsync.mockResolvedValue({ steps: 6200 });

    expect(await createNativePedometer().getStepCount(TODAY)).toBe(6200);
    expect(Pedometer.getStepCountAsync).toHaveBeenCalledWith(
      new Date(DAY_START),
      new Date(DAY_END),
    );
  });
}

if (Platform.OS === 'android') {
  describe('with Health Connect', () => {
    beforeEach(() => {
      HealthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
      HealthConnect.getGrantedPermissions.mockResolvedValue([]);
      HealthConnect.requestPermission.mockResolvedValue([]);
    });

    test('adds up the records of the day in Japan time', async () => {
      HealthConnect.readRecords.mockResolvedValue({ records: [buildRecord(40), buildRecord(2)] });

      expect(await createNativePedometer().getStepCount(TODAY)).toBe(42);
      expect(HealthConnect.readRecords.mock.lastCall[1].timeRangeFilter).toEqual({
        operator: 'between',
        startTime: DAY_START,
        endTime: DAY_END,
      });
    });

    test('leaves out manually entered steps', async () => {
      const recordingMethod = RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;
      HealthConnect.readRecords.mockResolvedValue({
        records: [buildRecord(1200), buildRecord(9000, { recordingMethod })],
      });

      expect(await createNativePedometer().getStepCount(TODAY)).toBe(1200);
    });

    test('counts a walk once when two sources recorded it', async () => {
      HealthConnect.readRecords.mockResolvedValue({
        records: [buildRecord(3000), buildRecord(3100, { dataOrigin: 'watch' })],
      });

      expect(await createNativePedometer().getStepCount(TODAY)).toBe(3100);
    });

    test('reads the following pages', async () => {
      HealthConnect.readRecords.mockImplementation(async (_type, { pageToken }) =>
        pageToken ? { records: [buildRecord(5)] } : { records: [buildRecord(10)], pageToken: 'p2' },
      );

      expect(await createNativePedometer().getStepCount(TODAY)).toBe(15);
    });

    test('is blocked after the second refusal', async () => {
      const pedometer = createNativePedometer();

      const states = [
        await pedometer.getPermission(),
        await pedometer.requestPermission(),
        await pedometer.requestPermission(),
      ];

      expect(states).toEqual(['undetermined', 'denied', 'blocked']);
    });

    test('sees a permission that was granted in the settings', async () => {
      const pedometer = createNativePedometer();
      await pedometer.requestPermission();
      HealthConnect.getGrantedPermissions.mockResolvedValue([
        { accessType: 'read', recordType: 'Steps' },
      ]);

      expect(await pedometer.getPermission()).toBe('granted');
    });
  });

  describe('without Health Connect', () => {
    async function countSensorSteps(...sensorTotals) {
      const pedometer = createNativePedometer();
      await pedometer.getStepCount(TODAY);
      emitSensorTotals(...sensorTotals);
      return pedometer;
    }

    test('says that it counts only in the foreground', async () => {
      expect(await createNativePedometer().getSource()).toBe('foregroundOnly');
    });

    test("counts the steps after the sensor's first report", async () => {
      const pedometer = await countSensorSteps(1, 21, 51);

      expect(await pedometer.getStepCount(TODAY)).toBe(50);
    });

    test("keeps the day's count across a restart", async () => {
      await countSensorSteps(1, 51);

      const restartedPedometer = await countSensorSteps(1, 11);

      expect(await restartedPedometer.getStepCount(TODAY)).toBe(60);
    });

    test('starts from zero on the next day', async () => {
      const pedometer = await countSensorSteps(1, 51);

      expect(await pedometer.getStepCount('2027-01-11')).toBe(0);
    });
  });
}
