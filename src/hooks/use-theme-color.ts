import { useCSSVariable } from "uniwind";

export type ColorToken =
  | "background"
  | "border"
  | "card"
  | "destructive"
  | "favorite"
  | "foreground"
  | "function-key"
  | "muted"
  | "muted-foreground"
  | "primary"
  | "primary-foreground"
  | "success";

/** Resolves a token of global.css, for props that take no class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
