import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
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
  // The Syriac reads "very good", "good" and "little by little".
  const { headline, syriacHeadline } = {
    perfect: { headline: t`Perfect score`, syriacHeadline: "ܛܳܒ ܫܰܦܺܝܪ" },
    good: { headline: t`Well done`, syriacHeadline: "ܫܰܦܺܝܪ" },
    low: { headline: t`Little by little`, syriacHeadline: "ܩܰܠܺܝܠ ܩܰܠܺܝܠ" },
  }[gradeScore(score)];

  return (
    <View className="px-4 pt-6">
      <ResultRing
        caption={t`correct`}
        ratio={correctCount / answeredCount}
        value={`${correctCount}/${answeredCount}`}
      />
      <SyriacText align="center" aria-hidden fontSize={34} tone="primary">
        {syriacHeadline}
      </SyriacText>
      <Text className="text-center" role="heading" variant="title">
        {headline}
      </Text>
      <Text className="pb-3 text-center" tone="muted" variant="caption">
        {topicTitle}
      </Text>
      {wrongAnswers.length > 0 ? <SectionHeading title={t`To review`} /> : null}
    </View>
  );
}
