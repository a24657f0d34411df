import { PERSON_WORDS } from "@/content/paradigms/persons";
import type { PersonKey } from "@/lib/morphology/parse";
import type { ArabicVerb, Clause } from "./types";

/** `defective` replaces the last letter of a defective verb. */
interface Endings {
  defective: string;
  sound: string;
}

const PERFECT_ENDINGS: Record<PersonKey, Endings> = {
  "3ms": { sound: "َ", defective: "ى" },
  "3fs": { sound: "َتْ", defective: "َتْ" },
  "2ms": { sound: "ْتَ", defective: "يْتَ" },
  "2fs": { sound: "ْتِ", defective: "يْتِ" },
  "1cs": { sound: "ْتُ", defective: "يْتُ" },
  "3mp": { sound: "وا", defective: "َوْا" },
  "3fp": { sound: "ْنَ", defective: "يْنَ" },
  "2mp": { sound: "ْتم", defective: "يْتم" },
  "2fp": { sound: "ْتنّ", defective: "يْتنّ" },
  "1cp": { sound: "ْنا", defective: "يْنا" },
};

const IMPERFECT_AFFIXES: Record<PersonKey, Endings & { prefix: string }> = {
  "3ms": { prefix: "ي", sound: "ُ", defective: "ي" },
  "3fs": { prefix: "ت", sound: "ُ", defective: "ي" },
  "2ms": { prefix: "ت", sound: "ُ", defective: "ي" },
  "2fs": { prefix: "ت", sound: "ينَ", defective: "ينَ" },
  "1cs": { prefix: "أ", sound: "ُ", defective: "ي" },
  "3mp": { prefix: "ي", sound: "ونَ", defective: "ونَ" },
  "3fp": { prefix: "ي", sound: "ْنَ", defective: "ينَ" },
  "2mp": { prefix: "ت", sound: "ونَ", defective: "ونَ" },
  "2fp": { prefix: "ت", sound: "ْنَ", defective: "ينَ" },
  "1cp": { prefix: "ن", sound: "ُ", defective: "ي" },
};

const SUKUN = "ْ";

const COMMAND_ENDINGS: Partial<Record<PersonKey, string>> = {
  "2fs": "ي",
  "2mp": "وا",
  "2fp": "ْنَ",
};

const AUXILIARY: ArabicVerb = { perfect: "كان", imperfect: "يكون" };

function appendEnding(
  verb: ArabicVerb,
  stem: string,
  endings: Endings
): string {
  if (verb.perfect.endsWith("ى")) {
    return stem.slice(0, -1) + endings.defective;
  }
  const isHollow = verb.perfect.slice(-2, -1) === "ا";
  const dropsLongVowel = isHollow && endings.sound.startsWith(SUKUN);
  const base = dropsLongVowel ? stem.slice(0, -2) + stem.slice(-1) : stem;
  return (base + endings.sound).replace("نْن", "نّ");
}

function conjugatePerfect(verb: ArabicVerb, person: PersonKey): string {
  return appendEnding(verb, verb.perfect, PERFECT_ENDINGS[person]);
}

function conjugateImperfect(verb: ArabicVerb, person: PersonKey): string {
  const affixes = IMPERFECT_AFFIXES[person];
  const stem = (affixes.prefix + verb.imperfect.slice(1)).replace("أأ", "آ");
  return appendEnding(verb, stem, affixes);
}

function conjugateVerb(verb: ArabicVerb, { person, tense }: Clause): string {
  const perfect = conjugatePerfect(verb, person);
  const imperfect = conjugateImperfect(verb, person);
  const auxiliary = conjugatePerfect(AUXILIARY, person);
  const stem = verb.imperfect.slice(1);
  const commandEnding = COMMAND_ENDINGS[person] ?? SUKUN;
  return {
    perfect,
    imperfect: `س${imperfect}`,
    imperative: (verb.imperative ?? `ا${stem}`) + commandEnding,
    prohibition: `لا ت${stem}${commandEnding}`,
    present: imperfect,
    pastContinuous: `${auxiliary} ${imperfect}`,
    pluperfect: `${auxiliary} قد ${perfect}`,
  }[tense];
}

function appendObject(verbForm: string, object: PersonKey): string {
  const suffix = object === "1cs" ? "ني" : PERSON_WORDS[object].arabicSuffix;
  if (verbForm.endsWith("وا")) {
    return verbForm.slice(0, -1) + suffix;
  }
  return verbForm.endsWith("تم") ? `${verbForm}و${suffix}` : verbForm + suffix;
}

/** The subject pronoun is always present, because تكتبُ alone is ambiguous. */
export function formatArabicClause(verb: ArabicVerb, clause: Clause): string {
  const subject = PERSON_WORDS[clause.person].subject.ar;
  const verbForm = conjugateVerb(verb, clause);
  const predicate = clause.object
    ? appendObject(verbForm, clause.object)
    : verbForm;
  if (clause.tense === "imperative" || clause.tense === "prohibition") {
    return `${predicate} (${subject})`;
  }
  return `${subject} ${predicate}`;
}
