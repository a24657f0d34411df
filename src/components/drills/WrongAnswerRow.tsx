import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RichText } from "@/components/syriac/RichText";
import { surfaceVariants } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { getQuestion } from "@/content/course";
import { useLocale } from "@/hooks/use-locale";
import type { WrongAnswer } from "@/lib/drills/results";
import { QuestionSummary } from "./QuestionSummary";

export function WrongAnswerRow({
  questionId,
  optionIndex,
}: WrongAnswer): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const question = getQuestion(questionId, useLocale());

  if (!question) {
    return null;
  }
  const { correctIndex, instruction, options, subject } = question;
  const chosenOption = options[optionIndex] ?? "";

  return (
    <View className="px-4 pt-2.5">
      <Touchable
        className={surfaceVariants({
          className: "flex-row items-center gap-3 px-3.5",
        })}
        onPress={() => navigation.navigate("MistakeDetail", { questionId })}
      >
        <QuestionSummary syriacText={subject}>
          {subject ? null : (
            <RichText variant="caption">{instruction}</RichText>
          )}
          <RichText tone="success" variant="label">
            {options[correctIndex] ?? ""}
          </RichText>
          <RichText tone="muted" variant="caption">
            {t`You chose: ${chosenOption}`}
          </RichText>
        </QuestionSummary>
        <Icon color="muted-foreground" name="chevron-forward" />
      </Touchable>
    </View>
  );
}
