import { selectDistractors } from "./distractors";

function createRow(key: string, overrides = {}) {
  return { key, form: `form ${key}`, meaning: `meaning ${key}`, ...overrides };
}

const SAFE_ROWS = [createRow("x"), createRow("y"), createRow("z")];
const SEEDS = Array.from({ length: 20 }, (_, index) => `seed ${index}`);

/** The keys that any seed selects from `otherRows` and the three safe rows. */
function listSelectedKeys(answer, otherRows) {
  const rows = [answer, ...otherRows, ...SAFE_ROWS];
  const distractors = SEEDS.flatMap((seed) =>
    selectDistractors(rows, answer, seed)
  );
  return [...new Set(distractors.map((row) => row.key))].sort();
}

it("draws on every row that differs from the answer", () => {
  expect(listSelectedKeys(createRow("a"), [createRow("b")])).toEqual([
    "b",
    "x",
    "y",
    "z",
  ]);
});

it("skips a row that shares the answer's form", () => {
  const answer = createRow("3ms", { form: "ܢܶܩܛܽܘܠ" });
  const homograph = createRow("1cp", { form: "ܢܶܩܛܽܘܠ" });

  expect(listSelectedKeys(answer, [homograph])).toEqual(["x", "y", "z"]);
});

it("skips a row that has the answer's form as a variant", () => {
  const answer = createRow("3ms", { form: "ܩܛܰܠ" });
  const other = createRow("3fp", { variants: ["ܩܛܰܠ"] });

  expect(listSelectedKeys(answer, [other])).toEqual(["x", "y", "z"]);
});

it("skips a row whose form is a variant of the answer", () => {
  const answer = createRow("3fp", { variants: ["ܩܛܰܠ"] });
  const other = createRow("3ms", { form: "ܩܛܰܠ" });

  expect(listSelectedKeys(answer, [other])).toEqual(["x", "y", "z"]);
});

it("skips a row that shares the answer's meaning in one language only", () => {
  const answer = createRow("a", { meaning: { en: "those (m.)", ar: "أولئك" } });
  const synonym = createRow("b", {
    meaning: { en: "those (f.)", ar: "أولئك" },
  });

  expect(listSelectedKeys(answer, [synonym])).toEqual(["x", "y", "z"]);
});

it("skips a synonym of the answer's homograph", () => {
  const homograph = createRow("b", { form: "form a" });
  const synonym = createRow("c", { meaning: "meaning b" });

  expect(listSelectedKeys(createRow("a"), [homograph, synonym])).toEqual([
    "x",
    "y",
    "z",
  ]);
});

it("throws when two of the three other rows share a form", () => {
  const answer = createRow("a");
  const rows = [
    answer,
    createRow("b"),
    createRow("c"),
    createRow("d", { form: "form c" }),
  ];

  expect(() => selectDistractors(rows, answer, "seed")).toThrow(
    "row a (seed seed) has 2 distinct distractors, expected 3"
  );
});
