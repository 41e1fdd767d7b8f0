import { claimAdvertKey } from './claimAdvertKey';
import { createCheckIn } from './createCheckIn';
import { getQuests } from './getQuests';
import { reportSteps } from './reportSteps';
import { startAdvertPlayback } from './startAdvertPlayback';

export const questHandlers = {
  claimAdvertKey,
  createCheckIn,
  getQuests,
  reportSteps,
  startAdvertPlayback,
};
