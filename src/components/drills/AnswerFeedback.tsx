import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { RichText } from "@/components/syriac/RichText";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Question } from "@/lib/course/types";
import { stripMarkup } from "@/lib/syriac/text-runs";
import { announceMessage } from "@/services/announcements";
import { CardLink } from "./CardLink";

interface AnswerFeedbackProps {
  answerIndex: number;
  question: Question;
}

export function AnswerFeedback({
  question,
  answerIndex,
}: AnswerFeedbackProps): ReactNode {
  const { t } = useLingui();
  const isCorrect = answerIndex === question.correctIndex;
  const correctOption = stripMarkup(
    question.options[question.correctIndex] ?? ""
  );
  const announcement = isCorrect
    ? t`Correct`
    : t`Not quite. The answer is ${correctOption}.`;

  useEffect(() => {
    announceMessage(announcement);
  }, [announcement]);

  return (
    <Card className="px-3.5 pb-3" variant="muted">
      <View className="flex-row items-center justify-between gap-2">
        <Text
          role="heading"
          tone={isCorrect ? "success" : "destructive"}
          variant="label"
        >
          {isCorrect ? t`Correct` : t`Not quite`}
        </Text>
        <CardLink cardIndex={question.cardIndex} topicId={question.topicId} />
      </View>
      <RichText>{question.explanation}</RichText>
      {isCorrect ? null : (
        <RichText tone="muted">
          {question.optionNotes[answerIndex] ?? ""}
        </RichText>
      )}
    </Card>
  );
}
