import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { RichText } from "@/components/syriac/RichText";
import { surfaceVariants } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getQuestion } from "@/content/course";
import { useLocale } from "@/hooks/use-locale";
import { useTopicTitle } from "@/hooks/use-topic-title";
import { formatTimestamp } from "@/lib/format-timestamp";
import type { Mistake } from "@/lib/schemas/drills";
import { playTapHaptic } from "@/services/haptics";
import { QuestionSummary } from "./QuestionSummary";

const MistakeSummary = memo(function MistakeSummary({
  mistake,
}: {
  mistake: Mistake;
}): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const { lastMissedAt, questionId, timesMissed } = mistake;
  const question = getQuestion(questionId, locale);
  const details = [
    useTopicTitle([questionId]),
    formatTimestamp(lastMissedAt, new Date(), locale),
  ];
  if (timesMissed > 1) {
    details.push(
      t`${plural(timesMissed, { 2: "missed twice", other: "missed # times" })}`
    );
  }

  return question ? (
    <QuestionSummary syriacText={question.subject}>
      <RichText className="text-[15px] leading-[22px]" variant="label">
        {question.instruction}
      </RichText>
      <Text tone="muted" variant="caption">
        {details.join(" · ")}
      </Text>
    </QuestionSummary>
  ) : null;
});

interface MistakeRowProps {
  isSelected: boolean;
  isSelecting: boolean;
  mistake: Mistake;
  onToggle: (questionId: string) => void;
}

export const MistakeRow = memo(function MistakeRow({
  mistake,
  isSelected,
  isSelecting,
  onToggle,
}: MistakeRowProps): ReactNode {
  const navigation = useNavigation();
  const { questionId } = mistake;

  function handlePress(): void {
    if (isSelecting) {
      onToggle(questionId);
    } else {
      navigation.navigate("MistakeDetail", { questionId });
    }
  }

  function handleLongPress(): void {
    playTapHaptic();
    onToggle(questionId);
  }

  return (
    <View className="px-4 pb-2.5">
      <Touchable
        aria-checked={isSelecting ? isSelected : undefined}
        className={mergeClassNames(
          surfaceVariants(),
          "flex-row items-center gap-3 px-3.5",
          isSelected && "border-primary"
        )}
        onLongPress={handleLongPress}
        onPress={handlePress}
        role={isSelecting ? "checkbox" : "button"}
        testID="mistake"
      >
        {isSelecting ? (
          <Icon
            color={isSelected ? "primary" : "muted-foreground"}
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={22}
          />
        ) : null}
        <MistakeSummary mistake={mistake} />
        {isSelecting ? null : (
          <Icon color="muted-foreground" name="chevron-forward" size={22} />
        )}
      </Touchable>
    </View>
  );
});
