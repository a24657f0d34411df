import type { Proclitic } from "./parse";
import { attachProclitics } from "./proclitics";

describe("attachProclitics", () => {
  it.each<[string, string, Proclitic[], string]>([
    ["leaves a word without proclitics unchanged", "ܡܰܠܟܳܐ", [], "ܡܰܠܟܳܐ"],
    ["adds no vowel before a vocalized consonant", "ܡܰܠܟܳܐ", ["waw"], "ܘܡܰܠܟܳܐ"],
    ["adds a before a vowelless consonant", "ܟܬܳܒܳܐ", ["beth"], "ܒܰܟܬܳܒܳܐ"],
    ["finds the first vowel behind seyame", "ܪ̈ܺܝܫܶܐ", ["dalath"], "ܕܪ̈ܺܝܫܶܐ"],
    ["takes the vowel of an initial alaph", "ܐܰܠܳܗܳܐ", ["lamadh"], "ܠܰܐܠܳܗܳܐ"],
    ["takes the i of an initial yudh", "ܝܺܗܽܘܕܳܝܳܐ", ["dalath"], "ܕܺܝܗܽܘܕܳܝܳܐ"],
    ["leaves another vowel on an initial yudh", "ܝܰܘܡܳܐ", ["beth"], "ܒܝܰܘܡܳܐ"],
    [
      "adds no vowel when a vocalized consonant follows a silent alaph",
      "ܐ̱ܢܳܫܳܐ",
      ["lamadh"],
      "ܠܐ̱ܢܳܫܳܐ",
    ],
    [
      "adds a when a vowelless consonant follows a silent alaph",
      "ܐ̱ܚܪܺܢܳܐ",
      ["waw"],
      "ܘܰܐ̱ܚܪܺܢܳܐ",
    ],
    ["adds e before the numeral six", "ܫܬܳܐ", ["dalath"], "ܕܶܫܬܳܐ"],
    [
      "vocalizes the first of two vowelless proclitics",
      "ܡܰܠܟܳܐ",
      ["waw", "lamadh"],
      "ܘܰܠܡܰܠܟܳܐ",
    ],
    [
      "adds no vowel before a vocalized proclitic",
      "ܟܬܳܒܳܐ",
      ["waw", "beth"],
      "ܘܒܰܟܬܳܒܳܐ",
    ],
    [
      "alternates vowels along a chain of three",
      "ܫܡܰܝܳܐ",
      ["waw", "dalath", "beth"],
      "ܘܰܕܒܰܫܡܰܝܳܐ",
    ],
    [
      "adds a before a vowel that belongs to the next alaph",
      "ܡܳܐܐ",
      ["beth"],
      "ܒܰܡܳܐܐ",
    ],
  ])("%s", (_title, text, proclitics, expectedText) => {
    expect(attachProclitics(text, proclitics)).toBe(expectedText);
  });
});
