import Ionicons from "@expo/vector-icons/Ionicons";
import { NotoSansSyriac_400Regular } from "@expo-google-fonts/noto-sans-syriac/400Regular";
import { loadAsync } from "expo-font";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import sertoFont from "../../assets/fonts/NotoSansSyriacWestern-Regular.ttf";

export const SYRIAC_FONT_FAMILIES: Record<ScriptStyle, string> = {
  serto: "Serto",
  estrangela: "Estrangela",
};

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [SYRIAC_FONT_FAMILIES.serto]: sertoFont,
    [SYRIAC_FONT_FAMILIES.estrangela]: NotoSansSyriac_400Regular,
  });
}
