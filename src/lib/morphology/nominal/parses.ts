import {
  GENDERS,
  NUMBERS,
  type Parse,
  PERSON_KEYS,
  STATES,
} from "@/lib/morphology/parse";
import type { NominalEntry } from "./types";

function listSuffixParses(): Parse[] {
  return PERSON_KEYS.map((suffix) => ({ suffix }));
}

function listNounParses(): Parse[] {
  return NUMBERS.flatMap((number) => [
    ...STATES.map((state) => ({ number, state })),
    ...PERSON_KEYS.map((suffix) => ({ number, suffix })),
  ]);
}

function listAdjectiveParses(): Parse[] {
  const encliticParses = NUMBERS.flatMap((number) =>
    PERSON_KEYS.map(
      (enclitic): Parse => ({ number, state: "absolute", enclitic })
    )
  );
  return GENDERS.flatMap((gender) =>
    [...listNounParses(), ...encliticParses].map((parse) => ({
      gender,
      ...parse,
    }))
  );
}

/** Lists the cells of the part of speech of `entry` without inflecting; some may be empty. */
export function listPossibleParses(entry: NominalEntry): Parse[] {
  switch (entry.partOfSpeech) {
    case "noun":
      return listNounParses();
    case "adjective":
      return listAdjectiveParses();
    case "pronoun":
      return entry.cells?.map((cell) => cell.parse) ?? [{}];
    case "numeral":
      return [
        ...(entry.feminine ? GENDERS.map((gender) => ({ gender })) : [{}]),
        ...listSuffixParses(),
      ];
    default:
      return [{}, ...listSuffixParses()];
  }
}
