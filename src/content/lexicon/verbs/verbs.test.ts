import { getEntry, getLexicon } from "@/content/lexicon/lexicon";
import type { PersonKey, Tense, VerbStem } from "@/lib/morphology/parse";
import { inflectVerb } from "@/lib/morphology/verb/inflect";
import { listVerbParses } from "@/lib/morphology/verb/parses";
import type { VerbEntry } from "@/lib/morphology/verb/types";

const VERBS = getLexicon().filter((entry) => entry.partOfSpeech === "verb");

/** Each letter has at most one vowel, after its seyame and before its linea occultans. */
const VOCALIZED_WORD_PATTERN =
  /^(?=.*[\u0730-\u073D])(?:[\u0710-\u072C]\u0308?[\u0730-\u073D]?\u0331?)+$/;

function getVerb(lemma: string): VerbEntry {
  return getEntry(lemma, "verb") as VerbEntry;
}

/** The perfect, imperfect, imperative, infinitive and participle, separated by spaces. */
function formatPrincipalParts(lemma: string, stem: VerbStem): string {
  const entry = getVerb(lemma);
  return [
    inflectVerb(entry, { stem, tense: "perfect", person: "3ms" }),
    inflectVerb(entry, { stem, tense: "imperfect", person: "3ms" }),
    inflectVerb(entry, { stem, tense: "imperative", person: "2ms" }),
    inflectVerb(entry, { stem, tense: "infinitive" }),
    inflectVerb(entry, {
      stem,
      tense: "activeParticiple",
      gender: "masculine",
      number: "singular",
    }),
  ]
    .flatMap((forms) => forms.slice(0, 1))
    .join(" ");
}

