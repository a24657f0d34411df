import type { PersonKey } from "@/lib/morphology/parse";
import type { Clause, EnglishVerb } from "./types";

const PRONOUNS: Record<PersonKey, { subject: string; object: string }> = {
  "3ms": { subject: "he", object: "him" },
  "3fs": { subject: "she", object: "her" },
  "2ms": { subject: "you (m. sg.)", object: "you (m. sg.)" },
  "2fs": { subject: "you (f. sg.)", object: "you (f. sg.)" },
  "1cs": { subject: "I", object: "me" },
  "3mp": { subject: "they (m.)", object: "them (m.)" },
  "3fp": { subject: "they (f.)", object: "them (f.)" },
  "2mp": { subject: "you (m. pl.)", object: "you (m. pl.)" },
  "2fp": { subject: "you (f. pl.)", object: "you (f. pl.)" },
  "1cp": { subject: "we", object: "us" },
};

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
  const { subject } = PRONOUNS[clause.person];
  const object = clause.object ? ` ${PRONOUNS[clause.object].object}` : "";
  const predicate = conjugateVerb(verb, clause) + object;
  if (clause.tense === "imperative" || clause.tense === "prohibition") {
    return subject.replace("you", `${predicate}!`);
  }
  return `${subject} ${predicate}`;
}
