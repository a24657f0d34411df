import { useLingui } from "@lingui/react/macro";
import { useStore } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { ResumeDialog } from "@/components/drills/ResumeDialog";
import { DeckControls } from "@/components/grammar/DeckControls";
import { DeckPager } from "@/components/grammar/DeckPager";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { ScriptToggleButton } from "@/components/syriac/ScriptToggleButton";
import { PositionCounter } from "@/components/ui/position-counter";
import { getGrammarTopic } from "@/content/course";
import { useLocale } from "@/hooks/use-locale";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import type { GrammarTopic } from "@/lib/course/types";
import { clampCardIndex, findLastCardIndex } from "@/lib/grammar/deck";
import { stripMarkup } from "@/lib/syriac/text-runs";
import type { StackScreenProps } from "@/navigation/routes";
import { announceMessage } from "@/services/announcements";
import { grammarProgressAtom, recordCardReadAtom } from "@/store/grammar";

interface DeckProps {
  requestedCardIndex: number | undefined;
  topic: GrammarTopic;
}

function Deck({ topic, requestedCardIndex }: DeckProps): ReactNode {
  const { t } = useLingui();
  const store = useStore();
  const launcher = useSessionLauncher();
  const cardCount = topic.cards.length;
  const [cardIndex, setCardIndex] = useState(() => {
    const lastCardIndex = findLastCardIndex(
      store.get(grammarProgressAtom),
      topic.id
    );
    return clampCardIndex(requestedCardIndex ?? lastCardIndex ?? 0, cardCount);
  });

  useEffect(() => {
    store.set(recordCardReadAtom, {
      topicId: topic.id,
      lastCardIndex: cardIndex,
    });
  }, [cardIndex, store, topic.id]);

  function showCard(nextIndex: number): void {
    const cardNumber = nextIndex + 1;
    const cardTitle = stripMarkup(topic.cards[nextIndex]?.title ?? "");
    setCardIndex(nextIndex);
    announceMessage(t`Card ${cardNumber} of ${cardCount}: ${cardTitle}`);
  }

  return (
    <Screen>
      <StackHeader title={topic.title}>
        <PositionCounter position={cardIndex + 1} totalCount={cardCount} />
        <ScriptToggleButton />
      </StackHeader>
      <DeckPager
        cardIndex={cardIndex}
        cards={topic.cards}
        onCardIndexChange={showCard}
      />
      <DeckControls
        cardCount={cardCount}
        cardIndex={cardIndex}
        onCardIndexChange={showCard}
        onDrill={() => launcher.requestTopicSession(topic.id)}
      />
      <ResumeDialog launcher={launcher} />
    </Screen>
  );
}

export function DeckScreen({ route }: StackScreenProps<"Deck">): ReactNode {
  const { t } = useLingui();
  const { topicId, cardIndex } = route.params;
  const topic = getGrammarTopic(topicId, useLocale());

  if (!topic) {
    return <UnavailableScreen title={t`Grammar`} />;
  }
  return <Deck key={topicId} requestedCardIndex={cardIndex} topic={topic} />;
}
