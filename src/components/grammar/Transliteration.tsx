import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import {
  TEXT_ALIGNMENT_CLASS_NAMES,
  type TextAlignment,
} from "@/components/syriac/CourseText";
import { mergeClassNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { MAX_FITTED_FONT_SCALE } from "@/hooks/use-text-width";
import { LEFT_TO_RIGHT_MARK } from "@/lib/syriac/characters";
import { showTranslitAtom } from "@/store/settings";

interface TransliterationProps {
  align: TextAlignment;
  text: string | undefined;
}

/** Renders nothing while the transliteration setting is off. */
export function Transliteration({
  align,
  text,
}: TransliterationProps): ReactNode {
  const showTranslit = useAtomValue(showTranslitAtom);

  if (!(showTranslit && text)) {
    return null;
  }
  return (
    <Text
      className={mergeClassNames(
        "-mt-1.5 pb-1 italic",
        TEXT_ALIGNMENT_CLASS_NAMES[align]
      )}
      maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
      tone="muted"
      variant="caption"
    >
      {LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK}
    </Text>
  );
}
