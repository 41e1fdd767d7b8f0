import './environment';

import { FUNCTIONS_REGION } from '@contract/callables';
import { createFunctions } from '@functions/createFunctions';
import { onRequest } from 'firebase-functions/v2/https';

import { createControlApp } from './controlApp';
import { runSchedules } from './runSchedules';
import { createStandIns } from './standIns';
import { createInitialState } from './standInState';

// The state is in memory, so the emulator must run one process for all functions: --inspect-functions.
const state = createInitialState();
const standIns = createStandIns(state);

export = {
  ...createFunctions(standIns),
  controlStandIns: onRequest(
    { region: FUNCTIONS_REGION, cors: true },
    createControlApp(state, () => runSchedules(standIns)),
  ),
};
