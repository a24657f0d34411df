import { memo, type ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { Text, type TextProps } from "@/components/ui/text";
import { useScriptStyle } from "@/hooks/use-script-style";
import { useTextDirection } from "@/hooks/use-text-direction";
import { splitTextRuns } from "@/lib/syriac/text-runs";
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
export const RichText = memo(function RichText({
  children,
  style,
  ...textProps
}: RichTextProps): ReactNode {
  const scriptStyle = useScriptStyle();
  const runs = splitTextRuns(children, useTextDirection());
  const runStyles = {
    italic: { fontStyle: "italic" },
    syriac: getSyriacFontStyle(scriptStyle, INLINE_SYRIAC_FONT_SIZE),
  } as const;
  const hasSyriac = runs.some((run) => run.kind === "syriac");

  return (
    <Text style={[hasSyriac && MIXED_PARAGRAPH_STYLE, style]} {...textProps}>
      {runs.map((run) =>
        run.kind === "plain" ? (
          run.text
        ) : (
          <NativeText key={run.startIndex} style={runStyles[run.kind]}>
            {run.text}
          </NativeText>
        )
      )}
    </Text>
  );
});
