import { createSource } from "../../../test/fakes/lookup";
import { resolveSources } from "./sources";

const builtInSource = createSource({ id: "built-in", builtIn: true, order: 0 });

it("restores a built-in source that storage lacks", () => {
  expect(resolveSources([createSource()], [builtInSource])).toMatchObject([
    { id: "built-in" },
    { id: "custom" },
  ]);
});

it("combines the bundled address of a built-in source with the stored choices", () => {
  const storedSource = {
    ...builtInSource,
    urlTemplate: "https://old.example/{word}",
    keepVowels: true,
  };

  expect(resolveSources([storedSource], [builtInSource])).toMatchObject([
    { urlTemplate: "https://example.org/search?q={word}", keepVowels: true },
  ]);
});

it("shows the first source when every stored source is hidden", () => {
  const storedSources = [
    { ...builtInSource, hidden: true },
    createSource({ hidden: true }),
  ];

  expect(resolveSources(storedSources, [builtInSource])).toMatchObject([
    { hidden: false },
    { hidden: true },
  ]);
});
