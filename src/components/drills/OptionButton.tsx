import { useLingui } from "@lingui/react/macro";
import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CourseText } from "@/components/syriac/CourseText";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { stripMarkup } from "@/lib/syriac/text-runs";
import { isSyriacOnly } from "@/lib/syriac/text-width";

export type OptionStatus = "unanswered" | "correct" | "wrong" | "unchosen";

const optionVariants = cva(
  "min-h-12 grow flex-row items-center gap-1 rounded-card border-[1.5px] px-3.5",
  {
    variants: {
      status: {
        unanswered: "border-border bg-card",
        correct: "border-success bg-success-tint",
        wrong: "border-destructive bg-destructive-tint",
        unchosen: "border-border",
      },
    },
  }
);

interface OptionButtonProps {
  onPress: () => void;
  option: string;
  status: OptionStatus;
  syriacFontSize: number;
}

export function OptionButton({
  option,
  status,
  syriacFontSize,
  onPress,
}: OptionButtonProps): ReactNode {
  const { t } = useLingui();
  const isSyriac = isSyriacOnly(option);
  const isAnswered = status !== "unanswered";
  const optionText = stripMarkup(option);
  const labels: Partial<Record<OptionStatus, string>> = {
    correct: t`${optionText}, correct answer`,
    wrong: t`${optionText}, your answer, wrong`,
  };

  // `disabled` would fade the marked options below the required contrast.
  return (
    <Touchable
      aria-disabled={isAnswered}
      aria-label={labels[status] ?? optionText}
      className={optionVariants({ status })}
      onPress={onPress}
      pointerEvents={isAnswered ? "none" : undefined}
      testID="option"
    >
      <View className={isSyriac ? "-my-1 flex-1 ps-7" : "flex-1 py-1"}>
        <CourseText
          align={isSyriac ? "center" : "start"}
          syriacFontSize={syriacFontSize}
          tone={status === "unchosen" ? "muted" : "default"}
          variant="label"
        >
          {option}
        </CourseText>
      </View>
      <View className="w-6">
        {status === "correct" ? (
          <Icon color="success" name="checkmark-circle" size={24} />
        ) : null}
        {status === "wrong" ? (
          <Icon color="destructive" name="close-circle" size={24} />
        ) : null}
      </View>
    </Touchable>
  );
}
