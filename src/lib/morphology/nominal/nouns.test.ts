import { type Parse, PERSON_KEYS, STATES } from "@/lib/morphology/parse";
import { inflectNominal } from "./inflect-nominal";
import type { NounEntry } from "./types";

function createNoun(lemma: string, fields: Partial<NounEntry> = {}): NounEntry {
  return {
    lemma,
    gloss: { en: "", ar: "" },
    partOfSpeech: "noun",
    gender: "masculine",
    ...fields,
  };
}

function listStates(entry: NounEntry, number: Parse["number"]): string[] {
  return STATES.flatMap((state) => inflectNominal(entry, { number, state }));
}

const FEMININE = { gender: "feminine" } as const;

describe("singular states", () => {
  it.each<[string, NounEntry, string[]]>([
    [
      "drops the ending after a single consonant",
      createNoun("ܟܬܳܒܳܐ"),
      ["ܟܬܳܒܳܐ", "ܟܬܳܒ", "ܟܬܳܒ"],
    ],
    [
      "uses the stated vowel of a segolate",
      createNoun("ܡܰܠܟܳܐ", { absolute: "ܡܠܶܟ" }),
      ["ܡܰܠܟܳܐ", "ܡܠܶܟ", "ܡܠܶܟ"],
    ],
    ["does not guess the vowel of a segolate", createNoun("ܡܰܠܟܳܐ"), ["ܡܰܠܟܳܐ"]],
    ["declines -tā", createNoun("ܡܰܠܟܬܳܐ", FEMININE), ["ܡܰܠܟܬܳܐ", "ܡܰܠܟܳܐ", "ܡܰܠܟܰܬ"]],
    [
      "drops a short vowel from an opened syllable",
      createNoun("ܡܰܘܗܰܒܬܳܐ", FEMININE),
      ["ܡܰܘܗܰܒܬܳܐ", "ܡܰܘܗܒܳܐ", "ܡܰܘܗܒܰܬ"],
    ],
    [
      "declines -utā",
      createNoun("ܡܰܠܟܽܘܬܳܐ", FEMININE),
      ["ܡܰܠܟܽܘܬܳܐ", "ܡܰܠܟܽܘ", "ܡܰܠܟܽܘܬ"],
    ],
    [
      "declines -itā",
      createNoun("ܬܰܘܕܺܝܬܳܐ", FEMININE),
      ["ܬܰܘܕܺܝܬܳܐ", "ܬܰܘܕܺܝ", "ܬܰܘܕܺܝܬ"],
    ],
    [
      "keeps the radical taw of a masculine noun",
      createNoun("ܒܰܝܬܳܐ", { absolute: "ܒܰܝ", construct: "ܒܶܝܬ" }),
      ["ܒܰܝܬܳܐ", "ܒܰܝ", "ܒܶܝܬ"],
    ],
    [
      "omits the states that an entry marks as unused",
      createNoun("ܐܰܒܳܐ", { absolute: null }),
      ["ܐܰܒܳܐ"],
    ],
    ["gives a Greek noun one form", createNoun("ܐܶܘܰܢܓܶܠܺܝܳܘܢ"), ["ܐܶܘܰܢܓܶܠܺܝܳܘܢ"]],
    ["gives a plural-only noun none", createNoun("ܚܰܝ̈ܶܐ"), []],
  ])("%s", (_title, entry, expectedTexts) => {
    expect(listStates(entry, "singular")).toEqual(expectedTexts);
  });
});

