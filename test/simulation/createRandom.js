import { createHash } from 'node:crypto';

/** Returns a generator whose values depend only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  /** Returns an integer in [0, upperBound). */
  function drawInteger(upperBound) {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % upperBound;
  }

  return { drawInteger, pickItem: (items) => items[drawInteger(items.length)] };
}
