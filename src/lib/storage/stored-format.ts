import { z } from "zod";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export interface ParsedValue<T> {
  /** False when part of the stored text is not represented in `value`. */
  isComplete: boolean;
  value: T;
}

/** Describes the value under one storage key. */
export interface StoredFormat<T> {
  defaultValue: T;
  /** Applies to `storedValue` the changes that led from `defaultValue` to `currentValue`. */
  mergeValues(storedValue: T, currentValue: T): T;
  parseData(data: unknown): ParsedValue<T>;
}

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

/** `storedText` is null for a key that was never written. */
export function parseStoredText<T>(
  storedText: string | null,
  format: StoredFormat<T>
): ParsedValue<T> {
  if (storedText === null) {
    return { value: format.defaultValue, isComplete: true };
  }
  try {
    return format.parseData(envelopeSchema.parse(JSON.parse(storedText)).data);
  } catch {
    return { value: format.defaultValue, isComplete: false };
  }
}
