import { splitTextRuns, stripMarkup } from "./text-runs";

function listVisibleRuns(text) {
  return splitTextRuns(text, "ltr").map((run) => [
    run.kind,
    run.text.replace(/[\u200E\u200F\u2060]/g, ""),
  ]);
}

it("splits text into plain, italic and Syriac runs", () => {
  expect(listVisibleRuns("Drop *-ā* of ܡܰܠܟܳܐ.")).toEqual([
    ["plain", "Drop "],
    ["italic", "-ā"],
    ["plain", " of "],
    ["syriac", "ܡܰܠܟܳܐ"],
    ["plain", "."],
  ]);
});

it("keeps a Syriac phrase with seyame in one run", () => {
  expect(listVisibleRuns("ܡܰܠܟ̈ܶܐ ܛܳܒ̈ܶܐ")).toEqual([["syriac", "ܡܰܠܟ̈ܶܐ ܛܳܒ̈ܶܐ"]]);
});

it("puts left-to-right marks around a comma between Syriac words in English", () => {
  expect(splitTextRuns("ܒ, ܕ", "ltr")[1].text).toBe("\u200E, \u200E");
});

it("keeps the hyphen of a Latin ending on its left in Arabic", () => {
  expect(splitTextRuns("*-at*", "rtl")[0].text).toBe(
    "\u200F\u200E-\u2060at\u200E\u200F"
  );
});

it("starts every paragraph with the direction mark", () => {
  expect(splitTextRuns("a\nb", "rtl")[0].text).toBe("\u200Fa\n\u200Fb\u200F");
});

it("strips italic markers", () => {
  expect(stripMarkup("The ending *-at*")).toBe("The ending -at");
});
