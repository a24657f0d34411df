import type { LocalizedText } from "@/lib/locale";

export const HEADINGS = {
  example: { en: "Example", ar: "مثال" },
  feminine: { en: "Feminine", ar: "المؤنث" },
  form: { en: "Form", ar: "الصيغة" },
  letter: { en: "Letter", ar: "الحرف" },
  masculine: { en: "Masculine", ar: "المذكر" },
  meaning: { en: "Meaning", ar: "المعنى" },
  name: { en: "Name", ar: "الاسم" },
  number: { en: "Number", ar: "العدد" },
  plural: { en: "Plural", ar: "الجمع" },
  sign: { en: "Sign", ar: "العلامة" },
  singular: { en: "Singular", ar: "المفرد" },
  sound: { en: "Sound", ar: "الصوت" },
  state: { en: "State", ar: "الحالة" },
} satisfies Record<string, LocalizedText>;

export const EXAMPLE_HEADINGS: LocalizedText[] = [
  HEADINGS.meaning,
  HEADINGS.example,
];

export const PLURAL_HEADINGS: LocalizedText[] = [
  HEADINGS.meaning,
  HEADINGS.singular,
  HEADINGS.plural,
];

export const STATE_HEADINGS: LocalizedText[] = [HEADINGS.state, HEADINGS.form];
