import { LOCALES, type Locale } from "@/lib/locale";
import {
  containsSyriacLetter,
  stripCombiningMarks,
} from "@/lib/syriac/characters";
import { listQuestions } from "../../test/support/list-questions";
import { getDrillTopics, getGrammarTopic } from "./course";
import { listShownForms } from "./course-forms";
import { TOPICS } from "./topics";

const ARABIC_LETTER = /[\u0621-\u063F\u0641-\u064A]/;
const PROSE_LETTER = /[a-z\u0621-\u063F\u0641-\u064A]/i;
const SYRIAC_WORD = /(?:[\u0710\u0712-\u072C]\p{M}*){2,}/gu;
const HARD_SOFT_DOTS = /\u0741|\u0742/g;
const VOWEL_CARD_SYLLABLES = ["ܒܺܝ", "ܒܽܘ", "ܒܝܼ", "ܒܘܿ", "ܒܘܼ"];

function listCards(locale: Locale) {
  return TOPICS.flatMap(({ id }) => getGrammarTopic(id, locale).cards);
}

function listTables(locale: Locale) {
  return [
    ...listCards(locale),
    ...listQuestions(locale).map((question) => question.paradigm),
  ];
}

function listSentences(locale: Locale): string[] {
  return [
    ...getDrillTopics(locale).flatMap(({ title, summary, groupTitle }) => [
      title,
      summary,
      groupTitle,
    ]),
    ...listCards(locale).flatMap(({ title, body }) => [title, body]),
    ...listQuestions(locale).flatMap(
      ({ instruction, explanation, optionNotes }) => [
        instruction,
        explanation,
        ...optionNotes,
      ]
    ),
  ];
}

function listTexts(locale: Locale): string[] {
  const texts = [
    ...listSentences(locale),
    ...listTables(locale).flatMap(({ table }) => table.flat()),
    ...listQuestions(locale).flatMap(({ prompt, options }) => [
      prompt,
      ...options,
    ]),
  ];
  return [...new Set(texts)];
}

describe.each(LOCALES)("the course in %s", (locale) => {
  function findTexts(pattern: RegExp): string[] {
    return listTexts(locale).filter((text) => pattern.test(text));
  }

  it("has only rectangular tables of two or three columns", () => {
    const invalidTables = listTables(locale).filter(
      ({ table, transliterations }) =>
        ![2, 3].some((columnCount) =>
          [...table, ...transliterations].every(
            (row) => row.length === columnCount
          )
        )
    );

    expect(invalidTables).toEqual([]);
  });

  it("never mixes Syriac and prose in a table cell", () => {
    const cells = listTables(locale).flatMap(({ table }) => table.flat());

    expect(
      cells.filter(
        (cell) => containsSyriacLetter(cell) && PROSE_LETTER.test(cell)
      )
    ).toEqual([]);
  });

  it("keeps Syriac phrases out of three-column tables", () => {
    const cells = listTables(locale)
      .filter(({ table }) => table[0].length === 3)
      .flatMap(({ table }) => table.flat());

    expect(
      cells.filter((cell) => containsSyriacLetter(cell) && cell.includes(" "))
    ).toEqual([]);
  });

  it("writes seyame and the upper dot before a vowel", () => {
    expect(findTexts(/[\u0730-\u073F]\p{M}*(?:\u0307|\u0308)/u)).toEqual([]);
  });

  it("closes every italic span", () => {
    expect(
      listTexts(locale).filter((text) => text.split("*").length % 2 === 0)
    ).toEqual([]);
  });

  it("interpolates no object or missing value", () => {
    expect(findTexts(/undefined|\[object|NaN|“”|«»|\*-?\*| {2}/)).toEqual([]);
  });
});

it("shows no Syriac word that content:verify does not see", () => {
  const verifiedSpellings = new Set(
    listShownForms()
      .flatMap(({ form }) => [form.text, stripCombiningMarks(form.text)])
      .flatMap((text) => text.split(" "))
  );

  const words = LOCALES.flatMap(listTexts).flatMap(
    (text) => text.replace(HARD_SOFT_DOTS, "").match(SYRIAC_WORD) ?? []
  );

  expect(
    words.filter(
      (word) =>
        !(verifiedSpellings.has(word) || VOWEL_CARD_SYLLABLES.includes(word))
    )
  ).toEqual([]);
});

it("has at least 80 cards", () => {
  expect(listCards("en").length).toBeGreaterThanOrEqual(80);
});

it("gives every card its own id", () => {
  const cardIds = TOPICS.flatMap((topic) =>
    topic.listCards().map((card) => `${topic.id}/${card.id}`)
  );

  expect(cardIds.filter((id, index) => cardIds.indexOf(id) !== index)).toEqual(
    []
  );
});

it("has Arabic in every sentence of the Arabic course", () => {
  expect(
    listSentences("ar").filter((text) => !ARABIC_LETTER.test(text))
  ).toEqual([]);
});

it("has Latin letters in Arabic text only as italic transliteration", () => {
  const texts = listTexts("ar").filter((text) => ARABIC_LETTER.test(text));

  expect(
    texts.filter((text) => /[a-z]/i.test(text.replace(/\*[^*]+\*/g, "")))
  ).toEqual([]);
});

it("has no English phrase in an Arabic option or table", () => {
  const texts = listTexts("ar").filter((text) => !ARABIC_LETTER.test(text));

  expect(texts.filter((text) => /[a-z] [a-z(]|[A-Z]/.test(text))).toEqual([]);
});

it("has no Arabic in the English course", () => {
  expect(listTexts("en").filter((text) => ARABIC_LETTER.test(text))).toEqual(
    []
  );
});
