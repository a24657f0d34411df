import { createContext, use } from "react";
import type { ScriptStyle } from "@/lib/syriac/script-style";

export const ScriptStyleContext = createContext<ScriptStyle | null>(null);

/** The script style of the enclosing `Screen` or `Sheet`. */
export function useScriptStyle(): ScriptStyle {
  const scriptStyle = use(ScriptStyleContext);
  if (!scriptStyle) {
    throw new Error("useScriptStyle was called outside ScriptStyleScope");
  }
  return scriptStyle;
}
