import { createAttempt } from "../../../test/fakes/drills";
import { recordAttempt } from "./attempts";

const attempts = [
  createAttempt("topic.other", { at: "2020" }),
  ...["2023", "2021", "2025", "2022", "2024"].map((at) =>
    createAttempt("topic.a", { at })
  ),
];

it("keeps the newest 5 attempts of a question, whatever their stored order", () => {
  const updatedAttempts = recordAttempt(
    attempts,
    createAttempt("topic.a", { at: "2026" })
  );

  expect(updatedAttempts.map(({ at }) => at)).toEqual([
    "2020",
    "2023",
    "2025",
    "2022",
    "2024",
    "2026",
  ]);
});

it("keeps a new attempt after the clock was set back", () => {
  const attempt = createAttempt("topic.a", { at: "2019" });

  const updatedAttempts = recordAttempt(attempts, attempt);

  expect(updatedAttempts).toContain(attempt);
});
