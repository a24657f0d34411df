import type { ReactNode } from "react";
import { SyriacText } from "@/components/syriac/SyriacText";
import type { TextProps } from "@/components/ui/text";
import { useScriptStyle } from "@/hooks/use-script-style";
import { useTextDirection } from "@/hooks/use-text-direction";
import { useTextWidth } from "@/hooks/use-text-width";
import { fitWordFontSize } from "@/lib/lookup/word-size";

// The gutters, a button, the word's padding and the narrowest useful text beside it.
const RESERVED_WIDTH = 190;

interface RowWordProps extends Pick<TextProps, "role" | "tone"> {
  word: string;
}

/** A Syriac word at the end of a row. The text before it must be able to shrink. */
export function RowWord({ word, ...textProps }: RowWordProps): ReactNode {
  const scriptStyle = useScriptStyle();
  const availableWidth = useTextWidth(RESERVED_WIDTH);

  return (
    <SyriacText
      align={useTextDirection() === "rtl" ? "left" : "right"}
      className="max-w-[70%] shrink-0 grow"
      fontSize={fitWordFontSize(word, scriptStyle, availableWidth)}
      numberOfLines={1}
      {...textProps}
    >
      {word}
    </SyriacText>
  );
}
