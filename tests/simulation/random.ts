import { hash } from 'node:crypto';

/** The same seed gives the same sequence. */
export function createRandom(seed) {
  let drawCount = 0;

  /** From `min` to `max`, both included. */
  function drawInt(min, max) {
    const bytes = hash('sha256', `${seed}:${drawCount++}`, 'buffer');
    return min + (bytes.readUIntBE(0, 6) % (max - min + 1));
  }

  function pickItem(items) {
    return items.length === 0 ? undefined : items[drawInt(0, items.length - 1)];
  }

  /** Returns a key of `table`, whose values each have a `weight`. */
  function pickWeightedKey(table) {
    return pickItem(Object.keys(table).flatMap((key) => Array(table[key].weight).fill(key)));
  }

  return { drawInt, pickItem, pickWeightedKey };
}
