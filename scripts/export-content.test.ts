import { spawnSync } from "node:child_process";

const MAX_OUTPUT_BYTES = 100_000_000;

function runExport(...scriptArguments: string[]) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/export-content.ts", ...scriptArguments],
    { encoding: "utf8", maxBuffer: MAX_OUTPUT_BYTES }
  );
}

it("prints the English content as JSON", () => {
  const content = JSON.parse(runExport().stdout);

  expect(content.layouts[1]).toMatchObject({ id: "universal", charCount: 120 });
  expect(content.drillTopics[0]).toMatchObject({
    id: "alphabet",
    title: "The alphabet",
    order: 0,
  });
  expect(content.questions[0]).toMatchObject({
    topicId: "alphabet",
    prompt: "ܐ\nWhich letter is this?",
  });
  expect(content.grammarTopics[0].cards[0].table[1]).toEqual([
    "alaph",
    "ʾ",
    "ܐ",
  ]);
});

it("rejects an unsupported locale", () => {
  expect(runExport("sv")).toMatchObject({
    status: 1,
    stderr: "locale sv is not one of en, ar\n",
  });
});
