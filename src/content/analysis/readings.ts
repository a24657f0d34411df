import type { Locale, LocalizedText } from "@/lib/locale";
import { describeParse } from "@/lib/morphology/describe-parse";
import { getGloss, type WordForm } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import { analyzeWord } from "./analyze-word";
import { buildLabels, type ReadingLabel } from "./labels";

export interface WordReading {
  /** For a verb, the meaning of the reading's stem. */
  gloss: string;
  labels: ReadingLabel[];
  lemma: string;
  vocalizedForm: string;
}

const MAX_CACHED_GLOSS_COUNT = 1000;

const uniqueGlossCache = new Map<string, LocalizedText | null>();

/** Names a stem other than the headword's, whose meaning the headword lacks: ܙܒܰܢ is "buy", and "Pael: sell". */
function describeMeaning(form: WordForm, locale: Locale): string {
  const gloss = getGloss(form)[locale];
  const { stem = "peal" } = form.parse;
  const isHeadwordStem =
    stem === "peal" ||
    inflectEntry(form.entry, {
      stem,
      tense: "perfect",
      person: "3ms",
    }).includes(form.entry.lemma);
  return isHeadwordStem
    ? gloss
    : `${describeParse({ stem }, locale)}: ${gloss}`;
}

/** Every reading of `word` in the words of `locale`, likeliest first. */
export function describeReadings(word: string, locale: Locale): WordReading[] {
  return analyzeWord(word).map((form) => ({
    lemma: form.entry.lemma,
    vocalizedForm: form.text,
    gloss: describeMeaning(form, locale),
    labels: buildLabels(form, locale),
  }));
}

function computeUniqueGloss(word: string): LocalizedText | null {
  const forms = analyzeWord(word);
  // A vocalized headword is its own dictionary form: ܠܰܚܡܳܐ is "bread", not "to a father-in-law".
  const headwordForms = forms.filter(
    ({ text, entry }) => text === word && entry.lemma === word
  );
  const [likeliest, ...others] =
    headwordForms.length > 0 ? headwordForms : forms;
  return likeliest && others.every(({ entry }) => entry === likeliest.entry)
    ? getGloss(likeliest)
    : null;
}

/** The gloss of `word` if it has a single dictionary form. Cached, for list rows. */
export function findUniqueGloss(word: string, locale: Locale): string | null {
  if (!uniqueGlossCache.has(word)) {
    if (uniqueGlossCache.size >= MAX_CACHED_GLOSS_COUNT) {
      uniqueGlossCache.clear();
    }
    uniqueGlossCache.set(word, computeUniqueGloss(word));
  }
  return uniqueGlossCache.get(word)?.[locale] ?? null;
}
