import { HEADINGS } from "@/content/paradigms/headings";
import {
  COUNTED_NOUNS,
  type CountedNoun,
  getCountedPhrase,
  listCardinalRows,
  listLargerNumberRows,
  listLetterValueRows,
  listOrdinalRows,
  listTenRows,
} from "@/content/paradigms/numbers";
import { getNoun, getPlural, NOUNS } from "@/content/paradigms/words";
import { prose } from "@/lib/course/course-text";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  buildOptions,
  buildParadigmTable,
  listParadigmQuestions,
  markDistractorOnly,
  type RowDefinition,
} from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { listWordQuestions } from "./translations";

function buildCountingQuestion(counted: CountedNoun): QuestionContent {
  const { value, gender, noun, meaning } = counted;
  const rows = listCardinalRows([value - 1, value]);
  const genderName = localizeParse({ gender });
  const phrase = getCountedPhrase(counted);
  return {
    ...buildOptions(rows, `${value}-${gender}`, "form"),
    cardId: "counting",
    subject: getPlural(noun, { state: "absolute" }),
    instruction: {
      en: `Which number completes “${meaning.en}”?`,
      ar: `أيّ عدد يسبق هذا الاسم ليصير المعنى «${meaning.ar}»؟`,
    },
    explanation: {
      en: prose`The noun ${getNoun(noun)} “${NOUNS[noun]}” is ${genderName}, so the phrase is ${phrase}.`,
      ar: prose`الاسم ${getNoun(noun)} «${NOUNS[noun]}» ${genderName}، فيقال ${phrase}.`,
    },
    table: buildParadigmTable(rows),
  };
}

function listValueQuestions(
  cardId: string,
  rows: RowDefinition[]
): QuestionDefinition[] {
  return listParadigmQuestions({
    key: cardId,
    cardId,
    rows,
    headings: [HEADINGS.number, HEADINGS.form],
    meaningInstruction: { en: "Which number is this?", ar: "ما هذا العدد؟" },
    createFormInstruction: (meaning) => ({
      en: prose`Which of these is “${meaning}”?`,
      ar: prose`أيّ خيار معناه «${meaning}»؟`,
    }),
  });
}

export function listNumberQuestions(): QuestionDefinition[] {
  return [
    ...listValueQuestions("one-two", listCardinalRows([1, 2])),
    ...listValueQuestions("three-to-ten", listCardinalRows([3, 6, 8])),
    ...listValueQuestions("three-to-ten", listCardinalRows([4, 7, 9])),
    ...listValueQuestions("three-to-ten", listCardinalRows([5, 10])),
    ...COUNTED_NOUNS.map((counted) => ({
      key: `counting/${counted.noun}`,
      build: () => buildCountingQuestion(counted),
    })),
    ...listValueQuestions("teens", listCardinalRows([11, 12])),
    ...listValueQuestions("tens", listTenRows()),
    ...listValueQuestions("larger", listLargerNumberRows()),
    ...listWordQuestions(
      "ordinals",
      markDistractorOnly(listOrdinalRows(), ["3"])
    ),
    ...listValueQuestions(
      "letters",
      listLetterValueRows(["gamal", "he", "yudh", "lamadh", "nun", "qoph"])
    ),
  ];
}
