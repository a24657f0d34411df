import { findCard } from "@/content/course";
import { getLexicon } from "@/content/lexicon/lexicon";
import { listEntryForms } from "../../../test/support/entry-forms";
import { buildLabels } from "./labels";
import { describeReadings, findUniqueGloss } from "./readings";

function listLabelTexts(
  word: string,
  locale: "en" | "ar"
): string[] | undefined {
  return describeReadings(word, locale)[0]?.labels.map(({ text }) => text);
}

describe("describeReadings", () => {
  it("labels each part of a word in reading order", () => {
    expect(listLabelTexts("ܘܒܡܠܟܘܬܗ", "en")).toEqual([
      "and",
      "in",
      "noun, feminine singular",
      "his",
    ]);
  });

  it("labels a word in Arabic", () => {
    expect(listLabelTexts("ܘܡܠܟܘܬܟܘܢ", "ar")).toEqual([
      "واو العطف",
      "اسم، مفرد مؤنث",
      "ـكم",
    ]);
  });

  it("labels the suffix of a verb as an object", () => {
    expect(listLabelTexts("ܩܰܛܠܽܘܗ̱ܝ", "en")).toEqual([
      "verb, Peal perfect, third person masculine plural",
      "him",
    ]);
  });

  it("labels the enclitic of a participle as a subject", () => {
    expect(listLabelTexts("ܝܕܥܝܢܢ", "en")?.at(-1)).toBe("we");
  });

  it("gives the entry's gloss for its first stem", () => {
    const [reading] = describeReadings("ܙܶܒܢܶܬ", "en");

    expect(reading).toMatchObject({ lemma: "ܙܒܰܢ", gloss: "buy" });
  });

  it("names the stem of a meaning that the headword lacks", () => {
    const [reading] = describeReadings("ܙܰܒܶܢ", "en");

    expect(reading).toMatchObject({ lemma: "ܙܒܰܢ", gloss: "Pael: sell" });
  });

  it.each([
    ["ܟܬܰܒܬܽܘܢ", "peal-perfect", "plural"],
    ["ܢܶܦܽܘܩ", "weak-verbs", "first-nun"],
    ["ܡܰܠܟܰܬ", "noun-states", "construct"],
    ["ܗܳܕܶܐ", "demonstratives", "near"],
  ])("links %s to card %s/%s", (word, topicId, cardId) => {
    const [reading] = describeReadings(word, "en");

    expect(reading?.labels[0]?.card).toEqual(findCard(topicId, cardId));
  });

  it("links every form of the frequent words to cards that exist", () => {
    const forms = getLexicon()
      .filter(
        ({ frequency = 0, partOfSpeech }) =>
          frequency >= 3 || partOfSpeech === "numeral"
      )
      .flatMap(listEntryForms);

    expect(() => forms.map((form) => buildLabels(form, "en"))).not.toThrow();
  });
});

describe("findUniqueGloss", () => {
  it("returns the gloss of a word with one dictionary form", () => {
    expect(findUniqueGloss("ܓܰܒܪ̈ܶܐ", "en")).toMatch(/^man/);
  });

  it("returns the gloss of a vocalized headword that has other readings", () => {
    expect(findUniqueGloss("ܠܰܚܡܳܐ", "en")).toBe("bread");
  });

  it("returns the other language for a cached word", () => {
    findUniqueGloss("ܓܰܒܪ̈ܶܐ", "en");

    expect(findUniqueGloss("ܓܰܒܪ̈ܶܐ", "ar")).toMatch(/^رجل/);
  });

  it("returns null for a word with several dictionary forms", () => {
    expect(findUniqueGloss("ܡܢ", "en")).toBeNull();
  });

  it("returns null for an unknown word", () => {
    expect(findUniqueGloss("ܛܠܦܘܢܩܐ", "en")).toBeNull();
  });
});
