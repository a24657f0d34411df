import { randomUUID } from "expo-crypto";
import { type Atom, atom } from "jotai";
import { selectAtom } from "jotai/utils";
import {
  canAddFavorite,
  findEntry,
  recordLookup,
  restoreEntry,
  setFavorite,
  sortNewestFirst,
} from "@/lib/lookup/history";
import {
  type LookupEntry,
  lookupEntrySchema,
} from "@/lib/schemas/lookup-entry";
import { createListFormat } from "@/lib/storage/list-format";
import { createCollection } from "./persistence/collection";

// Serializing thousands of entries waits for the next task, so that a star is drawn first.
const WRITE_DELAY_MS = 1;

export const entriesCollection = createCollection(
  "entries",
  createListFormat<LookupEntry>(lookupEntrySchema, (entry) => entry.id),
  WRITE_DELAY_MS
);

const entriesAtom = entriesCollection.valueAtom;
const sortedEntriesAtom = atom((get) => sortNewestFirst(get(entriesAtom)));

const entriesByIdAtom = atom((get) => {
  const entriesById = new Map<string, LookupEntry>();
  for (const entry of get(entriesAtom)) {
    entriesById.set(entry.id, entry);
  }
  return entriesById;
});

function areIdsEqual(firstIds: string[], secondIds: string[]): boolean {
  return (
    firstIds.length === secondIds.length &&
    firstIds.every((id, index) => id === secondIds[index])
  );
}

// The lists hold ids and each row reads its own entry, so that a star re-renders one row.
export const historyIdsAtom = selectAtom(
  sortedEntriesAtom,
  (entries) => entries.map(({ id }) => id),
  areIdsEqual
);

export const favoriteIdsAtom = selectAtom(
  sortedEntriesAtom,
  (entries) => entries.filter(({ favorite }) => favorite).map(({ id }) => id),
  areIdsEqual
);

export function createEntryAtom(
  entryId: string
): Atom<LookupEntry | undefined> {
  return atom((get) => get(entriesByIdAtom).get(entryId));
}

/** Returns the id of the new or updated entry. */
export const recordLookupAtom = atom(
  null,
  (get, set, word: string, sourceId: string): string => {
    const entries = get(sortedEntriesAtom);
    const id = findEntry(entries, { word, sourceId })?.id ?? randomUUID();
    const lookedUpAt = new Date().toISOString();
    set(
      entriesAtom,
      recordLookup(entries, { id, word, sourceId, lookedUpAt, favorite: false })
    );
    return id;
  }
);

/** Returns false, and changes nothing, if no further favorite can be stored. */
export const setFavoriteAtom = atom(
  null,
  (get, set, entryId: string, favorite: boolean): boolean => {
    const entries = get(sortedEntriesAtom);
    if (favorite && !canAddFavorite(entries)) {
      return false;
    }
    set(entriesAtom, setFavorite(entries, entryId, favorite));
    return true;
  }
);

/** Returns the deleted entry, for `restoreEntryAtom`. */
export const deleteEntryAtom = atom(
  null,
  (get, set, entryId: string): LookupEntry | undefined => {
    const deletedEntry = get(entriesByIdAtom).get(entryId);
    set(
      entriesAtom,
      get(sortedEntriesAtom).filter(({ id }) => id !== entryId)
    );
    return deletedEntry;
  }
);

export const restoreEntryAtom = atom(
  null,
  (get, set, deletedEntry: LookupEntry) => {
    set(entriesAtom, restoreEntry(get(sortedEntriesAtom), deletedEntry));
  }
);
