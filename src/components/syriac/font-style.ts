import type { TextStyle } from "react-native";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { SYRIAC_FONT_FAMILIES } from "@/services/fonts";

/** Android falls back to the system font when a loaded font inherits a weight or a style. */
export function getSyriacFontStyle(
  scriptStyle: ScriptStyle,
  fontSize: number
): TextStyle {
  return {
    fontFamily: SYRIAC_FONT_FAMILIES[scriptStyle],
    fontSize,
    fontStyle: "normal",
    fontWeight: "normal",
    letterSpacing: 0,
  };
}
