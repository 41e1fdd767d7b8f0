import AsyncStorage from '@react-native-async-storage/async-storage';
import * as HealthConnect from 'react-native-health-connect';

import type { PedometerService } from '../../pedometerService';
import type { PermissionState } from '../../permissions';
import { getDayRange } from './getDayRange';

const READ_STEPS = { accessType: 'read', recordType: 'Steps' } as const;

// Health Connect reports only what is granted, and silently stops prompting after two refusals.
const REFUSAL_COUNT_KEY = 'healthConnectRefusalCount';
const MAX_REFUSAL_COUNT = 2;

// A source writes at most about one record a minute, so this covers several sources for a day.
const PAGE_SIZE = 5000;
const MAX_PAGE_COUNT = 4;

export async function isHealthConnectAvailable(): Promise<boolean> {
  const status = await HealthConnect.getSdkStatus();
  return status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE && HealthConnect.initialize();
}

async function getRefusalCount(): Promise<number> {
  return Number(await AsyncStorage.getItem(REFUSAL_COUNT_KEY));
}

async function getPermission(): Promise<PermissionState> {
  const granted = await HealthConnect.getGrantedPermissions();
  if (granted.some(({ recordType }) => recordType === READ_STEPS.recordType)) return 'granted';

  const refusalCount = await getRefusalCount();
  if (refusalCount === 0) return 'undetermined';
  return refusalCount < MAX_REFUSAL_COUNT ? 'denied' : 'blocked';
}

async function requestPermission(): Promise<PermissionState> {
  const granted = await HealthConnect.requestPermission([READ_STEPS]);
  if (granted.length === 0) {
    await AsyncStorage.setItem(REFUSAL_COUNT_KEY, String((await getRefusalCount()) + 1));
  }
  return getPermission();
}

async function readStepRecords(localDate: string): Promise<HealthConnect.RecordResult<'Steps'>[]> {
  const { start, end } = getDayRange(localDate);
  const records = [];
  let pageToken: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await HealthConnect.readRecords('Steps', {
      timeRangeFilter: {
        operator: 'between',
        startTime: start.toISOString(),
        endTime: end.toISOString(),
      },
      pageSize: PAGE_SIZE,
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
    if (!pageToken) break;
  }
  return records;
}

/**
 * Steps earn keys, so steps that were typed in do not count. Health Connect's own aggregate cannot
 * leave them out, hence the raw records. A phone and a watch record the same walk, so the result is
 * the highest total of one source and not the sum.
 */
async function getStepCount(localDate: string): Promise<number> {
  const totalsBySource = new Map<string, number>();
  for (const { count, metadata } of await readStepRecords(localDate)) {
    if (metadata?.recordingMethod === HealthConnect.RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY) {
      continue;
    }
    const source = `${metadata?.dataOrigin}/${metadata?.device?.type}`;
    totalsBySource.set(source, (totalsBySource.get(source) ?? 0) + count);
  }
  return Math.max(0, ...totalsBySource.values());
}

/** Usable once `isHealthConnectAvailable` has returned true. */
export const healthConnectPedometer: PedometerService = {
  getSource: async () => 'dayTotal',
  getPermission,
  requestPermission,
  getStepCount,
  openSettings: async () => HealthConnect.openHealthConnectSettings(),
};
