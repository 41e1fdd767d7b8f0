import { addCount, deliverConcurrently, Violation } from './delivery';
import { deliverDelayedCommands, FAULTS } from './faults';
import { checkLedger } from './ledgerChecks';
import { createModel, DAY_MS, JAPAN_OFFSET_MS } from './model';
import { RACES } from './races';
import { createRandom } from './random';
import { checkReports } from './reportChecks';
import { publishDailyContent, setTime, setUpTown } from './town';
import { pickPhone } from './workload';

/** The middle of every run. */
const MONTH_END_MS = Date.parse('2027-04-01T00:00:00+09:00');

const OPERATIONS_PER_DAY = 400;
const MEAN_INTERVAL_MS = DAY_MS / OPERATIONS_PER_DAY;

// A contended transaction waits about 3 s in the emulator.
const MAX_RACE_COUNT = 21;
const MIN_RACE_INTERVAL = 40;

/** Never steps over midnight: the last millisecond of a day and the first both get an operation. */
function getNextTimeMs({ model: { nowMs }, random }) {
  const midnightMs = nowMs - ((nowMs + JAPAN_OFFSET_MS) % DAY_MS) + DAY_MS;
  if (nowMs === midnightMs - 1) return midnightMs;
  return Math.min(nowMs + random.drawInt(1, 2 * MEAN_INTERVAL_MS), midnightMs - 1);
}

async function runOperation(simulation, raceInterval) {
  const { operationCount, random, faultCounts } = simulation;
  await setTime(simulation, getNextTimeMs(simulation));
  await publishDailyContent(simulation);

  const phone = pickPhone(simulation);
  if (operationCount % raceInterval === 0) {
    const raceNames = Object.keys(RACES);
    const raceName = raceNames[(operationCount / raceInterval) % raceNames.length];
    addCount(faultCounts, raceName);
    await deliverConcurrently(simulation, await RACES[raceName](simulation, phone));
  } else {
    const faultName = random.pickWeightedKey(FAULTS);
    addCount(faultCounts, faultName);
    await FAULTS[faultName].run(simulation, phone);
  }
  await deliverDelayedCommands(simulation, operationCount);
}

/** Stops at the first response that the model did not predict, and returns it as a violation. */
async function runOperations(simulation, totalCount, onProgress) {
  const raceInterval = Math.max(MIN_RACE_INTERVAL, Math.ceil(totalCount / MAX_RACE_COUNT));
  try {
    while (simulation.operationCount < totalCount) {
      simulation.operationCount += 1;
      await runOperation(simulation, raceInterval);
      onProgress?.(simulation.operationCount);
    }
    await deliverDelayedCommands(simulation, Infinity);
    return [];
  } catch (error) {
    if (!(error instanceof Violation)) throw error;
    return [`Operation ${simulation.operationCount}: ${error.message}`];
  }
}

/**
 * Needs an empty database and a running functions host. The seed fixes every choice except the
 * winner of a race, so two runs of one seed can differ after their first race.
 */
export async function runSimulation({ seed, operationCount, onProgress }) {
  const simulation = {
    random: createRandom(seed),
    model: createModel(MONTH_END_MS - (operationCount / 2) * MEAN_INTERVAL_MS),
    operationCount: 0,
    phones: [],
    shops: [],
    spots: [],
    items: [],
    delayedCommands: [],
    faultCounts: {},
    responseCounts: {},
  };
  await setUpTown(simulation);
  const violations = [
    ...(await runOperations(simulation, operationCount, onProgress)),
    ...(await checkLedger(simulation)),
    ...(await checkReports(simulation)),
  ];
  const { faultCounts, responseCounts, model } = simulation;
  return {
    operationCount: simulation.operationCount,
    violations,
    faultCounts,
    responseCounts,
    rows: model.rows,
  };
}
