import { describeParse } from "./describe-parse";

describe("describeParse", () => {
  it("names the stem, tense and person of a finite verb", () => {
    const description = describeParse(
      { stem: "peal", tense: "perfect", person: "3fs" },
      "en"
    );

    expect(description).toBe("Peal perfect, third person feminine singular");
  });

  it("does not call the participle of an Eth- stem active", () => {
    const description = describeParse(
      { stem: "ethpeel", tense: "activeParticiple" },
      "en"
    );

    expect(description).toBe("Ethpeel participle");
  });

  it("names a suffix after the features of its noun", () => {
    const description = describeParse(
      { number: "plural", suffix: "1cs" },
      "en"
    );

    expect(description).toBe("plural, first person singular suffix");
  });

  it("puts number before gender in Arabic", () => {
    const description = describeParse(
      { gender: "feminine", number: "plural", state: "construct" },
      "ar"
    );

    expect(description).toBe("جمع مؤنث، حالة الإضافة");
  });

  it("returns an empty string for an uninflected word", () => {
    expect(describeParse({}, "en")).toBe("");
  });
});
