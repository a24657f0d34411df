import { sourceFieldsSchema } from "./lookup-source";

function findErrorCode(overrides) {
  return sourceFieldsSchema.safeParse({
    name: "Lexicon",
    urlTemplate: "https://example.org/{word}",
    keepVowels: false,
    ...overrides,
  }).error?.issues[0].message;
}

it.each([
  "  https://example.org/{word}\n",
  "HTTPS://EXAMPLE.ORG/{word}",
  "https://example.org:8443?q={word}",
  "https://wörter.example/#{word}",
  "https://{word}.example.org",
])("accepts the template %j", (urlTemplate) => {
  expect(findErrorCode({ urlTemplate })).toBeUndefined();
});

it.each([
  ["", "notHttps"],
  ["http://example.org/{word}", "notHttps"],
  ["example.org/{word}", "notHttps"],
  ["https:///{word}", "hostMissing"],
  ["https://{word}", "hostMissing"],
  ["https://?q={word}", "hostMissing"],
  ["https://exam ple.org/{word}", "hostMissing"],
  ["https://example.org/{Word}", "placeholderMissing"],
  ["https://example.org/{word}/{word}", "placeholderRepeated"],
])("rejects the template %j as %s", (urlTemplate, expectedCode) => {
  expect(findErrorCode({ urlTemplate })).toBe(expectedCode);
});

it("rejects a template over 2,000 characters", () => {
  const urlTemplate = "https://example.org/{word}".padEnd(2001, "a");

  expect(findErrorCode({ urlTemplate })).toBe("templateTooLong");
});

it("rejects a blank name", () => {
  expect(findErrorCode({ name: "  " })).toBe("nameEmpty");
});

it("rejects a name over 40 characters", () => {
  expect(findErrorCode({ name: "a".repeat(41) })).toBe("nameTooLong");
});