describe("principal parts", () => {
  it.each<[string, VerbStem, string, string]>([
    ["strong", "ethpeel", "ܟܬܰܒ", "ܐܶܬܟܬܶܒ ܢܶܬܟܬܶܒ ܐܶܬܟܰܬܒ ܡܶܬܟܬܳܒܽܘ ܡܶܬܟܬܶܒ"],
    ["strong", "aphel", "ܟܪܙ", "ܐܰܟܪܶܙ ܢܰܟܪܶܙ ܐܰܟܪܶܙ ܡܰܟܪܳܙܽܘ ܡܰܟܪܶܙ"],
    ["e-perfect", "peal", "ܕܚܶܠ", "ܕܚܶܠ ܢܶܕܚܰܠ ܕܚܰܠ ܡܶܕܚܰܠ ܕܳܚܶܠ"],
    ["e-imperfect", "peal", "ܙܒܰܢ", "ܙܒܰܢ ܢܶܙܒܶܢ ܙܒܶܢ ܡܶܙܒܰܢ ܙܳܒܶܢ"],
    ["third-guttural", "peal", "ܫܡܰܥ", "ܫܡܰܥ ܢܶܫܡܰܥ ܫܡܰܥ ܡܶܫܡܰܥ ܫܳܡܰܥ"],
    ["third-rish", "pael", "ܫܰܕܰܪ", "ܫܰܕܰܪ ܢܫܰܕܰܪ ܫܰܕܰܪ ܡܫܰܕܳܪܽܘ ܡܫܰܕܰܪ"],
    ["first-nun", "peal", "ܢܚܶܬ", "ܢܚܶܬ ܢܶܚܽܘܬ ܚܽܘܬ ܡܶܚܰܬ ܢܳܚܶܬ"],
    ["first-nun", "aphel", "ܢܚܶܬ", "ܐܰܚܶܬ ܢܰܚܶܬ ܐܰܚܶܬ ܡܰܚܳܬܽܘ ܡܰܚܶܬ"],
    ["nun-before-he", "aphel", "ܢܗܰܪ", "ܐܰܢܗܰܪ ܢܰܢܗܰܪ ܐܰܢܗܰܪ ܡܰܢܗܳܪܽܘ ܡܰܢܗܰܪ"],
    ["first-alaph", "peal", "ܐܶܚܰܕ", "ܐܶܚܰܕ ܢܶܐܚܽܘܕ ܐܰܚܽܘܕ ܡܶܐܚܰܕ ܐܳܚܶܕ"],
    ["first-alaph", "peal", "ܐܶܡܰܪ", "ܐܶܡܰܪ ܢܺܐܡܰܪ ܐܶܡܰܪ ܡܺܐܡܰܪ ܐܳܡܰܪ"],
    ["first-yudh", "peal", "ܝܺܪܶܬ", "ܝܺܪܶܬ ܢܺܐܪܰܬ ܝܺܪܰܬ ܡܺܐܪܰܬ ܝܳܪܶܬ"],
    ["first-yudh", "ettaphal", "ܝܣܦ", "ܐܶܬܬܰܘܣܰܦ ܢܶܬܬܰܘܣܰܦ ܐܶܬܬܰܘܣܰܦ ܡܶܬܬܰܘܣܳܦܽܘ ܡܶܬܬܰܘܣܰܦ"],
    ["second-alaph", "peal", "ܫܐܶܠ", "ܫܐܶܠ ܢܶܫܐܰܠ ܫܐܰܠ ܡܶܫܐܰܠ ܫܳܐܶܠ"],
    ["hollow", "peal", "ܩܳܡ", "ܩܳܡ ܢܩܽܘܡ ܩܽܘܡ ܡܩܳܡ ܩܳܐܶܡ"],
    ["hollow", "aphel", "ܩܳܡ", "ܐܰܩܺܝܡ ܢܩܺܝܡ ܐܰܩܺܝܡ ܡܩܳܡܽܘ ܡܩܺܝܡ"],
    ["geminate", "peal", "ܥܰܠ", "ܥܰܠ ܢܶܥܽܘܠ ܥܽܘܠ ܡܶܥܰܠ ܥܳܐܶܠ"],
    ["geminate", "aphel", "ܥܰܠ", "ܐܰܥܶܠ ܢܰܥܶܠ ܐܰܥܶܠ ܡܰܥܳܠܽܘ ܡܰܥܶܠ"],
    ["third-weak", "aphel", "ܪܡܳܐ", "ܐܰܪܡܺܝ ܢܰܪܡܶܐ ܐܰܪܡܳܐ ܡܰܪܡܳܝܽܘ ܡܰܪܡܶܐ"],
    ["doubly weak", "peal", "ܝܺܡܳܐ", "ܝܺܡܳܐ ܢܺܐܡܶܐ ܝܺܡܺܝ ܡܺܐܡܳܐ ܝܳܡܶܐ"],
    ["doubly weak", "pael", "ܐܣܐ", "ܐܰܣܺܝ ܢܰܐܣܶܐ ܐܰܣܳܐ ܡܰܐܣܳܝܽܘ ܡܰܐܣܶܐ"],
    ["Payel", "quadriliteral", "ܗܰܝܡܶܢ", "ܗܰܝܡܶܢ ܢܗܰܝܡܶܢ ܗܰܝܡܶܢ ܡܗܰܝܡܳܢܽܘ ܡܗܰܝܡܶܢ"],
    ["Shaphel", "quadriliteral", "ܡܠܳܐ", "ܫܰܡܠܺܝ ܢܫܰܡܠܶܐ ܫܰܡܠܳܐ ܡܫܰܡܠܳܝܽܘ ܡܫܰܡܠܶܐ"],
    ["irregular", "peal", "ܐܶܙܰܠ", "ܐܶܙܰܠ ܢܺܐܙܰܠ ܙܶܠ ܡܺܐܙܰܠ ܐܳܙܶܠ"],
    ["irregular", "peal", "ܐܶܬܳܐ", "ܐܶܬܳܐ ܢܺܐܬܶܐ ܬܳܐ ܡܶܐܬܳܐ ܐܳܬܶܐ"],
    ["irregular", "peal", "ܝܰܗ̱ܒ", "ܝܰܗ̱ܒ ܢܶܬܶܠ ܗܰܒ ܡܶܬܰܠ ܝܳܗܶܒ"],
    ["irregular", "peal", "ܣܠܶܩ", "ܣܠܶܩ ܢܶܣܰܩ ܣܰܩ ܡܶܣܰܩ ܣܳܠܶܩ"],
    ["irregular", "peal", "ܚܝܳܐ", "ܚܝܳܐ ܢܺܚܶܐ ܚܝܺܝ ܡܶܚܳܐ ܚܳܝܶܐ"],
    ["irregular", "peal", "ܝܺܕܰܥ", "ܝܺܕܰܥ ܢܶܕܰܥ ܕܰܥ ܡܶܕܰܥ ܝܳܕܰܥ"],
    ["irregular", "peal", "ܝܺܬܶܒ", "ܝܺܬܶܒ ܢܶܬܶܒ ܬܶܒ ܡܶܬܰܒ ܝܳܬܶܒ"],
    ["irregular", "peal", "ܐܶܫܬܺܝ", "ܐܶܫܬܺܝ ܢܶܫܬܶܐ ܐܶܫܬܺܝ ܡܶܫܬܳܐ ܫܳܬܶܐ"],
    ["irregular", "peal", "ܪܗܶܛ", "ܪܗܶܛ ܢܶܪܗܰܛ ܗܰܪ̱ܛ ܡܶܪܗܰܛ ܪܳܗܶܛ"],
    ["irregular", "aphel", "ܫܟܚ", "ܐܶܫܟܰܚ ܢܶܫܟܰܚ ܐܶܫܟܰܚ ܡܶܫܟܳܚܽܘ ܡܶܫܟܰܚ"],
    ["defective", "peal", "ܘܳܠܶܐ", "ܘܳܠܶܐ"],
  ])("derives the %s %s of %s", (_description, stem, lemma, expected) => {
    expect(formatPrincipalParts(lemma, stem)).toBe(expected);
  });
});

