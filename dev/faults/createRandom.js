import { createHash } from 'node:crypto';

/** Creates a random source whose sequence depends only on `seed`. */
export const createRandom = seed => {
  let drawCount = 0;

  const getBytes = outputLength => {
    drawCount += 1;
    return createHash('shake256', { outputLength })
      .update(`${seed}:${drawCount}`)
      .digest();
  };
  const getFraction = () => getBytes(4).readUInt32BE() / 2 ** 32;
  const getInteger = limit => Math.floor(getFraction() * limit);

  return {
    getBytes,
    /** Returns an integer from 0 to `limit` - 1. */
    getInteger,
    isDrawn: probability => getFraction() < probability,
    pickItem: items => items[getInteger(items.length)],
  };
};
