import {
  getCapSize,
  getKeyboardHeight,
  positionKeys,
} from "@/lib/keyboard/geometry";
import { positionGlyph } from "@/lib/keyboard/glyph-placement";
import { LAYOUT_IDS } from "@/lib/schemas/settings";
import { containsSyriacLetter } from "@/lib/syriac/characters";
import { readBundledFont } from "../../../test/support/bundled-fonts";
import { getGlyphMetrics } from "./glyph-metrics";
import { getLayout } from "./layouts";

function listGlyphKeys(width, windowHeight) {
  const size = { width, height: getKeyboardHeight(windowHeight) };
  return LAYOUT_IDS.map(getLayout)
    .flatMap((layout) =>
      layout.pages.flatMap((_, pageIndex) =>
        positionKeys(layout, pageIndex, size)
      )
    )
    .filter((key) => key.definition?.label);
}

describe.each(["serto", "estrangela"])("the %s font", (scriptStyle) => {
  const font = readBundledFont(scriptStyle);

  /** The distances from a label's ink to the edges of its key cap. */
  function measureMargins({ definition, frame }, hasCaptionInset) {
    const capSize = getCapSize(frame);
    const box = positionGlyph(
      getGlyphMetrics(definition.codepoint, scriptStyle),
      capSize,
      hasCaptionInset
    );
    const { advanceWidth, bbox } = font.layout(
      definition.label.replace("\u200F", ""),
      [],
      "syrc"
    );
    const scale = box.fontSize / font.unitsPerEm;
    const originX = box.left + (box.width - advanceWidth * scale) / 2;
    const baselineY =
      box.top + (box.lineHeight + (font.ascent + font.descent) * scale) / 2;
    return {
      character: definition.codepoint.codePointAt(0).toString(16),
      left: originX + bbox.minX * scale,
      right: capSize.width - originX - bbox.maxX * scale,
      top: baselineY - bbox.maxY * scale,
      bottom: capSize.height - baselineY + bbox.minY * scale,
    };
  }

  it("contains all 120 characters and the dotted circle", () => {
    const characters = new Set([
      "\u25CC",
      ...getLayout("universal")
        .pages.flat()
        .map((key) => key.codepoint),
    ]);

    const coveredCharacters = [...characters].filter((character) =>
      font.hasGlyphForCodePoint(character.codePointAt(0))
    );

    expect(coveredCharacters).toHaveLength(121);
  });

  describe.each([
    [320, 568],
    [390, 844],
  ])("at %i x %i", (width, height) => {
    const keys = listGlyphKeys(width, height);

    it("draws every glyph at least 1 point inside its key", () => {
      const margins = keys.flatMap((key) => [
        measureMargins(key, false),
        measureMargins(key, true),
      ]);

      expect(
        margins.filter(
          ({ left, right, top, bottom }) =>
            !(Math.min(left, right, top, bottom) >= 1)
        )
      ).toEqual([]);
    });

    it("centers every letter within 1 point", () => {
      const margins = keys
        .filter((key) => containsSyriacLetter(key.definition.codepoint))
        .map((key) => measureMargins(key, false));

      expect(
        margins.filter(
          ({ left, right, top, bottom }) =>
            Math.hypot(left - right, top - bottom) > 2
        )
      ).toEqual([]);
    });
  });
});
