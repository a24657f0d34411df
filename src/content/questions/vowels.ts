import { WESTERN_VOWELS } from "@/content/alphabet";
import { HEADINGS } from "@/content/paradigms/headings";
import {
  addHardSoftDots,
  getSyllable,
  listEasternSoundRows,
  listHardSoftRows,
  listWesternNameRows,
  listWesternSoundRows,
} from "@/content/paradigms/vowels";
import { getNoun, getPlural, type NounKey } from "@/content/paradigms/words";
import { type CourseText, joinTexts, prose } from "@/lib/course/course-text";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  listParadigmQuestions,
  type RowDefinition,
} from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import type { Parse } from "@/lib/morphology/parse";
import { transliterateForm } from "@/lib/morphology/transliterate";
import { QUSHSHAYA, RUKKAKHA } from "@/lib/syriac/characters";
import { createMisreadOptions, type Misreading } from "./misreadings";

const MISREAD_VOWELS: Record<string, string> = {
  a: "ā",
  ā: "a",
  e: "i",
  i: "e",
  u: "ā",
};

const READING_WORDS: [NounKey, Parse][] = [
  ["king", { suffix: "3ms" }],
  ["book", { suffix: "2ms" }],
  ["disciple", {}],
  ["kingdom", {}],
  ["god", {}],
  ["servant", { suffix: "2ms" }],
  ["house", { suffix: "1cp" }],
  ["voice", { suffix: "3ms" }],
  ["mountain", {}],
  ["foot", { suffix: "2ms" }],
  ["judgment", { suffix: "3ms" }],
  ["world", { number: "singular", state: "absolute" }],
  ["day", { number: "plural", state: "absolute" }],
  ["virgin", { number: "plural", state: "absolute" }],
];

const HARD_SOFT_GROUPS = [
  ["beth", "kaph"],
  ["gamal", "pe"],
  ["dalath", "taw"],
];

function findMisreadVowel(sound: string): Misreading | undefined {
  const vowel = WESTERN_VOWELS.find(
    (candidate) => candidate.sound === MISREAD_VOWELS[sound]
  );
  return (
    vowel && {
      sound: vowel.sound,
      note: {
        en: `That reading needs ${vowel.name.en}, as in ${getSyllable(vowel)}, where this word has *${sound}*.`,
        ar: `تلك القراءة تقتضي ${vowel.name.ar} كما في ${getSyllable(vowel)}، وفي موضعه من هذه الكلمة *${sound}*.`,
      },
    }
  );
}

function buildReadingQuestion(word: WordForm): QuestionContent {
  const sounds = [...transliterateForm(word)];
  const vowels = sounds.flatMap((sound) =>
    WESTERN_VOWELS.filter((vowel) => vowel.sound === sound)
  );
  const names = joinTexts(
    vowels.map(({ name, sound }) => prose`${name} *${sound}*`),
    { en: ", then ", ar: " ثم " }
  );
  return {
    cardId: "western",
    subject: word,
    instruction: {
      en: "How is this word transliterated?",
      ar: "ما النقل اللاتيني لهذه الكلمة؟",
    },
    answer: { text: sounds.join("") },
    distractors: createMisreadOptions(sounds, "", findMisreadVowel),
    explanation: {
      en: prose`The vowels are ${names}.`,
      ar: prose`حركات الكلمة: ${names}.`,
    },
  };
}

function createSignRow(
  key: string,
  cardId: string,
  meaning: LocalizedText,
  sign: LocalizedText,
  getExample: () => CourseText
): RowDefinition {
  return {
    key,
    build: () => {
      const form = getExample();
      const rule = {
        en: prose`In ${form}, the sign for ${meaning} is ${sign}.`,
        ar: prose`في ${form} علامة ${meaning}، وهي ${sign}.`,
      };
      return { form, meaning, rule, note: rule, cardId };
    },
  };
}

function listSignRows(): RowDefinition[] {
  return [
    createSignRow(
      "seyame",
      "seyame",
      { en: "a plural", ar: "الجمع" },
      { en: "seyame, the two dots above", ar: "نقطتا السيامي" },
      () => getPlural("book")
    ),
    createSignRow(
      "linea-occultans",
      "silent-letters",
      { en: "a silent letter", ar: "سقوط حرف من اللفظ" },
      { en: "the line under the nun", ar: "خط المبطِّل تحت «نون»" },
      () => getNoun("city")
    ),
    createSignRow(
      "feminine-dot",
      "feminine-dot",
      { en: "the ending “her”", ar: "ضمير الغائبة" },
      { en: "the dot above the last letter", ar: "النقطة فوق «هي»" },
      () => getNoun("name", { suffix: "3fs" })
    ),
    createSignRow(
      "qushshaya",
      "hard-soft",
      { en: "a hard letter", ar: "اللفظ القاسي" },
      { en: "qushshaya, the dot above the kaph", ar: "نقطة التقشية فوق «كوف»" },
      () => addHardSoftDots(getNoun("king"), [QUSHSHAYA])
    ),
    createSignRow(
      "rukkakha",
      "hard-soft",
      { en: "a soft letter", ar: "اللفظ الليّن" },
      { en: "rukkakha, the dot below the pe", ar: "نقطة التركيخ تحت «في»" },
      () => addHardSoftDots(getNoun("soul"), [RUKKAKHA])
    ),
  ];
}

