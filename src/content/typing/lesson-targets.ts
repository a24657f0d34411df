import { getLexicon } from "@/content/lexicon/lexicon";
import {
  getCitationParse,
  type LexiconEntry,
  type PartOfSpeech,
} from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import { type RandomSource, shuffleItems } from "@/lib/random";
import {
  isCombiningMark,
  SEYAME,
  stripCombiningMarks,
} from "@/lib/syriac/characters";
import { insertHardSoftDots } from "@/lib/syriac/hard-soft-dots";
import {
  filterByCharacters,
  selectTargets,
  type TypingTarget,
} from "@/lib/typing/targets";
import {
  listPhraseExamples,
  listSeyameExamples,
  listSignExamples,
  type TypingExample,
} from "./examples";
import {
  listTaughtCharacters,
  type TargetSource,
  TYPING_LESSONS,
} from "./lessons";

const FREQUENT_WORD_COUNT = 100;

/** The gloss of a pronoun or a numeral describes its whole paradigm, not its lemma. */
const EXCLUDED_PARTS_OF_SPEECH: PartOfSpeech[] = ["pronoun", "numeral", "name"];

let lexiconWords: TypingTarget[] | undefined;

/** A verb's lemma can be a bare root, so its gloss is shown with the form that it translates. */
function findCitationText(entry: LexiconEntry): string | undefined {
  if (entry.partOfSpeech !== "verb") {
    return entry.lemma;
  }
  return inflectEntry(entry, getCitationParse(entry))[0];
}

/** The common words of the lexicon, most frequent first. */
export function listLexiconWords(): TypingTarget[] {
  lexiconWords ??= getLexicon()
    .filter(
      ({ frequency, partOfSpeech }) =>
        frequency && !EXCLUDED_PARTS_OF_SPEECH.includes(partOfSpeech)
    )
    .sort((first, second) => (second.frequency ?? 0) - (first.frequency ?? 0))
    .map((entry) => ({
      text: findCitationText(entry) ?? "",
      meaning: entry.gloss,
    }))
    .filter(({ text }) => text.length > 1);
  return lexiconWords;
}

/** Plurals are left out, because unvocalized text still writes seyame. */
function listUnvocalizedWords(): TypingTarget[] {
  return listLexiconWords()
    .filter(({ text }) => !text.includes(SEYAME))
    .map(({ text, meaning }) => ({ text: stripCombiningMarks(text), meaning }));
}

function createTarget({
  forms,
  dots = [],
  en,
  ar,
}: TypingExample): TypingTarget {
  const text = forms.map((form) => form.text).join(" ");
  return { text: insertHardSoftDots(text, dots), meaning: { en, ar } };
}

function listCandidates(
  source: TargetSource,
  random: RandomSource
): TypingTarget[] {
  switch (source) {
    case "unvocalizedWords":
      return listUnvocalizedWords();
    case "vocalizedWords":
      return listLexiconWords();
    case "frequentWords":
      return shuffleItems(
        listLexiconWords().slice(0, FREQUENT_WORD_COUNT),
        random
      );
    case "plurals":
      return listSeyameExamples().map(createTarget);
    case "wordsWithSigns":
      return listSignExamples().map(createTarget);
    default:
      return listPhraseExamples().map(createTarget);
  }
}

/** The targets use only the characters of this lesson and of those before it. */
export function selectLessonTargets(
  lessonId: string,
  random: RandomSource
): TypingTarget[] {
  const lessonIndex = TYPING_LESSONS.findIndex(({ id }) => id === lessonId);
  const lesson = TYPING_LESSONS[lessonIndex];
  if (!lesson) {
    throw new Error(`lessonId ${lessonId} is not a typing lesson`);
  }
  const candidates = filterByCharacters(
    listCandidates(lesson.source, random),
    listTaughtCharacters(lessonIndex + 1)
  );
  return selectTargets(candidates, lesson.focusGroups, random);
}

/** The targets use the characters that the learner has met, and marks only if one of them is weak. */
export function selectWeakKeyTargets(
  weakCharacters: string[],
  practicedCharacters: string[],
  random: RandomSource
): TypingTarget[] {
  const sources: TargetSource[] = weakCharacters.some(isCombiningMark)
    ? ["vocalizedWords", "plurals", "wordsWithSigns"]
    : ["unvocalizedWords"];
  const candidates = filterByCharacters(
    sources.flatMap((source) => listCandidates(source, random)),
    [...listTaughtCharacters(1), ...practicedCharacters]
  );
  return selectTargets(candidates, weakCharacters, random);
}
