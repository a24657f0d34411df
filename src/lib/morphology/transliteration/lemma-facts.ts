// Western vowel signs do not show o, ē or a doubled consonant. These are the
// words, other than verbs, in which no rule can recover them.

/** The first u sign of the lemma stands for o. */
export const LEMMAS_WITH_O = [
  "ܬܚܽܘܬ",
  "ܡܬܽܘܡ",
  "ܡܶܡܬܽܘܡ",
  "ܐܽܘܫܰܥܢܳܐ",
  "ܟܽܠ",
  "ܡܶܛܽܠ",
  "ܨܠܽܘܬܳܐ",
  "ܙܥܽܘܪܳܐ",
  "ܬܶܫܒܽܘܚܬܳܐ",
  "ܡܰܥܡܽܘܕܺܝܬܳܐ",
  "ܚܶܫܽܘܟܳܐ",
  "ܒܰܠܚܽܘܕ",
  "ܐܰܪܟܽܘܢܳܐ",
  "ܗܶܓܡܽܘܢܳܐ",
  "ܩܶܢܛܪܽܘܢܳܐ",
  "ܐܰܓܽܘܢܳܐ",
  "ܫܝܽܘܠ",
  "ܡܚܽܘܬܳܐ",
  "ܪܶܒܽܘܬܳܐ",
  "ܐܽܘܪܺܫܠܶܡ",
  "ܣܕܽܘܡ",
  "ܨܽܘܪ",
  "ܫܠܶܝܡܽܘܢ",
  "ܐܰܗܪܽܘܢ",
  "ܦܶܪܥܽܘܢ",
  "ܝܶܫܽܘܥ",
  "ܝܰܥܩܽܘܒ",
  "ܫܶܡܥܽܘܢ",
  "ܝܽܘܚܰܢܳܢ",
];

/** The first i sign of the lemma stands for ē. */
export const LEMMAS_WITH_LONG_E = ["ܪܺܝܫܳܐ", "ܗܳܟܺܝܠ", "ܡܶܟܺܝܠ", "ܥܕܰܟܺܝܠ", "ܐܰܡܺܝܢ"];

/** The letter that is doubled although no short vowel in an open syllable shows it. */
export const DOUBLED_LETTER_BY_LEMMA = new Map([
  ["ܐܶܡܳܐ", "ܡ"],
  ["ܐܶܠܳܐ", "ܠ"],
  ["ܐܶܠܽܘ", "ܠ"],
  ["ܐܰܦ̈ܶܐ", "ܦ"],
  ["ܟܽܠ", "ܠ"],
  ["ܐܶܠܽܘܠܳܐ", "ܠ"],
  ["ܚܽܘܒܳܐ", "ܒ"],
  ["ܫܰܒܬܳܐ", "ܒ"],
  ["ܡܰܠܦܳܢܳܐ", "ܠ"],
  ["ܟܽܘܒܳܐ", "ܒ"],
  ["ܟܽܘܬܺܝܢܳܐ", "ܬ"],
  ["ܝܽܘܚܰܢܳܢ", "ܢ"],
]);

/** A short vowel stands in an open syllable. */
export const LEMMAS_WITHOUT_DOUBLING = [
  "ܡܰܠܰܐܟܳܐ",
  "ܚܰܕܽܘܬܳܐ",
  "ܐܶܣܛܪܰܛܺܝܳܘܛܳܐ",
  "ܐܶܘܰܢܓܶܠܺܝܳܘܢ",
];

/** Single words whose spelling hides their sound, keyed by what the rules give. */
export const IRREGULAR_TRANSLITERATIONS = new Map([
  ["ʾayk", "ʾa(y)k"],
  ["bātē", "bāttē"],
]);
