import path from 'node:path';

import { createOperator } from '@functions/operators/createOperator';
import express, { type Express } from 'express';

import { standInStateSchema, type StandInState } from './standInState';

// The emulator runs the bundle with dev/functions as its working directory.
const MEDIA_DIRECTORY = path.resolve('../media');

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
    .post('/operators', async (request, response) => {
      response.json(await createOperator(request.body, new Date()));
    })
    .post('/schedules', async (_request, response) => {
      await runSchedules();
      response.json({});
    });
}
