import { useLingui } from "@lingui/react/macro";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { LayoutSwitch } from "@/components/keyboard/LayoutSwitch";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { LessonCard } from "@/components/typing/LessonCard";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DeferredMount } from "@/components/ui/deferred-mount";
import { LinkCard } from "@/components/ui/link-card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { IconTile } from "@/components/ui/tile";
import { getCharacterName } from "@/content/layouts/character-names";
import {
  TYPING_LESSONS,
  WEAK_KEYS_LESSON_ID,
  WEAK_KEYS_TITLE,
} from "@/content/typing/lessons";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { useLocale } from "@/hooks/use-locale";
import { findLessonRecord } from "@/lib/typing/progress";
import type { StackScreenProps } from "@/navigation/routes";
import { activeLayoutIdAtom } from "@/store/draft";
import {
  typingRecordsAtom,
  typingSummaryAtom,
  weakCharactersAtom,
} from "@/store/typing";

export function TypingLessonsScreen({
  navigation,
}: StackScreenProps<"TypingLessons">): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const [layoutId, setLayoutId] = useAtom(activeLayoutIdAtom);
  const records = useFocusedAtomValue(typingRecordsAtom);
  const weakCharacters = useFocusedAtomValue(weakCharactersAtom);
  const { completedCount, nextLessonIndex } =
    useFocusedAtomValue(typingSummaryAtom);
  const lessonCount = TYPING_LESSONS.length;
  const nextLesson = TYPING_LESSONS[nextLessonIndex];
  const lessonNumber = nextLessonIndex + 1;

  function openLesson(lessonId: string): void {
    navigation.navigate("TypingLesson", { lessonId });
  }

  return (
    <Screen>
      <StackHeader title={t`Typing practice`} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4">
        <Card className="gap-2.5 p-3.5" variant="muted">
          <Text variant="label">{t`${completedCount} of ${lessonCount} lessons done`}</Text>
          <ProgressBar
            label={t`Progress`}
            max={lessonCount}
            value={completedCount}
          />
        </Card>
        {weakCharacters.length > 0 ? (
          <LinkCard
            onPress={() => openLesson(WEAK_KEYS_LESSON_ID)}
            subtitle={weakCharacters
              .map((character) => getCharacterName(character)[locale])
              .join(" · ")}
            tile={<IconTile icon="locate-outline" tone="destructive" />}
            title={WEAK_KEYS_TITLE[locale]}
          />
        ) : null}
        <SectionHeading title={t`Keyboard layout`} />
        <LayoutSwitch onChange={setLayoutId} value={layoutId} />
        <SectionHeading title={t`Lessons`} />
        <DeferredMount>
          {TYPING_LESSONS.map((lesson, lessonIndex) => (
            <LessonCard
              key={lesson.id}
              lesson={lesson}
              lessonNumber={lessonIndex + 1}
              onPress={() => openLesson(lesson.id)}
              record={findLessonRecord(records, lesson.id)}
            />
          ))}
        </DeferredMount>
      </ScrollView>
      {nextLesson ? (
        <View className="border-border border-t px-4 py-3">
          <Button
            icon="play"
            label={t`Start lesson ${lessonNumber}`}
            onPress={() => openLesson(nextLesson.id)}
          />
        </View>
      ) : null}
    </Screen>
  );
}
