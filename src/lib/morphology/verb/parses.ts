import {
  GENDERS,
  isEthStem,
  NUMBERS,
  type Parse,
  PERSON_KEYS,
  type PersonKey,
  type State,
  type Tense,
  type VerbStem,
} from "@/lib/morphology/parse";
import type { VerbEntry } from "./types";

const IMPERATIVE_PERSONS: PersonKey[] = ["2ms", "2fs", "2mp", "2fp"];
/** The absolute comes first, because the analyzer needs a first cell without an ending. */
const PARTICIPLE_STATES: State[] = ["absolute", "construct", "emphatic"];

const parsesByStem: Partial<Record<VerbStem, Parse[]>> = {};

function listParticipleParses(stem: VerbStem, tense: Tense): Parse[] {
  return PARTICIPLE_STATES.flatMap((state) =>
    NUMBERS.flatMap((number) =>
      GENDERS.map((gender) => ({ stem, tense, gender, number, state }))
    )
  );
}

function listStemParses(stem: VerbStem): Parse[] {
  parsesByStem[stem] ??= [
    ...PERSON_KEYS.map((person): Parse => ({ stem, tense: "perfect", person })),
    ...PERSON_KEYS.map(
      (person): Parse => ({ stem, tense: "imperfect", person })
    ),
    ...IMPERATIVE_PERSONS.map(
      (person): Parse => ({ stem, tense: "imperative", person })
    ),
    { stem, tense: "infinitive" },
    ...listParticipleParses(stem, "activeParticiple"),
    ...(isEthStem(stem) ? [] : listParticipleParses(stem, "passiveParticiple")),
  ];
  return parsesByStem[stem];
}

/** Lists every cell of `entry` that has no object suffix or enclitic. */
export function listVerbParses(entry: VerbEntry): Parse[] {
  return entry.stems.flatMap(listStemParses);
}
