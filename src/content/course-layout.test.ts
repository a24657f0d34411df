import { getDrillTopics, getGrammarTopic } from "@/content/course";
import { computeTableLayout } from "@/lib/grammar/table-layout";
import { estimateSyriacWidth, isSyriacOnly } from "@/lib/syriac/text-width";
import { readBundledFont } from "../../test/support/bundled-fonts";
import { listQuestions } from "../../test/support/list-questions";

const TABLE_WIDTH_AT_320 = 254;

const topicIds = getDrillTopics("en").map(({ id }) => id);
const questions = listQuestions("en");
const exampleTables = [
  ...topicIds.flatMap((topicId) => getGrammarTopic(topicId, "en").cards),
  ...questions.flatMap(({ paradigm }) => paradigm ?? []),
];

describe.each(["serto", "estrangela"])("in %s", (scriptStyle) => {
  it("never underestimates the width of a course text", () => {
    const font = readBundledFont(scriptStyle);
    const texts = new Set([
      ...exampleTables.flatMap(({ table }) => table.flat()),
      ...questions.flatMap(({ options, subject }) => [
        ...options,
        subject ?? "",
      ]),
    ]);

    const underestimatedTexts = [...texts]
      .filter(isSyriacOnly)
      .filter(
        (text) =>
          estimateSyriacWidth(text, scriptStyle) <
          font.layout(text).advanceWidth / font.unitsPerEm
      );

    expect(underestimatedTexts).toEqual([]);
  });

  it("shows every table at a readable size on a screen 320 wide", () => {
    const unreadableTables = exampleTables.filter(
      (exampleTable) =>
        computeTableLayout(exampleTable, TABLE_WIDTH_AT_320, scriptStyle)
          .syriacFontSize < 24
    );

    expect(unreadableTables.map(({ table }) => table[1].join(" | "))).toEqual(
      []
    );
  });
});
