import { assert, constantFrom, property, string } from "fast-check";
import { parseLookupInput, splitTokens } from "./input";

describe("parseLookupInput", () => {
  it.each([
    ["surrounding spaces", " \t\u00A0ܡܠܟܐ\r\n"],
    ["a full stop", "ܡܠܟܐ."],
    ["Syriac punctuation", "\u0700ܡܠܟܐ\u0702"],
    ["Arabic punctuation", "ܡܠܟܐ\u060C\u061F"],
    ["quotation marks", "«“ܡܠܟܐ”»"],
    ["a verse number", "12ܡܠܟܐ"],
    ["a footnote digit", "ܡܠ²ܟܐ\u0663"],
    ["editorial brackets", "[ܡ]<ܠ>⟨ܟ⟩(ܐ)"],
    ["critical signs", "⸢ܡ⸣⸂ܠ⸃ܟ|ܐ*"],
    ["direction marks", "\u200F\u2067ܡܠ\u061Cܟܐ\u2069\u200E"],
    ["zero-width characters", "\uFEFFܡ\u200Dܠ\u200Bܟ\uFEFFܐ"],
    ["a soft hyphen", "ܡܠ\u00ADܟܐ"],
    ["invisible marks", "ܡ\u034Fܠ\uFE00ܟܐ"],
    ["the abbreviation mark", "ܡ\u070Fܠܟܐ"],
    ["tatweel", "ܡ\u0640\u0640ܠܟܐ"],
    ["a mark with no letter", "\u0730ܡܠܟܐ"],
    ["text in other scripts", "king ملك ܡܠܟܐ👑"],
  ])("removes %s", (_kind, input) => {
    expect(parseLookupInput(input)).toEqual({ ok: true, word: "ܡܠܟܐ" });
  });

  it.each([
    " ",
    "\n",
    "\u00A0",
    "\u2009",
    ".",
    ":",
    "\u0701",
    "—",
    "\u2670",
  ])("ends the word at the separator %j", (separator) => {
    expect(parseLookupInput(`ܫܠܡܐ${separator}ܠܟܘܢ`).word).toBe("ܫܠܡܐ");
  });

  it.each([
    ["final semkath", "ܒ\u0724ܪܐ", "ܒܣܪܐ"],
    ["the yudh-he ligature", "\u071E", "ܝܗ"],
    ["reversed pe", "\u0727ܘܠܘܣ", "ܦܘܠܘܣ"],
    ["dotless rish under seyame", "ܓܒ\u0716\u0308ܐ", "ܓܒܪ\u0308ܐ"],
  ])("maps %s to the standard letter", (_kind, input, expectedWord) => {
    expect(parseLookupInput(input).word).toBe(expectedWord);
  });

  it("does not guess at a dotless dalath-rish without seyame", () => {
    expect(parseLookupInput("ܥܒ\u0716ܐ").word).toBe("ܥܒ\u0716ܐ");
  });

  it("keeps the vowels", () => {
    expect(parseLookupInput("ܡܰܠܟܳܐ").word).toBe("ܡܰܠܟܳܐ");
  });

  it.each([
    "\u0736\u0308",
    "\u0308\u0736",
    "\u0736\u200D\u0308\u0736",
  ])("puts one seyame before one vowel for the marks %j", (marks) => {
    expect(parseLookupInput(`ܡܠܟ${marks}ܐ`).word).toBe("ܡܠܟ\u0308\u0736ܐ");
  });

  it.each([
    "",
    "  ",
    "\u0700",
    "\u0730",
    "malka",
    "ملك",
    "12",
  ])("rejects %j, which has no Syriac letter", (input) => {
    expect(parseLookupInput(input)).toEqual({
      ok: false,
      error: "noSyriacLetter",
    });
  });

  it("accepts a word of 40 characters", () => {
    expect(parseLookupInput(`[${"ܡ".repeat(40)}].`).ok).toBe(true);
  });

  it.each([41, 100_000])("rejects a word of %d characters", (length) => {
    expect(parseLookupInput("ܡ".repeat(length))).toEqual({
      ok: false,
      error: "wordTooLong",
    });
  });

  it("returns a parsed word unchanged", () => {
    const unit = constantFrom(..."ܡܪ\u0716\u0724\u0730\u0308\u0741\u200F[1a. ");

    assert(
      property(string({ unit }), (text) => {
        const { word } = parseLookupInput(`ܒ${text}`);
        return parseLookupInput(word).word === word;
      }),
      { seed: 1 }
    );
  });
});

describe("splitTokens", () => {
  it("lists the Syriac words of a verse in order", () => {
    expect(splitTokens("1 ܒܪܫܝܬ (John) ܐܝܬܘܗܝ\nܗܘܐ܂")).toEqual([
      "ܒܪܫܝܬ",
      "ܐܝܬܘܗܝ",
      "ܗܘܐ",
    ]);
  });

  it("lists every word of a 100,000-character text", () => {
    expect(splitTokens("ܡܠܟܐ ".repeat(20_000))).toHaveLength(20_000);
  });
});
