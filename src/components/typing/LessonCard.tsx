import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { Icon } from "@/components/ui/icon";
import { LinkCard } from "@/components/ui/link-card";
import { Tile } from "@/components/ui/tile";
import type { TypingLesson } from "@/content/typing/lessons";
import { useLocale } from "@/hooks/use-locale";
import type { LessonRecord } from "@/lib/schemas/typing";

interface LessonCardProps {
  lesson: TypingLesson;
  lessonNumber: number;
  onPress: () => void;
  record: LessonRecord | undefined;
}

export function LessonCard({
  lesson,
  lessonNumber,
  record,
  onPress,
}: LessonCardProps): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const tone = record ? "success" : "primary";

  function getSubtitle(): string {
    if (!record) {
      return t`Lesson ${lessonNumber}`;
    }
    const { bestAccuracy, bestCharactersPerMinute } = record;
    return t`${bestAccuracy}% accurate · ${bestCharactersPerMinute} per minute`;
  }

  return (
    <LinkCard
      onPress={onPress}
      subtitle={getSubtitle()}
      tile={
        <Tile tone={tone}>
          <SyriacText
            align="center"
            allowFontScaling={false}
            className="w-16"
            fontSize={24}
            tone={tone}
          >
            {lesson.sample}
          </SyriacText>
          {record ? (
            <View className="absolute -end-1.5 -bottom-1.5 rounded-full bg-card">
              <Icon color="success" name="checkmark-circle" size={18} />
            </View>
          ) : null}
        </Tile>
      }
      title={lesson.title[locale]}
    />
  );
}
