import { isEthStem, type Tense, type VerbStem } from "@/lib/morphology/parse";
import {
  FIRST_ALAPH,
  FIRST_ALAPH_IN_A,
  FIRST_NUN,
  FIRST_NUN_IN_A,
  FIRST_NUN_IN_E,
  FIRST_YUDH,
} from "./paradigms/first-weak";
import { QUADRILITERAL, WEAK_QUADRILITERAL } from "./paradigms/quadriliteral";
import {
  GEMINATE,
  GEMINATE_IN_A,
  HOLLOW,
  SECOND_ALAPH,
} from "./paradigms/second-weak";
import { STRONG, STRONG_IN_A, STRONG_IN_E } from "./paradigms/strong";
import {
  FIRST_ALAPH_THIRD_WEAK,
  FIRST_NUN_THIRD_WEAK,
  FIRST_YUDH_THIRD_WEAK,
  THIRD_WEAK,
} from "./paradigms/third-weak";
import {
  canOmitEthTaw,
  endsInGuttural,
  lowerFinalVowel,
  omitEthTaw,
  transposeSibilant,
} from "./sound-rules";
import type {
  Paradigm,
  PrincipalPart,
  PrincipalPartWithBases,
  VerbClass,
  VerbEntry,
} from "./types";
import { getThemeVowel, getVerbClass } from "./verb-class";

/** A principal part comes from the first paradigm of the class that has it. */
const CLASS_PARADIGMS: Record<VerbClass, Paradigm[]> = {
  strong: [STRONG_IN_A, STRONG_IN_E, STRONG],
  firstNun: [FIRST_NUN_IN_A, FIRST_NUN_IN_E, FIRST_NUN, STRONG],
  firstAlaph: [FIRST_ALAPH_IN_A, FIRST_ALAPH, STRONG],
  firstYudh: [FIRST_YUDH, STRONG],
  secondAlaph: [SECOND_ALAPH, STRONG],
  hollow: [HOLLOW],
  geminate: [GEMINATE_IN_A, GEMINATE, STRONG],
  thirdWeak: [THIRD_WEAK],
  firstNunThirdWeak: [FIRST_NUN_THIRD_WEAK, THIRD_WEAK],
  firstAlaphThirdWeak: [FIRST_ALAPH_THIRD_WEAK, THIRD_WEAK],
  firstYudhThirdWeak: [FIRST_YUDH_THIRD_WEAK, THIRD_WEAK],
};

/** In a model root these letters define the class, so no other radical replaces them. */
const WEAK_LETTERS = "ܐܘܝܢ";

function listAlternatives(
  parts: PrincipalPart | PrincipalPart[]
): PrincipalPartWithBases[] {
  return [parts]
    .flat()
    .map((part) => (typeof part === "string" ? { full: part } : part));
}

function mapBases(
  { full, beforeVowel, beforeSuffix }: PrincipalPartWithBases,
  transformBase: (base: string) => string
): PrincipalPartWithBases {
  return {
    full: transformBase(full),
    beforeVowel: beforeVowel && transformBase(beforeVowel),
    beforeSuffix: beforeSuffix && transformBase(beforeSuffix),
  };
}

function substituteRadicals(
  modelForm: string,
  modelRoot: string,
  root: string
): string {
  let form = "";
  for (const character of modelForm) {
    const radicalIndex = modelRoot.indexOf(character);
    const isReplaced = radicalIndex >= 0 && !WEAK_LETTERS.includes(character);
    form += isReplaced ? root.charAt(radicalIndex) : character;
  }
  return form;
}

export function getStemRoot(entry: VerbEntry, stem?: VerbStem): string {
  if (stem === "quadriliteral" || stem === "ethQuadriliteral") {
    return entry.quadriliteralRoot ?? entry.root;
  }
  return entry.root;
}

function listParadigms(entry: VerbEntry, root: string): Paradigm[] {
  if (root.length === 4) {
    return [root.endsWith("ܝ") ? WEAK_QUADRILITERAL : QUADRILITERAL];
  }
  const themeVowel = getThemeVowel(entry);
  return CLASS_PARADIGMS[getVerbClass(entry)].filter(
    (paradigm) => !paradigm.themeVowel || paradigm.themeVowel === themeVowel
  );
}

function buildRegularParts(
  entry: VerbEntry,
  stem: VerbStem,
  tense: Tense
): PrincipalPartWithBases[] {
  const root = getStemRoot(entry, stem);
  const paradigm = listParadigms(entry, root).find(
    ({ stems }) => stems[stem]?.[tense]
  );
  if (!paradigm) {
    return [];
  }
  return listAlternatives(paradigm.stems[stem]?.[tense] ?? []).map(
    (modelPart) => {
      const part = mapBases(modelPart, (modelForm) => {
        const form = substituteRadicals(modelForm, paradigm.modelRoot, root);
        return isEthStem(stem) ? transposeSibilant(form) : form;
      });
      // The vowels of the Peal perfect are lexical, and the lemma records them.
      if (stem === "peal" && tense === "perfect") {
        return { ...part, full: entry.lemma };
      }
      return endsInGuttural(root)
        ? { ...part, full: lowerFinalVowel(part.full) }
        : part;
    }
  );
}

/** Returns the textbook principal part of `tense` and then its variants. */
export function buildPrincipalParts(
  entry: VerbEntry,
  stem: VerbStem,
  tense: Tense
): PrincipalPartWithBases[] {
  const irregularParts = entry.irregularParts?.[stem]?.[tense];
  const parts = irregularParts
    ? listAlternatives(irregularParts)
    : buildRegularParts(entry, stem, tense);
  if (!isEthStem(stem)) {
    return parts;
  }
  const partsWithoutTaw = parts
    .filter((part) => canOmitEthTaw(part.full, getStemRoot(entry, stem)))
    .map((part) => mapBases(part, omitEthTaw));
  return [...parts, ...partsWithoutTaw];
}
