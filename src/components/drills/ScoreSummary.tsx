import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { SCORE_PHRASES } from "@/content/interface-phrases";
import { gradeScore, type SessionScore } from "@/lib/drills/results";
import { ResultRing } from "./ResultRing";

interface ScoreSummaryProps {
  score: SessionScore;
  topicTitle: string;
}

export function ScoreSummary({
  score,
  topicTitle,
}: ScoreSummaryProps): ReactNode {
  const { t } = useLingui();
  const { answeredCount, correctCount, wrongAnswers } = score;
  const grade = gradeScore(score);
  const headlines = {
    perfect: t`Perfect score`,
    good: t`Well done`,
    low: t`Little by little`,
  };

  return (
    <View className="px-4 pt-6">
      <ResultRing
        caption={t`correct`}
        ratio={correctCount / answeredCount}
        value={`${correctCount}/${answeredCount}`}
      />
      <SyriacText align="center" aria-hidden fontSize={34} tone="primary">
        {SCORE_PHRASES[grade]}
      </SyriacText>
      <Text className="text-center" role="heading" variant="title">
        {headlines[grade]}
      </Text>
      <Text className="pb-3 text-center" tone="muted" variant="caption">
        {topicTitle}
      </Text>
      {wrongAnswers.length > 0 ? <SectionHeading title={t`To review`} /> : null}
    </View>
  );
}
