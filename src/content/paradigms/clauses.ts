import { type CourseText, joinWords } from "@/lib/course/course-text";
import type { TableContent } from "@/lib/course/definitions";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import {
  type Parse,
  PERSON_KEYS,
  type PersonKey,
} from "@/lib/morphology/parse";
import { LINEA_OCCULTANS } from "@/lib/syriac/characters";
import { formatArabicClause } from "./clause/arabic";
import { formatEnglishClause } from "./clause/english";
import type { Clause, ClauseTense } from "./clause/types";
import { HEADINGS } from "./headings";
import { getEnclitic } from "./pronouns";
import {
  getImperfect,
  getPerfect,
  getVerb,
  inflectCourseVerb,
  TRANSLATED_VERBS,
  type TranslatedVerbKey,
} from "./verbs";

import { getWord } from "./words";

export function translateClause(
  verb: TranslatedVerbKey,
  clause: Clause
): LocalizedText {
  const { en, ar } = TRANSLATED_VERBS[verb];
  return {
    en: formatEnglishClause(en, clause),
    ar: formatArabicClause(ar, clause),
  };
}

/** The participle that agrees with `person`; masculine for the first person. */
export function getAgreementParse(person: PersonKey): Parse {
  return {
    gender: person.includes("f") ? "feminine" : "masculine",
    number: person.endsWith("p") ? "plural" : "singular",
  };
}

/** The enclitic perfect of "to be", whose he is silent. */
export function getAuxiliary(person: PersonKey): WordForm {
  const { variants } = inflectCourseVerb("be", "perfect", { person });
  const auxiliary = variants.find(({ text }) => text.includes(LINEA_OCCULTANS));
  if (!auxiliary) {
    throw new Error(
      `the verb "be" has no enclitic variant for person ${person}`
    );
  }
  return auxiliary;
}

function inflectClause(
  verb: TranslatedVerbKey,
  { tense, person, object }: Clause
): Pick<ParadigmRow, "form" | "variants"> {
  const getParticiple = () =>
    getVerb(verb, "activeParticiple", getAgreementParse(person));
  switch (tense) {
    case "prohibition":
      return { form: joinWords(getNegation(), getImperfect(verb, person)) };
    case "present":
      return {
        form: person.startsWith("3")
          ? getParticiple()
          : joinWords(getParticiple(), getEnclitic(person)),
      };
    case "pastContinuous":
      return { form: joinWords(getParticiple(), getAuxiliary(person)) };
    case "pluperfect":
      return {
        form: joinWords(getPerfect(verb, person), getAuxiliary(person)),
      };
    default:
      // The third person plural has no object suffix.
      if (object === "3mp" || object === "3fp") {
        return {
          form: joinWords(
            getVerb(verb, tense, { person }),
            getEnclitic(object)
          ),
        };
      }
      return inflectCourseVerb(verb, tense, { person, suffix: object });
  }
}

export function getNegation(): WordForm {
  return getWord("ܠܳܐ", "particle");
}

export function createClauseRow(
  verb: TranslatedVerbKey,
  clause: Clause,
  buildRule: () => CourseText,
  cardId?: string
): RowDefinition {
  return {
    key: [clause.tense, clause.person, clause.object].filter(Boolean).join("-"),
    build: () => ({
      ...inflectClause(verb, clause),
      meaning: translateClause(verb, clause),
      rule: buildRule(),
      cardId,
    }),
  };
}

export function buildClauseCells(
  verb: TranslatedVerbKey,
  clause: Clause
): CourseText[] {
  return [translateClause(verb, clause), inflectClause(verb, clause).form];
}

export function buildTenseTable(
  verb: TranslatedVerbKey,
  tense: ClauseTense,
  persons: readonly PersonKey[] = PERSON_KEYS
): TableContent {
  return {
    headings: [HEADINGS.meaning, HEADINGS.form],
    rows: persons.map((person) => buildClauseCells(verb, { tense, person })),
  };
}
