import { createStore } from "jotai";
import type { KeyValueStorage } from "@/services/storage";
import { draftCollection } from "@/store/draft";
import {
  attemptsCollection,
  mistakesCollection,
  sessionsCollection,
} from "@/store/drills";
import { grammarProgressCollection } from "@/store/grammar";
import { entriesCollection } from "@/store/lookup-entries";
import { settingsCollection } from "@/store/settings";
import { sourcesCollection } from "@/store/sources";
import { typingCollection } from "@/store/typing";
import type { Collection } from "./collection";
import {
  type PersistenceContext,
  persistCollection,
} from "./persist-collection";

// An atom is invariant in its value type, so a list of different collections needs a cast.
export const COLLECTIONS = [
  settingsCollection,
  draftCollection,
  sourcesCollection,
  entriesCollection,
  attemptsCollection,
  mistakesCollection,
  sessionsCollection,
  grammarProgressCollection,
  typingCollection,
] as Collection<unknown>[];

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
  const collections = await Promise.all(
    COLLECTIONS.map((collection) => persistCollection(collection, context))
  );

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
