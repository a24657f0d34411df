import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { TopicList, type TopicStatus } from "@/components/grammar/TopicList";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import type { DrillTopic } from "@/lib/course/types";
import { clampCardIndex, findLastCardIndex } from "@/lib/grammar/deck";
import { grammarProgressAtom } from "@/store/grammar";

export function GrammarScreen(): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const progressRecords = useFocusedAtomValue(grammarProgressAtom);

  function getTopicStatus({ id, cardCount, summary }: DrillTopic): TopicStatus {
    const lastCardIndex = findLastCardIndex(progressRecords, id);
    if (lastCardIndex === undefined) {
      return {
        completedCount: 0,
        progressLabel: t`${plural(cardCount, { one: "# card", other: "# cards" })}`,
        subtitle: summary,
        totalCount: cardCount,
      };
    }
    const cardNumber = clampCardIndex(lastCardIndex, cardCount) + 1;
    return {
      completedCount: cardNumber,
      progressLabel: t`Card ${cardNumber} of ${cardCount}`,
      subtitle: summary,
      totalCount: cardCount,
    };
  }

  return (
    <Screen>
      <TabHeader title={t`Grammar`} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4">
        <TopicList
          getTopicStatus={getTopicStatus}
          onTopicPress={(topicId) => navigation.navigate("Deck", { topicId })}
        />
      </ScrollView>
    </Screen>
  );
}
