import { cva } from "class-variance-authority";
import { memo, type ReactNode } from "react";
import { Text, type TextStyle, View } from "react-native";
import { getCharacterName } from "@/content/layouts/character-names";
import { findKeyCaption, WORD_LABELS } from "@/content/layouts/key-labels";
import type { KeyActions } from "@/hooks/use-keyboard-controller";
import { getCapSize } from "@/lib/keyboard/geometry";
import type { PositionedKey } from "@/lib/keyboard/types";
import type { Locale } from "@/lib/locale";
import type { LayoutId } from "@/lib/schemas/settings";
import { containsSyriacLetter, isCombiningMark } from "@/lib/syriac/characters";
import { KeyButton } from "./KeyButton";
import { KeyGlyph } from "./KeyGlyph";

const GLYPH_TONES = {
  letter: "default",
  mark: "primary",
  primary: "onPrimary",
} as const;
const MAX_CAPTION_FONT_SIZE = 11;
const SOUND_TO_CAP_WIDTH_RATIO = 0.36;
const WORD_TO_CAP_WIDTH_RATIO = 0.29;
/** The sounds of alaph and ʿe, which are illegible at the size of a letter. */
const HALF_RINGS = ["ʾ", "ʿ"];

const captionVariants = cva("", {
  variants: {
    variant: {
      letter: "text-muted-foreground",
      mark: "font-semibold text-primary",
      primary: "font-semibold text-primary-foreground",
    },
    position: {
      corner: "absolute top-px left-[3px]",
      top: "absolute inset-x-0 top-px text-center",
    },
  },
});

function getCaptionStyle(caption: string, capWidth: number): TextStyle {
  if (HALF_RINGS.includes(caption)) {
    return { fontSize: 22, lineHeight: 26 };
  }
  const ratio =
    caption.length === 1 ? SOUND_TO_CAP_WIDTH_RATIO : WORD_TO_CAP_WIDTH_RATIO;
  return {
    fontSize: Math.min(MAX_CAPTION_FONT_SIZE, capWidth * ratio),
    lineHeight: 13,
  };
}

interface CharacterKeyProps {
  actions: KeyActions;
  isHighlighted: boolean;
  layoutId: LayoutId;
  locale: Locale;
  positionedKey: Extract<PositionedKey, { kind: "character" }>;
}

export const CharacterKey = memo(function CharacterKey({
  positionedKey,
  actions,
  layoutId,
  locale,
  isHighlighted,
}: CharacterKeyProps): ReactNode {
  const { codepoint, longPress } = positionedKey.definition;
  const capSize = getCapSize(positionedKey.frame);
  const restingVariant = isCombiningMark(codepoint) ? "mark" : "letter";
  const variant = isHighlighted ? "primary" : restingVariant;
  const wordLabel = WORD_LABELS[codepoint]?.[locale];
  const caption = wordLabel ?? findKeyCaption(codepoint, layoutId, locale);
  const position = caption?.length === 1 ? "corner" : "top";

  return (
    <KeyButton
      actions={actions}
      alternateActions={longPress.map((alternate) => ({
        name: alternate,
        label: getCharacterName(alternate)[locale],
      }))}
      isSelected={isHighlighted}
      label={getCharacterName(codepoint)[locale]}
      positionedKey={positionedKey}
      variant={variant}
    >
      {caption ? (
        <Text
          allowFontScaling={false}
          className={captionVariants({
            variant,
            position: wordLabel ? null : position,
          })}
          style={getCaptionStyle(caption, capSize.width)}
        >
          {caption}
        </Text>
      ) : null}
      <KeyGlyph
        capSize={capSize}
        character={codepoint}
        hasCaptionInset={
          restingVariant === "mark" || containsSyriacLetter(codepoint)
        }
        tone={GLYPH_TONES[variant]}
      />
      {longPress.length > 0 ? (
        // A corner, because a dot would be read as a Syriac mark.
        <View className="absolute top-[3px] right-[3px] size-[6px] rounded-tr-[4px] border-muted-foreground border-t border-r opacity-70" />
      ) : null}
    </KeyButton>
  );
});
