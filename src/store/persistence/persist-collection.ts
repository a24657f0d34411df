import { randomUUID } from "expo-crypto";
import type { createStore } from "jotai";
import {
  parseStoredText,
  serializeStoredValue,
} from "@/lib/storage/stored-format";
import type { KeyValueStorage } from "@/services/storage";
import type { Collection } from "./collection";

export interface PersistenceContext {
  onWriteError(): void;
  storage: KeyValueStorage;
  store: ReturnType<typeof createStore>;
}

interface PersistedCollection {
  /** Writes a delayed change at once, and retries a failed write. */
  flushChanges(): void;
  isFullyLoaded: boolean;
}

type LoadStatus = "complete" | "invalid" | "unread";

async function loadCollection<T>(
  { format, storageKey, valueAtom }: Collection<T>,
  { storage, store }: PersistenceContext
): Promise<LoadStatus> {
  try {
    const storedText = await storage.getItem(storageKey);
    const { value, isComplete } = parseStoredText(storedText, format);
    store.set(valueAtom, value);
    return isComplete ? "complete" : "invalid";
  } catch {
    return "unread";
  }
}

/**
 * Copies a value that was not fully loaded to a backup key. A value that was
 * unread at start-up and is readable now is also merged into the store.
 */
async function preserveStoredValue<T>(
  { format, isClearedAtom, storageKey, valueAtom }: Collection<T>,
  { storage, store }: PersistenceContext,
  loadStatus: LoadStatus
): Promise<void> {
  const storedText = await storage.getItem(storageKey);
  if (storedText === null) {
    return;
  }
  await storage.setItem(`${storageKey}.backup.${randomUUID()}`, storedText);
  if (loadStatus === "unread" && !store.get(isClearedAtom)) {
    const storedValue = parseStoredText(storedText, format).value;
    store.set(valueAtom, format.mergeValues(storedValue, store.get(valueAtom)));
  }
}

/** Loads `collection` into the store, then writes every change in order. */
export async function persistCollection<T>(
  collection: Collection<T>,
  context: PersistenceContext
): Promise<PersistedCollection> {
  const { storageKey, valueAtom, writeDelayMs } = collection;
  const { storage, store, onWriteError } = context;
  let loadStatus = await loadCollection(collection, context);
  let isDirty = false;
  let writeQueue = Promise.resolve();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeValue(): Promise<void> {
    if (!isDirty) {
      return;
    }
    try {
      if (loadStatus !== "complete") {
        await preserveStoredValue(collection, context, loadStatus);
        loadStatus = "complete";
      }
      isDirty = false;
      await storage.setItem(
        storageKey,
        serializeStoredValue(store.get(valueAtom))
      );
    } catch {
      isDirty = true;
      onWriteError();
    }
  }

  function flushChanges(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    writeQueue = writeQueue.then(writeValue);
  }

  store.sub(valueAtom, () => {
    isDirty = true;
    if (writeDelayMs === 0) {
      flushChanges();
    } else {
      writeTimer ??= setTimeout(flushChanges, writeDelayMs);
    }
  });

  return { flushChanges, isFullyLoaded: loadStatus === "complete" };
}
