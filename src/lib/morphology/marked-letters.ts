import { LINEA_OCCULTANS } from "@/lib/syriac/characters";

export type Vowel = "a" | "ā" | "e" | "i" | "u";

/** One letter with the marks that affect its sound. */
export interface MarkedLetter {
  hasLineaOccultans: boolean;
  letter: string;
  vowel: Vowel | null;
}

/** Each western vowel has a sign above the letter and one below it. */
const VOWEL_BY_MARK: Record<string, Vowel> = {
  "\u0730": "a",
  "\u0731": "a",
  "\u0733": "ā",
  "\u0734": "ā",
  "\u0736": "e",
  "\u0737": "e",
  "\u073A": "i",
  "\u073B": "i",
  "\u073D": "u",
  "\u073E": "u",
};

/** Editions write these vowels on the letter itself or on the consonant before it. */
const MOVABLE_VOWELS: Record<string, Vowel[]> = {
  ܐ: ["a", "ā", "e", "i", "u"],
  ܘ: ["u"],
  ܝ: ["i"],
};

function isLetter(character: string): boolean {
  return character === "ܐ" || (character >= "ܒ" && character <= "ܬ");
}

/** Splits `text` into letters, ignoring every mark but western vowels and the linea occultans. */
export function splitMarkedLetters(text: string): MarkedLetter[] {
  const letters: MarkedLetter[] = [];
  let current: MarkedLetter | undefined;
  for (const character of text) {
    if (isLetter(character)) {
      current = { letter: character, vowel: null, hasLineaOccultans: false };
      letters.push(current);
    } else if (current) {
      current.vowel = VOWEL_BY_MARK[character] ?? current.vowel;
      current.hasLineaOccultans ||= character === LINEA_OCCULTANS;
    }
  }
  return letters;
}

/**
 * Separates the first `procliticCount` letters of `text` from their host word,
 * and returns to an initial alaph or yudh the vowel that a proclitic took from it.
 */
export function detachProclitics(
  text: string,
  procliticCount: number
): { proclitics: MarkedLetter[]; host: MarkedLetter[] } {
  const host = splitMarkedLetters(text);
  const proclitics = host.splice(0, procliticCount);
  const lastProclitic = proclitics.at(-1);
  const [initial] = host;
  if (
    !(lastProclitic && initial) ||
    initial.vowel ||
    initial.hasLineaOccultans
  ) {
    return { proclitics, host };
  }
  if (
    initial.letter === "ܐ" ||
    (initial.letter === "ܝ" && lastProclitic.vowel === "i")
  ) {
    initial.vowel = lastProclitic.vowel;
    lastProclitic.vowel = null;
  }
  return { proclitics, host };
}

/** Moves each movable vowel to a vowelless letter before it, so that ܩܘܽܡ equals ܩܽܘܡ. */
export function normalizeVowelPositions(
  letters: MarkedLetter[]
): MarkedLetter[] {
  const normalized = letters.map((letter) => ({ ...letter }));
  for (let index = normalized.length - 1; index > 0; index -= 1) {
    const [previous, current] = normalized.slice(index - 1);
    if (
      previous?.vowel === null &&
      current?.vowel &&
      MOVABLE_VOWELS[current.letter]?.includes(current.vowel)
    ) {
      previous.vowel = current.vowel;
      current.vowel = null;
    }
  }
  return normalized;
}
