import type { ReactNode } from "react";
import { useCSSVariable } from "uniwind";
import { COLOR_TOKENS, ThemeColorsContext } from "@/hooks/use-theme-color";

const VARIABLE_NAMES = COLOR_TOKENS.map((token) => `--color-${token}`);

/** Subscribes to the theme once, instead of once per icon. */
export function ThemeColorsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <ThemeColorsContext value={useCSSVariable(VARIABLE_NAMES)}>
      {children}
    </ThemeColorsContext>
  );
}
