import { createHash } from 'node:crypto';

import { interpolateNumber } from './interpolation.js';

/** Returns a generator whose sequence depends only on seed, so that renders are reproducible. */
export function createRandom(seed) {
  let callCount = 0;

  function getNumber(minimum, maximum) {
    callCount += 1;
    const digest = createHash('sha256').update(`${seed}:${callCount}`).digest();
    return interpolateNumber(minimum, maximum, digest.readUInt32BE() / 2 ** 32);
  }

  return { getNumber };
}
