import type { TopicDefinition } from "@/lib/course/definitions";
import { ADJECTIVE_CARDS } from "./grammar/adjectives";
import { ALPHABET_CARDS } from "./grammar/alphabet";
import { DEMONSTRATIVE_CARDS } from "./grammar/demonstratives";
import { NOUN_STATE_CARDS } from "./grammar/noun-states";
import { NUMBER_CARDS } from "./grammar/numbers";
import { PREPOSITION_CARDS } from "./grammar/prepositions";
import { PRONOUN_CARDS } from "./grammar/pronouns";
import { SUFFIX_CARDS } from "./grammar/suffixes";
import { VOWEL_CARDS } from "./grammar/vowels";
import { listAdjectiveQuestions } from "./questions/adjectives";
import { listAlphabetQuestions } from "./questions/alphabet";
import { listDemonstrativeQuestions } from "./questions/demonstratives";
import { listNounStateQuestions } from "./questions/noun-states";
import { listNumberQuestions } from "./questions/numbers";
import { listPrepositionQuestions } from "./questions/prepositions";
import { listPronounQuestions } from "./questions/pronouns";
import { listSuffixQuestions } from "./questions/suffixes";
import { listVowelQuestions } from "./questions/vowels";

const SCRIPT = { en: "Script", ar: "الكتابة" };
const NOUNS_AND_PRONOUNS = { en: "Nouns and pronouns", ar: "الأسماء والضمائر" };

/** In teaching order. */
export const TOPICS: TopicDefinition[] = [
  {
    id: "alphabet",
    groupTitle: SCRIPT,
    emblem: "ܐ",
    title: { en: "The alphabet", ar: "الأبجدية" },
    summary: {
      en: "Names, sounds and shapes",
      ar: "أسماء الحروف وأصواتها وأشكالها",
    },
    listCards: () => ALPHABET_CARDS,
    listQuestions: listAlphabetQuestions,
  },
  {
    id: "vowels",
    groupTitle: SCRIPT,
    emblem: "ܒܰ",
    title: { en: "Vowels and signs", ar: "الحركات والعلامات" },
    summary: {
      en: "Vowels, plural dots and silent letters",
      ar: "الحركات والسيامي والحروف التي لا تُلفظ",
    },
    listCards: () => VOWEL_CARDS,
    listQuestions: listVowelQuestions,
  },
  {
    id: "pronouns",
    groupTitle: NOUNS_AND_PRONOUNS,
    emblem: "ܐܢܐ",
    title: { en: "Pronouns", ar: "الضمائر المنفصلة" },
    summary: {
      en: "I, you, he, she, and how to say “is”",
      ar: "الضمائر والجملة الاسمية",
    },
    listCards: () => PRONOUN_CARDS,
    listQuestions: listPronounQuestions,
  },
  {
    id: "demonstratives",
    groupTitle: NOUNS_AND_PRONOUNS,
    emblem: "ܗܢܐ",
    title: { en: "This, that, who, which", ar: "الإشارة والاستفهام والموصول" },
    summary: {
      en: "Demonstratives, questions and the relative",
      ar: "هذا، ذلك، مَن، أيّ، الذي",
    },
    listCards: () => DEMONSTRATIVE_CARDS,
    listQuestions: listDemonstrativeQuestions,
  },
  {
    id: "noun-states",
    groupTitle: NOUNS_AND_PRONOUNS,
    emblem: "ܫܡܐ",
    title: { en: "States of the noun", ar: "حالات الاسم" },
    summary: {
      en: "Gender, number and the three states",
      ar: "الجنس والعدد والحالات الثلاث",
    },
    listCards: () => NOUN_STATE_CARDS,
    listQuestions: listNounStateQuestions,
  },
  {
    id: "adjectives",
    groupTitle: NOUNS_AND_PRONOUNS,
    emblem: "ܛܒ",
    title: { en: "Adjectives and the genitive", ar: "الصفة والإضافة" },
    summary: {
      en: "Describing, comparing and saying “of”",
      ar: "النعت والخبر والتفضيل وطرق الإضافة",
    },
    listCards: () => ADJECTIVE_CARDS,
    listQuestions: listAdjectiveQuestions,
  },
  {
    id: "suffixes",
    groupTitle: NOUNS_AND_PRONOUNS,
    emblem: "ܕܝܠ",
    title: { en: "Pronominal suffixes", ar: "الضمائر المتصلة" },
    summary: {
      en: "My, your, his and her on nouns",
      ar: "ضمائر الملكية مع المفرد والجمع",
    },
    listCards: () => SUFFIX_CARDS,
    listQuestions: listSuffixQuestions,
  },
  {
    id: "prepositions",
    groupTitle: NOUNS_AND_PRONOUNS,
    emblem: "ܥܠ",
    title: { en: "Prepositions", ar: "حروف الجر" },
    summary: {
      en: "In, to, from, “there is” and “have”",
      ar: "حروف بدول وحروف الجر والوجود والملكية",
    },
    listCards: () => PREPOSITION_CARDS,
    listQuestions: listPrepositionQuestions,
  },
  {
    id: "numbers",
    groupTitle: NOUNS_AND_PRONOUNS,
    emblem: "ܚܕ",
    title: { en: "Numbers", ar: "الأعداد" },
    summary: {
      en: "Counting, ordinals and letters as numerals",
      ar: "العدد الأصلي والترتيبي وحساب الجُمَّل",
    },
    listCards: () => NUMBER_CARDS,
    listQuestions: listNumberQuestions,
  },
];
