import type { WordForm } from "@/lib/morphology/entry";
import {
  normalizeVowelPositions,
  splitMarkedLetters,
  type Vowel,
} from "@/lib/morphology/marked-letters";
import { SEYAME } from "@/lib/syriac/characters";

function listVowels(text: string): (Vowel | null)[] {
  return normalizeVowelPositions(splitMarkedLetters(text)).map(
    ({ vowel }) => vowel
  );
}

/** Scribes also put seyame on numerals, and on plurals and plural suffixes that we write without it. */
function acceptsSeyame({ text, entry, parse }: WordForm): boolean {
  return (
    text.includes(SEYAME) ||
    entry.partOfSpeech === "numeral" ||
    (entry.partOfSpeech === "preposition" && entry.suffixSet === "plural") ||
    parse.number === "plural" ||
    [parse.person, parse.suffix, parse.enclitic].some((key) =>
      key?.endsWith("fp")
    )
  );
}

/**
 * Keeps the `forms` that agree with the western vowels and the seyame of `word`.
 * Its vowels count as partial unless they are all the vowels of some form.
 */
export function filterByTypedMarks(
  forms: WordForm[],
  word: string
): WordForm[] {
  const candidates = word.includes(SEYAME)
    ? forms.filter(acceptsSeyame)
    : forms;
  const typedVowels = listVowels(word);
  if (!typedVowels.some(Boolean)) {
    return candidates;
  }
  const fullMatches: WordForm[] = [];
  const partialMatches: WordForm[] = [];
  for (const form of candidates) {
    const vowels = listVowels(form.text);
    if (typedVowels.every((vowel, index) => vowel === vowels[index])) {
      fullMatches.push(form);
    } else if (
      typedVowels.every((vowel, index) => !vowel || vowel === vowels[index])
    ) {
      partialMatches.push(form);
    }
  }
  return fullMatches.length > 0 ? fullMatches : partialMatches;
}
