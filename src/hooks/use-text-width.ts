import { useWindowDimensions } from "react-native";

/** The `max-w-2xl` of `Screen`. */
const MAX_SCREEN_WIDTH = 672;

/** The `maxFontSizeMultiplier` of text that is fitted with `useTextWidth`. */
export const MAX_FITTED_FONT_SCALE = 1.3;

/** The screen's width less `horizontalInset`, in the units of an unscaled font size. */
export function useTextWidth(horizontalInset: number): number {
  const { width, fontScale } = useWindowDimensions();
  return (
    (Math.min(width, MAX_SCREEN_WIDTH) - horizontalInset) /
    Math.min(fontScale, MAX_FITTED_FONT_SCALE)
  );
}
