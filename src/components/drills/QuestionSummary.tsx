import type { ReactNode } from "react";
import { View } from "react-native";
import { CourseText } from "@/components/syriac/CourseText";
import { useScriptStyle } from "@/hooks/use-script-style";
import { useTextWidth } from "@/hooks/use-text-width";
import { estimateSyriacWidth } from "@/lib/syriac/text-width";

/** The screen's gutters, and the row's padding, icon and gaps. */
const HORIZONTAL_INSET = 108;
const FONT_SIZE = 28;
const MAX_INLINE_WIDTH_RATIO = 0.45;

interface QuestionSummaryProps {
  /** The row's lines of text. */
  children: ReactNode;
  syriacText: string | null;
}

/** The middle of a list row. `syriacText` stands beside `children`, or above them if it is long. */
export function QuestionSummary({
  syriacText,
  children,
}: QuestionSummaryProps): ReactNode {
  const scriptStyle = useScriptStyle();
  const rowWidth = useTextWidth(HORIZONTAL_INSET);

  if (syriacText === null) {
    return <View className="flex-1 py-3">{children}</View>;
  }
  const widthRatio =
    (estimateSyriacWidth(syriacText, scriptStyle) * FONT_SIZE) / rowWidth;
  if (widthRatio > MAX_INLINE_WIDTH_RATIO) {
    return (
      <View className="flex-1 pt-1 pb-3">
        <CourseText syriacFontSize={FONT_SIZE}>{syriacText}</CourseText>
        {children}
      </View>
    );
  }
  return (
    <View className="flex-1 flex-row items-center gap-1">
      <View className="py-3" style={{ flex: 1 - widthRatio }}>
        {children}
      </View>
      <View style={{ flex: widthRatio }}>
        <CourseText align="end" syriacFontSize={FONT_SIZE}>
          {syriacText}
        </CourseText>
      </View>
    </View>
  );
}
