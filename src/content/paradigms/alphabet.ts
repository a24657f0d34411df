import { LETTERS, type Letter } from "@/content/alphabet";
import type { LocalizedText } from "@/lib/locale";

const TATWEEL = "\u0640";

/** The letters that never join the letter after them. */
export const NON_JOINING_LETTER_IDS: string[] = [
  "alaph",
  "dalath",
  "he",
  "waw",
  "zayn",
  "sadhe",
  "rish",
  "taw",
];

/** The letters whose transliteration does not tell an English reader the sound. */
const ENGLISH_PRONUNCIATIONS: Record<string, string> = {
  alaph: "the catch in “uh-oh”",
  gamal: "as in “go”",
  heth: "a rough *h* from deep in the throat",
  teth: "a *t* said with the tongue drawn back",
  e: "a voiced squeeze of the throat",
  sadhe: "an *s* said with the tongue drawn back",
  qoph: "a *k* made far back in the mouth",
  shin: "the *sh* of “ship”",
};

/** The letters that do not sound like their Arabic counterpart. */
const ARABIC_PRONUNCIATIONS: Record<string, string> = {
  alaph: "ويُلفظ همزةً أو يسقط من اللفظ",
  gamal: "ويُلفظ كالجيم المصرية",
  pe: "ويُلفظ باءً مهموسة إذا كان مقشّى",
};

/** Returns the letters in alphabetical order. */
export function getLetters(letterIds: string[]): Letter[] {
  return LETTERS.filter((letter) => letterIds.includes(letter.id));
}

export function getMedialShape(letter: Letter): string {
  const joinsNextLetter = !NON_JOINING_LETTER_IDS.includes(letter.id);
  return getFinalShape(letter) + (joinsNextLetter ? TATWEEL : "");
}

export function getFinalShape({ character }: Letter): string {
  return TATWEEL + character;
}

export function describeLetter(letter: Letter): LocalizedText {
  const { id, character, name, sound, arabicLetter } = letter;
  const englishClauses = [
    `The letter ${character} is ${name.en}`,
    `transliterated *${sound}*`,
    ENGLISH_PRONUNCIATIONS[id],
  ];
  const arabicClauses = [
    `الحرف ${character} اسمه «${name.ar}» ورمزه *${sound}*`,
    `ويقابل «${arabicLetter}» في العربية`,
    ARABIC_PRONUNCIATIONS[id],
  ];
  return {
    en: `${englishClauses.filter(Boolean).join(", ")}.`,
    ar: `${arabicClauses.filter(Boolean).join("، ")}.`,
  };
}
