import type { LookupSource } from "@/lib/schemas/lookup-source";

export const MAX_SOURCE_COUNT = 100;

export function canAddSource(sources: LookupSource[]): boolean {
  return sources.length < MAX_SOURCE_COUNT;
}

export function updateSource(
  sources: LookupSource[],
  sourceId: string,
  changes: Partial<LookupSource>
): LookupSource[] {
  return sources.map((source) =>
    source.id === sourceId ? { ...source, ...changes } : source
  );
}

/** Only the user's choices are read from storage, so that a release can correct an address. */
function applyStoredChoices(
  builtInSource: LookupSource,
  storedSources: LookupSource[]
): LookupSource {
  const storedSource = storedSources.find(({ id }) => id === builtInSource.id);
  if (!storedSource || storedSource === builtInSource) {
    return builtInSource;
  }
  const { hidden, keepVowels, order } = storedSource;
  return { ...builtInSource, hidden, keepVowels, order };
}

/** Every built-in and user source in display order, with at least one visible. */
export function resolveSources(
  storedSources: LookupSource[],
  builtInSources: LookupSource[]
): LookupSource[] {
  const sources = [
    ...builtInSources.map((source) =>
      applyStoredChoices(source, storedSources)
    ),
    ...storedSources.filter((source) => !source.builtIn),
  ].sort((first, second) => first.order - second.order);
  const [firstSource] = sources;
  return firstSource && sources.every((source) => source.hidden)
    ? updateSource(sources, firstSource.id, { hidden: false })
    : sources;
}

/** Returns source `preferredSourceId` if it is visible, and otherwise the first visible source. */
export function selectVisibleSource(
  sources: LookupSource[],
  preferredSourceId: string | null
): LookupSource {
  const visibleSources = sources.filter(({ hidden }) => !hidden);
  const source =
    visibleSources.find(({ id }) => id === preferredSourceId) ??
    visibleSources[0];
  if (!source) {
    throw new Error(`None of the ${sources.length} sources is visible`);
  }
  return source;
}

export function isLastVisibleSource(
  sources: LookupSource[],
  sourceId: string
): boolean {
  return sources.every((source) => source.hidden || source.id === sourceId);
}

/** Sets the `order` of each source to its index. */
export function renumberSources(sources: LookupSource[]): LookupSource[] {
  return sources.map((source, order) =>
    source.order === order ? source : { ...source, order }
  );
}

export function moveSource(
  sources: LookupSource[],
  sourceId: string,
  targetIndex: number
): LookupSource[] {
  const otherSources = sources.filter(({ id }) => id !== sourceId);
  return renumberSources([
    ...otherSources.slice(0, targetIndex),
    ...sources.filter(({ id }) => id === sourceId),
    ...otherSources.slice(targetIndex),
  ]);
}
