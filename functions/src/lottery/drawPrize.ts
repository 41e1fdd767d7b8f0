import { getTotalWeight, type Prize } from '@contract/lottery';

import type { Dependencies } from '../core/dependencies';

/** Each prize owns a range of `weight` consecutive integers, and one integer is drawn. */
export function drawPrize(
  prizes: Prize[],
  generateRandomInt: Dependencies['generateRandomInt'],
): Prize {
  const randomInt = generateRandomInt(getTotalWeight(prizes));
  let cumulativeWeight = 0;
  for (const prize of prizes) {
    cumulativeWeight += prize.weight;
    if (randomInt < cumulativeWeight) return prize;
  }
  throw new RangeError(`randomInt=${randomInt} is not below totalWeight=${cumulativeWeight}`);
}
