import {
  listWeakCharacters,
  recordKeyPresses,
  recordLessonResult,
  summarizeProgress,
} from "./progress";

function createPresses(character, missCounts) {
  return missCounts.map((missCount) => ({ character, missCount }));
}

it("keeps the best accuracy and the best speed of a lesson", () => {
  const records = recordLessonResult([], "first", {
    accuracy: 90,
    charactersPerMinute: 50,
  });

  const updatedRecords = recordLessonResult(records, "first", {
    accuracy: 95,
    charactersPerMinute: 40,
  });

  expect(updatedRecords).toEqual([
    {
      kind: "lesson",
      lessonId: "first",
      bestAccuracy: 95,
      bestCharactersPerMinute: 50,
    },
  ]);
});

it("keeps one record per character after any number of presses", () => {
  const records = recordKeyPresses([], createPresses("a", [0, 1]));

  expect(recordKeyPresses(records, createPresses("a", [2, 0]))).toHaveLength(1);
});

it("lists the weakest key first", () => {
  const records = recordKeyPresses(
    [],
    [
      ...createPresses("a", [1]),
      ...createPresses("b", [1, 1]),
      ...createPresses("c", [0]),
    ]
  );

  expect(listWeakCharacters(records, ["a", "b", "c"])).toEqual(["b", "a"]);
});

it("clears a weak key after four correct presses", () => {
  const records = recordKeyPresses([], createPresses("a", [1, 0, 0, 0, 0]));

  expect(listWeakCharacters(records, ["a"])).toEqual([]);
});

it("ignores a stored character that no lesson teaches", () => {
  const records = recordKeyPresses([], createPresses("?", [1]));

  expect(listWeakCharacters(records, ["a"])).toEqual([]);
});

it("proposes the first lesson without a result", () => {
  const records = recordLessonResult([], "second", {
    accuracy: 90,
    charactersPerMinute: 50,
  });

  expect(summarizeProgress(records, ["first", "second"])).toEqual({
    accuracy: 90,
    completedCount: 1,
    nextLessonIndex: 0,
  });
});
