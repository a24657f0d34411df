import { getEntry } from "@/content/lexicon/lexicon";
import {
  type CourseText,
  joinWords,
  prose,
  transliterateText,
} from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import { getForm } from "@/lib/course/word-forms";
import type { LocalizedText } from "@/lib/locale";
import {
  getCitationParse,
  getGloss,
  type LexiconEntry,
  type WordForm,
} from "@/lib/morphology/entry";
import { HEADINGS } from "./headings";
import type { VocabularyTheme } from "./vocabulary-themes";

export const VOCABULARY_HEADINGS: LocalizedText[] = [
  HEADINGS.meaning,
  { en: "Word", ar: "الكلمة" },
];

const GENDER_NOTES = {
  masculine: { en: "It is masculine.", ar: "وهي في السريانية مذكرة." },
  feminine: { en: "It is feminine.", ar: "وهي في السريانية مؤنثة." },
  common: {
    en: "It can be masculine or feminine.",
    ar: "وهي في السريانية تُذكَّر وتؤنَّث.",
  },
};

/** The fact to memorize with the word; empty for an uninflected word. */
function describeGrammar({ entry, parse }: WordForm): CourseText[] {
  switch (entry.partOfSpeech) {
    case "verb": {
      const imperfect = getForm(entry, { ...parse, tense: "imperfect" });
      return [
        {
          en: prose`Its imperfect is ${imperfect}.`,
          ar: prose`والمضارع ${imperfect}.`,
        },
      ];
    }
    case "noun":
      return [GENDER_NOTES[entry.gender]];
    case "adjective": {
      const feminine = getForm(entry, { ...parse, gender: "feminine" });
      return [
        {
          en: prose`Its feminine is ${feminine}.`,
          ar: prose`والمؤنث ${feminine}.`,
        },
      ];
    }
    default:
      return [];
  }
}

function buildVocabularyRow(entry: LexiconEntry): ParadigmRow {
  const form = getForm(entry, getCitationParse(entry));
  const meaning = getGloss(form);
  const definition = {
    en: prose`The word ${form} is read *${transliterateText(form)}* and means “${meaning}”.`,
    ar: prose`الكلمة ${form} تُقرأ *${transliterateText(form)}* ومعناها «${meaning}».`,
  };
  return {
    form,
    meaning,
    rule: joinWords(definition, ...describeGrammar(form)),
  };
}

export function listVocabularyRows({
  lemmas,
  partOfSpeech,
}: VocabularyTheme): RowDefinition[] {
  return lemmas.map((lemma) => ({
    key: lemma,
    build: () => buildVocabularyRow(getEntry(lemma, partOfSpeech)),
  }));
}
