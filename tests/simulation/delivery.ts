import { HttpError } from '@dev/client/http';

import { readRows } from '../support/serverLedger';
import { filterRows, predictResponse } from './model';

/** The server and the model disagree, so no later prediction can be trusted. */
export class Violation extends Error {}

/** True if `actual` has every field of `expected`, at any depth. Arrays must be equally long. */
export function containsFields(actual, expected) {
  if (typeof expected !== 'object' || expected === null) return actual === expected;
  if (typeof actual !== 'object' || actual === null) return false;
  if (Array.isArray(expected) && actual.length !== expected.length) return false;
  return Object.entries(expected).every(([name, value]) => containsFields(actual[name], value));
}

export function addCount(counts, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}

/** Returns the response, or `{ refusal }`. */
async function sendCommand(simulation, command) {
  const observed = await command.send(command.idempotencyKey).catch((error) => {
    if (!(error instanceof HttpError)) throw error;
    return { refusal: error.status < 500 ? error.reason : `status ${error.status}` };
  });
  addCount(simulation.responseCounts, `${command.name}: ${observed.refusal ?? 'ok'}`);
  return observed;
}

/** Applies the delivery to `model`. Returns null if the model predicted the response. */
function findMismatch(model, { command, observed }) {
  const expected = predictResponse(model, command, observed);
  if (observed.refusal === expected.refusal && containsFields(observed, expected)) return null;
  return `${command.name} returned ${JSON.stringify(observed)}, expected ${JSON.stringify(expected)}`;
}

export async function deliverCommand(simulation, command) {
  const observed = await sendCommand(simulation, command);
  const mismatch = findMismatch(simulation.model, { command, observed });
  if (mismatch) throw new Violation(mismatch);
  return observed;
}

function listPermutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

async function areRowsStored(model, commands) {
  const memberIds = new Set(commands.flatMap((command) => command.memberId ?? []));
  for (const uid of memberIds) {
    const expectedRows = filterRows(model.rows, { memberId: uid });
    if (!containsFields(await readRows({ uid }), expectedRows)) return false;
  }
  return true;
}

/** Sends the commands at once. Some serial order must explain every response and the stored rows. */
export async function deliverConcurrently(simulation, commands) {
  const deliveries = await Promise.all(
    commands.map(async (command) => ({
      command,
      observed: await sendCommand(simulation, command),
    })),
  );
  for (const order of listPermutations(deliveries)) {
    const model = structuredClone(simulation.model);
    const areResponsesExplained = order.every((delivery) => !findMismatch(model, delivery));
    if (areResponsesExplained && (await areRowsStored(model, commands))) {
      simulation.model = model;
      return;
    }
  }
  const responses = deliveries.map(({ command, observed }) => [command.name, observed]);
  throw new Violation(`No serial order explains the race ${JSON.stringify(responses)}`);
}
