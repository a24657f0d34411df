import { createStore } from "jotai";
import type { KeyValueStorage } from "@/services/storage";
import { settingsCollection } from "@/store/settings";
import {
  type PersistenceContext,
  persistCollection,
} from "./persist-collection";

export interface LoadedStore {
  flushChanges(): void;
  isFullyLoaded: boolean;
  store: PersistenceContext["store"];
}

/** Creates a store with every collection read from `storage`. Never rejects. */
export async function loadStore(
  storage: KeyValueStorage,
  onWriteError: () => void
): Promise<LoadedStore> {
  const store = createStore();
  const context = { storage, store, onWriteError };
  const collections = await Promise.all([
    persistCollection(settingsCollection, context),
  ]);

  return {
    store,
    isFullyLoaded: collections.every(({ isFullyLoaded }) => isFullyLoaded),
    flushChanges() {
      for (const collection of collections) {
        collection.flushChanges();
      }
    },
  };
}
