import AsyncStorage from '@react-native-async-storage/async-storage';
import { Pedometer } from 'expo-sensors';
import * as z from 'zod';

import type { PedometerService } from '../../pedometerService';
import { sensorPermission } from './sensorPermission';

const STORAGE_KEY = 'foregroundSteps';

const dayCountSchema = z.object({ localDate: z.string(), stepCount: z.number() });
type DayCount = z.infer<typeof dayCountSchema>;

async function loadDayCount(): Promise<DayCount> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  return saved ? dayCountSchema.parse(JSON.parse(saved)) : { localDate: '', stepCount: 0 };
}

/** Returns the running count, which is saved after each step so that it survives a restart. */
async function startCounting(): Promise<DayCount> {
  const dayCount = await loadDayCount();
  // The sensor reports a total since the subscription began, and its first report is always 1.
  let previousTotal = 1;
  Pedometer.watchStepCount(({ steps: total }) => {
    dayCount.stepCount += Math.max(total - previousTotal, 0);
    previousTotal = total;
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(dayCount));
  });
  return dayCount;
}

/** For Android without Health Connect, where the sensor has no history. */
export function createForegroundPedometer(): PedometerService {
  let runningCount: Promise<DayCount> | undefined;

  return {
    ...sensorPermission,
    getSource: async () =>
      (await Pedometer.isAvailableAsync()) ? 'foregroundOnly' : 'unavailable',
    async getStepCount(localDate) {
      // The sensor can be subscribed to only with the permission, which this call implies.
      runningCount ??= startCounting();
      const dayCount = await runningCount;
      if (dayCount.localDate !== localDate) Object.assign(dayCount, { localDate, stepCount: 0 });
      return dayCount.stepCount;
    },
  };
}
