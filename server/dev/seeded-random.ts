import { createHash } from 'node:crypto';

/** Parameters of the MINSTD linear congruential generator. */
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type NumberRange = readonly [min: number, max: number];

export interface SeededRandom {
  nextFloat(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a generator whose sequence depends only on `seed`. */
export function createSeededRandom(seed: string): SeededRandom {
  const seedHash = createHash('sha256').update(seed).digest().readUInt32BE();
  let state = (seedHash % (MODULUS - 1)) + 1;

  function nextFloat(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    nextFloat,
    nextBoolean: probability => nextFloat(0, 1) < probability,
    pickItem(items) {
      const item = items[Math.floor(nextFloat(0, items.length))];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}

/** Returns a UUID that depends only on `seed`, so that a repeated request is recognized as a retry. */
export function createSeededUuid(seed: string): string {
  return createHash('sha256')
    .update(seed)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
