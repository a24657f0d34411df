import { prose } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { getGloss } from "@/lib/morphology/entry";
import { HEADINGS } from "./headings";
import { getVerb, type VerbKey } from "./verbs";

interface WeakClass {
  example: VerbKey;
  name: LocalizedText;
  /** How the dictionary form shows the class. */
  sign: LocalizedText;
}

const WEAK_CLASSES: WeakClass[] = [
  {
    example: "take",
    name: { en: "first-nun", ar: "نوني الفاء" },
    sign: { en: "begins with nun", ar: "أوله نون" },
  },
  {
    example: "eat",
    name: { en: "first-alaph", ar: "مهموز الفاء" },
    sign: { en: "begins with alaph", ar: "أوله أولف" },
  },
  {
    example: "learn",
    name: { en: "first-yudh", ar: "مثال يائي" },
    sign: { en: "begins with yudh", ar: "أوله يوذ" },
  },
  {
    example: "rise",
    name: { en: "hollow", ar: "أجوف" },
    sign: { en: "has two letters and a long *ā*", ar: "حرفان بينهما زقاف" },
  },
  {
    example: "enter",
    name: { en: "geminate", ar: "مضاعف" },
    sign: { en: "has two letters and a short *a*", ar: "حرفان بينهما فتاح" },
  },
  {
    example: "see",
    name: { en: "third-weak", ar: "ناقص" },
    sign: { en: "ends in a vowel", ar: "آخره حرف علة" },
  },
];

export const WEAK_CLASS_HEADINGS: LocalizedText[] = [
  { en: "Class", ar: "النوع" },
  HEADINGS.example,
];

export function listWeakClassRows(): RowDefinition[] {
  return WEAK_CLASSES.map(({ example, name, sign }) => ({
    key: example,
    build: () => {
      const form = getVerb(example);
      const rule = {
        en: prose`A ${name} verb ${sign}, like ${form} “${getGloss(form)}”.`,
        ar: prose`الفعل ${form} «${getGloss(form)}» ${name}: ${sign}.`,
      };
      return { form, meaning: name, rule, note: rule };
    },
  }));
}
