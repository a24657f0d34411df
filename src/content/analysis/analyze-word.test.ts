import fc from "fast-check";
import { getLexicon } from "@/content/lexicon/lexicon";
import type { WordForm } from "@/lib/morphology/entry";
import { attachProclitics } from "@/lib/morphology/proclitics";
import { stripCombiningMarks } from "@/lib/syriac/characters";
import { listEntryForms } from "../../../test/support/entry-forms";
import { analyzeWord } from "./analyze-word";

function listLemmas(word: string): string[] {
  return [...new Set(analyzeWord(word).map(({ entry }) => entry.lemma))];
}

function listTexts(word: string): string[] {
  return [...new Set(analyzeWord(word).map(({ text }) => text))];
}

/** Leaves out the bare ܒ and ܠ, which are proclitics and never a host. */
function createFormArbitrary(): fc.Arbitrary<WordForm> {
  return fc
    .constantFrom(...getLexicon())
    .chain((entry) => fc.constantFrom(...listEntryForms(entry)))
    .filter(({ text }) => text.length > 1);
}

function listParses(word: string, { entry }: WordForm): WordForm["parse"][] {
  return analyzeWord(word)
    .filter((form) => form.entry === entry)
    .map(({ parse }) => parse);
}

describe("analyzeWord", () => {
  it("separates proclitics and a suffix from a noun", () => {
    const [form] = analyzeWord("ܘܒܡܠܟܘܬܗ");

    expect(form).toMatchObject({
      text: "ܘܰܒܡܰܠܟܽܘܬܶܗ",
      entry: { lemma: "ܡܰܠܟܽܘܬܳܐ" },
      parse: { proclitics: ["waw", "beth"], number: "singular", suffix: "3ms" },
    });
  });

  it.each([
    ["an assimilated nun", "ܢܦܘܩ", "ܢܦܰܩ"],
    ["a hollow Aphel", "ܐܩܝܡ", "ܩܳܡ"],
    ["a first-yudh Aphel", "ܐܘܕܥ", "ܝܺܕܰܥ"],
    ["a third-weak plural", "ܢܚܙܘܢ", "ܚܙܳܐ"],
    ["a geminate Pael", "ܡܡܠܠܝܢ", "ܡܠ"],
    ["a suppletive infinitive", "ܠܡܬܠ", "ܝܰܗ̱ܒ"],
    ["an assimilated lamadh", "ܢܣܩ", "ܣܠܶܩ"],
    ["an Eth- stem of a verb in zayn", "ܐܙܕܩܦ", "ܙܩܰܦ"],
    ["an object suffix", "ܩܛܠܘܗܝ", "ܩܛܰܠ"],
    ["a participle with an enclitic", "ܝܕܥܝܢܢ", "ܝܺܕܰܥ"],
    ["a suppletive plural", "ܢܫ̈ܐ", "ܐܰܢ̱ܬܬܳܐ"],
    ["three proclitics", "ܘܕܒܫܡܝܐ", "ܫܡܰܝܳܐ"],
  ])("finds the lemma of a form with %s", (_feature, word, expectedLemma) => {
    expect(listLemmas(word)[0]).toBe(expectedLemma);
  });

  it("lists the more frequent homograph first", () => {
    expect(listLemmas("ܡܢ").slice(0, 2)).toEqual(["ܡܶܢ", "ܡܰܢ"]);
  });

  it("narrows the readings by western vowels", () => {
    expect(listTexts("ܟܳܬܶܒ")).toEqual(["ܟܳܬܶܒ"]);
  });

  it("narrows the readings by one vowel of several", () => {
    expect(listTexts("ܟܳܬܒ")).toEqual(["ܟܳܬܶܒ"]);
  });

  it("does not read a complete vocalization as part of a longer one", () => {
    expect(listTexts("ܩܪܶܒ")).toEqual(["ܩܪܶܒ"]);
  });

  it("reads a western vowel written below its letter", () => {
    expect(listTexts("ܟ\u0734ܬ\u0737ܒ")).toEqual(["ܟܳܬܶܒ"]);
  });

  it("reads a vowel written on its vowel letter", () => {
    expect(listTexts("ܢܶܟܬܘ\u073Dܒ")).toEqual(["ܢܶܟܬܽܘܒ"]);
  });

  it("reads a vowel left on alaph after a proclitic", () => {
    expect(listTexts("ܘܐ\u0736ܡܰܪ")).toEqual(["ܘܶܐܡܰܪ"]);
  });

  it("narrows the readings by seyame on any letter", () => {
    expect(listTexts("ܬ\u0308ܠܡܝܕܐ")).toEqual(["ܬܰܠܡܺܝܕ̈ܶܐ"]);
  });

  it("keeps the plural reading of a word without seyame", () => {
    expect(listTexts("ܬܠܡܝܕܐ").slice(0, 2)).toEqual(["ܬܰܠܡܺܝܕܳܐ", "ܬܰܠܡܺܝܕ̈ܶܐ"]);
  });

  it("lists the feminine suffix first when he has its dot", () => {
    expect(analyzeWord("ܒܝܬܗ\u0307")[0]?.parse.suffix).toBe("3fs");
  });

  it.each([
    ["eastern vowels", "ܓ\u0732ܒܪ\u0735ܐ"],
    ["qushshaya and rukkakha", "ܓ\u0741ܒ\u0742ܪܐ"],
    ["diacritic dots", "ܓ\u0307ܒ\u0323ܪܐ"],
    ["seyame after its vowel", "ܓܰܒܪ\u0736\u0308ܐ"],
    ["a dotless rish with seyame", "ܓܒ\u0716\u0308ܐ"],
    ["a dotless rish without seyame", "ܓܒ\u0716ܐ"],
    ["tatweel and punctuation", "\u200Fܓܒ\u0640ܪܐ\u0702"],
  ])("accepts %s", (_feature, word) => {
    expect(listLemmas(word)[0]).toBe("ܓܰܒܪܳܐ");
  });

  it("accepts a final semkath", () => {
    expect(listLemmas("ܦܘܠܘ\u0724")).toEqual(["ܦܰܘܠܳܘܣ"]);
  });

  it.each([
    ["an unknown word", "ܛܠܦܘܢܩܐ"],
    ["vowels that no form has", "ܟܺܬܽܒ"],
    ["a preposition before a finite verb", "ܒܢܟܬܘܒ"],
    ["waw after another proclitic", "ܒܘܡܠܟܘܬܐ"],
    ["a long run of dotless letters", "\u0716".repeat(40)],
    ["Latin text", "malka"],
    ["an empty string", ""],
  ])("returns nothing for %s", (_kind, word) => {
    expect(analyzeWord(word)).toEqual([]);
  });

  it("recovers the parse of any generated form from its letters", () => {
    fc.assert(
      fc.property(createFormArbitrary(), (form) => {
        expect(listParses(stripCombiningMarks(form.text), form)).toContainEqual(
          form.parse
        );
      }),
      { seed: 1, numRuns: 1000, unbiased: true }
    );
  });

  it("recovers the parse of any generated form with vowels and proclitics", () => {
    const proclitics = ["waw", "dalath"] as const;

    fc.assert(
      fc.property(createFormArbitrary(), (form) => {
        expect(
          listParses(attachProclitics(form.text, proclitics), form)
        ).toContainEqual({ ...form.parse, proclitics });
      }),
      { seed: 2, numRuns: 500, unbiased: true }
    );
  });
});
