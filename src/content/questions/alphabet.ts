import { LETTERS, type Letter } from "@/content/alphabet";
import {
  describeLetter,
  getFinalShape,
  getLetters,
  getMedialShape,
  NON_JOINING_LETTER_IDS,
} from "@/content/paradigms/alphabet";
import { HEADINGS } from "@/content/paradigms/headings";
import { getNoun, type NounKey } from "@/content/paradigms/words";
import { joinTexts, prose, removeMarks } from "@/lib/course/course-text";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  buildOptions,
  listParadigmQuestions,
  type ParadigmRow,
  type RowDefinition,
} from "@/lib/course/paradigm";
import { createMisreadOptions, type Misreading } from "./misreadings";

const SIMILAR_SHAPES = [
  ["alaph", "dalath", "zayn", "rish", "taw"],
  ["beth", "kaph", "pe", "qoph"],
  ["he", "waw", "mim", "semkath"],
  ["heth", "yudh", "nun", "sadhe", "shin"],
  ["gamal", "teth", "lamadh", "e"],
];

const SIMILAR_SOUNDS = [
  ["alaph", "he", "heth", "e"],
  ["zayn", "semkath", "sadhe", "shin"],
  ["gamal", "dalath", "teth", "kaph", "qoph", "taw"],
  ["beth", "waw", "mim", "pe"],
  ["yudh", "lamadh", "nun", "rish"],
];

const SIMILAR_MEDIAL_SHAPES = [
  ["beth", "kaph", "mim", "semkath", "pe", "qoph"],
  ["heth", "yudh", "nun", "shin"],
  ["gamal", "teth", "lamadh", "e"],
];

/** By transliteration, the letter that each letter is most often misread as. */
const MISREAD_SOUNDS: Record<string, string> = {
  b: "k",
  k: "b",
  d: "r",
  r: "d",
  l: "ʿ",
  ʿ: "l",
  n: "y",
  y: "n",
  w: "q",
  q: "w",
};

const SPELLING_NOUNS: NounKey[] = [
  "king",
  "book",
  "house",
  "man",
  "servant",
  "earth",
  "light",
  "world",
  "judgment",
  "day",
];

function getSoundCardId(letter: Letter): string {
  const letterIndex = LETTERS.indexOf(letter);
  if (letterIndex < 7) {
    return "alaph-to-zayn";
  }
  return letterIndex < 14 ? "heth-to-nun" : "semkath-to-taw";
}

function buildNameRow(letter: Letter): ParadigmRow {
  const rule = describeLetter(letter);
  return {
    form: letter.character,
    meaning: letter.name,
    rule,
    note: rule,
    cardId: getSoundCardId(letter),
  };
}

function buildSoundRow(letter: Letter): ParadigmRow {
  return { ...buildNameRow(letter), meaning: letter.sound };
}

function buildMedialRow(letter: Letter): ParadigmRow {
  const form = getMedialShape(letter);
  const rule = {
    en: `The letter ${letter.name.en} joins on both sides: ${form}.`,
    ar: `يتصل حرف «${letter.name.ar}» من الجهتين: ${form}.`,
  };
  return { form, meaning: letter.name, rule, note: rule };
}

function buildFinalRow(letter: Letter): ParadigmRow {
  const form = getFinalShape(letter);
  const rule = {
    en: `At the end of a word, ${letter.name.en} is written ${form}.`,
    ar: `يُكتب حرف «${letter.name.ar}» في آخر الكلمة هكذا: ${form}.`,
  };
  return { form, meaning: letter.name, rule, note: rule };
}

function listRows(
  letterIds: string[],
  buildRow: (letter: Letter) => ParadigmRow
): RowDefinition[] {
  return getLetters(letterIds).map((letter) => ({
    key: letter.id,
    build: () => buildRow(letter),
  }));
}

function listNameQuestions(letterIds: string[]): QuestionDefinition[] {
  return listParadigmQuestions({
    key: "name",
    cardId: "alaph-to-zayn",
    rows: listRows(letterIds, buildNameRow),
    headings: [HEADINGS.name, HEADINGS.letter],
    meaningInstruction: {
      en: "Which letter is this?",
      ar: "ما اسم هذا الحرف؟",
    },
    createFormInstruction: (name) => ({
      en: prose`Which letter is called “${name}”?`,
      ar: prose`أيّ حرف اسمه «${name}»؟`,
    }),
  });
}

