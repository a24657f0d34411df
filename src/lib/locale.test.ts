import { selectLocale } from "./locale";

it("selects the first supported device language", () => {
  expect(selectLocale(["sv", "ar", "en"])).toBe("ar");
});

it("falls back to English when no device language is supported", () => {
  expect(selectLocale(["sv", null])).toBe("en");
});
