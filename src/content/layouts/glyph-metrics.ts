import type { GlyphMetrics, InkBox } from "@/lib/keyboard/glyph-placement";
import { isCombiningMark, SEYAME } from "@/lib/syriac/characters";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { MARKS_SHOWN_ON_BETH } from "./key-labels";

const LETTER_SCALE = 0.55;
// A vowel sign is a fifth of an em high, so marks are drawn larger than letters.
const MARK_SCALE = 0.84;
const MARK_BELOW_PATTERN =
  /[\u0323-\u0331]|\u064D|\u0650|\u0655|\u0731|\u0734|[\u0737-\u0739]|\u073B|\u073C|\u073E|\u0744|\u0746|\u0748/;

// The labels of each group share a baseline, so that the position of a sign can be compared.
const MARK_ABOVE: GlyphMetrics = {
  scale: MARK_SCALE,
  ink: { x: 0, y: 0.42, width: 0.5, height: 0.9 },
};
const MARK_BELOW: GlyphMetrics = {
  scale: MARK_SCALE,
  ink: { x: 0, y: 0.18, width: 0.5, height: 0.9 },
};
const PUNCTUATION: GlyphMetrics = {
  scale: 0.62,
  ink: { x: 0, y: 0.28, width: 0.95, height: 0.95 },
};
const DOTTED_BETH: GlyphMetrics = {
  scale: LETTER_SCALE,
  ink: { x: 0, y: 0.26, width: 0.84, height: 0.9 },
};

const MARK_EXCEPTIONS: Record<string, GlyphMetrics> = {
  // Its caption spans the key.
  [SEYAME]: { scale: 0.66, ink: { x: 0, y: 0.46, width: 0.5, height: 0.8 } },
  // The feminine dot is to the left of its base.
  "\u0740": {
    scale: MARK_SCALE,
    ink: { x: -0.05, y: 0.42, width: 0.65, height: 0.9 },
  },
  // Eastern pthaha has a dot on both sides of the line.
  "\u0732": {
    scale: MARK_SCALE,
    ink: { x: 0, y: 0.28, width: 0.5, height: 0.92 },
  },
};

