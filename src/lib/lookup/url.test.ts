import { buildLookupUrl } from "./url";

const urlTemplate = "https://example.org/{word}";

it("strips the marks by default", () => {
  expect(
    buildLookupUrl({ urlTemplate, keepVowels: false }, "ܡ\u0308\u0736ܢ")
  ).toBe("https://example.org/%DC%A1%DC%A2");
});

it("sends the marks to a source that keeps vowels", () => {
  expect(buildLookupUrl({ urlTemplate, keepVowels: true }, "ܡܶܢ")).toBe(
    "https://example.org/%DC%A1%DC%B6%DC%A2"
  );
});

it("counts letters, not marks, toward maxLetterCount", () => {
  const source = { urlTemplate, keepVowels: false, maxLetterCount: 3 };

  expect(buildLookupUrl(source, "ܡܰܠܟܳܐ")).toBe(
    "https://example.org/%DC%A1%DC%A0%DC%9F"
  );
});

it.each([
  [" HTTPS://example.org/{word} ", "https://example.org/%DC%A1"],
  [
    "https://example.org/?q=%22{word}%22",
    "https://example.org/?q=%22%DC%A1%22",
  ],
  ["https://example.org/{word}#Syriac", "https://example.org/%DC%A1#Syriac"],
  ["https://example.org/#/a#{word}", "https://example.org/#/a%23%DC%A1"],
  [
    "https://example.org/é😀/{word}",
    "https://example.org/%C3%A9%F0%9F%98%80/%DC%A1",
  ],
  [
    "https://example.org/a b[]={word}",
    "https://example.org/a%20b%5B%5D=%DC%A1",
  ],
  ["https://example.org/?q=%{word}%", "https://example.org/?q=%25%DC%A1%25"],
  ["https://example.org/\uD83D{word}", "https://example.org/%DC%A1"],
])("builds a valid URL with the word encoded once from %j", (template, expectedUrl) => {
  expect(
    buildLookupUrl({ urlTemplate: template, keepVowels: false }, "ܡ")
  ).toBe(expectedUrl);
});
