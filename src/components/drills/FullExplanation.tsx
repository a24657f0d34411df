import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ParadigmTable } from "@/components/grammar/ParadigmTable";
import { CourseText } from "@/components/syriac/CourseText";
import { RichText } from "@/components/syriac/RichText";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import type { Question } from "@/lib/course/types";
import { CardLink } from "./CardLink";

export const FullExplanation = memo(function FullExplanation({
  question,
}: {
  question: Question;
}): ReactNode {
  const { t } = useLingui();
  const { correctIndex, optionNotes, options, paradigm } = question;
  const otherNotes = new Set(
    optionNotes.filter((_, index) => index !== correctIndex)
  );

  return (
    <>
      <Card className="gap-1 border-success bg-success-tint px-4 pt-3 pb-2.5">
        <View className="flex-row items-center gap-1.5">
          <Icon color="success" name="checkmark-circle" size={18} />
          <Text role="heading" tone="success" variant="overline">
            {t`Correct answer`}
          </Text>
        </View>
        <View testID="correct-answer">
          <CourseText syriacFontSize={30} variant="heading">
            {options[correctIndex] ?? ""}
          </CourseText>
        </View>
      </Card>

      <View className="-mb-3 flex-row items-center justify-between gap-2">
        <Text role="heading" tone="muted" variant="overline">
          {t`Explanation`}
        </Text>
        <CardLink cardIndex={question.cardIndex} topicId={question.topicId} />
      </View>
      <RichText>{question.explanation}</RichText>
      {paradigm ? (
        <Card className="overflow-hidden px-4 pt-3">
          <ParadigmTable
            content={paradigm}
            highlightedRowIndex={paradigm.highlightedRowIndex}
          />
        </Card>
      ) : null}

      <SectionHeading title={t`The other options`} />
      {[...otherNotes].map((note) => (
        <Card className="px-4 py-2.5" key={note} variant="muted">
          <RichText>{note}</RichText>
        </Card>
      ))}
    </>
  );
});
