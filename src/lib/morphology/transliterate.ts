import type { WordForm } from "./entry";
import { detachProclitics, type MarkedLetter } from "./marked-letters";
import { isDoubled } from "./transliteration/doubling";
import { IRREGULAR_TRANSLITERATIONS } from "./transliteration/lemma-facts";
import { transliterateVowel } from "./transliteration/vowel-quality";

const CONSONANTS: Record<string, string> = {
  ܐ: "ʾ",
  ܒ: "b",
  ܓ: "g",
  ܕ: "d",
  ܗ: "h",
  ܘ: "w",
  ܙ: "z",
  ܚ: "ḥ",
  ܛ: "ṭ",
  ܝ: "y",
  ܟ: "k",
  ܠ: "l",
  ܡ: "m",
  ܢ: "n",
  ܣ: "s",
  ܥ: "ʿ",
  ܦ: "p",
  ܨ: "ṣ",
  ܩ: "q",
  ܪ: "r",
  ܫ: "š",
  ܬ: "t",
};

/** The vowel of the first of two final alaphs is written one letter early: saggiʾā. */
const SHIFTED_VOWEL_PATTERN = /([\u0733\u0736])ܐܐ$/;

/** The vowels that each letter can spell. */
const VOWELS_BY_VOWEL_LETTER: Record<string, string[]> = {
  ܐ: ["ā", "ē"],
  ܘ: ["u", "o"],
  ܝ: ["i", "ē"],
};

/** An alaph without a vowel, or a final waw or yudh after a consonant that closes its syllable. */
function isUnpronounced(letters: MarkedLetter[], index: number): boolean {
  const current = letters[index];
  const previous = letters[index - 1];
  if (!(current && previous) || current.vowel) {
    return false;
  }
  if (current.letter === "ܐ") {
    return true;
  }
  // The waw of ḥdiw and of the enclitic (h)w ends a diphthong.
  const endsDiphthong = previous.letter === "ܝ" || index === 1;
  return (
    index === letters.length - 1 &&
    (current.letter === "ܘ" || current.letter === "ܝ") &&
    !(previous.vowel || endsDiphthong)
  );
}

/** A radical alaph passes its vowel to a vowelless consonant before it: š(ʾ)el. */
function isElidedRadical(
  letters: MarkedLetter[],
  index: number,
  { entry }: WordForm
): boolean {
  return (
    entry.partOfSpeech === "verb" &&
    letters[index]?.letter === "ܐ" &&
    letters[index - 1]?.vowel === null
  );
}

function transliterateLetters(letters: MarkedLetter[], form: WordForm): string {
  let text = "";
  let previousVowel = "";
  for (const [index, current] of letters.entries()) {
    const consonant = CONSONANTS[current.letter] ?? "";
    const vowel = transliterateVowel(letters, index, form);
    const spellsPreviousVowel =
      !vowel && VOWELS_BY_VOWEL_LETTER[current.letter]?.includes(previousVowel);
    const spellsInitialI = index === 0 && consonant === "y" && vowel === "i";
    if (spellsPreviousVowel || spellsInitialI) {
      text += vowel;
    } else if (
      current.hasLineaOccultans ||
      isUnpronounced(letters, index) ||
      isElidedRadical(letters, index, form)
    ) {
      text += `(${consonant})${vowel}`;
    } else {
      text += consonant.repeat(isDoubled(letters, index, form) ? 2 : 1) + vowel;
    }
    if (vowel || !current.hasLineaOccultans) {
      previousVowel = vowel;
    }
  }
  return text.replaceAll(")(", "");
}

function transliterateWord(
  word: string,
  procliticCount: number,
  form: WordForm
): string {
  // In mā "hundred" both alaphs are silent, so the vowel is read where it is written.
  const isNumeral = form.entry.partOfSpeech === "numeral";
  const { proclitics, host } = detachProclitics(
    isNumeral ? word : word.replace(SHIFTED_VOWEL_PATTERN, "ܐ$1ܐ"),
    procliticCount
  );
  const regularText = transliterateLetters(host, form);
  const hostText = IRREGULAR_TRANSLITERATIONS.get(regularText) ?? regularText;
  return [
    ...proclitics.map(
      ({ letter, vowel }) => CONSONANTS[letter] + (vowel ?? "")
    ),
    // An initial alaph is not pronounced after a proclitic: w-emar.
    procliticCount > 0 && hostText.startsWith("ʾ")
      ? hostText.slice(1)
      : hostText,
  ].join("-");
}

/**
 * The academic transliteration of `form`: no spirantization, silent letters in
 * parentheses, and a hyphen after each proclitic, as in wa-l-malk(y).
 */
export function transliterateForm(form: WordForm): string {
  const procliticCount = form.parse.proclitics?.length ?? 0;
  return form.text
    .split(" ")
    .map((word, index) =>
      transliterateWord(word, index === 0 ? procliticCount : 0, form)
    )
    .join(" ");
}
