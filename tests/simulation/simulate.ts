import '../support/serverEnvironment';
import './hideInjectedErrors';

import { parseArgs } from 'node:util';

import { resetServer } from '@dev/client/control';
import { firestore } from '@functions/database/firestore';
import * as z from 'zod';

import { startFunctionsHost } from '../support/serverHost';
import { runSimulation } from './runSimulation';

const USAGE = 'Usage: npm run simulate -- --seed <integer> --operations <1 to 20000>';

const PROGRESS_INTERVAL = 500;

const argumentsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  // The emulator scans a collection for each query, so several short runs are faster than one long.
  operations: z.coerce.number().int().min(1).max(20_000).default(1_000),
});

function printCounts(title, counts) {
  console.log(title);
  for (const name of Object.keys(counts).sort()) {
    console.log(`${String(counts[name]).padStart(8)}  ${name}`);
  }
}

function printProgress(operationCount) {
  if (operationCount % PROGRESS_INTERVAL === 0)
    console.log(`Completed operation ${operationCount}`);
}

async function runCommand() {
  const options = { seed: { type: 'string' }, operations: { type: 'string' } };
  const { data, error } = argumentsSchema.safeParse(parseArgs({ options }).values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  const { seed, operations } = data;
  console.log(`Simulating with --seed ${seed} --operations ${operations}`);

  const stopFunctionsHost = await startFunctionsHost();
  try {
    await resetServer();
    const result = await runSimulation({
      seed,
      operationCount: operations,
      onProgress: printProgress,
    });
    printCounts('Operations by fault:', result.faultCounts);
    printCounts('Responses:', result.responseCounts);
    if (result.violations.length > 0) {
      console.log(result.violations.join('\n'));
      console.log(`Failed with --seed ${seed} --operations ${operations}`);
      process.exitCode = 1;
    }
    console.log(`${result.operationCount} operations, ${result.violations.length} violations`);
  } finally {
    stopFunctionsHost();
    await firestore.terminate();
  }
}

runCommand().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
