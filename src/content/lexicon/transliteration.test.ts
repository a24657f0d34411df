import { getEntry, getLexicon } from "@/content/lexicon/lexicon";
import type { PartOfSpeech } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import type { Parse, PersonKey, Tense, VerbStem } from "@/lib/morphology/parse";
import { transliterateForm } from "@/lib/morphology/transliterate";

import {
  DOUBLED_LETTER_BY_LEMMA,
  LEMMAS_WITH_LONG_E,
  LEMMAS_WITH_O,
  LEMMAS_WITHOUT_DOUBLING,
} from "@/lib/morphology/transliteration/lemma-facts";

const EMPHATIC: Parse = { number: "singular", state: "emphatic" };

function transliterateCell(
  lemma: string,
  partOfSpeech: PartOfSpeech,
  parse: Parse
): string {
  const entry = getEntry(lemma, partOfSpeech);
  const [text = ""] = inflectEntry(entry, parse);
  return transliterateForm({ text, entry, parse });
}

describe("transliterateForm", () => {
  it.each<[string, string, Parse]>([
    ["malkā", "ܡܰܠܟܳܐ", EMPHATIC],
    ["malkē", "ܡܰܠܟܳܐ", { number: "plural", state: "emphatic" }],
    ["malk(y)", "ܡܰܠܟܳܐ", { number: "singular", suffix: "1cs" }],
    ["malkhon", "ܡܰܠܟܳܐ", { number: "singular", suffix: "3mp" }],
    ["malkaw(hy)", "ܡܰܠܟܳܐ", { number: "plural", suffix: "3ms" }],
    ["wa-l-malkā", "ܡܰܠܟܳܐ", { ...EMPHATIC, proclitics: ["waw", "lamadh"] }],
    ["d-alāhā", "ܐܰܠܳܗܳܐ", { ...EMPHATIC, proclitics: ["dalath"] }],
    ["ʾemmā", "ܐܶܡܳܐ", EMPHATIC],
    ["ʾabun", "ܐܰܒܳܐ", { number: "singular", suffix: "1cp" }],
    ["lebbhon", "ܠܶܒܳܐ", { number: "singular", suffix: "3mp" }],
    ["mdi(n)ttā", "ܡܕܺܝܢ̱ܬܳܐ", EMPHATIC],
    ["(ʾ)nāšā", "ܐ̱ܢܳܫܳܐ", EMPHATIC],
    ["ʾa(n)ttā", "ܐܰܢ̱ܬܬܳܐ", EMPHATIC],
    ["ʾa(n)ttat", "ܐܰܢ̱ܬܬܳܐ", { number: "singular", state: "construct" }],
    ["ṣlotā", "ܨܠܽܘܬܳܐ", EMPHATIC],
    ["kēpā", "ܟܺܐܦܳܐ", EMPHATIC],
    ["ḥubbā", "ܚܽܘܒܳܐ", EMPHATIC],
    ["šabbtā", "ܫܰܒܬܳܐ", EMPHATIC],
    ["mallpānā", "ܡܰܠܦܳܢܳܐ", EMPHATIC],
  ])("writes the noun %s", (expected, lemma, parse) => {
    expect(transliterateCell(lemma, "noun", parse)).toBe(expected);
  });

  it.each<[string, string, VerbStem, Tense, PersonKey]>([
    ["ktab(w)", "ܟܬܰܒ", "peal", "perfect", "3mp"],
    ["ktabton", "ܟܬܰܒ", "peal", "perfect", "2mp"],
    ["nektob", "ܟܬܰܒ", "peal", "imperfect", "3ms"],
    ["nektbun", "ܟܬܰܒ", "peal", "imperfect", "3mp"],
    ["qabbel", "ܩܒܰܠ", "pael", "perfect", "3ms"],
    ["qabblat", "ܩܒܰܠ", "pael", "perfect", "3fs"],
    ["ʾemar", "ܐܶܡܰܪ", "peal", "perfect", "3ms"],
    ["nēmar", "ܐܶܡܰܪ", "peal", "imperfect", "3ms"],
    ["ʾēkol", "ܐܶܟܰܠ", "peal", "imperfect", "1cs"],
    ["neppoq", "ܢܦܰܩ", "peal", "imperfect", "3ms"],
    ["ʾappeq", "ܢܦܰܩ", "aphel", "perfect", "3ms"],
    ["nqum", "ܩܳܡ", "peal", "imperfect", "3ms"],
    ["ʾaqim", "ܩܳܡ", "aphel", "perfect", "3ms"],
    ["neʿʿol", "ܥܰܠ", "peal", "imperfect", "3ms"],
    ["idaʿ", "ܝܺܕܰܥ", "peal", "perfect", "3ms"],
    ["nettel", "ܝܰܗ̱ܒ", "peal", "imperfect", "3ms"],
    ["netiheb", "ܝܰܗ̱ܒ", "ethpeel", "imperfect", "3ms"],
    ["ḥzēt", "ܚܙܳܐ", "peal", "perfect", "1cs"],
    ["neḥzon", "ܚܙܳܐ", "peal", "imperfect", "3mp"],
    ["tṣallon", "ܨܠܳܐ", "pael", "imperfect", "2mp"],
    ["š(ʾ)el", "ܫܐܶܠ", "peal", "perfect", "3ms"],
    ["ʾetḥziw", "ܚܙܳܐ", "ethpeel", "perfect", "3mp"],
  ])("writes the verb %s", (expected, lemma, stem, tense, person) => {
    expect(transliterateCell(lemma, "verb", { stem, tense, person })).toBe(
      expected
    );
  });

  it.each<[string, Parse["gender"]]>([
    ["ʿāʾel", "masculine"],
    ["ʿāllā", "feminine"],
  ])("writes the geminate participle %s", (expected, gender) => {
    const parse: Parse = {
      stem: "peal",
      tense: "activeParticiple",
      gender,
      number: "singular",
      state: "absolute",
    };

    expect(transliterateCell("ܥܰܠ", "verb", parse)).toBe(expected);
  });

  it.each<[string, string, PartOfSpeech, Parse]>([
    ["ʾa(n)tton", "ܐܰܢ̱ܬ", "pronoun", { person: "2mp" }],
    ["hennon", "ܗܽܘ", "pronoun", { person: "3mp" }],
    ["(h)u", "ܗܽܘ", "pronoun", { enclitic: "3ms" }],
    ["ḥdaʿesrē", "ܚܕܰܥܣܰܪ", "numeral", { gender: "feminine" }],
    ["w-a(y)k", "ܐܰܝܟ", "preposition", { proclitics: ["waw"] }],
    ["mā(ʾ)", "ܡܳܐܐ", "numeral", {}],
    ["kol", "ܟܽܠ", "particle", {}],
    ["kolleh", "ܟܽܠ", "particle", { suffix: "3ms" }],
  ])("writes the function word %s", (expected, lemma, partOfSpeech, parse) => {
    expect(transliterateCell(lemma, partOfSpeech, parse)).toBe(expected);
  });
});

describe("the per-lemma transliteration facts", () => {
  it("name only lemmas of the lexicon", () => {
    const lemmas = new Set(getLexicon().map(({ lemma }) => lemma));

    const unknownLemmas = [
      ...LEMMAS_WITH_O,
      ...LEMMAS_WITH_LONG_E,
      ...LEMMAS_WITHOUT_DOUBLING,
      ...DOUBLED_LETTER_BY_LEMMA.keys(),
    ].filter((lemma) => !lemmas.has(lemma));

    expect(unknownLemmas).toEqual([]);
  });
});
