import { type CourseText, prose } from "@/lib/course/course-text";
import type { TableContent } from "@/lib/course/definitions";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { getGloss } from "@/lib/morphology/entry";
import {
  PERSON_KEYS,
  type PersonKey,
  type Tense,
} from "@/lib/morphology/parse";
import { HEADINGS } from "./headings";
import { PERSON_WORDS } from "./persons";
import { getVerb, type VerbKey } from "./verbs";

const PERSON_HEADING = { en: "Person", ar: "الضمير" };

/** The cells from which the rest of a weak verb's Peal follows. */
const KEY_CELLS: { tense: Tense; person?: PersonKey }[] = [
  { tense: "perfect", person: "3ms" },
  { tense: "perfect", person: "3fs" },
  { tense: "imperfect", person: "3ms" },
  { tense: "imperfect", person: "3mp" },
  { tense: "imperative" },
  { tense: "infinitive" },
];

/** One row per person; `listCells` returns one cell per item of `headings`. */
export function buildPersonTable(
  headings: CourseText[],
  listCells: (person: PersonKey) => CourseText[],
  persons: readonly PersonKey[] = PERSON_KEYS
): TableContent {
  return {
    headings: [PERSON_HEADING, ...headings],
    rows: persons.map((person) => [
      PERSON_WORDS[person].subject,
      ...listCells(person),
    ]),
  };
}

/** One row per verb: its gloss, then the citation form of each of `tenses`. */
export function buildVerbListTable(
  verbs: VerbKey[],
  tenses: Tense[]
): TableContent {
  return {
    headings: [
      HEADINGS.meaning,
      ...tenses.map((tense) => localizeParse({ tense })),
    ],
    rows: verbs.map((verb) => [
      getGloss(getVerb(verb)),
      ...tenses.map((tense) => getVerb(verb, tense)),
    ]),
  };
}

/** One row per pair. The derived verb comes first, so that it is adjacent to its gloss. */
export function buildDerivationTable(
  [baseHeading, derivedHeading]: [CourseText, CourseText],
  pairs: [base: VerbKey, derived: VerbKey][]
): TableContent {
  return {
    headings: [HEADINGS.meaning, derivedHeading, baseHeading],
    rows: pairs.map(([base, derived]) => [
      getGloss(getVerb(derived)),
      getVerb(derived),
      getVerb(base),
    ]),
  };
}

/** One column per verb, and one row per item of `KEY_CELLS`. */
export function buildKeyFormTable(verbs: VerbKey[]): TableContent {
  return {
    headings: [HEADINGS.form, ...verbs.map((verb) => getGloss(getVerb(verb)))],
    rows: KEY_CELLS.map(({ tense, ...parse }) => {
      const tenseName = localizeParse({ tense });
      const label = parse.person
        ? prose`${tenseName}: ${PERSON_WORDS[parse.person].subject}`
        : tenseName;
      return [label, ...verbs.map((verb) => getVerb(verb, tense, parse))];
    }),
  };
}
