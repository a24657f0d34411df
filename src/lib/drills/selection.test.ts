import fc from "fast-check";
import { shuffleItems } from "@/lib/random";
import { selectQuestionIds } from "./selection";

const TOPIC_IDS = Array.from({ length: 30 }, (_, index) => `q${index}`);

function createRandomSource(values) {
  const remainingValues = [...values];
  return () => remainingValues.shift() ?? 0;
}

it("draws 10 distinct questions for any random values", () => {
  const randomValues = fc.array(
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true })
  );

  fc.assert(
    fc.property(randomValues, (values) => {
      const questionIds = selectQuestionIds(
        TOPIC_IDS,
        createRandomSource(values)
      );

      expect(new Set(questionIds).size).toBe(10);
    }),
    { seed: 1 }
  );
});

it("draws from the whole topic", () => {
  const [firstId] = selectQuestionIds(TOPIC_IDS, () => 0.99);

  expect(firstId).toBe("q29");
});

it("draws every question of a topic that has fewer than 10", () => {
  const questionIds = selectQuestionIds(["a", "b", "c"], () => 0.5);

  expect(questionIds).toEqual(["b", "c", "a"]);
});

it("reaches each order of three items from one sixth of the random values", () => {
  const orders = [0, 0.4, 0.8].flatMap((first) =>
    [0, 0.5].map((second) =>
      shuffleItems(["a", "b", "c"], createRandomSource([first, second])).join(
        ""
      )
    )
  );

  expect(orders).toEqual(["abc", "acb", "bac", "bca", "cab", "cba"]);
});
