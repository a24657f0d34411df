import { fitWordFontSize } from "./word-size";

it.each([
  ["keeps the full size for a short word", "ܡܢ", 30],
  ["shrinks a long word", "ܘܒܡܠܟܘܬܗ", 24],
  ["stops at the smallest readable size", "ܡ".repeat(40), 20],
])("%s", (_title, word, expectedFontSize) => {
  expect(fitWordFontSize(word, "estrangela", 150)).toBe(expectedFontSize);
});
