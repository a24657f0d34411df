import { atom, type PrimitiveAtom } from "jotai";
import type { StoredFormat } from "@/lib/storage/stored-format";

/** A value that is held in `valueAtom` and stored under `storageKey`. */
export interface Collection<T> {
  format: StoredFormat<T>;
  /** Set by an action that deletes every record, so that unread records are not merged back. */
  isClearedAtom: PrimitiveAtom<boolean>;
  storageKey: string;
  valueAtom: PrimitiveAtom<T>;
  /** The longest time for which a change may wait for further changes. */
  writeDelayMs: number;
}

export function createCollection<T>(
  name: string,
  format: StoredFormat<T>,
  writeDelayMs = 0
): Collection<T> {
  return {
    format,
    isClearedAtom: atom(false),
    storageKey: `qanyo.${name}`,
    valueAtom: atom(format.defaultValue),
    writeDelayMs,
  };
}
