import {
  GENDERS,
  type Gender,
  type GrammaticalNumber,
  NUMBERS,
  type PersonKey,
  type State,
} from "@/lib/morphology/parse";
import { inflectNominal } from "./inflect-nominal";
import type { AdjectiveEntry } from "./types";

function createAdjective(
  lemma: string,
  fields: Partial<AdjectiveEntry> = {}
): AdjectiveEntry {
  return {
    lemma,
    gloss: { en: "", ar: "" },
    partOfSpeech: "adjective",
    ...fields,
  };
}

/** Lists the textbook form of the masculine and feminine singular, then of the plurals. */
function listAgreementForms(entry: AdjectiveEntry, state: State): string[] {
  return NUMBERS.flatMap((number) =>
    GENDERS.flatMap((gender) =>
      inflectNominal(entry, { gender, number, state }).slice(0, 1)
    )
  );
}

describe("agreement", () => {
  it.each<[string, AdjectiveEntry, State, string[]]>([
    [
      "declines the emphatic",
      createAdjective("ܛܳܒܳܐ"),
      "emphatic",
      ["ܛܳܒܳܐ", "ܛܳܒܬܳܐ", "ܛܳܒ̈ܶܐ", "ܛܳܒ̈ܳܬܳܐ"],
    ],
    [
      "writes the masculine plural absolute without seyame",
      createAdjective("ܛܳܒܳܐ"),
      "absolute",
      ["ܛܳܒ", "ܛܳܒܳܐ", "ܛܳܒܺܝܢ", "ܛܳܒ̈ܳܢ"],
    ],
    [
      "declines -āyā like a strong stem",
      createAdjective("ܩܰܕܡܳܝܳܐ"),
      "emphatic",
      ["ܩܰܕܡܳܝܳܐ", "ܩܰܕܡܳܝܬܳܐ", "ܩܰܕܡܳܝ̈ܶܐ", "ܩܰܕܡܳܝ̈ܳܬܳܐ"],
    ],
    [
      "inserts yudh in the feminine of -ānā",
      createAdjective("ܡܰܚܝܳܢܳܐ"),
      "emphatic",
      ["ܡܰܚܝܳܢܳܐ", "ܡܰܚܝܳܢܺܝܬܳܐ", "ܡܰܚܝܳܢ̈ܶܐ", "ܡܰܚܝܳܢܝ̈ܳܬܳܐ"],
    ],
    [
      "declines the emphatic of a final-weak stem",
      createAdjective("ܩܰܫܝܳܐ", { absolute: "ܩܫܶܐ" }),
      "emphatic",
      ["ܩܰܫܝܳܐ", "ܩܫܺܝܬܳܐ", "ܩܫܰܝ̈ܳܐ", "ܩܰܫܝ̈ܳܬܳܐ"],
    ],
    [
      "declines the absolute of a final-weak stem",
      createAdjective("ܩܰܫܝܳܐ", { absolute: "ܩܫܶܐ" }),
      "absolute",
      ["ܩܫܶܐ", "ܩܰܫܝܳܐ", "ܩܫܶܝܢ", "ܩܰܫܝ̈ܳܢ"],
    ],
    [
      "carries the yudh of a stated feminine plural into the absolute",
      createAdjective("ܙܥܽܘܪܳܐ", { femininePlurals: ["ܙܥܽܘܪ̈ܝܳܬܳܐ"] }),
      "absolute",
      ["ܙܥܽܘܪ", "ܙܥܽܘܪܝܳܐ", "ܙܥܽܘܪܺܝܢ", "ܙܥܽܘܪ̈ܝܳܢ"],
    ],
    [
      "writes the vowel of an ending before a stem-final alaph",
      createAdjective("ܣܰܓܺܝܳܐܐ"),
      "emphatic",
      ["ܣܰܓܺܝܳܐܐ", "ܣܰܓܺܝܐܬܳܐ", "ܣܰܓܺܝ̈ܶܐܐ", "ܣܰܓܺܝ̈ܳܐܬܳܐ"],
    ],
  ])("%s", (_title, entry, state, expectedTexts) => {
    expect(listAgreementForms(entry, state)).toEqual(expectedTexts);
  });
});

describe("one-word enclitics", () => {
  it.each<[Gender, GrammaticalNumber, PersonKey, string]>([
    ["masculine", "singular", "2ms", "ܚܰܝܳܒܰܬ"],
    ["masculine", "singular", "1cs", "ܚܰܝܳܒܢܳܐ"],
    ["masculine", "plural", "2mp", "ܚܰܝܳܒܺܝܬܽܘܢ"],
    ["masculine", "plural", "1cp", "ܚܰܝܳܒܺܝܢܰܢ"],
    ["feminine", "singular", "2fs", "ܚܰܝܳܒܳܬܝ"],
    ["feminine", "plural", "1cp", "ܚܰܝܳܒ̈ܳܢܰܢ"],
  ])("joins the %s %s with %s", (gender, number, enclitic, expectedText) => {
    const entry = createAdjective("ܚܰܝܳܒܳܐ");

    const texts = inflectNominal(entry, {
      gender,
      number,
      state: "absolute",
      enclitic,
    });

    expect(texts).toEqual([expectedText]);
  });

  it("rejects a pronoun of another number", () => {
    const entry = createAdjective("ܚܰܝܳܒܳܐ");

    const texts = inflectNominal(entry, {
      gender: "masculine",
      number: "singular",
      state: "absolute",
      enclitic: "1cp",
    });

    expect(texts).toEqual([]);
  });
});
