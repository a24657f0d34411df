import type { Frame, Size } from "./types";

/** The bounds of a label's ink, in em. */
export interface InkBox extends Size {
  /** From the middle of the advance width to the middle of the ink. */
  x: number;
  /** From the baseline up to the middle of the ink. */
  y: number;
}

export interface GlyphMetrics {
  ink: InkBox;
  /** The font size as a share of the cap's height, where the ink fits. */
  scale: number;
}

interface GlyphPlacement extends Frame {
  fontSize: number;
  lineHeight: number;
}

/** Android clips ink at the edge of a text view, so the view is larger than any glyph. */
const TEXT_BOX_EM = 2;
/** Half the difference between the fonts' ascent (0.926) and descent (0.486). */
const LINE_CENTER_EM = 0.22;
const INK_MARGIN = 2.5;
const CAPTION_INSET = 8;

/** The text box that centers a label's ink in a cap, below its caption. */
export function positionGlyph(
  { ink, scale }: GlyphMetrics,
  capSize: Size,
  hasCaptionInset: boolean
): GlyphPlacement {
  const topInset = hasCaptionInset ? CAPTION_INSET : 0;
  const fontSize = Math.floor(
    Math.min(
      capSize.height * scale,
      (capSize.width - 2 * INK_MARGIN) / ink.width,
      (capSize.height - topInset - 2 * INK_MARGIN) / ink.height
    )
  );
  const boxSize = TEXT_BOX_EM * fontSize;
  return {
    fontSize,
    lineHeight: boxSize,
    width: boxSize,
    height: boxSize,
    left: (capSize.width - boxSize) / 2 - ink.x * fontSize,
    top:
      (capSize.height + topInset - boxSize) / 2 +
      (ink.y - LINE_CENTER_EM) * fontSize,
  };
}
