import {
  type Parse,
  PERSON_KEYS,
  type PersonKey,
  type Tense,
  type VerbStem,
} from "@/lib/morphology/parse";
import { inflectVerb } from "./inflect";
import type { VerbEntry } from "./types";

const KILL: VerbEntry = {
  lemma: "ܩܛܰܠ",
  partOfSpeech: "verb",
  root: "ܩܛܠ",
  stems: ["peal", "ethpeel", "pael", "ethpaal", "aphel", "ettaphal"],
  gloss: { en: "kill", ar: "قتل" },
};
const REVEAL: VerbEntry = {
  ...KILL,
  lemma: "ܓܠܳܐ",
  root: "ܓܠܝ",
  gloss: { en: "reveal", ar: "كشف" },
};
const PARTICIPLE: Parse = {
  stem: "peal",
  tense: "activeParticiple",
  gender: "masculine",
  number: "singular",
};

/** The textbook form of every person that `tense` has, separated by spaces. */
function conjugateTense(
  entry: VerbEntry,
  stem: VerbStem,
  tense: Tense,
  suffix?: PersonKey
): string {
  return PERSON_KEYS.flatMap((person) =>
    inflectVerb(entry, { stem, tense, person, suffix }).slice(0, 1)
  ).join(" ");
}

describe("person endings", () => {
  it.each<[VerbStem, Tense, string]>([
    [
      "peal",
      "perfect",
      "ܩܛܰܠ ܩܶܛܠܰܬ ܩܛܰܠܬ ܩܛܰܠܬܝ ܩܶܛܠܶܬ ܩܛܰܠܘ ܩܛܰܠܝ̈ ܩܛܰܠܬܽܘܢ ܩܛܰܠܬܶܝ̈ܢ ܩܛܰܠܢ",
    ],
    [
      "peal",
      "imperfect",
      "ܢܶܩܛܽܘܠ ܬܶܩܛܽܘܠ ܬܶܩܛܽܘܠ ܬܶܩܛܠܺܝܢ ܐܶܩܛܽܘܠ ܢܶܩܛܠܽܘܢ ܢܶܩܛܠ̈ܳܢ ܬܶܩܛܠܽܘܢ ܬܶܩܛܠ̈ܳܢ ܢܶܩܛܽܘܠ",
    ],
    ["peal", "imperative", "ܩܛܽܘܠ ܩܛܽܘܠܝ ܩܛܽܘܠܘ ܩܛܽܘܠܶܝ̈ܢ"],
    [
      "ethpeel",
      "perfect",
      "ܐܶܬܩܛܶܠ ܐܶܬܩܰܛܠܰܬ ܐܶܬܩܛܶܠܬ ܐܶܬܩܛܶܠܬܝ ܐܶܬܩܰܛܠܶܬ ܐܶܬܩܛܶܠܘ ܐܶܬܩܛܶܠܝ̈ ܐܶܬܩܛܶܠܬܽܘܢ ܐܶܬܩܛܶܠܬܶܝ̈ܢ ܐܶܬܩܛܶܠܢ",
    ],
    [
      "pael",
      "imperfect",
      "ܢܩܰܛܶܠ ܬܩܰܛܶܠ ܬܩܰܛܶܠ ܬܩܰܛܠܺܝܢ ܐܶܩܰܛܶܠ ܢܩܰܛܠܽܘܢ ܢܩܰܛܠ̈ܳܢ ܬܩܰܛܠܽܘܢ ܬܩܰܛܠ̈ܳܢ ܢܩܰܛܶܠ",
    ],
  ])("conjugates the %s %s of a strong verb", (stem, tense, expected) => {
    expect(conjugateTense(KILL, stem, tense)).toBe(expected);
  });

  it.each<[VerbStem, Tense, string]>([
    ["peal", "perfect", "ܓܠܳܐ ܓܠܳܬ ܓܠܰܝܬ ܓܠܰܝܬܝ ܓܠܺܝܬ ܓܠܰܘ ܓܠܰܝ̈ ܓܠܰܝܬܽܘܢ ܓܠܰܝܬܶܝ̈ܢ ܓܠܰܝܢ"],
    ["pael", "perfect", "ܓܰܠܺܝ ܓܰܠܝܰܬ ܓܰܠܺܝܬ ܓܰܠܺܝܬܝ ܓܰܠܺܝܬ ܓܰܠܺܝܘ ܓܰܠܺܝ̈ ܓܰܠܺܝܬܽܘܢ ܓܰܠܺܝܬܶܝ̈ܢ ܓܰܠܺܝܢ"],
    [
      "peal",
      "imperfect",
      "ܢܶܓܠܶܐ ܬܶܓܠܶܐ ܬܶܓܠܶܐ ܬܶܓܠܶܝܢ ܐܶܓܠܶܐ ܢܶܓܠܽܘܢ ܢܶܓܠܝ̈ܳܢ ܬܶܓܠܽܘܢ ܬܶܓܠܝ̈ܳܢ ܢܶܓܠܶܐ",
    ],
    ["peal", "imperative", "ܓܠܺܝ ܓܠܳܝ ܓܠܰܘ ܓܠܳܝܶܝ̈ܢ"],
  ])("conjugates the %s %s of a third-weak verb", (stem, tense, expected) => {
    expect(conjugateTense(REVEAL, stem, tense)).toBe(expected);
  });

  it.each<[VerbStem, Tense, PersonKey, string[]]>([
    ["peal", "perfect", "3mp", ["ܩܛܰܠܘ", "ܩܛܰܠܽܘܢ"]],
    ["peal", "perfect", "3fp", ["ܩܛܰܠܝ̈", "ܩܛܰܠ", "ܩܛܰܠܶܝ̈ܢ"]],
    ["peal", "perfect", "1cp", ["ܩܛܰܠܢ", "ܩܛܰܠܢܰܢ"]],
    ["peal", "imperative", "2mp", ["ܩܛܽܘܠܘ", "ܩܛܽܘܠܽܘܢ"]],
    ["ethpaal", "imperative", "2ms", ["ܐܶܬܩܰܛܰܠ", "ܐܶܬܩܰܛܠ"]],
  ])("lists the variants of the %s %s %s after the textbook form", (stem, tense, person, expected) => {
    expect(inflectVerb(KILL, { stem, tense, person })).toEqual(expected);
  });
});

