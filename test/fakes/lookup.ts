const MINUTE_MS = 60_000;
const LETTERS = "ܐܒܓܕܗܘܙܚܛܝ";

export function createEntry(overrides = {}) {
  return {
    id: "entry",
    word: "ܡܠܟܐ",
    sourceId: "sedra",
    lookedUpAt: "2027-01-07T12:00:00.000Z",
    favorite: false,
    ...overrides,
  };
}

/** Entries with distinct words and the ids "entry-0" and up, newest first. */
export function createEntries(entryCount, overrides = {}) {
  const newestTime = Date.parse("2027-01-07T12:00:00.000Z");
  return Array.from({ length: entryCount }, (_, index) =>
    createEntry({
      id: `entry-${index}`,
      word: String(index).replace(/\d/g, (digit) => LETTERS[digit]),
      lookedUpAt: new Date(newestTime - index * MINUTE_MS).toISOString(),
      ...overrides,
    })
  );
}

export function createSource(overrides = {}) {
  return {
    id: "custom",
    name: "My lexicon",
    urlTemplate: "https://example.org/search?q={word}",
    builtIn: false,
    hidden: false,
    keepVowels: false,
    order: 3,
    ...overrides,
  };
}
