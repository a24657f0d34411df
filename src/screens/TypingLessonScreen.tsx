import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { LessonView } from "@/components/typing/LessonView";
import { getLessonTitle } from "@/content/typing/lessons";
import { useLocale } from "@/hooks/use-locale";
import type { TypingRun } from "@/lib/typing/run";
import type { StackScreenProps } from "@/navigation/routes";
import { finishLessonAtom, selectTypingTargetsAtom } from "@/store/typing";

export function TypingLessonScreen({
  navigation,
  route,
}: StackScreenProps<"TypingLesson">): ReactNode {
  const { lessonId } = route.params;
  const title = getLessonTitle(lessonId)[useLocale()];
  const selectTargets = useSetAtom(selectTypingTargetsAtom);
  const finishLesson = useSetAtom(finishLessonAtom);
  const [targets] = useState(() => selectTargets(lessonId));

  function showResult(run: TypingRun): void {
    navigation.replace("TypingResult", finishLesson(lessonId, run));
  }

  if (targets.length === 0) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <Screen>
      <LessonView onFinish={showResult} targets={targets} title={title} />
    </Screen>
  );
}
