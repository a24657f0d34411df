import { getLocales } from "expo-localization";
import { type Locale, selectLocale } from "@/lib/locale";

export function getDeviceLocale(): Locale {
  return selectLocale(getLocales().map(({ languageCode }) => languageCode));
}