/** The isolated forms, measured in the bundled fonts. */
const LETTER_INK_BOXES: Record<ScriptStyle, Record<string, InkBox>> = {
  serto: {
    "\u0710": { x: 0, y: 0.3, width: 0.16, height: 0.77 },
    "\u0712": { x: 0, y: 0.21, width: 0.76, height: 0.41 },
    "\u0713": { x: 0.03, y: -0.08, width: 0.78, height: 0.63 },
    "\u0714": { x: 0.03, y: -0.08, width: 0.78, height: 0.63 },
    "\u0715": { x: 0, y: -0.02, width: 0.23, height: 0.59 },
    "\u0716": { x: 0, y: 0.08, width: 0.23, height: 0.41 },
    "\u0717": { x: -0.01, y: 0.21, width: 0.6, height: 0.42 },
    "\u0718": { x: 0, y: 0.2, width: 0.42, height: 0.41 },
    "\u0719": { x: -0.01, y: 0.16, width: 0.11, height: 0.51 },
    "\u071A": { x: -0.01, y: 0.1, width: 0.62, height: 0.22 },
    "\u071B": { x: 0, y: 0.17, width: 0.42, height: 0.97 },
    "\u071C": { x: 0, y: 0.17, width: 0.42, height: 0.97 },
    "\u071D": { x: -0.01, y: 0.1, width: 0.43, height: 0.21 },
    "\u071E": { x: -0.01, y: 0.3, width: 0.93, height: 1.02 },
    "\u071F": { x: -0.01, y: -0.1, width: 0.41, height: 0.6 },
    "\u0720": { x: -0.12, y: 0.34, width: 0.89, height: 0.71 },
    "\u0721": { x: 0, y: 0.02, width: 0.55, height: 0.85 },
    "\u0722": { x: 0.08, y: -0.1, width: 0.44, height: 0.56 },
    "\u0723": { x: 0, y: 0.2, width: 0.96, height: 0.4 },
    "\u0724": { x: 0, y: 0.12, width: 0.68, height: 0.56 },
    "\u0725": { x: -0.02, y: 0.21, width: 0.7, height: 0.45 },
    "\u0726": { x: 0, y: 0.27, width: 0.71, height: 0.53 },
    "\u0727": { x: 0, y: 0.26, width: 0.77, height: 0.52 },
    "\u0728": { x: -0.13, y: -0.08, width: 0.39, height: 0.6 },
    "\u0729": { x: 0, y: 0.21, width: 0.72, height: 0.42 },
    "\u072A": { x: 0, y: 0.17, width: 0.23, height: 0.61 },
    "\u072B": { x: 0, y: 0.15, width: 0.69, height: 0.3 },
    "\u072C": { x: 0.01, y: 0.29, width: 0.28, height: 0.64 },
    "\u072D": { x: 0, y: 0.31, width: 0.76, height: 0.62 },
    "\u072E": { x: 0.03, y: -0.01, width: 0.78, height: 0.76 },
    "\u072F": { x: -0.05, y: -0.02, width: 0.37, height: 0.6 },
    "\u074D": { x: 0, y: -0.06, width: 0.45, height: 0.61 },
    "\u074E": { x: 0, y: 0.34, width: 0.71, height: 0.68 },
    "\u074F": { x: 0.01, y: 0.25, width: 0.59, height: 0.5 },
  },
  estrangela: {
    "\u0710": { x: 0.03, y: 0.29, width: 0.85, height: 0.6 },
    "\u0712": { x: -0.01, y: 0.21, width: 0.84, height: 0.43 },
    "\u0713": { x: 0.14, y: 0.08, width: 1.28, height: 0.91 },
    "\u0714": { x: 0.14, y: 0.08, width: 1.28, height: 0.91 },
    "\u0715": { x: -0.01, y: 0.2, width: 0.42, height: 0.44 },
    "\u0716": { x: -0.01, y: 0.2, width: 0.42, height: 0.44 },
    "\u0717": { x: 0, y: 0.21, width: 0.79, height: 0.45 },
    "\u0718": { x: 0, y: 0.21, width: 0.48, height: 0.45 },
    "\u0719": { x: 0, y: 0.19, width: 0.14, height: 0.46 },
    "\u071A": { x: -0.01, y: 0.17, width: 0.58, height: 0.35 },
    "\u071B": { x: 0, y: 0.18, width: 0.9, height: 1.07 },
    "\u071C": { x: 0, y: 0.18, width: 0.9, height: 1.07 },
    "\u071D": { x: 0.01, y: 0.04, width: 0.14, height: 0.36 },
    "\u071E": { x: 0, y: 0.29, width: 1.08, height: 0.94 },
    "\u071F": { x: 0.06, y: 0.01, width: 0.88, height: 0.76 },
    "\u0720": { x: -0.01, y: 0.38, width: 0.54, height: 0.75 },
    "\u0721": { x: 0, y: 0.15, width: 0.76, height: 0.66 },
    "\u0722": { x: 0.24, y: -0.09, width: 1.04, height: 0.4 },
    "\u0723": { x: 0, y: 0.22, width: 0.75, height: 0.44 },
    "\u0724": { x: 0, y: 0.19, width: 0.75, height: 0.51 },
    "\u0725": { x: 0, y: 0.21, width: 0.86, height: 0.43 },
    "\u0726": { x: 0, y: 0.28, width: 0.74, height: 0.55 },
    "\u0727": { x: 0, y: 0.33, width: 0.7, height: 0.66 },
    "\u0728": { x: -0.14, y: -0.13, width: 0.73, height: 0.5 },
    "\u0729": { x: -0.01, y: 0.19, width: 0.72, height: 0.47 },
    "\u072A": { x: -0.01, y: 0.3, width: 0.42, height: 0.63 },
    "\u072B": { x: 0, y: 0.21, width: 0.85, height: 0.43 },
    "\u072C": { x: 0.01, y: 0.34, width: 0.62, height: 0.74 },
    "\u072D": { x: -0.01, y: 0.32, width: 0.84, height: 0.63 },
    "\u072E": { x: 0.14, y: 0.15, width: 1.28, height: 1.06 },
    "\u072F": { x: 0.01, y: 0.14, width: 0.42, height: 0.58 },
    "\u074D": { x: 0, y: -0.06, width: 0.45, height: 0.61 },
    "\u074E": { x: 0, y: 0.37, width: 0.74, height: 0.74 },
    "\u074F": { x: 0.02, y: 0.29, width: 0.6, height: 0.59 },
  },
};

/** The metrics of the key label of `character`. */
export function getGlyphMetrics(
  character: string,
  scriptStyle: ScriptStyle
): GlyphMetrics {
  const ink = LETTER_INK_BOXES[scriptStyle][character];
  if (ink) {
    return { scale: LETTER_SCALE, ink };
  }
  if (!isCombiningMark(character)) {
    return PUNCTUATION;
  }
  if (MARKS_SHOWN_ON_BETH.includes(character)) {
    return DOTTED_BETH;
  }
  return (
    MARK_EXCEPTIONS[character] ??
    (MARK_BELOW_PATTERN.test(character) ? MARK_BELOW : MARK_ABOVE)
  );
}
