import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { Text, type TextProps } from "@/components/ui/text";
import { useTextDirection } from "@/hooks/use-text-direction";
import { splitTextRuns } from "@/lib/syriac/text-runs";
import { scriptStyleAtom } from "@/store/settings";
import { getSyriacFontStyle } from "./font-style";

const INLINE_SYRIAC_FONT_SIZE = 23;
// The top padding keeps the vowels of the first line inside the view.
const MIXED_PARAGRAPH_STYLE = {
  lineHeight: 32,
  paddingTop: 6,
  paddingBottom: 2,
};

interface RichTextProps extends Omit<TextProps, "children"> {
  children: string;
}

/** A paragraph of course text, which may contain Syriac and `*italics*`. */
export function RichText({
  children,
  style,
  ...textProps
}: RichTextProps): ReactNode {
  const scriptStyle = useAtomValue(scriptStyleAtom);
  const runs = splitTextRuns(children, useTextDirection());
  const runStyles = {
    plain: undefined,
    italic: { fontStyle: "italic" },
    syriac: getSyriacFontStyle(scriptStyle, INLINE_SYRIAC_FONT_SIZE),
  } as const;
  const hasSyriac = runs.some((run) => run.kind === "syriac");

  return (
    <Text style={[hasSyriac && MIXED_PARAGRAPH_STYLE, style]} {...textProps}>
      {runs.map((run) => (
        <NativeText key={run.startIndex} style={runStyles[run.kind]}>
          {run.text}
        </NativeText>
      ))}
    </Text>
  );
}
