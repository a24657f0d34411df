import type { LocalizedText } from "@/lib/locale";
import {
  LINEA_OCCULTANS,
  QUSHSHAYA,
  RUKKAKHA,
  SEYAME,
  UPPER_DOT,
} from "@/lib/syriac/characters";

export type TargetSource =
  | "unvocalizedWords"
  | "vocalizedWords"
  | "frequentWords"
  | "plurals"
  | "wordsWithSigns"
  | "phrases";

export interface TypingLesson {
  /** Each is a character, or a pair of characters, that some of the targets contain. */
  focusGroups: string[];
  /** Stored in the learner's progress. */
  id: string;
  /** The Syriac on the lesson's tile. */
  sample: string;
  source: TargetSource;
  title: LocalizedText;
}

/** In teaching order. The letters come in order of frequency. */
export const TYPING_LESSONS: TypingLesson[] = [
  {
    id: "letters-1",
    title: { en: "Five common letters", ar: "خمسة حروف شائعة" },
    sample: "ܐ",
    source: "unvocalizedWords",
    focusGroups: [..."ܐܘܢܝܠ"],
  },
  {
    id: "letters-2",
    title: { en: "Dalath, mim, he, taw", ar: "دولث، ميم، هي، تاو" },
    sample: "ܡ",
    source: "unvocalizedWords",
    focusGroups: [..."ܕܡܗܬ"],
  },
  {
    id: "letters-3",
    title: { en: "Rish, beth, kaph, shin", ar: "ريش، بيث، كوف، شين" },
    sample: "ܒ",
    source: "unvocalizedWords",
    focusGroups: [..."ܪܒܟܫ"],
  },
  {
    id: "letters-4",
    title: { en: "Heth, ʿe, qoph, pe", ar: "حيث، عي، قوف، في" },
    sample: "ܩ",
    source: "unvocalizedWords",
    focusGroups: [..."ܚܥܩܦ"],
  },
  {
    id: "letters-5",
    title: { en: "The five rarest letters", ar: "أندر خمسة حروف" },
    sample: "ܛ",
    source: "unvocalizedWords",
    focusGroups: [..."ܣܓܛܙܨ"],
  },
  {
    id: "look-alikes",
    title: { en: "Look-alike letters", ar: "الحروف المتشابهة" },
    sample: "ܕܪ",
    source: "unvocalizedWords",
    focusGroups: ["ܕܪ", "ܒܟ", "ܝܢ", "ܠܥ"],
  },
  {
    id: "vowels-1",
    title: { en: "The vowels a and ā", ar: "الفتاح والزقاف" },
    sample: "ܒܰ",
    source: "vocalizedWords",
    focusGroups: ["\u0730", "\u0733"],
  },
  {
    id: "vowels-2",
    title: { en: "The vowels e, i and u", ar: "الرباص والحباص والعصاص" },
    sample: "ܒܶ",
    source: "vocalizedWords",
    focusGroups: ["\u0736", "\u073A", "\u073D"],
  },
  {
    id: "seyame",
    title: { en: "Plurals with seyame", ar: "الجمع والسيامي" },
    sample: "ܒ̈",
    source: "plurals",
    focusGroups: [SEYAME],
  },
  {
    id: "signs",
    title: { en: "Dots and silent letters", ar: "النقاط والمبطِّل" },
    sample: "ܗ̱",
    source: "wordsWithSigns",
    focusGroups: [LINEA_OCCULTANS, QUSHSHAYA, RUKKAKHA, UPPER_DOT],
  },
  {
    id: "frequent-words",
    title: { en: "Frequent words", ar: "كلمات شائعة" },
    sample: "ܡܶܢ",
    source: "frequentWords",
    focusGroups: [],
  },
  {
    id: "phrases",
    title: { en: "Short phrases", ar: "عبارات قصيرة" },
    sample: "܀",
    source: "phrases",
    focusGroups: [],
  },
];

export const WEAK_KEYS_LESSON_ID = "weak-keys";
export const WEAK_KEYS_TITLE: LocalizedText = {
  en: "Your weakest keys",
  ar: "أضعف مفاتيحك",
};

export function listLessonIds(): string[] {
  return TYPING_LESSONS.map(({ id }) => id);
}

export function getLessonTitle(lessonId: string): LocalizedText {
  const lesson = TYPING_LESSONS.find(({ id }) => id === lessonId);
  return lesson?.title ?? WEAK_KEYS_TITLE;
}

export function findNextLessonId(lessonId: string): string | undefined {
  const lessonIndex = listLessonIds().indexOf(lessonId);
  return lessonIndex === -1 ? undefined : TYPING_LESSONS[lessonIndex + 1]?.id;
}

/** The characters that the first `lessonCount` lessons introduce. */
export function listTaughtCharacters(
  lessonCount = TYPING_LESSONS.length
): string[] {
  return TYPING_LESSONS.slice(0, lessonCount).flatMap(({ focusGroups }) => [
    ...focusGroups.join(""),
  ]);
}
