import { formatEnglishClause } from "./english";
import type { Clause } from "./types";

const WRITE = { base: "write", past: "wrote", participle: "written" };

describe("formatEnglishClause", () => {
  it.each<[Clause, string]>([
    [{ tense: "perfect", person: "3fs" }, "she wrote"],
    [{ tense: "imperfect", person: "2mp" }, "you (m. pl.) will write"],
    [{ tense: "imperative", person: "2fs" }, "write! (f. sg.)"],
    [{ tense: "prohibition", person: "2mp" }, "do not write! (m. pl.)"],
    [{ tense: "present", person: "3ms" }, "he writes"],
    [{ tense: "pastContinuous", person: "1cp" }, "we were writing"],
    [{ tense: "pluperfect", person: "1cs" }, "I had written"],
  ])("formats %j", (clause, expectedText) => {
    expect(formatEnglishClause(WRITE, clause)).toBe(expectedText);
  });

  it("puts the object after the verb", () => {
    const clause: Clause = { tense: "perfect", person: "3ms", object: "3fs" };

    expect(formatEnglishClause({ base: "kill" }, clause)).toBe("he killed her");
  });

  it("puts the addressee of a command before its object", () => {
    const clause: Clause = {
      tense: "imperative",
      person: "2ms",
      object: "3fs",
    };

    expect(formatEnglishClause({ base: "leave" }, clause)).toBe(
      "leave (m. sg.) her!"
    );
  });

  it("makes a passive agree with its subject", () => {
    const clause: Clause = { tense: "perfect", person: "1cp" };

    expect(formatEnglishClause({ base: "be sent" }, clause)).toBe(
      "we were sent"
    );
  });
});
