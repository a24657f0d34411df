import { getNoun, getPlural, getWord } from "@/content/paradigms/words";
import type { LocalizedText } from "@/lib/locale";
import type { ShownForm, WordForm } from "@/lib/morphology/entry";
import type { Parse } from "@/lib/morphology/parse";
import { QUSHSHAYA, RUKKAKHA } from "@/lib/syriac/characters";

/** A target whose meaning is not the gloss of one lexicon entry. */
export interface TypingExample extends LocalizedText {
  /** One dot for each begadkepath letter of `forms`, in reading order. */
  dots?: string[];
  forms: WordForm[];
}

const EMPHATIC: Parse = { number: "singular", state: "emphatic" };
const WITH_DALATH: Parse = { proclitics: ["dalath"] };

export function listSeyameExamples(): TypingExample[] {
  return [
    { forms: [getPlural("king")], en: "kings", ar: "ملوك" },
    { forms: [getPlural("book")], en: "books", ar: "كتب" },
    { forms: [getPlural("servant")], en: "servants", ar: "عبيد" },
    { forms: [getPlural("man")], en: "men", ar: "رجال" },
    { forms: [getPlural("disciple")], en: "disciples", ar: "تلاميذ" },
    { forms: [getPlural("brother")], en: "brothers", ar: "إخوة" },
    { forms: [getPlural("mountain")], en: "mountains", ar: "جبال" },
    { forms: [getPlural("word")], en: "words", ar: "كلمات" },
    { forms: [getPlural("soul")], en: "souls", ar: "نفوس" },
    { forms: [getPlural("son")], en: "sons", ar: "أبناء" },
    { forms: [getPlural("foot")], en: "feet", ar: "أقدام" },
    { forms: [getPlural("world")], en: "worlds, ages", ar: "عوالم، دهور" },
  ];
}

export function listSignExamples(): TypingExample[] {
  return [
    { forms: [getNoun("city")], en: "city", ar: "مدينة" },
    { forms: [getNoun("year")], en: "year", ar: "سنة" },
    { forms: [getNoun("woman")], en: "woman", ar: "امرأة" },
    { forms: [getNoun("king")], dots: [QUSHSHAYA], en: "king", ar: "ملك" },
    {
      forms: [getNoun("book")],
      dots: [QUSHSHAYA, RUKKAKHA, RUKKAKHA],
      en: "book",
      ar: "كتاب",
    },
    {
      forms: [getNoun("servant")],
      dots: [RUKKAKHA, QUSHSHAYA],
      en: "servant",
      ar: "عبد",
    },
    {
      forms: [getNoun("man")],
      dots: [QUSHSHAYA, RUKKAKHA],
      en: "man",
      ar: "رجل",
    },
    { forms: [getNoun("father")], dots: [RUKKAKHA], en: "father", ar: "أب" },
    { forms: [getNoun("son", { suffix: "3fs" })], en: "her son", ar: "ابنها" },
    {
      forms: [getNoun("name", { suffix: "3fs" })],
      en: "her name",
      ar: "اسمها",
    },
    {
      forms: [getNoun("mother", { suffix: "3fs" })],
      en: "her mother",
      ar: "أمها",
    },
  ];
}

/** Phrases of the Peshitta New Testament. */
export function listPhraseExamples(): TypingExample[] {
  const ofHeaven = getWord("ܫܡܰܝܳܐ", "noun", { ...EMPHATIC, ...WITH_DALATH });
  const ofLife = getWord("ܚܰܝ̈ܶܐ", "noun", {
    number: "plural",
    state: "emphatic",
    ...WITH_DALATH,
  });
  const ofHoliness = getWord("ܩܽܘܕܫܳܐ", "noun", { ...EMPHATIC, ...WITH_DALATH });
  const good = getWord("ܛܳܒܳܐ", "adjective", {
    ...EMPHATIC,
    gender: "masculine",
  });

  return [
    {
      forms: [
        getNoun("peace"),
        getWord("ܥܰܡ", "preposition", { suffix: "2mp" }),
      ],
      en: "peace be with you",
      ar: "السلام معكم",
    },
    {
      forms: [getNoun("kingdom"), ofHeaven],
      en: "the kingdom of heaven",
      ar: "ملكوت السماء",
    },
    {
      forms: [getNoun("word"), getNoun("god", WITH_DALATH)],
      en: "the word of God",
      ar: "كلمة الله",
    },
    {
      forms: [getNoun("bread"), ofLife],
      en: "the bread of life",
      ar: "خبز الحياة",
    },
    {
      forms: [
        getNoun("light", { suffix: "3ms" }),
        getNoun("world", WITH_DALATH),
      ],
      en: "the light of the world",
      ar: "نور العالم",
    },
    {
      forms: [getWord("ܪܽܘܚܳܐ", "noun", EMPHATIC), ofHoliness],
      en: "the Holy Spirit",
      ar: "الروح القدس",
    },
    {
      forms: [getWord("ܙܰܪܥܳܐ", "noun", EMPHATIC), good],
      en: "good seed",
      ar: "زرع جيد",
    },
    {
      forms: [
        getWord("ܐܶܬܳܐ", "verb", {
          stem: "peal",
          tense: "imperfect",
          person: "3fs",
        }),
        getNoun("kingdom", { suffix: "2ms" }),
      ],
      en: "your kingdom come",
      ar: "ليأتِ ملكوتك",
    },
    {
      forms: [
        getWord("ܗܘܳܐ", "verb", {
          stem: "peal",
          tense: "imperfect",
          person: "3ms",
        }),
        getWord("ܨܶܒܝܳܢܳܐ", "noun", { number: "singular", suffix: "2ms" }),
      ],
      en: "your will be done",
      ar: "لتكن مشيئتك",
    },
    {
      forms: [
        getNoun("voice", { proclitics: ["beth"] }),
        getWord("ܪܳܡܳܐ", "adjective", { ...EMPHATIC, gender: "masculine" }),
      ],
      en: "in a loud voice",
      ar: "بصوت عالٍ",
    },
  ];
}

export function listTypingForms(): ShownForm[] {
  return [
    ...listSeyameExamples(),
    ...listSignExamples(),
    ...listPhraseExamples(),
  ].flatMap(({ forms, en }) =>
    forms.map((form) => ({ form, location: `typing/${en}`, isAnswer: true }))
  );
}