describe("plural states", () => {
  it.each<[string, NounEntry, string[]]>([
    ["declines -ē", createNoun("ܡܰܠܟܳܐ"), ["ܡܰܠܟ̈ܶܐ", "ܡܰܠܟܺܝ̈ܢ", "ܡܰܠܟܰܝ̈"]],
    ["puts seyame on rish", createNoun("ܓܰܒܪܳܐ"), ["ܓܰܒܪ̈ܶܐ", "ܓܰܒܪ̈ܺܝܢ", "ܓܰܒܪ̈ܰܝ"]],
    ["declines -ātā", createNoun("ܡܰܠܟܬܳܐ", FEMININE), ["ܡܰܠܟ̈ܳܬܳܐ", "ܡܰܠܟ̈ܳܢ", "ܡܰܠܟ̈ܳܬ"]],
    [
      "turns -utā into -wātā",
      createNoun("ܡܰܠܟܽܘܬܳܐ", FEMININE),
      ["ܡܰܠܟܘ̈ܳܬܳܐ", "ܡܰܠܟܘ̈ܳܢ", "ܡܰܠܟܘ̈ܳܬ"],
    ],
    [
      "turns -itā into -yātā",
      createNoun("ܬܰܘܕܺܝܬܳܐ", FEMININE),
      ["ܬܰܘܕܝ̈ܳܬܳܐ", "ܬܰܘܕܝ̈ܳܢ", "ܬܰܘܕܝ̈ܳܬ"],
    ],
    [
      "declines a stated plural in -ayyā",
      createNoun("ܩܰܢܝܳܐ", { plurals: ["ܩܢܰܝ̈ܳܐ"] }),
      ["ܩܢܰܝ̈ܳܐ", "ܩܢܶܝ̈ܢ", "ܩܢܰܝ̈"],
    ],
    [
      "follows the ending of a stated plural, not the gender",
      createNoun("ܡܶܠܬܳܐ", { ...FEMININE, plurals: ["ܡܶܠ̈ܶܐ"] }),
      ["ܡܶܠ̈ܶܐ", "ܡܶܠܺܝ̈ܢ", "ܡܶܠܰܝ̈"],
    ],
    ["does not guess the plural of a stem in -yā", createNoun("ܛܰܠܝܳܐ"), []],
    [
      "does not guess the plural of a vowelless base",
      createNoun("ܕܡܽܘܬܳܐ", FEMININE),
      [],
    ],
  ])("%s", (_title, entry, expectedTexts) => {
    expect(listStates(entry, "plural")).toEqual(expectedTexts);
  });
});