function listSoundQuestions(letterIds: string[]): QuestionDefinition[] {
  return listParadigmQuestions({
    key: "sound",
    cardId: "alaph-to-zayn",
    rows: listRows(letterIds, buildSoundRow),
    headings: [HEADINGS.sound, HEADINGS.letter],
    meaningInstruction: {
      en: "How is this letter transliterated?",
      ar: "ما الرمز اللاتيني لهذا الحرف؟",
    },
    createFormInstruction: (sound) => ({
      en: prose`Which letter is transliterated “${sound}”?`,
      ar: prose`أيّ حرف رمزه اللاتيني «*${sound}*»؟`,
    }),
  });
}

function listShapeQuestions(
  cardId: string,
  rows: RowDefinition[]
): QuestionDefinition[] {
  return listParadigmQuestions({
    key: cardId,
    cardId,
    rows,
    directions: ["meaning"],
    headings: [HEADINGS.name, HEADINGS.letter],
    meaningInstruction: {
      en: "Which letter has this joined shape?",
      ar: "أيّ حرف يُرسم هكذا متصلًا؟",
    },
  });
}

function buildNonJoiningQuestion(letter: Letter): QuestionContent {
  const letterIds = LETTERS.map(({ id }) => id).filter(
    (id) => id === letter.id || !NON_JOINING_LETTER_IDS.includes(id)
  );
  const rows = listRows(letterIds, (option) => ({
    ...buildMedialRow(option),
    form: option.character,
  }));
  return {
    cardId: "non-joining",
    instruction: {
      en: "Which of these never joins the letter after it?",
      ar: "أيّ هذه الحروف لا يتصل بما بعده؟",
    },
    answer: { text: letter.character },
    distractors: buildOptions(rows, letter.id, "form").distractors,
    explanation: {
      en: `The letter ${letter.name.en} is one of the eight that join only the letter before them.`,
      ar: `حرف «${letter.name.ar}» من الحروف الثمانية التي لا تتصل إلا بما قبلها.`,
    },
  };
}

function findMisreadLetter(sound: string): Misreading | undefined {
  const letter = LETTERS.find(
    (candidate) => candidate.sound === MISREAD_SOUNDS[sound]
  );
  return (
    letter && {
      sound: letter.sound,
      note: {
        en: `The sound *${letter.sound}* would be ${letter.name.en}, ${letter.character}.`,
        ar: `الرمز *${letter.sound}* لحرف آخر هو «${letter.name.ar}» ${letter.character}.`,
      },
    }
  );
}

function buildSpellingQuestion(noun: NounKey): QuestionContent {
  const word = removeMarks(getNoun(noun));
  const letters = [...word.spelling].flatMap((character) =>
    LETTERS.filter((letter) => letter.character === character)
  );
  const sounds = letters.map((letter) => letter.sound);
  const names = joinTexts(
    letters.map((letter) => letter.name),
    { en: ", ", ar: "، " }
  );
  return {
    cardId: "look-alikes",
    subject: word,
    instruction: {
      en: "Which letters spell this word?",
      ar: "ما حروف هذه الكلمة؟",
    },
    answer: { text: sounds.join("-") },
    distractors: createMisreadOptions(sounds, "-", findMisreadLetter),
    explanation: {
      en: prose`From right to left, the letters are ${names}.`,
      ar: prose`حروف الكلمة بالترتيب: ${names}.`,
    },
  };
}

export function listAlphabetQuestions(): QuestionDefinition[] {
  return [
    ...SIMILAR_SHAPES.flatMap(listNameQuestions),
    ...SIMILAR_SOUNDS.flatMap(listSoundQuestions),
    ...SIMILAR_MEDIAL_SHAPES.flatMap((letterIds) =>
      listShapeQuestions("joining", listRows(letterIds, buildMedialRow))
    ),
    ...listShapeQuestions(
      "final-shapes",
      listRows(["kaph", "lamadh", "mim", "nun", "e"], buildFinalRow)
    ),
    ...getLetters(NON_JOINING_LETTER_IDS).map((letter) => ({
      key: `non-joining/${letter.id}`,
      build: () => buildNonJoiningQuestion(letter),
    })),
    ...SPELLING_NOUNS.map((noun) => ({
      key: `spelling/${noun}`,
      build: () => buildSpellingQuestion(noun),
    })),
  ];
}
