import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { ScoreSummary } from "@/components/drills/ScoreSummary";
import { WrongAnswerRow } from "@/components/drills/WrongAnswerRow";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { getCorrectIndex } from "@/content/course";
import { useSession } from "@/hooks/use-session";
import { useTopicTitle } from "@/hooks/use-topic-title";
import { scoreSession } from "@/lib/drills/results";
import type { StackScreenProps } from "@/navigation/routes";

export function SessionResultScreen({
  navigation,
  route,
}: StackScreenProps<"SessionResult">): ReactNode {
  const { t } = useLingui();
  const session = useSession(route.params.sessionId);
  const topicTitle = useTopicTitle(session?.questionIds ?? []);

  if (!session) {
    return <UnavailableScreen title={t`Drills`} />;
  }
  const score = scoreSession(session, getCorrectIndex);
  const summary = <ScoreSummary score={score} topicTitle={topicTitle} />;

  return (
    <Screen>
      <DoubleTapGuard className="flex-1">
        {score.wrongAnswers.length === 0 ? (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="grow justify-center"
          >
            {summary}
          </ScrollView>
        ) : (
          <FlashList
            data={score.wrongAnswers}
            ListHeaderComponent={summary}
            renderItem={({ item }) => <WrongAnswerRow {...item} />}
          />
        )}
        <View className="gap-2 px-4 py-3">
          <Button
            label={t`Review mistakes`}
            onPress={() => navigation.popTo("Mistakes")}
            variant="outline"
          />
          <Button label={t`Done`} onPress={navigation.goBack} />
        </View>
      </DoubleTapGuard>
    </Screen>
  );
}
