import { Pedometer } from 'expo-sensors';

import type { PedometerService } from '../../pedometerService';
import { getDayRange } from './getDayRange';
import { sensorPermission } from './sensorPermission';

/** iOS keeps the phone's own step history, which cannot be edited by hand. */
export const coreMotionPedometer: PedometerService = {
  ...sensorPermission,
  getSource: async () => ((await Pedometer.isAvailableAsync()) ? 'dayTotal' : 'unavailable'),
  async getStepCount(localDate) {
    const { start, end } = getDayRange(localDate);
    return (await Pedometer.getStepCountAsync(start, end)).steps;
  },
};
