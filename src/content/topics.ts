import type { TopicDefinition } from "@/lib/course/definitions";
import { ALPHABET_CARDS } from "./grammar/alphabet";
import { DEMONSTRATIVE_CARDS } from "./grammar/demonstratives";
import { PRONOUN_CARDS } from "./grammar/pronouns";
import { VOWEL_CARDS } from "./grammar/vowels";
import { listAlphabetQuestions } from "./questions/alphabet";
import { listDemonstrativeQuestions } from "./questions/demonstratives";
import { listPronounQuestions } from "./questions/pronouns";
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
];
