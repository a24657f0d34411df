import type { Gender, Parse } from "@/lib/morphology/parse";
import { buildDeclension, type Declension } from "./declension";
import {
  AGENT_ENDINGS,
  ENCLITIC_ENDINGS,
  FINAL_WEAK_ENDINGS,
  PLURAL_ENDINGS,
  SINGULAR_ENDINGS,
} from "./paradigms";
import {
  addEnding,
  removeEnding,
  removeSeyame,
  startsWithVowel,
} from "./stems";
import type { AdjectiveEntry } from "./types";

/** Returns the consonants before the -ē of an absolute such as ܩܫܶܐ, or null. */
function findWeakBase(entry: AdjectiveEntry): string | null {
  return entry.absolute
    ? removeEnding(entry.absolute, FINAL_WEAK_ENDINGS.absolute)
    : null;
}

function declineMasculine(entry: AdjectiveEntry, lemma: string): Declension {
  const weakBase = findWeakBase(entry);
  const weakPlurals = weakBase
    ? [addEnding(weakBase, FINAL_WEAK_ENDINGS.plural)]
    : undefined;
  const { singular, plural } = buildDeclension(
    lemma,
    { ...entry, plurals: entry.plurals ?? weakPlurals },
    false
  );
  // A masculine plural predicate is written without seyame: ܛܳܒܺܝܢ.
  const absolute = [...plural.absolute.map(removeSeyame), ...plural.absolute];
  return { singular, plural: { ...plural, absolute } };
}

function deriveFeminine(
  entry: AdjectiveEntry,
  lemma: string,
  stem: string
): { emphatic: string; plural: string } {
  const agentBase = entry.feminine
    ? null
    : removeEnding(lemma, AGENT_ENDINGS.emphatic);
  if (agentBase) {
    return {
      emphatic: addEnding(agentBase, AGENT_ENDINGS.feminine),
      plural: addEnding(agentBase, AGENT_ENDINGS.femininePlural),
    };
  }
  const weakBase = findWeakBase(entry);
  return {
    emphatic: weakBase
      ? addEnding(weakBase, FINAL_WEAK_ENDINGS.feminine)
      : addEnding(stem, SINGULAR_ENDINGS.feminineTa.emphatic),
    plural: addEnding(stem, SINGULAR_ENDINGS.feminineTa.plural),
  };
}

function declineFeminine(entry: AdjectiveEntry, lemma: string): Declension {
  const stem = removeEnding(lemma, SINGULAR_ENDINGS.basic.emphatic) ?? lemma;
  const derived = deriveFeminine(entry, lemma, stem);
  const plurals = entry.femininePlurals ?? [derived.plural];
  // A yudh inserted in the plural also stands in the absolute: ܙܥܽܘܪ̈ܝܳܬܳܐ, ܙܥܽܘܪܝܳܐ.
  const pluralStem = removeEnding(
    plurals[0] ?? derived.plural,
    PLURAL_ENDINGS.feminine.emphatic
  );
  const base = pluralStem?.endsWith("ܝ") ? pluralStem : stem;
  const parts = {
    absolute: addEnding(base, SINGULAR_ENDINGS.feminineTa.absolute),
    construct: addEnding(base, SINGULAR_ENDINGS.feminineTa.construct),
    plurals,
  };
  return buildDeclension(entry.feminine ?? derived.emphatic, parts, true);
}

/** `lemma` is `entry.lemma` or one of `entry.spellings`. */
export function declineAdjective(
  entry: AdjectiveEntry,
  lemma: string,
  gender: Gender
): Declension {
  return gender === "masculine"
    ? declineMasculine(entry, lemma)
    : declineFeminine(entry, lemma);
}

/** Returns no masculine form of a final-weak adjective, whose contractions have other vowels. */
export function addEnclitic(
  declension: Declension,
  { enclitic, gender, number, state }: Parse
): string[] {
  const ending = enclitic && gender && ENCLITIC_ENDINGS[gender][enclitic];
  const encliticNumber = enclitic?.endsWith("p") ? "plural" : "singular";
  const [singular] = declension.singular.absolute;
  const [plural] = declension.plural.absolute;
  if (
    !(ending && singular && plural) ||
    state !== "absolute" ||
    number !== encliticNumber
  ) {
    return [];
  }
  const isMasculine = gender === "masculine";
  const pluralStem = removeEnding(
    plural,
    PLURAL_ENDINGS[isMasculine ? "basic" : "feminine"].absolute
  );
  if (!pluralStem) {
    return [];
  }
  if (number === "plural") {
    return [addEnding(pluralStem, ending)];
  }
  if (!startsWithVowel(ending)) {
    return [addEnding(singular, ending)];
  }
  const singularStem = isMasculine
    ? declension.singular.suffixBases[0]?.stem
    : removeEnding(singular, SINGULAR_ENDINGS.feminineTa.absolute);
  return singularStem ? [addEnding(singularStem, ending)] : [];
}
