import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { Card } from "@/components/ui/card";
import { DirectionScope } from "@/components/ui/direction-scope";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useLocale } from "@/hooks/use-locale";
import { useTextWidth } from "@/hooks/use-text-width";
import { fitSyriacFontSize } from "@/lib/syriac/text-width";
import type { TargetStatus } from "@/lib/typing/run";
import type { TypingTarget } from "@/lib/typing/targets";

const MAX_FONT_SIZE = 60;
const FONT_TO_WINDOW_RATIO = 0.074;
const HORIZONTAL_INSET = 72;
const TYPED_TEXT_TONES = {
  typing: "primary",
  missed: "primary",
  complete: "success",
} as const;

const fieldVariants = cva(
  "absolute inset-x-0 bottom-0 h-1/2 rounded-card border",
  {
    variants: {
      status: {
        typing: "border-muted bg-muted",
        missed: "border-destructive bg-destructive-tint",
        complete: "border-success bg-success-tint",
      },
    },
  }
);

interface TargetCardProps {
  lessonTitle: string;
  status: TargetStatus;
  target: TypingTarget;
  typedText: string;
}

/** The typed text is a line of its own under the target, so that no word is split to color it. */
export function TargetCard({
  lessonTitle,
  target,
  typedText,
  status,
}: TargetCardProps): ReactNode {
  const locale = useLocale();
  const { width, height } = useWindowDimensions();
  const fontSize = fitSyriacFontSize(
    [target.text],
    useTextWidth(HORIZONTAL_INSET),
    Math.min(MAX_FONT_SIZE, Math.floor(height * FONT_TO_WINDOW_RATIO))
  );

  return (
    <Card
      className="grow items-center justify-between gap-1 p-3"
      variant="raised"
    >
      <Pill label={lessonTitle} />
      <DirectionScope className="items-center self-stretch" direction="ltr">
        <View className={fieldVariants({ status })} />
        <View>
          <SyriacText
            fontSize={fontSize}
            style={{ marginLeft: -fontSize }}
            testID="typing-target"
          >
            {target.text}
          </SyriacText>
          {/* Sizes the column and the typed line. Both visible lines are wider, because Android 15 can cut shrink-wrapped text short. */}
          <SyriacText aria-hidden className="opacity-0" fontSize={fontSize}>
            {target.text}
          </SyriacText>
          <SyriacText
            className="absolute right-0 bottom-0"
            fontSize={fontSize}
            style={{ width }}
            testID="typed-text"
            tone={TYPED_TEXT_TONES[status]}
          >
            {typedText}
          </SyriacText>
          {typedText === "" ? (
            <View
              className="absolute w-0.5 rounded-full bg-primary"
              style={{
                right: fontSize / 2,
                bottom: fontSize / 2,
                height: fontSize,
              }}
            />
          ) : null}
        </View>
      </DirectionScope>
      <Text
        className="py-1 text-center min-[360px]:pb-4"
        maxFontSizeMultiplier={1.3}
        variant="heading"
      >
        {target.meaning[locale]}
      </Text>
    </Card>
  );
}
