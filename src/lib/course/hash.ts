// Both are prime, and MODULUS * MULTIPLIER is below 2^53, so every step is exact.
const MODULUS = 68_719_476_731;
const MULTIPLIER = 65_599;

/** A polynomial hash. Stored question ids depend on it, so it must never change. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * MULTIPLIER + text.charCodeAt(index)) % MODULUS;
  }
  return hash;
}

/** Orders `items` pseudo-randomly by `seed`. Adding an item keeps the order of the others. */
export function sortByHash<Item extends { key: string }>(
  items: Item[],
  seed: string
): Item[] {
  // hashText is linear in its input; hashing the digits of a hash removes that.
  return items
    .map((item) => ({
      item,
      rank: hashText(`${hashText(`${item.key}/${seed}`)}/${seed}`),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
