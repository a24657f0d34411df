import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { LessonSummary } from "@/components/typing/LessonSummary";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { findNextLessonId } from "@/content/typing/lessons";
import type { StackScreenProps } from "@/navigation/routes";

export function TypingResultScreen({
  navigation,
  route,
}: StackScreenProps<"TypingResult">): ReactNode {
  const { t } = useLingui();
  const nextLessonId = findNextLessonId(route.params.lessonId);

  function startLesson(lessonId: string): void {
    navigation.replace("TypingLesson", { lessonId });
  }

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center gap-2.5 p-4">
        <LessonSummary {...route.params} />
      </ScrollView>
      <DoubleTapGuard className="gap-2 px-4 py-3">
        <View className="flex-row gap-2">
          <Button
            className="flex-1 px-2"
            label={t`Try again`}
            onPress={() => startLesson(route.params.lessonId)}
            variant="outline"
          />
          <Button
            className="flex-1 px-2"
            label={t`Done`}
            onPress={navigation.goBack}
            variant={nextLessonId ? "outline" : "primary"}
          />
        </View>
        {nextLessonId ? (
          <Button
            label={t`Next lesson`}
            onPress={() => startLesson(nextLessonId)}
          />
        ) : null}
      </DoubleTapGuard>
    </Screen>
  );
}
