import type { NominalEntry } from "@/lib/morphology/nominal/types";
import { ADJECTIVES } from "./adjectives";
import { ADVERBS } from "./adverbs";
import { MONTH_NAMES } from "./names/months";
import { PERSONAL_NAMES } from "./names/people";
import { PLACE_NAMES } from "./names/places";
import { ABSTRACT_NOUNS } from "./nouns/abstract";
import { ANIMAL_NOUNS } from "./nouns/animals";
import { BODY_NOUNS } from "./nouns/body";
import { HOUSEHOLD_NOUNS } from "./nouns/household";
import { MEASURE_NOUNS } from "./nouns/measures";
import { NATURE_NOUNS } from "./nouns/nature";
import { PEOPLE_NOUNS } from "./nouns/people";
import { RELIGION_NOUNS } from "./nouns/religion";
import { SOCIETY_NOUNS } from "./nouns/society";
import { SPEECH_NOUNS } from "./nouns/speech";
import { TIME_NOUNS } from "./nouns/time";
import { NUMERALS } from "./numerals";
import { PARTICLES } from "./particles";
import { PREPOSITIONS } from "./prepositions";
import { PRONOUNS } from "./pronouns";

/** Lists every lexicon entry that is not a verb. */
export function listNominalEntries(): NominalEntry[] {
  return [
    ...PRONOUNS,
    ...PREPOSITIONS,
    ...PARTICLES,
    ...NUMERALS,
    ...PEOPLE_NOUNS,
    ...RELIGION_NOUNS,
    ...SOCIETY_NOUNS,
    ...SPEECH_NOUNS,
    ...HOUSEHOLD_NOUNS,
    ...BODY_NOUNS,
    ...NATURE_NOUNS,
    ...TIME_NOUNS,
    ...ABSTRACT_NOUNS,
    ...ADJECTIVES,
    ...ADVERBS,
    ...MEASURE_NOUNS,
    ...ANIMAL_NOUNS,
    ...PERSONAL_NAMES,
    ...PLACE_NAMES,
    ...MONTH_NAMES,
  ];
}
