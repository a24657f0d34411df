import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import { BUILT_IN_SOURCES } from "@/content/built-in-sources";
import {
  moveSource,
  renumberSources,
  resolveSources,
  selectVisibleSource,
  updateSource,
} from "@/lib/lookup/sources";
import {
  type LookupSource,
  lookupSourceSchema,
  type SourceFields,
} from "@/lib/schemas/lookup-source";
import { createListFormat } from "@/lib/storage/list-format";
import { createCollection } from "./persistence/collection";
import { defaultSourceIdAtom, updateSettingsAtom } from "./settings";

export const sourcesCollection = createCollection(
  "sources",
  createListFormat<LookupSource>(
    lookupSourceSchema,
    (source) => source.id,
    BUILT_IN_SOURCES
  )
);

export const sourcesAtom = atom((get) =>
  resolveSources(get(sourcesCollection.valueAtom), BUILT_IN_SOURCES)
);

export const defaultSourceAtom = atom((get) =>
  selectVisibleSource(get(sourcesAtom), get(defaultSourceIdAtom))
);

/** The visible sources, default source first. */
export const visibleSourcesAtom = atom((get) => {
  const defaultSource = get(defaultSourceAtom);
  const otherSources = get(sourcesAtom).filter(
    (source) => !source.hidden && source !== defaultSource
  );
  return [defaultSource, ...otherSources];
});

/** The choice in the source picker. It lasts until the app restarts or the default changes. */
export const selectedSourceIdAtom = atom<string | null>(null);

export const selectedSourceAtom = atom((get) =>
  selectVisibleSource(get(visibleSourcesAtom), get(selectedSourceIdAtom))
);

/** Stores `sources`, and replaces a default source that is no longer visible. */
const saveSourcesAtom = atom(null, (get, set, sources: LookupSource[]) => {
  set(sourcesCollection.valueAtom, sources);
  const defaultSourceId = get(defaultSourceAtom).id;
  if (defaultSourceId !== get(defaultSourceIdAtom)) {
    set(updateSettingsAtom, { defaultSourceId });
  }
});

export const addSourceAtom = atom(null, (get, set, fields: SourceFields) => {
  const sources = renumberSources(get(sourcesAtom));
  const newSource = {
    ...fields,
    id: randomUUID(),
    builtIn: false,
    hidden: false,
    order: sources.length,
  };
  set(saveSourcesAtom, [...sources, newSource]);
});

export const updateSourceAtom = atom(
  null,
  (get, set, sourceId: string, changes: Partial<LookupSource>) => {
    set(saveSourcesAtom, updateSource(get(sourcesAtom), sourceId, changes));
  }
);

export const deleteSourceAtom = atom(null, (get, set, sourceId: string) => {
  set(
    saveSourcesAtom,
    get(sourcesAtom).filter(({ id }) => id !== sourceId)
  );
});

export const moveSourceAtom = atom(
  null,
  (get, set, sourceId: string, targetIndex: number) => {
    set(saveSourcesAtom, moveSource(get(sourcesAtom), sourceId, targetIndex));
  }
);

/** Makes source `sourceId` the default, and visible. */
export const setDefaultSourceAtom = atom(
  null,
  (_get, set, sourceId: string) => {
    set(updateSourceAtom, sourceId, { hidden: false });
    set(updateSettingsAtom, { defaultSourceId: sourceId });
    set(selectedSourceIdAtom, null);
  }
);
