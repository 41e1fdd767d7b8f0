import { rowTypeSchema } from '@contract/ledger';

import { FAULTS } from '../simulation/faults';
import { RACES } from '../simulation/races';
import { runSimulation } from '../simulation/runSimulation';
import { hideLoggedErrors } from './errorLog';

const SIMULATION_TIMEOUT_MS = 10 * 60_000;

function listDistinct(values) {
  return [...new Set(values)].sort();
}

it(
  'finds no violation in a short run of every row type, fault and race across a month end',
  async () => {
    hideLoggedErrors('isSmsFailing=true');

    const { violations, faultCounts, rows } = await runSimulation({ seed: 1, operationCount: 400 });

    expect(violations).toEqual([]);
    expect(listDistinct(rows.map((row) => row.type))).toEqual(listDistinct(rowTypeSchema.options));
    expect(Object.keys(faultCounts).sort()).toEqual(Object.keys({ ...FAULTS, ...RACES }).sort());
    expect(listDistinct(rows.map((row) => row.localDate))).toEqual(['2027-03-31', '2027-04-01']);
  },
  SIMULATION_TIMEOUT_MS,
);
