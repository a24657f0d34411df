import { ALL_PERSONS, FREQUENT_PERSONS } from "@/content/paradigms/persons";
import {
  listPossessiveRows,
  listPossessiveWordRows,
} from "@/content/paradigms/suffixes";
import { getNoun, getPlural } from "@/content/paradigms/words";
import { prose } from "@/lib/course/course-text";
import type {
  OptionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  listParadigmQuestions,
  markDistractorOnly,
  type RowDefinition,
} from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import type { PersonKey } from "@/lib/morphology/parse";
import { transliterateForm } from "@/lib/morphology/transliterate";

/** Each pair is asked with a noun in both numbers, so the options differ in owner and in number. */
const PERSON_PAIRS: PersonKey[][] = [
  ["3ms", "3fs"],
  ["1cs", "1cp"],
  ["2ms", "2fs"],
  ["2mp", "3mp"],
];

const PRONUNCIATION_INSTRUCTION = {
  en: "How is this word pronounced?",
  ar: "كيف تُلفظ هذه الكلمة؟",
};

function createSoundOption(
  form: WordForm,
  meaning: LocalizedText
): OptionContent {
  return {
    text: transliterateForm(form),
    note: {
      en: prose`That is the sound of ${form} “${meaning}”.`,
      ar: prose`ذلك لفظ ${form} «${meaning}».`,
    },
  };
}

const RULE_QUESTIONS: QuestionDefinition[] = [
  {
    key: "rule/silent-yudh",
    build: () => ({
      cardId: "singular-noun",
      subject: getNoun("king", { suffix: "1cs" }),
      instruction: PRONUNCIATION_INSTRUCTION,
      answer: { text: "malk" },
      distractors: [
        {
          text: "malki",
          note: {
            en: "The kaph has no vowel sign, so there is no *i*.",
            ar: "الكاف ساكنة، فليس في الكلمة حباص.",
          },
        },
        createSoundOption(getPlural("king", { suffix: "1cs" }), {
          en: "my kings",
          ar: "ملوكي",
        }),
        createSoundOption(getPlural("king"), { en: "kings", ar: "ملوك" }),
      ],
      explanation: {
        en: "On a singular noun, the yudh of “my” is written but not pronounced.",
        ar: "ياء المتكلم مع الاسم المفرد تُكتب ولا تُلفظ.",
      },
    }),
  },
  {
    key: "rule/silent-he",
    build: () => ({
      cardId: "plural-noun",
      subject: getPlural("king", { suffix: "3ms" }),
      instruction: PRONUNCIATION_INSTRUCTION,
      answer: { text: "malkaw" },
      distractors: [
        {
          text: "malkawhi",
          note: {
            en: "The last two letters are silent.",
            ar: "الحرفان الأخيران لا يُلفظان.",
          },
        },
        createSoundOption(getNoun("king", { suffix: "3ms" }), {
          en: "his king",
          ar: "مَلِكه",
        }),
        createSoundOption(getPlural("king", { suffix: "1cs" }), {
          en: "my kings",
          ar: "ملوكي",
        }),
      ],
      explanation: {
        en: "On a plural in *-ē*, “his” is written with three letters but pronounced *-aw*.",
        ar: "ضمير الغائب مع جمع المذكر يُكتب بثلاثة أحرف ويُلفظ *-aw*.",
      },
    }),
  },
];

function listQuestions(rows: RowDefinition[]): QuestionDefinition[] {
  return listParadigmQuestions({ key: "noun", cardId: "singular-noun", rows });
}

export function listSuffixQuestions(): QuestionDefinition[] {
  return [
    ...listQuestions(listPossessiveRows("king", ALL_PERSONS)),
    ...listQuestions(listPossessiveRows("kings", ALL_PERSONS)),
    ...PERSON_PAIRS.flatMap((persons) => [
      ...listQuestions([
        ...listPossessiveRows("disciple", persons),
        ...listPossessiveRows("disciples", persons),
      ]),
      ...listQuestions([
        ...listPossessiveRows("queen", persons),
        ...markDistractorOnly(listPossessiveRows("queens", persons), [
          "queens-2fs",
        ]),
      ]),
    ]),
    ...listQuestions(listPossessiveRows("father", FREQUENT_PERSONS)),
    ...listParadigmQuestions({
      key: "dil",
      cardId: "dil",
      rows: listPossessiveWordRows(FREQUENT_PERSONS),
    }),
    ...RULE_QUESTIONS,
  ];
}
