import type { WordForm } from "@/lib/morphology/entry";
import {
  type MarkedLetter,
  splitMarkedLetters,
} from "@/lib/morphology/marked-letters";
import type { NominalEntry } from "@/lib/morphology/nominal/types";
import type { Parse } from "@/lib/morphology/parse";
import type { VerbEntry } from "@/lib/morphology/verb/types";
import { getVerbClass } from "@/lib/morphology/verb/verb-class";
import {
  DOUBLED_LETTER_BY_LEMMA,
  LEMMAS_WITHOUT_DOUBLING,
} from "./lemma-facts";

function followsShortVowel(letters: MarkedLetter[], index: number): boolean {
  const vowel = letters[index - 1]?.vowel;
  return vowel === "a" || vowel === "e";
}

/**
 * A short vowel survives only in a closed syllable, so a consonant between it
 * and another vowel is double. The vowel of an initial alaph is no evidence.
 */
function closesShortSyllable(letters: MarkedLetter[], index: number): boolean {
  const followsInitialAlaph = index === 1 && letters[0]?.letter === "ܐ";
  return (
    followsShortVowel(letters, index) &&
    !followsInitialAlaph &&
    letters[index]?.letter !== "ܐ" &&
    Boolean(letters[index]?.vowel)
  );
}

/** In mallat, the two written letters already show the doubling. */
function isWrittenTwice(letters: MarkedLetter[], index: number): boolean {
  return (
    !letters[index]?.vowel &&
    letters[index]?.letter === letters[index + 1]?.letter
  );
}

/** The verbal noun of the Pael, as in šubbāḥā. */
function isMiddleOfQuttala(letters: MarkedLetter[], index: number): boolean {
  return (
    index === 2 &&
    letters.length === 5 &&
    letters[0]?.vowel === "u" &&
    letters[2]?.vowel === "ā" &&
    letters[3]?.vowel === "ā"
  );
}

function isDoubledInNominal(
  letters: MarkedLetter[],
  index: number,
  entry: NominalEntry
): boolean {
  const lemmaLetters = splitMarkedLetters(entry.lemma);
  const letter = letters[index]?.letter;
  const continuesLemma =
    index < letters.length - 1 &&
    letter === lemmaLetters[index]?.letter &&
    Boolean(letters[index - 1]?.vowel || letters[index - 2]?.vowel === "u") &&
    !isWrittenTwice(letters, index);
  if (continuesLemma && DOUBLED_LETTER_BY_LEMMA.get(entry.lemma) === letter) {
    return true;
  }
  // A feminine teen is a compound whose second half starts with ʿe: ḥdaʿesrē.
  const startsCompoundTen = entry.partOfSpeech === "numeral" && letter === "ܥ";
  if (
    entry.partOfSpeech === "name" ||
    startsCompoundTen ||
    LEMMAS_WITHOUT_DOUBLING.includes(entry.lemma)
  ) {
    return false;
  }
  return (
    closesShortSyllable(letters, index) ||
    (continuesLemma &&
      (closesShortSyllable(lemmaLetters, index) ||
        (entry.partOfSpeech === "noun" &&
          isMiddleOfQuttala(lemmaLetters, index))))
  );
}

/** In the Pael and Ethpaal, the first a belongs to the first radical, or to a prefix before a radical alaph. */
function findSecondRadicalIndex(letters: MarkedLetter[], root: string): number {
  const index = letters.findIndex(({ vowel }) => vowel === "a") + 1;
  return root[0] === "ܐ" && letters[index]?.letter === "ܐ" ? index + 1 : index;
}

/** After a prefix, a lost radical doubles the next consonant: neppoq, neddaʿ, neʿʿol, nessaq. */
function compensatesLostRadical(
  letters: MarkedLetter[],
  entry: VerbEntry
): boolean {
  const verbClass = getVerbClass(entry);
  const second = letters[1];
  if (
    !(second && followsShortVowel(letters, 1)) ||
    verbClass === "hollow" ||
    entry.root.startsWith("ܐ")
  ) {
    return false;
  }
  const isFirstRadical =
    second.letter === entry.root[0] || second.letter === "ܘ";
  return (
    !isFirstRadical ||
    second.vowel !== null ||
    verbClass === "geminate" ||
    entry.root === "ܣܠܩ"
  );
}

/** Before an ending, the active participle writes its two equal radicals as one: ʿāllā. */
function isRepeatedRadicalOfParticiple(
  letters: MarkedLetter[],
  index: number,
  root: string
): boolean {
  return (
    index === letters.findIndex(({ letter }) => letter === root[1]) &&
    Boolean(letters[index]?.vowel)
  );
}

function isDoubledInVerb(
  letters: MarkedLetter[],
  index: number,
  entry: VerbEntry,
  { stem, tense }: Parse
): boolean {
  if (stem === "pael" || stem === "ethpaal") {
    return (
      index === findSecondRadicalIndex(letters, entry.root) &&
      !isWrittenTwice(letters, index)
    );
  }
  const hasPrefix =
    stem === "aphel" ||
    (stem === "peal" && (tense === "imperfect" || tense === "infinitive"));
  if (hasPrefix) {
    return index === 1 && compensatesLostRadical(letters, entry);
  }
  if (stem !== "peal" || getVerbClass(entry) !== "geminate") {
    return false;
  }
  return tense === "activeParticiple"
    ? isRepeatedRadicalOfParticiple(letters, index, entry.root)
    : closesShortSyllable(letters, index);
}

/** A taw absorbs the silent nun before it, also where the contracted enclitic drops that nun. */
function hasAbsorbedNun(
  letters: MarkedLetter[],
  index: number,
  { enclitic }: Parse
): boolean {
  const previous = letters[index - 1];
  if (
    !previous ||
    letters[index]?.letter !== "ܬ" ||
    isWrittenTwice(letters, index)
  ) {
    return false;
  }
  const followsSilentNun =
    previous.letter === "ܢ" && previous.hasLineaOccultans;
  const isLastTaw = letters
    .slice(index + 1)
    .every(({ letter }) => letter !== "ܬ");
  return followsSilentNun || (isLastTaw && Boolean(enclitic?.startsWith("2")));
}

/** Whether `letters[index]` is pronounced double. `letters` excludes proclitics. */
export function isDoubled(
  letters: MarkedLetter[],
  index: number,
  { entry, parse }: WordForm
): boolean {
  if (hasAbsorbedNun(letters, index, parse)) {
    return true;
  }
  if (entry.partOfSpeech === "verb") {
    return isDoubledInVerb(letters, index, entry, parse);
  }
  const person = parse.person ?? parse.enclitic;
  if (
    entry.partOfSpeech === "pronoun" &&
    (person === "3mp" || person === "3fp")
  ) {
    // hennon, ʾennon
    return index === 1;
  }
  return isDoubledInNominal(letters, index, entry);
}
