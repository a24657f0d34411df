import type { TopicDefinition } from "@/lib/course/definitions";
import { ADJECTIVE_CARDS } from "./grammar/adjectives";
import { ALPHABET_CARDS } from "./grammar/alphabet";
import { DEMONSTRATIVE_CARDS } from "./grammar/demonstratives";
import { ETH_STEM_CARDS } from "./grammar/eth-stems";
import { NOUN_STATE_CARDS } from "./grammar/noun-states";
import { NUMBER_CARDS } from "./grammar/numbers";
import { OBJECT_SUFFIX_CARDS } from "./grammar/object-suffixes";
import { PAEL_APHEL_CARDS } from "./grammar/pael-aphel";
import { PARTICIPLE_CARDS } from "./grammar/participles";
import { PEAL_IMPERFECT_CARDS } from "./grammar/peal-imperfect";
import { PEAL_PERFECT_CARDS } from "./grammar/peal-perfect";
import { PREPOSITION_CARDS } from "./grammar/prepositions";
import { PRONOUN_CARDS } from "./grammar/pronouns";
import { SUFFIX_CARDS } from "./grammar/suffixes";
import { listVocabularyCards } from "./grammar/vocabulary";
import { VOWEL_CARDS } from "./grammar/vowels";
import { WEAK_VERB_CARDS } from "./grammar/weak-verbs";
import { listAdjectiveQuestions } from "./questions/adjectives";
import { listAlphabetQuestions } from "./questions/alphabet";
import { listDemonstrativeQuestions } from "./questions/demonstratives";
import { listEthStemQuestions } from "./questions/eth-stems";
import { listNounStateQuestions } from "./questions/noun-states";
import { listNumberQuestions } from "./questions/numbers";
import { listObjectSuffixQuestions } from "./questions/object-suffixes";
import { listPaelAphelQuestions } from "./questions/pael-aphel";
import { listParticipleQuestions } from "./questions/participles";
import { listPealImperfectQuestions } from "./questions/peal-imperfect";
import { listPealPerfectQuestions } from "./questions/peal-perfect";
import { listPrepositionQuestions } from "./questions/prepositions";
import { listPronounQuestions } from "./questions/pronouns";
import { listSuffixQuestions } from "./questions/suffixes";
import { listVocabularyQuestions } from "./questions/vocabulary";
import { listVowelQuestions } from "./questions/vowels";
import { listWeakVerbQuestions } from "./questions/weak-verbs";

const SCRIPT = { en: "Script", ar: "الكتابة" };
const NOUNS_AND_PRONOUNS = { en: "Nouns and pronouns", ar: "الأسماء والضمائر" };
const VERBS = { en: "Verbs", ar: "الأفعال" };
const VOCABULARY = { en: "Vocabulary", ar: "المفردات" };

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
  {
    id: "peal-perfect",
    groupTitle: VERBS,
    emblem: "ܟܬܒ",
    title: { en: "Peal perfect", ar: "الماضي من فْعَل" },
    summary: { en: "Roots and the past tense", ar: "الجذر وتصريف الماضي" },
    listCards: () => PEAL_PERFECT_CARDS,
    listQuestions: listPealPerfectQuestions,
  },
  {
    id: "peal-imperfect",
    groupTitle: VERBS,
    emblem: "ܢ",
    title: { en: "Peal imperfect", ar: "المضارع من فْعَل" },
    summary: {
      en: "The future, commands and the infinitive",
      ar: "المستقبل والأمر والمصدر الميمي",
    },
    listCards: () => PEAL_IMPERFECT_CARDS,
    listQuestions: listPealImperfectQuestions,
  },
  {
    id: "participles",
    groupTitle: VERBS,
    emblem: "ܗܘܐ",
    title: { en: "Participles", ar: "اسما الفاعل والمفعول" },
    summary: {
      en: "The present and the compound tenses",
      ar: "الحاضر والأزمنة المركبة",
    },
    listCards: () => PARTICIPLE_CARDS,
    listQuestions: listParticipleQuestions,
  },
  {
    id: "pael-aphel",
    groupTitle: VERBS,
    emblem: "ܦܥܠ",
    title: { en: "Pael and Aphel", ar: "فَعِّل وأَفْعِل" },
    summary: {
      en: "The doubled and the causative stem",
      ar: "وزنا التضعيف والتعدية",
    },
    listCards: () => PAEL_APHEL_CARDS,
    listQuestions: listPaelAphelQuestions,
  },
  {
    id: "eth-stems",
    groupTitle: VERBS,
    emblem: "ܐܬ",
    title: { en: "The Eth- stems", ar: "أوزان المجهول والمطاوعة" },
    summary: { en: "Passive and reflexive verbs", ar: "إتْفْعِل وإتْفَعَّل وإتَّفْعَل" },
    listCards: () => ETH_STEM_CARDS,
    listQuestions: listEthStemQuestions,
  },
  {
    id: "weak-verbs",
    groupTitle: VERBS,
    emblem: "ܩܡ",
    title: { en: "Weak verbs", ar: "الأفعال غير السالمة" },
    summary: {
      en: "Roots that lose or change a letter",
      ar: "المعتل والمهموز والمضاعف والنوني",
    },
    listCards: () => WEAK_VERB_CARDS,
    listQuestions: listWeakVerbQuestions,
  },
  {
    id: "object-suffixes",
    groupTitle: VERBS,
    emblem: "ܢܝ",
    title: { en: "Object suffixes", ar: "ضمائر المفعول" },
    summary: {
      en: "“Me”, “him” and “us” on a verb",
      ar: "اتصال الضمائر بالفعل",
    },
    listCards: () => OBJECT_SUFFIX_CARDS,
    listQuestions: listObjectSuffixQuestions,
  },
  {
    id: "vocabulary",
    groupTitle: VOCABULARY,
    emblem: "ܡܠܐ",
    title: { en: "Core vocabulary", ar: "المفردات الأساسية" },
    summary: {
      en: "The words you will meet most, by theme",
      ar: "أكثر الكلمات ورودًا، بحسب الموضوع",
    },
    listCards: listVocabularyCards,
    listQuestions: listVocabularyQuestions,
  },
];
