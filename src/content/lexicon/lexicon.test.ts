import { listEntryForms } from "../../../test/support/entry-forms";
import { getEntry, getLexicon } from "./lexicon";

/**
 * Each letter has at most seyame or the feminine dot, then one vowel or the
 * linea occultans. Only the silent he of an enclitic has both.
 */
const ORTHOGRAPHY_PATTERN =
  /^(?:ܗ\u0331[\u073A\u073D])?(?:[ܐܒܓܕܗܘܙܚܛܝܟܠܡܢܣܥܦܨܩܪܫܬ][\u0307\u0308]?(?:[\u0730\u0733\u0736\u073A\u073D]|\u0331)?)+$/;

let generatedTexts: string[];

beforeAll(() => {
  generatedTexts = getLexicon().flatMap((entry) =>
    listEntryForms(entry).map(({ text }) => text)
  );
});

describe("the lexicon", () => {
  it("identifies each entry by lemma, part of speech and homograph index", () => {
    const shadowedEntries = getLexicon().filter(
      (entry) =>
        getEntry(entry.lemma, entry.partOfSpeech, entry.homographIndex) !==
        entry
    );

    expect(shadowedEntries).toEqual([]);
  });

  it("glosses each entry and stem in English and in Arabic", () => {
    const glosses = getLexicon().flatMap((entry) => [
      entry.gloss,
      ...(entry.partOfSpeech === "verb"
        ? Object.values(entry.stemGlosses ?? {})
        : []),
    ]);

    const incompleteGlosses = glosses.filter(
      ({ en, ar }) => !(/[a-z]/i.test(en) && /^[^a-z]*[ء-ي][^a-z]*$/i.test(ar))
    );

    expect(incompleteGlosses).toEqual([]);
  });

  it("writes every lemma and form with the course's letters, marks and mark order", () => {
    const texts = [
      ...getLexicon().map(({ lemma }) => lemma),
      ...generatedTexts,
    ];

    expect(texts.filter((text) => !ORTHOGRAPHY_PATTERN.test(text))).toEqual([]);
  });

  it("writes seyame at most once in a form", () => {
    expect(
      generatedTexts.filter((text) => /\u0308.*\u0308/.test(text))
    ).toEqual([]);
  });

  it("writes seyame on rish where a form has one", () => {
    const misplacedTexts = generatedTexts.filter(
      (text) =>
        text.includes("\u0308") &&
        text.includes("ܪ") &&
        !text.includes("ܪ\u0308")
    );

    expect(misplacedTexts).toEqual([]);
  });
});

describe("getEntry", () => {
  it("names the missing entry in its error", () => {
    expect(() => getEntry("ܡܰܠܟܳܐ", "verb")).toThrow(
      "the lexicon has no verb ܡܰܠܟܳܐ"
    );
  });
});
