import path from 'node:path';

import { createOperator } from '@functions/operators/createOperator';
import express, { type Express } from 'express';

import { addresses, PROJECT_ID } from '../client/addresses';
import { requestJson } from '../client/http';
import { createInitialState, standInStateSchema, type StandInState } from './standInState';

// The emulator runs the bundle with dev/functions as its working directory.
const MEDIA_DIRECTORY = path.resolve('../media');

/**
 * The emulator runs one function at a time, so no trigger is running meanwhile. A trigger whose
 * document is deleted under it throws, and the emulator then kills the functions' process.
 */
async function deleteEmulatorData(): Promise<void> {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  const request = { method: 'DELETE' };
  await Promise.all([
    requestJson(`${addresses.firestore}/${projectPath}/databases/(default)/documents`, request),
    requestJson(`${addresses.auth}/${projectPath}/accounts`, request),
  ]);
}

/** `runSchedules` stands in for Cloud Scheduler, which the emulator lacks. */
export function createControlApp(state: StandInState, runSchedules: () => Promise<void>): Express {
  return express()
    .use('/media', express.static(MEDIA_DIRECTORY))
    .get('/state', (_request, response) => {
      response.json(state);
    })
    .patch('/state', (request, response) => {
      response.json(Object.assign(state, standInStateSchema.partial().parse(request.body)));
    })
    .post('/reset', async (_request, response) => {
      await deleteEmulatorData();
      response.json(Object.assign(state, createInitialState()));
    })
    .post('/operators', async (request, response) => {
      response.json(await createOperator(request.body, new Date()));
    })
    .post('/schedules', async (_request, response) => {
      await runSchedules();
      response.json({});
    });
}
