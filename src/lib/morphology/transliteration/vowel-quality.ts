import type { WordForm } from "@/lib/morphology/entry";
import {
  type MarkedLetter,
  splitMarkedLetters,
  type Vowel,
} from "@/lib/morphology/marked-letters";
import type { Parse } from "@/lib/morphology/parse";
import type { VerbEntry } from "@/lib/morphology/verb/types";
import { getVerbClass } from "@/lib/morphology/verb/verb-class";
import { LEMMAS_WITH_LONG_E, LEMMAS_WITH_O } from "./lemma-facts";

function findVowelIndex(text: string, vowel: Vowel): number {
  return splitMarkedLetters(text).findIndex((item) => item.vowel === vowel);
}

/** The endings -hon, -kon and -ton, and the plural pronouns. The ending -un of a strong verb keeps u. */
function isPronominalO(
  letters: MarkedLetter[],
  index: number,
  { entry, parse }: WordForm
): boolean {
  if (letters[index + 2]?.letter !== "ܢ") {
    return false;
  }
  if (entry.partOfSpeech === "pronoun") {
    return true;
  }
  const person = parse.suffix ?? parse.enclitic;
  const isLastSyllable = index === letters.length - 3;
  return (
    (isLastSyllable && (person === "2mp" || person === "3mp")) ||
    (parse.tense === "perfect" && parse.person === "2mp")
  );
}

/** The vowel between the last two consonants of nektob and ktob. A hollow verb keeps u. */
function isThemeVowel(
  letters: MarkedLetter[],
  index: number,
  entry: VerbEntry,
  { stem, tense }: Parse
): boolean {
  const precedingRadical =
    getVerbClass(entry) === "geminate" ? entry.root[0] : entry.root[1];
  return (
    stem === "peal" &&
    (tense === "imperfect" || tense === "imperative") &&
    letters[index]?.letter === precedingRadical &&
    letters[index + 2]?.letter === entry.root[2]
  );
}

function isO(letters: MarkedLetter[], index: number, form: WordForm): boolean {
  const { entry, parse } = form;
  if (isPronominalO(letters, index, form)) {
    return true;
  }
  if (entry.partOfSpeech === "verb") {
    // The last radical contracts with the ending -un: neḥzon.
    const isThirdWeakImperfect =
      parse.tense === "imperfect" && entry.root.endsWith("ܝ");
    return isThirdWeakImperfect || isThemeVowel(letters, index, entry, parse);
  }
  // Only o is written without waw (kol), and it is what aw contracts to (yom).
  const lemmaLetters = splitMarkedLetters(entry.lemma);
  const isContracted =
    lemmaLetters[index]?.vowel === "a" &&
    lemmaLetters[index + 1]?.letter === "ܘ";
  if (letters[index + 1]?.letter !== "ܘ" || isContracted) {
    return true;
  }
  // The agent noun pāroqā, as opposed to the abstract noun bāʿutā.
  const isAgentNoun =
    index === 1 && letters[0]?.vowel === "ā" && letters[3]?.letter !== "ܬ";
  return (
    index === findVowelIndex(entry.lemma, "u") &&
    ((isAgentNoun && letters.length > 3) || LEMMAS_WITH_O.includes(entry.lemma))
  );
}

/** Loanwords, names and interjections write o as ā followed by waw. */
function isForeignO(
  letters: MarkedLetter[],
  index: number,
  { entry }: WordForm
): boolean {
  const next = letters[index + 1];
  return entry.partOfSpeech !== "verb" && next?.letter === "ܘ" && !next.vowel;
}

function isLongEWrittenI(
  letters: MarkedLetter[],
  index: number,
  { entry, parse }: WordForm
): boolean {
  const next = letters.slice(index + 1).find((item) => !item.hasLineaOccultans);
  if (next?.letter !== "ܝ") {
    return letters[index]?.letter !== "ܝ";
  }
  if (entry.partOfSpeech === "verb") {
    // ḥzēt "I saw", but ḥdit "I rejoiced".
    return (
      parse.stem === "peal" &&
      parse.tense === "perfect" &&
      parse.person === "1cs" &&
      entry.lemma.endsWith("ܐ")
    );
  }
  return (
    LEMMAS_WITH_LONG_E.includes(entry.lemma) &&
    index === findVowelIndex(entry.lemma, "i")
  );
}

function isLongEWrittenE(
  letters: MarkedLetter[],
  index: number,
  { entry, parse }: WordForm
): boolean {
  const root = entry.partOfSpeech === "verb" ? entry.root : "";
  const next = letters[index + 1];
  if (next?.letter === "ܐ" && !next.vowel) {
    // A radical alaph that hands its vowel back leaves it short: še(ʾ)l, ʾete(ʾ)mar.
    const isRadical = root[1] === "ܐ" || parse.stem === "ethpeel";
    return index === letters.length - 2 || !isRadical;
  }
  // ʾēkol "I will eat" writes its two alaphs as one.
  const hasMergedAlaph =
    index === 0 &&
    root[0] === "ܐ" &&
    parse.stem === "peal" &&
    parse.tense === "imperfect";
  return hasMergedAlaph || (next?.letter === "ܝ" && !next.vowel);
}

/** The vowel of `letters[index]`, with ē and o restored. `letters` excludes proclitics. */
export function transliterateVowel(
  letters: MarkedLetter[],
  index: number,
  form: WordForm
): string {
  const vowel = letters[index]?.vowel;
  switch (vowel) {
    case "u":
      return isO(letters, index, form) ? "o" : "u";
    case "i":
      return isLongEWrittenI(letters, index, form) ? "ē" : "i";
    case "e":
      return isLongEWrittenE(letters, index, form) ? "ē" : "e";
    case "ā":
      return isForeignO(letters, index, form) ? "o" : "ā";
    default:
      return vowel ?? "";
  }
}
