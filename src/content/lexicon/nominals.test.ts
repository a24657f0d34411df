import { inflectNominal } from "@/lib/morphology/nominal/inflect-nominal";
import { listPossibleParses } from "@/lib/morphology/nominal/parses";
import type { NominalEntry } from "@/lib/morphology/nominal/types";
import type { Parse } from "@/lib/morphology/parse";
import { listNominalEntries } from "./nominals";

const entries = listNominalEntries();

describe("the entries", () => {
  it("are identified by lemma, part of speech and homograph index", () => {
    const keys = entries.map((entry) =>
      [entry.lemma, entry.partOfSpeech, entry.homographIndex].join()
    );

    const duplicateKeys = keys.filter(
      (key, index) => keys.indexOf(key) !== index
    );

    expect(duplicateKeys).toEqual([]);
  });

  it("have an English and an Arabic gloss", () => {
    const invalidEntries = entries.filter(
      ({ gloss }) =>
        !(/[a-z]/i.test(gloss.en) && /[\u0621-\u064A]/.test(gloss.ar))
    );

    expect(invalidEntries).toEqual([]);
  });
});

describe("the orthography of every generated form", () => {
  const texts = entries.flatMap((entry) =>
    listPossibleParses(entry).flatMap((parse) => inflectNominal(entry, parse))
  );

  it.each([
    [
      "character outside the letters, western vowels and three marks",
      /(?!\u0307|\u0308|\u0331|\u0730|\u0733|\u0736|\u073A|\u073D)[^\u0710-\u072C]/,
    ],
    ["letter with two vowels", /[\u0730-\u073D]{2}/],
    ["seyame or the upper dot after a vowel", /[\u0730-\u073D][\u0307\u0308]/],
    ["second seyame", /\u0308.*\u0308/],
    [
      "seyame on another letter of a word with rish",
      /^(?=.*\u072A).*[^\u072A]\u0308/,
    ],
  ])("has no %s", (_title, pattern) => {
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  });
});

describe("irregular and closed-class words", () => {
  it.each<[string, NominalEntry["partOfSpeech"], Parse, string[]]>([
    ["ܐܰܒܳܐ", "noun", { number: "singular", suffix: "3ms" }, ["ܐܰܒܽܘܗ̱ܝ"]],
    ["ܐܰܚܳܐ", "noun", { number: "singular", suffix: "1cs" }, ["ܐܳܚܝ"]],
    ["ܒܪܳܐ", "noun", { number: "plural", suffix: "3ms" }, ["ܒܢܰܘ̈ܗ̱ܝ"]],
    ["ܒܰܪܬܳܐ", "noun", { number: "singular", suffix: "1cs" }, ["ܒܪܰܬܝ"]],
    ["ܒܰܝܬܳܐ", "noun", { number: "plural", state: "emphatic" }, ["ܒܳܬ̈ܶܐ"]],
    ["ܫܡܳܐ", "noun", { number: "singular", suffix: "1cs" }, ["ܫܶܡܝ"]],
    ["ܐܺܝܕܳܐ", "noun", { number: "singular", state: "construct" }, ["ܝܰܕ"]],
    ["ܐܰܢ̱ܬܬܳܐ", "noun", { number: "plural", state: "emphatic" }, ["ܢܶܫ̈ܶܐ"]],
    ["ܫܰܢ̱ܬܳܐ", "noun", { number: "plural", state: "absolute" }, ["ܫܢܺܝ̈ܢ"]],
    ["ܡܰܝ̈ܳܐ", "noun", { number: "plural", suffix: "3ms" }, ["ܡܰܘ̈ܗ̱ܝ"]],
    ["ܗܽܘ", "pronoun", { person: "3mp" }, ["ܗܶܢܽܘܢ"]],
    ["ܗܽܘ", "pronoun", { enclitic: "3mp" }, ["ܐܶܢܽܘܢ"]],
    ["ܗܽܘ", "pronoun", { person: "1cs" }, []],
    ["ܗܳܢܳܐ", "pronoun", { gender: "feminine", number: "singular" }, ["ܗܳܕܶܐ"]],
    ["ܠ", "preposition", { suffix: "1cs" }, ["ܠܺܝ"]],
    ["ܡܶܢ", "preposition", { suffix: "3fs" }, ["ܡܶܢܳܗ̇"]],
    ["ܥܰܠ", "preposition", { suffix: "3ms" }, ["ܥܠܰܘܗ̱ܝ"]],
    ["ܒܳܬܰܪ", "preposition", { suffix: "3ms" }, ["ܒܳܬܪܶܗ"]],
    ["ܒܳܬܰܪ", "preposition", { suffix: "3mp" }, ["ܒܳܬܰܪܗܽܘܢ"]],
    ["ܐܰܝܟ", "preposition", { suffix: "3ms" }, []],
    ["ܟܽܠ", "particle", { suffix: "3mp" }, ["ܟܽܠܗܽܘܢ", "ܟܽܘܠܗܽܘܢ"]],
    ["ܬܠܳܬ", "numeral", { gender: "masculine" }, ["ܬܠܳܬܳܐ"]],
    ["ܚܰܡܫܳܐ", "numeral", { gender: "feminine" }, ["ܚܰܡܶܫ"]],
    ["ܬܪܶܝܢ", "numeral", { suffix: "3mp" }, ["ܬܪܰܝܗܽܘܢ"]],
    ["ܥܶܣܪܺܝܢ", "numeral", {}, ["ܥܶܣܪܺܝܢ"]],
    ["ܡܽܘܫܶܐ", "name", { suffix: "3ms" }, []],
  ])("inflects %s (%s) for %j", (lemma, partOfSpeech, parse, expectedTexts) => {
    const entry = entries.find(
      (candidate) =>
        candidate.lemma === lemma && candidate.partOfSpeech === partOfSpeech
    );

    const texts = entry && inflectNominal(entry, parse);

    expect(texts).toEqual(expectedTexts);
  });
});
