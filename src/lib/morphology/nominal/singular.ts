import { HBASA, ZQAPHA } from "@/lib/syriac/characters";
import { SINGULAR_ENDINGS, type SingularClass } from "./paradigms";
import { addEnding, findLastSyllable, removeEnding } from "./stems";
import type { PrincipalParts } from "./types";

const WAW = "ܘ";
const YUDH = "ܝ";
const FEMININE_CLASSES: SingularClass[] = [
  "feminineUta",
  "feminineIta",
  "feminineTa",
];

/** Each part is stated by the entry, derived by a safe rule, or null. */
interface ResolvedParts {
  absolute: string | null;
  closedStem: string | null;
  construct: string | null;
  regularPlural: string | null;
}

function selectPart(
  statedPart: string | null | undefined,
  derivedPart: string | null
): string | null {
  return statedPart === undefined ? derivedPart : statedPart;
}

function deriveClosedStem(
  stem: string,
  construct: string | null
): string | null {
  const syllable = findLastSyllable(stem);
  // ܫܡܳܐ: ܫܶܡܗܽܘܢ.
  if (!syllable) {
    return construct;
  }
  if (syllable.consonantCount <= 1) {
    return stem;
  }
  // ܛܰܠܝܳܐ: ܛܰܠܺܝܗܽܘܢ.
  if (stem.endsWith(YUDH)) {
    return stem.slice(0, -1) + HBASA + YUDH;
  }
  if (stem.endsWith(WAW)) {
    return null;
  }
  // ܡܰܕܒܰܚܗܽܘܢ and ܪܳܚܶܡܗܽܘܢ, but ܡܰܠܟܗܽܘܢ.
  const needsHelpingVowel =
    syllable.consonantCount > 2 || stem[syllable.vowelIndex] === ZQAPHA;
  return needsHelpingVowel ? construct : stem;
}

function resolveBasicParts(stem: string, parts: PrincipalParts): ResolvedParts {
  const syllable = findLastSyllable(stem);
  // The vowel that splits a final cluster is lexical: ܡܠܶܟ, ܦܓܰܪ, ܩܕܽܘܫ, ܥܳܠܰܡ.
  const endsInCluster = !syllable || syllable.consonantCount > 1;
  const absolute = selectPart(parts.absolute, endsInCluster ? null : stem);
  const construct = selectPart(parts.construct, absolute);
  const hasRegularPlural = syllable && !(endsInCluster && stem.endsWith(YUDH));
  return {
    absolute,
    construct,
    closedStem: deriveClosedStem(stem, construct),
    regularPlural: hasRegularPlural
      ? addEnding(stem, SINGULAR_ENDINGS.basic.plural)
      : null,
  };
}

/** Returns the form that the `base` of a noun in -tā has before a vowel, or null if it is lexical. */
function openLastSyllable(base: string): string | null {
  const syllable = findLastSyllable(base);
  if (!syllable || syllable.consonantCount === 0) {
    return null;
  }
  if (syllable.isLong || needsHelpingVowelBeforeTaw(base)) {
    return base;
  }
  // A short vowel drops (ܡܰܚܫܰܒܬܳܐ, ܡܰܚܫܒ̈ܳܬܳܐ) unless it is the only one (ܢܫܰܡܬܳܐ, ܢܶܫܡ̈ܳܬܳܐ).
  return syllable.isFirstSyllable
    ? null
    : base.slice(0, syllable.vowelIndex) + base.slice(syllable.vowelIndex + 1);
}

/** True after a cluster (ܡܰܠܟܰܬܗܽܘܢ) or a biliteral base (ܡܶܠܰܬܗܽܘܢ, ܫܳܥܰܬܗܽܘܢ); false in ܒܬܽܘܠܬܗܽܘܢ. */
function needsHelpingVowelBeforeTaw(base: string): boolean {
  const syllable = findLastSyllable(base);
  if (!syllable) {
    return false;
  }
  const isBiliteral =
    syllable.consonantCount === 1 && syllable.vowelIndex === 1;
  return syllable.consonantCount > 1 || isBiliteral;
}

function resolveFeminineParts(
  stem: string,
  base: string,
  singularClass: SingularClass,
  parts: PrincipalParts
): ResolvedParts {
  const endings = SINGULAR_ENDINGS[singularClass];
  const isTaClass = singularClass === "feminineTa";
  const openBase = isTaClass ? openLastSyllable(base) : base;
  const construct = selectPart(
    parts.construct,
    openBase && addEnding(openBase, endings.construct)
  );
  // A vowelless base gains a lexical vowel in the plural: ܕܡܽܘܬܳܐ, ܕܶܡܘ̈ܳܬܳܐ.
  const pluralBase = findLastSyllable(base) && openBase;
  return {
    absolute: selectPart(
      parts.absolute,
      openBase && addEnding(openBase, endings.absolute)
    ),
    construct,
    closedStem:
      isTaClass && needsHelpingVowelBeforeTaw(base) ? construct : stem,
    regularPlural: pluralBase && addEnding(pluralBase, endings.plural),
  };
}

/** `stem` is the emphatic singular without its final -ā; its ending selects the inflection class. */
export function resolveParts(
  stem: string,
  parts: PrincipalParts,
  isFeminine: boolean
): ResolvedParts {
  const emphatic = addEnding(stem, SINGULAR_ENDINGS.basic.emphatic);
  for (const singularClass of isFeminine ? FEMININE_CLASSES : []) {
    const base = removeEnding(
      emphatic,
      SINGULAR_ENDINGS[singularClass].emphatic
    );
    if (base) {
      return resolveFeminineParts(stem, base, singularClass, parts);
    }
  }
  return resolveBasicParts(stem, parts);
}
