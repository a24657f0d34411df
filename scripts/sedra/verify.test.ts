import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { getEntry } from "@/content/lexicon/lexicon";
import type { LexiconEntry, ShownForm } from "@/lib/morphology/entry";
import type { Parse } from "@/lib/morphology/parse";
import { readRelease } from "./read-release";
import { type Content, type Report, verifyContent } from "./verify";

// A release in Sedra's format, written for this test.
const TABLES = {
  lexemes: [
    { id: 1, syriac: "ܟܬܒ", syriac_vocalized: "ܟܬܰܒ", category_type_id: 14 },
    { id: 2, syriac: "ܡܠܟܐ", syriac_vocalized: "ܡܰܠܟܳܐ", category_type_id: 7 },
  ],
  words: [
    {
      lexeme_id: 1,
      source_id: 1,
      syriac_vocalized_west: "ܟ݁ܶܬ݂ܒ݁ܰܬ݂",
      kaylo_id: 1,
      tense_id: 2,
      person_id: 3,
      gender_id: 3,
      number_id: 1,
    },
    {
      lexeme_id: 2,
      source_id: 1,
      syriac_vocalized_west: "ܘܡܰܠܟܶܐ",
      seyame: true,
      prefix_code: "3",
      state_id: 1,
      number_id: 2,
    },
  ],
};

const SHE: Parse = { stem: "peal", tense: "perfect", person: "3fs" };
const PLURAL: Parse = { number: "plural", state: "emphatic" };
const write = getEntry("ܟܬܰܒ", "verb");
const kill = getEntry("ܩܛܰܠ", "verb");
const king = getEntry("ܡܰܠܟܳܐ", "noun");

let releaseDirectory: string;

beforeAll(() => {
  releaseDirectory = mkdtempSync(join(tmpdir(), "sedra-fixture-"));
  for (const [name, rows] of Object.entries(TABLES)) {
    const lines = rows.map((row) => JSON.stringify(row)).join("\n");
    writeFileSync(join(releaseDirectory, `${name}.jsonl.gz`), gzipSync(lines));
  }
});

afterAll(() => rmSync(releaseDirectory, { recursive: true }));

function createShownForm(
  text: string,
  entry: LexiconEntry,
  parse: Parse
): ShownForm {
  return {
    form: { text, entry, parse },
    location: "topic/card",
    isAnswer: false,
  };
}

function verifyShownForm(
  shownForm: ShownForm,
  overrides: Partial<Content> = {}
): Report {
  return verifyContent(
    {
      entries: [write, kill, king],
      exceptions: [],
      shownForms: [shownForm],
      ...overrides,
    },
    readRelease(releaseDirectory)
  );
}

describe("verifyContent", () => {
  it("passes a form that differs only in qushshaya and rukkakha", () => {
    const report = verifyShownForm(createShownForm("ܟܶܬܒܰܬ", write, SHE));

    expect(report.failures).toEqual([]);
  });

  it("fails on one changed vowel", () => {
    const report = verifyShownForm(createShownForm("ܟܶܬܒܶܬ", write, SHE));

    expect(report.failures[0]).toMatch(/^contradicted: ܟܶܬܒܶܬ .* in topic\/card/);
  });

  it("fails on missing seyame", () => {
    const report = verifyShownForm(createShownForm("ܡܰܠܟܶܐ", king, PLURAL));

    expect(report.failures[0]).toMatch(/^contradicted: ܡܰܠܟܶܐ/);
  });

  it("fails on one changed vowel in a lemma", () => {
    const entries = [write, { ...king, lemma: "ܡܳܠܟܳܐ" }];

    const report = verifyShownForm(createShownForm("ܟܶܬܒܰܬ", write, SHE), {
      entries,
    });

    expect(report.failures[0]).toMatch(/^contradicted: lemma ܡܳܠܟܳܐ/);
  });

  it("attests a form that the release has only after a proclitic", () => {
    const report = verifyShownForm(createShownForm("ܡܰܠܟ̈ܶܐ", king, PLURAL));

    expect(report.formFindings[0]?.status).toBe("attested");
  });

  it("does not attest a real spelling under another parse", () => {
    const report = verifyShownForm(
      createShownForm("ܟܶܬܒܰܬ", write, { ...SHE, person: "1cs" })
    );

    expect(report.formFindings[0]?.status).toBe("unattested");
  });

  it("attests a rule through another verb of the class", () => {
    const report = verifyShownForm(createShownForm("ܩܶܛܠܰܬ", kill, SHE));

    expect(report.formFindings[0]).toMatchObject({
      status: "rule attested",
      evidence: ["ܟܶܬܒܰܬ"],
    });
  });

  it("does not attest a rule with one changed vowel", () => {
    const report = verifyShownForm(createShownForm("ܩܰܛܠܰܬ", kill, SHE));

    expect(report.formFindings[0]?.status).toBe("unattested");
  });

  it("fails on an unattested answer", () => {
    const shownForm = createShownForm("ܟܬܰܒܬ", write, { ...SHE, person: "2ms" });

    const report = verifyShownForm({ ...shownForm, isAnswer: true });

    expect(report.failures[0]).toMatch(/^unattested answer: ܟܬܰܒܬ/);
  });

  it("fails when too few forms are attested", () => {
    const report = verifyShownForm(
      createShownForm("ܟܬܰܒܬ", write, { ...SHE, person: "2ms" })
    );

    expect(report.failures).toEqual([
      "under 95% of the forms are attested or rule attested",
    ]);
  });

  it("accepts a contradiction whose exception states a reason", () => {
    const exceptions = [{ lemma: "ܡܳܠܟܳܐ", reason: "The release misspells it." }];
    const entries = [write, { ...king, lemma: "ܡܳܠܟܳܐ" }];

    const report = verifyShownForm(createShownForm("ܟܶܬܒܰܬ", write, SHE), {
      entries,
      exceptions,
    });

    expect(report.failures).toEqual([]);
  });

  it("fails on an exception that covers no contradiction", () => {
    const exceptions = [{ lemma: "ܟܬܰܒ", reason: "No longer needed." }];

    const report = verifyShownForm(createShownForm("ܟܶܬܒܰܬ", write, SHE), {
      exceptions,
    });

    expect(report.failures).toEqual(["unused exception: ܟܬܰܒ"]);
  });

  it("ignores an exception with a blank reason", () => {
    const exceptions = [{ lemma: "ܟܬܰܒ", text: "ܟܶܬܒܶܬ", reason: " " }];

    const report = verifyShownForm(createShownForm("ܟܶܬܒܶܬ", write, SHE), {
      exceptions,
    });

    expect(report.failures[0]).toMatch(/^contradicted: ܟܶܬܒܶܬ/);
  });
});
