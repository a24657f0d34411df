import { PERSON_WORDS } from "@/content/paradigms/persons";
import type { Clause, EnglishVerb } from "./types";

const FIRST_WORD_PATTERN = /^\w+/;
const FINAL_E_PATTERN = /e$/;
const BE_PATTERN = /^be\b/;

function appendEnding(base: string, ending: "ed" | "ing"): string {
  return base.replace(
    FIRST_WORD_PATTERN,
    (word) => word.replace(FINAL_E_PATTERN, "") + ending
  );
}

function conjugateVerb(verb: EnglishVerb, { person, tense }: Clause): string {
  const isThirdSingular = person === "3ms" || person === "3fs";
  const pastOfBe = isThirdSingular || person === "1cs" ? "was" : "were";
  const past = BE_PATTERN.test(verb.base)
    ? verb.base.replace(BE_PATTERN, pastOfBe)
    : (verb.past ?? appendEnding(verb.base, "ed"));
  return {
    perfect: past,
    imperfect: `will ${verb.base}`,
    imperative: verb.base,
    prohibition: `do not ${verb.base}`,
    present: isThirdSingular
      ? verb.base.replace(FIRST_WORD_PATTERN, "$&s")
      : verb.base,
    pastContinuous: `${pastOfBe} ${appendEnding(verb.base, "ing")}`,
    pluperfect: `had ${verb.participle ?? past}`,
  }[tense];
}

/** Returns, for example, "she wrote", "he killed her" or "write! (f. sg.)". */
export function formatEnglishClause(verb: EnglishVerb, clause: Clause): string {
  const subject = PERSON_WORDS[clause.person].subject.en;
  const object = clause.object ? ` ${PERSON_WORDS[clause.object].object}` : "";
  const verbForm = conjugateVerb(verb, clause);
  if (clause.tense === "imperative" || clause.tense === "prohibition") {
    // After an object, the addressee's gender would read as the object's.
    return object
      ? `${subject.replace("you", verbForm)}${object}!`
      : subject.replace("you", `${verbForm}!`);
  }
  return `${subject} ${verbForm}${object}`;
}
