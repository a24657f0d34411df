export const LOCALES = ["en", "ar"] as const;

export type Locale = (typeof LOCALES)[number];

/** Course text in every interface language. A missing translation is a type error. */
export type LocalizedText = Record<Locale, string>;

export type TextDirection = "ltr" | "rtl";

export function getTextDirection(locale: Locale): TextDirection {
  return locale === "ar" ? "rtl" : "ltr";
}

/** Returns the first supported entry of `languageCodes`, or English. */
export function selectLocale(languageCodes: (string | null)[]): Locale {
  for (const languageCode of languageCodes) {
    const locale = LOCALES.find((candidate) => candidate === languageCode);
    if (locale) {
      return locale;
    }
  }
  return "en";
}

/** The tag for numbers and dates. Like the course text, it uses Western digits in both languages. */
export function getFormattingTag(locale: Locale): string {
  return `${locale}-u-nu-latn`;
}
