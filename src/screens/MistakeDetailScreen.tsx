import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { FullExplanation } from "@/components/drills/FullExplanation";
import { PromptCard } from "@/components/drills/PromptCard";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { ScriptToggleButton } from "@/components/syriac/ScriptToggleButton";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { getQuestion } from "@/content/course";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { useLocale } from "@/hooks/use-locale";
import type { StackScreenProps } from "@/navigation/routes";
import { announceMessage } from "@/services/announcements";
import { mistakesAtom, setMistakeStatusAtom } from "@/store/drills";

export function MistakeDetailScreen({
  route,
}: StackScreenProps<"MistakeDetail">): ReactNode {
  const { t } = useLingui();
  const { questionId } = route.params;
  const setMistakeStatus = useSetAtom(setMistakeStatusAtom);
  const mistakes = useFocusedAtomValue(mistakesAtom);
  const mistake = mistakes.find((item) => item.questionId === questionId);
  const question = getQuestion(questionId, useLocale());

  if (!(mistake && question)) {
    return <UnavailableScreen title={t`Mistake`} />;
  }
  const isOpen = mistake.status === "open";

  function toggleStatus(): void {
    setMistakeStatus([questionId], isOpen ? "mastered" : "open");
    announceMessage(isOpen ? t`Marked as mastered` : t`Reopened`);
  }

  return (
    <Screen>
      <StackHeader title={t`Mistake`}>
        {isOpen ? null : <Pill label={t`Mastered`} />}
        <ScriptToggleButton />
      </StackHeader>
      <ScrollView contentContainerClassName="gap-2.5 px-4 pt-1 pb-2">
        <PromptCard question={question} />
        <FullExplanation question={question} />
      </ScrollView>
      <View className="border-border border-t px-4 py-3">
        <Button
          icon={isOpen ? "checkmark-done" : "refresh"}
          label={isOpen ? t`Mark mastered` : t`Reopen`}
          onPress={toggleStatus}
          variant={isOpen ? "primary" : "outline"}
        />
      </View>
    </Screen>
  );
}
