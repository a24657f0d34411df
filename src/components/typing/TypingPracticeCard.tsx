import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { LinkCard } from "@/components/ui/link-card";
import { IconTile } from "@/components/ui/tile";
import { TYPING_LESSONS } from "@/content/typing/lessons";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { typingSummaryAtom } from "@/store/typing";

export function TypingPracticeCard(): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { accuracy, completedCount, nextLessonIndex } =
    useFocusedAtomValue(typingSummaryAtom);

  function getSubtitle(): string {
    const lessonCount = TYPING_LESSONS.length;
    if (completedCount === 0) {
      return t`Learn where every letter is`;
    }
    if (completedCount === lessonCount) {
      return t`All lessons done · ${accuracy}% accurate`;
    }
    const lessonNumber = nextLessonIndex + 1;
    return t`Lesson ${lessonNumber} of ${lessonCount} · ${accuracy}% accurate`;
  }

  return (
    <LinkCard
      onPress={() => navigation.navigate("TypingLessons")}
      subtitle={getSubtitle()}
      tile={<IconTile icon="speedometer-outline" tone="success" />}
      title={t`Typing practice`}
    />
  );
}
