/** Orders ISO timestamps newest first. `localeCompare` is too slow on Hermes for long lists. */
export function compareNewestFirst(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}
