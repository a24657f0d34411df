import type { LocalizedText } from "@/lib/locale";

export interface Letter {
  /** The Arabic letter with the same origin. */
  arabicLetter: string;
  character: string;
  /** ASCII, and part of stored question ids. */
  id: string;
  name: LocalizedText;
  /** The academic transliteration. */
  sound: string;
}

export interface VowelSign {
  /** A combining mark. */
  character: string;
  /** ASCII, and part of stored question ids. */
  id: string;
  name: LocalizedText;
  sound: string;
}

/** The 22 letters in alphabetical order. */
export const LETTERS: Letter[] = [
  {
    id: "alaph",
    character: "ܐ",
    name: { en: "alaph", ar: "أولف" },
    sound: "ʾ",
    arabicLetter: "ا",
  },
  {
    id: "beth",
    character: "ܒ",
    name: { en: "beth", ar: "بيث" },
    sound: "b",
    arabicLetter: "ب",
  },
  {
    id: "gamal",
    character: "ܓ",
    name: { en: "gamal", ar: "جومل" },
    sound: "g",
    arabicLetter: "ج",
  },
  {
    id: "dalath",
    character: "ܕ",
    name: { en: "dalath", ar: "دولث" },
    sound: "d",
    arabicLetter: "د",
  },
  {
    id: "he",
    character: "ܗ",
    name: { en: "he", ar: "هي" },
    sound: "h",
    arabicLetter: "ه",
  },
  {
    id: "waw",
    character: "ܘ",
    name: { en: "waw", ar: "واو" },
    sound: "w",
    arabicLetter: "و",
  },
  {
    id: "zayn",
    character: "ܙ",
    name: { en: "zayn", ar: "زاين" },
    sound: "z",
    arabicLetter: "ز",
  },
  {
    id: "heth",
    character: "ܚ",
    name: { en: "heth", ar: "حيث" },
    sound: "ḥ",
    arabicLetter: "ح",
  },
  {
    id: "teth",
    character: "ܛ",
    name: { en: "teth", ar: "طيث" },
    sound: "ṭ",
    arabicLetter: "ط",
  },
  {
    id: "yudh",
    character: "ܝ",
    name: { en: "yudh", ar: "يوذ" },
    sound: "y",
    arabicLetter: "ي",
  },
  {
    id: "kaph",
    character: "ܟ",
    name: { en: "kaph", ar: "كوف" },
    sound: "k",
    arabicLetter: "ك",
  },
  {
    id: "lamadh",
    character: "ܠ",
    name: { en: "lamadh", ar: "لومذ" },
    sound: "l",
    arabicLetter: "ل",
  },
  {
    id: "mim",
    character: "ܡ",
    name: { en: "mim", ar: "ميم" },
    sound: "m",
    arabicLetter: "م",
  },
  {
    id: "nun",
    character: "ܢ",
    name: { en: "nun", ar: "نون" },
    sound: "n",
    arabicLetter: "ن",
  },
  {
    id: "semkath",
    character: "ܣ",
    name: { en: "semkath", ar: "سمكث" },
    sound: "s",
    arabicLetter: "س",
  },
  {
    id: "e",
    character: "ܥ",
    name: { en: "ʿe", ar: "عي" },
    sound: "ʿ",
    arabicLetter: "ع",
  },
  {
    id: "pe",
    character: "ܦ",
    name: { en: "pe", ar: "في" },
    sound: "p",
    arabicLetter: "ف",
  },
  {
    id: "sadhe",
    character: "ܨ",
    name: { en: "sadhe", ar: "صودي" },
    sound: "ṣ",
    arabicLetter: "ص",
  },
  {
    id: "qoph",
    character: "ܩ",
    name: { en: "qoph", ar: "قوف" },
    sound: "q",
    arabicLetter: "ق",
  },
  {
    id: "rish",
    character: "ܪ",
    name: { en: "rish", ar: "ريش" },
    sound: "r",
    arabicLetter: "ر",
  },
  {
    id: "shin",
    character: "ܫ",
    name: { en: "shin", ar: "شين" },
    sound: "š",
    arabicLetter: "ش",
  },
  {
    id: "taw",
    character: "ܬ",
    name: { en: "taw", ar: "تاو" },
    sound: "t",
    arabicLetter: "ت",
  },
];

/** The five vowel signs derived from Greek letters, in their position above the line. */
export const WESTERN_VOWELS: VowelSign[] = [
  {
    id: "pthaha",
    character: "\u0730",
    name: { en: "pthaha", ar: "الفتاح" },
    sound: "a",
  },
  {
    id: "zqapha",
    character: "\u0733",
    name: { en: "zqapha", ar: "الزقاف" },
    sound: "ā",
  },
  {
    id: "rbasa",
    character: "\u0736",
    name: { en: "rbasa", ar: "الرباص" },
    sound: "e",
  },
  {
    id: "hbasa",
    character: "\u073A",
    name: { en: "hbasa", ar: "الحباص" },
    sound: "i",
  },
  {
    id: "esasa",
    character: "\u073D",
    name: { en: "ʿsasa", ar: "العصاص" },
    sound: "u",
  },
];

/** The seven dotted vowel signs. Hbasa is written with yudh; rwaha and rbasa with waw. */
export const EASTERN_VOWELS: VowelSign[] = [
  {
    id: "pthaha",
    character: "\u0732",
    name: { en: "pthaha", ar: "الفتاح" },
    sound: "a",
  },
  {
    id: "zqapha",
    character: "\u0735",
    name: { en: "zqapha", ar: "الزقاف" },
    sound: "ā",
  },
  {
    id: "zlama-pshiqa",
    character: "\u0738",
    name: { en: "zlama pshiqa", ar: "الزلام السهل" },
    sound: "e",
  },
  {
    id: "zlama-qashya",
    character: "\u0739",
    name: { en: "zlama qashya", ar: "الزلام الشديد" },
    sound: "ē",
  },
  {
    id: "hbasa",
    character: "\u073C",
    name: { en: "hbasa", ar: "الحباص" },
    sound: "i",
  },
  {
    id: "rwaha",
    character: "\u073F",
    name: { en: "rwaha", ar: "الرواح" },
    sound: "o",
  },
  {
    id: "rbasa",
    character: "\u073C",
    name: { en: "rbasa", ar: "الرباص" },
    sound: "u",
  },
];
