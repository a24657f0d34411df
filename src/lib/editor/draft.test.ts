import { restoreClearedText } from "./draft";

it("keeps the text typed after Clear below the restored text", () => {
  expect(restoreClearedText("first", "second")).toBe("first\nsecond");
});

it("restores the cleared text alone when both texts exceed the limit", () => {
  expect(restoreClearedText("first", "a".repeat(100_000))).toBe("first");
});
