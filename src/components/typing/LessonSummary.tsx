import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { ResultRing } from "@/components/drills/ResultRing";
import { Card } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { getLessonTitle } from "@/content/typing/lessons";
import { useLocale } from "@/hooks/use-locale";
import { isNewBestSpeed, type LessonOutcome } from "@/lib/typing/result";
import { announceMessage } from "@/services/announcements";
import { MissedKeyRow } from "./MissedKeyRow";
import { StatCard } from "./StatCard";

export function LessonSummary({
  lessonId,
  previousBestSpeed,
  result: { accuracy, charactersPerMinute, missedKeys },
}: LessonOutcome): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const isNewBest = isNewBestSpeed(charactersPerMinute, previousBestSpeed);
  const announcement = t`Lesson complete, ${accuracy}% accurate`;

  useEffect(() => {
    announceMessage(announcement);
  }, [announcement]);

  return (
    <>
      <ResultRing
        caption={t`accuracy`}
        ratio={accuracy / 100}
        value={`${accuracy}%`}
      />
      <View className="py-2">
        <Text className="text-center" role="heading" variant="title">
          {isNewBest ? t`A new personal best` : t`Lesson complete`}
        </Text>
        <Text className="text-center" tone="muted" variant="caption">
          {getLessonTitle(lessonId)[locale]}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <StatCard
          icon="speedometer-outline"
          iconColor="primary"
          label={t`Characters per minute`}
          value={charactersPerMinute}
        />
        <StatCard
          icon={isNewBest ? "trophy" : "trophy-outline"}
          iconColor="favorite"
          label={t`Personal best`}
          value={Math.max(charactersPerMinute, previousBestSpeed ?? 0)}
        />
      </View>
      {missedKeys.length === 0 ? (
        <Text
          className="pt-2 text-center"
          tone="success"
          variant="label"
        >{t`You didn't miss a key.`}</Text>
      ) : (
        <>
          <SectionHeading title={t`Keys missed most`} />
          <Card className="gap-2 py-2.5 ps-2.5 pe-3.5">
            {missedKeys.map((missedKey) => (
              <MissedKeyRow key={missedKey.character} {...missedKey} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
