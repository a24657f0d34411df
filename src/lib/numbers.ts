/** Returns `min` where it exceeds `max`. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

export function sumNumbers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