const RULE_QUESTIONS: QuestionDefinition[] = [
  {
    key: "rule/softening",
    build: () => ({
      cardId: "softening",
      instruction: {
        en: "Where is beth normally soft, unless it is doubled?",
        ar: "أين يُركَّخ «بيث» غير المشدّد عادةً؟",
      },
      answer: { text: { en: "right after a vowel", ar: "بعد حركة مباشرةً" } },
      distractors: [
        {
          text: { en: "at the start of a word", ar: "في أول الكلمة" },
          note: {
            en: "At the start of a word it is usually hard.",
            ar: "في أول الكلمة يُقشّى عادةً.",
          },
        },
        {
          text: {
            en: "after a syllable’s last consonant",
            ar: "بعد مقطع ينتهي بساكن",
          },
          note: {
            en: "After a syllable that ends in a consonant it is usually hard.",
            ar: "بعد مقطع ينتهي بساكن يُقشّى عادةً.",
          },
        },
        {
          text: { en: "in every plural", ar: "في كل جمع" },
          note: {
            en: "Number makes no difference; the sound before the letter does.",
            ar: "العبرة بالصوت الذي يسبق الحرف، لا بالإفراد والجمع.",
          },
        },
      ],
      explanation: {
        en: "The six letters with two sounds are soft after a vowel, unless they are doubled.",
        ar: "تُركَّخ حروف «بجد كفت» بعد الحركة ما لم تكن مشدّدة.",
      },
    }),
  },
  {
    key: "rule/western-zqapha",
    build: () => ({
      cardId: "western",
      subject: getNoun("peace"),
      instruction: {
        en: "How does a western reader say this word?",
        ar: "كيف يلفظ الغربيون هذه الكلمة؟",
      },
      answer: { text: "šlomo" },
      distractors: [
        {
          text: "šlāmā",
          note: {
            en: "*Šlāmā* is the older pronunciation, kept in the east.",
            ar: "اللفظ *šlāmā* هو الأقدم، وعليه الشرقيون.",
          },
        },
        ...["šlomā", "šlāmo"].map((text) => ({
          text,
          note: {
            en: "Both vowels are zqapha, so they sound alike.",
            ar: "الحركتان كلتاهما زقاف، فلفظهما واحد.",
          },
        })),
      ],
      explanation: {
        en: "Western readers pronounce every zqapha as *o*.",
        ar: "يلفظ الغربيون كل زقاف ضمةً مفخّمة *o*.",
      },
    }),
  },
];

function listSyllableQuestions(
  cardId: string,
  rows: RowDefinition[]
): QuestionDefinition[] {
  return listParadigmQuestions({
    key: cardId,
    cardId,
    rows,
    headings: [HEADINGS.sound, HEADINGS.sign],
    meaningInstruction: {
      en: "How is this syllable transliterated?",
      ar: "ما النقل اللاتيني لهذا المقطع؟",
    },
    createFormInstruction: (sound) => ({
      en: prose`Which syllable is transliterated “${sound}”?`,
      ar: prose`أيّ مقطع يُنقل «*${sound}*»؟`,
    }),
  });
}

function listHardSoftQuestions(letterIds: string[]): QuestionDefinition[] {
  return listParadigmQuestions({
    key: "hard-soft",
    cardId: "hard-soft",
    rows: listHardSoftRows(letterIds),
    headings: [HEADINGS.sound, HEADINGS.letter],
    meaningInstruction: {
      en: "How is this letter pronounced?",
      ar: "كيف يُلفظ هذا الحرف؟",
    },
    createFormInstruction: (sound) => ({
      en: prose`Which is pronounced “${sound}”?`,
      ar: prose`أيّ حرف لفظه «${sound}»؟`,
    }),
  });
}

export function listVowelQuestions(): QuestionDefinition[] {
  return [
    ...listSyllableQuestions("western", listWesternSoundRows()),
    ...listSyllableQuestions("eastern", listEasternSoundRows()),
    ...listParadigmQuestions({
      key: "name",
      cardId: "western",
      rows: listWesternNameRows(),
      directions: ["meaning"],
      headings: [HEADINGS.name, HEADINGS.sign],
      meaningInstruction: {
        en: "What is this western vowel called?",
        ar: "ما اسم هذه الحركة الغربية؟",
      },
    }),
    ...READING_WORDS.map(([noun, parse]) => ({
      key: `reading/${noun}`,
      build: () => buildReadingQuestion(getNoun(noun, parse)),
    })),
    ...HARD_SOFT_GROUPS.flatMap(listHardSoftQuestions),
    ...listParadigmQuestions({
      key: "sign",
      cardId: "seyame",
      rows: listSignRows(),
      headings: [{ en: "Sign for", ar: "علامة" }, HEADINGS.example],
      meaningInstruction: {
        en: "Besides the vowels, this word has one sign. What does it mark?",
        ar: "في هذه الكلمة علامة غير الحركات. علامَ تدل؟",
      },
      createFormInstruction: (meaning) => ({
        en: prose`Which word carries the sign for ${meaning}?`,
        ar: prose`أيّ كلمة فيها علامة ${meaning}؟`,
      }),
    }),
    ...RULE_QUESTIONS,
  ];
}
