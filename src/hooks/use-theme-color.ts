import { createContext, use } from "react";

export const COLOR_TOKENS = [
  "background",
  "border",
  "card",
  "destructive",
  "favorite",
  "foreground",
  "function-key",
  "muted",
  "muted-foreground",
  "primary",
  "primary-foreground",
  "success",
] as const;

export type ColorToken = (typeof COLOR_TOKENS)[number];

/** The current theme's values, in the order of `COLOR_TOKENS`. */
export const ThemeColorsContext = createContext<unknown[]>([]);

/** Resolves a token of global.css, for props that take no class name. */
export function useThemeColor(token: ColorToken): string {
  return String(use(ThemeColorsContext)[COLOR_TOKENS.indexOf(token)]);
}
