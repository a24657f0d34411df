import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { ResumeBanner } from "@/components/drills/ResumeBanner";
import { ResumeDialog } from "@/components/drills/ResumeDialog";
import { TopicList, type TopicStatus } from "@/components/grammar/TopicList";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { TypingPracticeCard } from "@/components/typing/TypingPracticeCard";
import { LinkCard } from "@/components/ui/link-card";
import { IconTile } from "@/components/ui/tile";
import { getQuestionIds } from "@/content/course";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import type { DrillTopic } from "@/lib/course/types";
import { countTopicProgress } from "@/lib/drills/progress";
import {
  drillProgressAtom,
  openMistakeCountAtom,
  resumableSessionAtom,
} from "@/store/drills";

export function DrillsScreen(): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const launcher = useSessionLauncher();
  const drillProgress = useFocusedAtomValue(drillProgressAtom);
  const openCount = useFocusedAtomValue(openMistakeCountAtom);
  const resumableSession = useFocusedAtomValue(resumableSessionAtom);

  function getTopicStatus(topic: DrillTopic): TopicStatus {
    const questionIds = getQuestionIds(topic.id);
    const questionCount = questionIds.length;
    const { answeredCount, masteredCount } = countTopicProgress(
      drillProgress,
      questionIds
    );
    return {
      completedCount: answeredCount,
      subtitle: t`${answeredCount} of ${questionCount} answered · ${masteredCount}\u00A0mastered`,
      totalCount: questionCount,
    };
  }

  return (
    <Screen>
      <TabHeader title={t`Drills`} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pt-1 pb-4">
        {resumableSession ? (
          <ResumeBanner
            onPress={launcher.resumeSession}
            session={resumableSession}
          />
        ) : null}
        <LinkCard
          onPress={() => navigation.navigate("Mistakes")}
          subtitle={
            openCount === 0
              ? t`Questions you miss collect here`
              : t`Read why, then drill them again`
          }
          tile={<IconTile icon="refresh" tone="destructive" />}
          title={t`Mistakes (${openCount})`}
        />
        <TypingPracticeCard />
        <TopicList
          getTopicStatus={getTopicStatus}
          onTopicPress={launcher.requestTopicSession}
        />
      </ScrollView>
      <ResumeDialog launcher={launcher} />
    </Screen>
  );
}