describe("possessive suffixes", () => {
  it("suffixes a singular noun", () => {
    const entry = createNoun("ܡܰܠܟܳܐ");

    const texts = PERSON_KEYS.flatMap((suffix) =>
      inflectNominal(entry, { number: "singular", suffix })
    );

    expect(texts).toEqual([
      "ܡܰܠܟܶܗ",
      "ܡܰܠܟܳܗ̇",
      "ܡܰܠܟܳܟ",
      "ܡܰܠܟܶܟܝ",
      "ܡܰܠܟܝ",
      "ܡܰܠܟܗܽܘܢ",
      "ܡܰܠܟܗܶܝܢ",
      "ܡܰܠܟܟܽܘܢ",
      "ܡܰܠܟܟܶܝܢ",
      "ܡܰܠܟܰܢ",
    ]);
  });

  it("suffixes a plural in -ē", () => {
    const entry = createNoun("ܕܺܝܢܳܐ");

    const texts = PERSON_KEYS.flatMap((suffix) =>
      inflectNominal(entry, { number: "plural", suffix })
    );

    expect(texts).toEqual([
      "ܕܺܝܢܰܘ̈ܗ̱ܝ",
      "ܕܺܝܢܶܝ̈ܗ̇",
      "ܕܺܝܢܰܝ̈ܟ",
      "ܕܺܝܢܰܝ̈ܟܝ",
      "ܕܺܝܢܰܝ̈",
      "ܕܺܝܢܰܝ̈ܗܽܘܢ",
      "ܕܺܝܢܰܝ̈ܗܶܝܢ",
      "ܕܺܝܢܰܝ̈ܟܽܘܢ",
      "ܕܺܝܢܰܝ̈ܟܶܝܢ",
      "ܕܺܝܢܰܝ̈ܢ",
    ]);
  });

  it("gives a plural in -ātā the suffixes of a singular", () => {
    const entry = createNoun("ܡܰܠܟܬܳܐ", FEMININE);

    const texts = inflectNominal(entry, { number: "plural", suffix: "3ms" });

    expect(texts).toEqual(["ܡܰܠܟ̈ܳܬܶܗ"]);
  });

  it.each<[string, NounEntry, string[]]>([
    [
      "splits three consonants with a helping vowel",
      createNoun("ܡܰܕܒܚܳܐ", { absolute: "ܡܰܕܒܰܚ" }),
      ["ܡܰܕܒܰܚܟܽܘܢ"],
    ],
    ["does not guess a helping vowel", createNoun("ܡܰܕܒܚܳܐ"), []],
    [
      "restores the vowel of a participial noun",
      createNoun("ܪܳܚܡܳܐ", { absolute: "ܪܳܚܶܡ" }),
      ["ܪܳܚܶܡܟܽܘܢ"],
    ],
    ["turns a final yudh into i", createNoun("ܛܰܠܝܳܐ"), ["ܛܰܠܺܝܟܽܘܢ"]],
    [
      "puts a before taw after a cluster",
      createNoun("ܡܰܠܟܬܳܐ", FEMININE),
      ["ܡܰܠܟܰܬܟܽܘܢ"],
    ],
    [
      "puts a before taw after a biliteral base",
      createNoun("ܫܳܥܬܳܐ", FEMININE),
      ["ܫܳܥܰܬܟܽܘܢ"],
    ],
    [
      "adds no vowel before taw after a longer base",
      createNoun("ܒܬܽܘܠܬܳܐ", FEMININE),
      ["ܒܬܽܘܠܬܟܽܘܢ"],
    ],
    [
      "uses a stated stem",
      createNoun("ܒܪܳܐ", { absolute: "ܒܰܪ", closedStem: "ܒܶܪ" }),
      ["ܒܶܪܟܽܘܢ"],
    ],
    [
      "uses a stated form",
      createNoun("ܐܰܒܳܐ", { suffixedForms: { "2mp": ["ܐܰܒܽܘܟܽܘܢ"] } }),
      ["ܐܰܒܽܘܟܽܘܢ"],
    ],
    [
      "inflects every spelling, the lemma first",
      createNoun("ܪܺܝܫܳܐ", { spellings: ["ܪܺܫܳܐ"] }),
      ["ܪܺܝܫܟܽܘܢ", "ܪܺܫܟܽܘܢ"],
    ],
  ])("%s", (_title, entry, expectedTexts) => {
    expect(
      inflectNominal(entry, { number: "singular", suffix: "2mp" })
    ).toEqual(expectedTexts);
  });

  it("writes the vowel of a suffix before a stem-final alaph", () => {
    const entry = createNoun("ܣܽܘܓܳܐܐ");

    const texts = inflectNominal(entry, { number: "singular", suffix: "3ms" });

    expect(texts).toEqual(["ܣܽܘܓܶܐܗ"]);
  });
});

it("replaces a derived cell with an irregular one", () => {
  const parse: Parse = { number: "plural", state: "absolute" };
  const entry = createNoun("ܒܪܳܐ", {
    plurals: ["ܒܢܰܝ̈ܳܐ"],
    irregularCells: [{ parse, texts: ["ܒܢܺܝ̈ܢ"] }],
  });

  const texts = inflectNominal(entry, { ...parse, gender: "masculine" });

  expect(texts).toEqual(["ܒܢܺܝ̈ܢ"]);
});

it.each<Parse>([
  {},
  { tense: "perfect", person: "3ms" },
  { number: "singular", state: "absolute", enclitic: "1cs" },
])("returns no noun form for the parse %j", (parse) => {
  expect(inflectNominal(createNoun("ܟܬܳܒܳܐ"), parse)).toEqual([]);
});
