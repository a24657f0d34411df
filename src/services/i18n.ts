// Hermes has no Intl.Locale or Intl.PluralRules.
import "@formatjs/intl-locale/polyfill";
import "@formatjs/intl-pluralrules/polyfill-force";
import "@formatjs/intl-pluralrules/locale-data/ar";
import "@formatjs/intl-pluralrules/locale-data/en";
import { i18n } from "@lingui/core";
import { getFormattingTag, type Locale } from "@/lib/locale";
import { messages as arabicMessages } from "@/locales/ar.po";
import { messages as englishMessages } from "@/locales/en.po";

export function activateLocale(locale: Locale): void {
  i18n.loadAndActivate({
    locale,
    locales: [getFormattingTag(locale)],
    messages: locale === "ar" ? arabicMessages : englishMessages,
  });
}