describe("sound rules", () => {
  it.each([
    ["ܣܡܰܟ", "ܐܶܣܬܡܶܟ"],
    ["ܫܒܰܩ", "ܐܶܫܬܒܶܩ"],
    ["ܙܩܰܦ", "ܐܶܙܕܩܶܦ"],
    ["ܨܠܰܒ", "ܐܶܨܛܠܶܒ"],
  ])("transposes the sibilant of %s in the Ethpeel", (lemma, expected) => {
    const forms = inflectVerb(getVerb(lemma), {
      stem: "ethpeel",
      tense: "perfect",
      person: "3ms",
    });

    expect(forms).toEqual([expected]);
  });

  it("keeps a long vowel on a radical alaph", () => {
    const forms = inflectVerb(getVerb("ܒܰܝܰܐ"), {
      stem: "pael",
      tense: "imperfect",
      person: "3mp",
    });

    expect(forms).toEqual(["ܢܒܰܝܐܽܘܢ"]);
  });

  it("lists the spelling without the assimilated taw as a variant", () => {
    const forms = inflectVerb(getVerb("ܛܫܳܐ"), {
      stem: "ethpaal",
      tense: "perfect",
      person: "3ms",
    });

    expect(forms).toEqual(["ܐܶܬܛܰܫܺܝ", "ܐܶܛܰܫܺܝ"]);
  });

  it.each<[string, VerbStem, string]>([
    ["ܐܶܡܰܪ", "peal", "ܐܺܡܰܪ"],
    ["ܩܳܡ", "peal", "ܐܶܩܽܘܡ"],
    ["ܩܳܡ", "aphel", "ܐܰܩܺܝܡ"],
  ])("vocalizes the 1cs prefix of %s in the %s", (lemma, stem, expected) => {
    const forms = inflectVerb(getVerb(lemma), {
      stem,
      tense: "imperfect",
      person: "1cs",
    });

    expect(forms).toEqual([expected]);
  });

  it.each<[string, Tense, PersonKey, string[]]>([
    ["ܐܶܡܰܪ", "imperfect", "3fp", ["ܢܺܐܡܪ̈ܳܢ"]],
    ["ܐܶܙܰܠ", "perfect", "3fs", ["ܐܶܙܰܠ̱ܬ"]],
    ["ܝܰܗ̱ܒ", "perfect", "3fs", ["ܝܶܗܒܰܬ"]],
    ["ܚܕܺܝ", "perfect", "3fs", ["ܚܶܕܝܰܬ"]],
    ["ܡܺܝܬ", "perfect", "3fs", ["ܡܺܝܬܰܬ"]],
    ["ܗܘܳܐ", "perfect", "3fs", ["ܗܘܳܬ", "ܗ̱ܘܳܬ"]],
    ["ܗܘܳܐ", "imperfect", "3ms", ["ܢܶܗܘܶܐ", "ܢܗܶܐ"]],
  ])("inflects %s in the Peal %s %s", (lemma, tense, person, expected) => {
    expect(
      inflectVerb(getVerb(lemma), { stem: "peal", tense, person })
    ).toEqual(expected);
  });
});

describe("every verb", () => {
  it("has a participle in each of its stems", () => {
    const invalidEntries = VERBS.filter((entry) =>
      entry.stems.some(
        (stem) =>
          inflectVerb(entry, {
            stem,
            tense: "activeParticiple",
            gender: "masculine",
            number: "singular",
          }).length === 0
      )
    );

    expect(invalidEntries).toEqual([]);
  });

  it("generates only vocalized words with marks in storage order", () => {
    const forms = VERBS.flatMap((entry) =>
      listVerbParses(entry).flatMap((parse) => inflectVerb(entry, parse))
    );

    expect(forms.filter((form) => !VOCALIZED_WORD_PATTERN.test(form))).toEqual(
      []
    );
  });
});