describe("participles", () => {
  it.each<[Parse, string, string]>([
    [{}, "ܩܳܛܶܠ", "ܓܳܠܶܐ"],
    [{ gender: "feminine" }, "ܩܳܛܠܳܐ", "ܓܳܠܝܳܐ"],
    [{ number: "plural" }, "ܩܳܛܠܺܝܢ", "ܓܳܠܶܝܢ"],
    [{ gender: "feminine", number: "plural" }, "ܩܳܛܠ̈ܳܢ", "ܓܳܠܝ̈ܳܢ"],
    [{ number: "plural", state: "construct" }, "ܩܳܛܠܰܝ̈", "ܓܳܠܰܝ̈"],
    [{ gender: "feminine", state: "emphatic" }, "ܩܳܛܶܠܬܳܐ", "ܓܳܠܺܝܬܳܐ"],
    [{ tense: "passiveParticiple", gender: "feminine" }, "ܩܛܺܝܠܳܐ", "ܓܰܠܝܳܐ"],
    [{ stem: "pael", tense: "passiveParticiple" }, "ܡܩܰܛܰܠ", "ܡܓܰܠܰܝ"],
    [{ enclitic: "1cs" }, "ܩܳܛܶܠܢܳܐ", "ܓܳܠܶܢܳܐ"],
    [{ enclitic: "2ms" }, "ܩܳܛܠܰܬ", "ܓܳܠܶܝܬ"],
    [{ number: "plural", enclitic: "1cp" }, "ܩܳܛܠܺܝܢܰܢ", "ܓܳܠܶܝܢܰܢ"],
    [{ number: "plural", enclitic: "2mp" }, "ܩܳܛܠܺܝܬܽܘܢ", "ܓܳܠܶܝܬܽܘܢ"],
  ])("declines the participle with %j", (features, expectedStrong, expectedWeak) => {
    const parse = { ...PARTICIPLE, ...features };

    const forms = [KILL, REVEAL].map((entry) => inflectVerb(entry, parse)[0]);

    expect(forms).toEqual([expectedStrong, expectedWeak]);
  });
});

