/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Draws up to `count` of `items` uniformly at random, without replacement. */
export function sampleItems<T>(
  items: T[],
  count: number,
  random: RandomSource
): T[] {
  const remainingItems = [...items];
  const sample: T[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    const index = Math.floor(random() * remainingItems.length);
    sample.push(...remainingItems.splice(index, 1));
  }
  return sample;
}

export function shuffleItems<T>(items: T[], random: RandomSource): T[] {
  return sampleItems(items, items.length, random);
}
