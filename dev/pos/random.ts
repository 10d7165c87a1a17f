import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const getFloat = (min = 0, max = 1) => min + uniformFloat32(generator) * (max - min);
  return {
    getFloat,
    /** Both bounds are inclusive. */
    getInteger: (min: number, max: number) => Math.floor(getFloat(min, max + 1)),
    getBoolean: (probability: number) => getFloat() < probability,
    /** A `skew` of 1 is uniform; a higher one favours the first items. */
    pickItem: <Item>(items: readonly Item[], skew = 1) =>
      getCyclicItem(items, Math.floor(getFloat() ** skew * items.length)),
  };
}

/** Returns the probability that `pickItem` with `skew` selects `index` out of `itemCount` items. */
export function getPickProbability(index: number, itemCount: number, skew: number): number {
  return ((index + 1) / itemCount) ** (1 / skew) - (index / itemCount) ** (1 / skew);
}
