import {
  COMMON_PERSONS,
  type Conjugation,
  THIRD_WEAK_ENDINGS,
} from "@/content/paradigms/conjugation";
import {
  listCompoundTenseRows,
  listContractedRows,
  listParticipleRows,
} from "@/content/paradigms/participles";
import { listCitationRows } from "@/content/paradigms/stems";
import type { QuestionDefinition } from "@/lib/course/definitions";
import { listParadigmQuestions } from "@/lib/course/paradigm";
import { PERSON_KEYS } from "@/lib/morphology/parse";
import { listPhraseQuestions } from "./translations";
import {
  listConjugationQuestions,
  listVerbParseQuestions,
} from "./verb-questions";

const BE_CONJUGATION: Conjugation = {
  verb: "be",
  tense: "perfect",
  cardId: "to-be",
  endings: THIRD_WEAK_ENDINGS.perfect,
  rule: {
    en: "The first letter is pronounced when “to be” stands on its own.",
    ar: "وتُلفظ هاء فعل الكون إذا لم يكن فعلًا مساعدًا.",
  },
};

export function listParticipleQuestions(): QuestionDefinition[] {
  return [
    ...listVerbParseQuestions("active", listParticipleRows("write"), "write"),
    ...listVerbParseQuestions("active", listParticipleRows("make"), "make"),
    ...listVerbParseQuestions(
      "gutturals",
      listCitationRows(
        ["open"],
        ["perfect", "imperfect", "activeParticiple", "passiveParticiple"]
      ),
      "open"
    ),
    ...listPhraseQuestions(
      "present",
      listCompoundTenseRows("write", ["present"], PERSON_KEYS)
    ),
    ...listParadigmQuestions({
      key: "contracted",
      cardId: "contracted",
      rows: listContractedRows("make"),
    }),
    ...listConjugationQuestions(BE_CONJUGATION),
    ...listPhraseQuestions(
      "past-continuous",
      listCompoundTenseRows("write", ["pastContinuous"], COMMON_PERSONS)
    ),
    ...listPhraseQuestions(
      "pluperfect",
      listCompoundTenseRows("write", ["pluperfect"], COMMON_PERSONS)
    ),
    ...listPhraseQuestions(
      "present",
      listCompoundTenseRows(
        "make",
        ["present", "pastContinuous", "pluperfect"],
        ["1cs", "3mp"]
      ),
      "mixed-tenses"
    ),
  ];
}
