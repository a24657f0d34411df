import { useLingui } from "@lingui/react";
import { type Locale, selectLocale } from "@/lib/locale";

export function useLocale(): Locale {
  return selectLocale([useLingui().i18n.locale]);
}
