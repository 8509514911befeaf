import fc from 'fast-check';

export interface Random {
  /** Returns an integer from 0 to `limit - 1`. */
  pickInteger(limit: number): number;
  /** Returns undefined for an empty list. */
  pickItem<Item>(items: readonly Item[]): Item;
  pickBoolean(): boolean;
}

export function createRandom(seed: number): Random {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
  const pickInteger = (limit: number) => numbers.next().value % limit;
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(items.length)],
    pickBoolean: () => pickInteger(2) === 0,
  };
}
