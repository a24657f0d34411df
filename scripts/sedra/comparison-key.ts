import {
  detachProclitics,
  type MarkedLetter,
  normalizeVowelPositions,
} from "@/lib/morphology/marked-letters";

function joinLetters(letters: MarkedLetter[]): string {
  return letters.map(({ letter, vowel }) => letter + (vowel ?? "")).join("");
}

/** The letters of `text` after its proclitics, each followed by its vowel as one Latin character. */
export function buildComparisonKey(text: string, procliticCount = 0): string {
  return joinLetters(
    normalizeVowelPositions(detachProclitics(text, procliticCount).host)
  );
}

/** The vocalized proclitics of `text`, and whether the next letter has a vowel, which decides theirs. */
export function buildProcliticKey(
  text: string,
  procliticCount: number
): string {
  const { proclitics, host } = detachProclitics(text, procliticCount);
  return `${joinLetters(proclitics)} ${Boolean(host[0]?.vowel)}`;
}

export function isVowel(keyCharacter: string): boolean {
  return "aāeiu".includes(keyCharacter);
}
