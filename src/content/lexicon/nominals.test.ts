import { inflectNominal } from "@/lib/morphology/nominal/inflect-nominal";
import type { NominalEntry } from "@/lib/morphology/nominal/types";
import type { Parse } from "@/lib/morphology/parse";
import { listNominalEntries } from "./nominals";

const entries = listNominalEntries();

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