describe("object suffixes", () => {
  it("attaches each suffix to the perfect 3ms", () => {
    const forms = PERSON_KEYS.flatMap((suffix) =>
      inflectVerb(KILL, {
        stem: "peal",
        tense: "perfect",
        person: "3ms",
        suffix,
      })
    );

    expect(forms.join(" ")).toBe(
      "ܩܰܛܠܶܗ ܩܰܛܠܳܗ̇ ܩܰܛܠܳܟ ܩܰܛܠܶܟܝ ܩܰܛܠܰܢܝ ܩܛܰܠܟܽܘܢ ܩܛܰܠܟܶܝܢ ܩܰܛܠܰܢ"
    );
  });

  it.each<[Tense, string]>([
    [
      "perfect",
      "ܩܰܛܠܶܗ ܩܛܰܠܬܶܗ ܩܛܰܠܬܳܝܗ̱ܝ ܩܛܰܠܬܺܝܘܗ̱ܝ ܩܛܰܠܬܶܗ ܩܰܛܠܽܘܗ̱ܝ ܩܰܛܠ̈ܳܝܗ̱ܝ ܩܛܰܠܬܽܘܢܳܝܗ̱ܝ ܩܛܰܠܬܶܝܢܳܝܗ̱ܝ ܩܛܰܠܢܳܝܗ̱ܝ",
    ],
    ["imperative", "ܩܛܽܘܠܳܝܗ̱ܝ ܩܛܽܘܠܺܝܘܗ̱ܝ ܩܽܘܛܠܽܘܗ̱ܝ ܩܛܽܘܠ̈ܳܝܗ̱ܝ"],
  ])("attaches the 3ms suffix to each person of the strong %s", (tense, expected) => {
    expect(conjugateTense(KILL, "peal", tense, "3ms")).toBe(expected);
  });

  it.each<[Parse, string, string]>([
    [{ stem: "peal", tense: "perfect", person: "3mp" }, "ܩܰܛܠܽܘܗ̱ܝ", "ܓܠܰܐܽܘܗ̱ܝ"],
    [{ stem: "pael", tense: "perfect", person: "3fs" }, "ܩܰܛܶܠܬܶܗ", "ܓܰܠܝܰܬܶܗ"],
    [
      { stem: "peal", tense: "imperfect", person: "3ms" },
      "ܢܶܩܛܠܺܝܘܗ̱ܝ",
      "ܢܶܓܠܶܝܘܗ̱ܝ",
    ],
    [
      { stem: "peal", tense: "imperfect", person: "3mp" },
      "ܢܶܩܛܠܽܘܢܳܝܗ̱ܝ",
      "ܢܶܓܠܽܘܢܳܝܗ̱ܝ",
    ],
    [{ stem: "pael", tense: "imperative", person: "2ms" }, "ܩܰܛܶܠܳܝܗ̱ܝ", "ܓܰܠܳܝܗ̱ܝ"],
    [{ stem: "peal", tense: "infinitive" }, "ܡܶܩܛܠܶܗ", "ܡܶܓܠܝܶܗ"],
    [{ stem: "aphel", tense: "infinitive" }, "ܡܰܩܛܳܠܽܘܬܶܗ", "ܡܰܓܠܳܝܽܘܬܶܗ"],
  ])("attaches the 3ms suffix to %j", (features, expectedStrong, expectedWeak) => {
    const parse: Parse = { ...features, suffix: "3ms" };

    const forms = [KILL, REVEAL].map((entry) => inflectVerb(entry, parse)[0]);

    expect(forms).toEqual([expectedStrong, expectedWeak]);
  });
});

describe("cells that do not exist", () => {
  it.each<[string, Parse]>([
    ["a parse without a stem", { number: "singular", state: "emphatic" }],
    [
      "a stem that is not in use",
      { stem: "quadriliteral", tense: "infinitive" },
    ],
    [
      "a third-person imperative",
      { stem: "peal", tense: "imperative", person: "3ms" },
    ],
    [
      "a 3mp object suffix",
      { stem: "peal", tense: "perfect", person: "3ms", suffix: "3mp" },
    ],
    [
      "a reflexive object suffix",
      { stem: "peal", tense: "perfect", person: "1cs", suffix: "1cp" },
    ],
    [
      "a passive participle of an Eth- stem",
      { ...PARTICIPLE, stem: "ethpeel", tense: "passiveParticiple" },
    ],
    ["an enclitic of another number", { ...PARTICIPLE, enclitic: "1cp" }],
    [
      "an enclitic on the emphatic state",
      { ...PARTICIPLE, state: "emphatic", enclitic: "1cs" },
    ],
  ])("returns no form for %s", (_description, parse) => {
    expect(inflectVerb(KILL, parse)).toEqual([]);
  });
});
