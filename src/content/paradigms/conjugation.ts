import { joinWords } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import type { PersonKey } from "@/lib/morphology/parse";
import { createClauseRow } from "./clauses";
import { PERSON_WORDS } from "./persons";
import type { TranslatedVerbKey } from "./verbs";

/** In transliteration. A person that is not listed has no ending. */
export type Endings = Partial<Record<PersonKey, string>>;

/** One tense of one verb, with the rules that explain its forms. */
export interface Conjugation {
  cardId: string;
  /** Defaults to the endings of the strong verb. */
  endings?: Endings;
  /** Defaults to `COMMON_PERSONS`. */
  persons?: readonly PersonKey[];
  /** Replaces `cardId` in the plural. */
  pluralCardId?: string;
  rule: LocalizedText;
  /** Replaces `rule` where the ending begins with a vowel. */
  ruleBeforeVowel?: LocalizedText;
  tense: "perfect" | "imperfect";
  verb: TranslatedVerbKey;
}

/** Omits the feminine cells that texts attest in few stems and verb classes. */
export const COMMON_PERSONS: PersonKey[] = [
  "3ms",
  "3fs",
  "2ms",
  "1cs",
  "3mp",
  "2mp",
  "1cp",
];
export const SINGULAR_VERB_PERSONS: PersonKey[] = [
  "3ms",
  "3fs",
  "2ms",
  "2fs",
  "1cs",
];
export const PLURAL_VERB_PERSONS: PersonKey[] = [
  "3mp",
  "3fp",
  "2mp",
  "2fp",
  "1cp",
];
export const SECOND_PERSONS: PersonKey[] = ["2ms", "2fs", "2mp", "2fp"];

export const STRONG_ENDINGS: Record<Conjugation["tense"], Endings> = {
  perfect: {
    "3fs": "-at",
    "2ms": "-t",
    "2fs": "-t(y)",
    "1cs": "-et",
    "3mp": "-(w)",
    "3fp": "-(y)",
    "2mp": "-ton",
    "2fp": "-tēn",
    "1cp": "-n",
  },
  imperfect: {
    "2fs": "-in",
    "3mp": "-un",
    "3fp": "-ān",
    "2mp": "-un",
    "2fp": "-ān",
  },
};

export const THIRD_WEAK_ENDINGS: Record<Conjugation["tense"], Endings> = {
  perfect: {
    "3ms": "-ā",
    "3fs": "-āt",
    "2ms": "-ayt",
    "1cs": "-ēt",
    "3mp": "-aw",
    "2mp": "-ayton",
    "1cp": "-ayn",
  },
  imperfect: { "3mp": "-on", "2mp": "-on" },
};

const INITIAL_VOWEL_PATTERN = /^-[aāeēiou]/;

function explainPerfectEnding(
  person: PersonKey,
  ending?: string
): LocalizedText {
  const { en, ar } = PERSON_WORDS[person].subject;
  if (!ending) {
    return {
      en: `The “${en}” form has no ending.`,
      ar: `صيغة «${ar}» لا لاحقة لها.`,
    };
  }
  return {
    en: `The ending *${ending}* marks “${en}”.`,
    ar: `اللاحقة *${ending}* علامة «${ar}».`,
  };
}

function explainImperfectAffixes(
  person: PersonKey,
  ending?: string
): LocalizedText {
  const { en, ar } = PERSON_WORDS[person].subject;
  if (ending) {
    const prefix = person.startsWith("2")
      ? { en: "*t-*", ar: "التاء" }
      : { en: "*n-*", ar: "النون" };
    return {
      en: `The prefix ${prefix.en} with the ending *${ending}* marks “${en}”.`,
      ar: `${prefix.ar} في أوله مع اللاحقة *${ending}* علامة «${ar}».`,
    };
  }
  if (person === "1cs") {
    return {
      en: "The prefix alaph marks “I”.",
      ar: "الأولف في أوله علامة «أنا».",
    };
  }
  if (person === "3ms" || person === "1cp") {
    return {
      en: "The prefix *n-* alone marks both “he” and “we”.",
      ar: "النون في أوله بلا لاحقة علامة «هو» و«نحن» معًا.",
    };
  }
  return {
    en: "The prefix *t-* alone marks both “she” and “you (m. sg.)”.",
    ar: "التاء في أوله بلا لاحقة علامة «هي» و«أنتَ» معًا.",
  };
}

export function listConjugationRows(conjugation: Conjugation): RowDefinition[] {
  const {
    verb,
    tense,
    rule,
    ruleBeforeVowel = rule,
    persons = COMMON_PERSONS,
    endings = STRONG_ENDINGS[tense],
  } = conjugation;
  const explainAffixes =
    tense === "perfect" ? explainPerfectEnding : explainImperfectAffixes;
  return persons.map((person) => {
    const ending = endings[person];
    const stemRule = INITIAL_VOWEL_PATTERN.test(ending ?? "")
      ? ruleBeforeVowel
      : rule;
    return createClauseRow(
      verb,
      { tense, person },
      () => joinWords(explainAffixes(person, ending), stemRule),
      person.endsWith("p") ? conjugation.pluralCardId : undefined
    );
  });
}
