import { formatArabicClause } from "./arabic";
import type { Clause } from "./types";

const LEAVE = { perfect: "ترك", imperfect: "يترك" };

describe("formatArabicClause", () => {
  it.each<[Clause, string]>([
    [{ tense: "perfect", person: "3fs" }, "هي تركَتْ"],
    [{ tense: "imperfect", person: "2mp" }, "أنتم ستتركونَ"],
    [{ tense: "imperative", person: "2fs" }, "اتركي (أنتِ)"],
    [{ tense: "prohibition", person: "2ms" }, "لا تتركْ (أنتَ)"],
    [{ tense: "present", person: "3fp" }, "هنّ يتركْنَ"],
    [{ tense: "pastContinuous", person: "1cp" }, "نحن كنّا نتركُ"],
    [{ tense: "pluperfect", person: "3mp" }, "هم كانوا قد تركوا"],
    [{ tense: "perfect", person: "3mp", object: "3ms" }, "هم تركوه"],
    [{ tense: "perfect", person: "2mp", object: "1cs" }, "أنتم تركْتموني"],
  ])("formats %j", (clause, expectedText) => {
    expect(formatArabicClause(LEAVE, clause)).toBe(expectedText);
  });

  it("shortens a hollow verb before a consonantal ending", () => {
    const verb = { perfect: "قال", imperfect: "يقول" };

    const text = formatArabicClause(verb, { tense: "perfect", person: "1cs" });

    expect(text).toBe("أنا قلْتُ");
  });

  it("drops the last radical of a defective verb before a vowel", () => {
    const verb = { perfect: "بنى", imperfect: "يبني" };

    const text = formatArabicClause(verb, { tense: "present", person: "3mp" });

    expect(text).toBe("هم يبنونَ");
  });

  it("merges the first-person prefix with an initial hamza", () => {
    const verb = { perfect: "أكل", imperfect: "يأكل" };

    const text = formatArabicClause(verb, { tense: "present", person: "1cs" });

    expect(text).toBe("أنا آكلُ");
  });
});
