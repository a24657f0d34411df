import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { DeferredMount } from "@/components/ui/deferred-mount";
import { LinkCard } from "@/components/ui/link-card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tile";
import { getDrillTopics } from "@/content/course";
import { useLocale } from "@/hooks/use-locale";
import { useScriptStyle } from "@/hooks/use-script-style";
import type { DrillTopic } from "@/lib/course/types";
import { estimateSyriacWidth } from "@/lib/syriac/text-width";

/** The most cards that a phone shows without scrolling. */
const INITIAL_CARD_COUNT = 7;
const EMBLEM_WIDTH = 40;
const MAX_EMBLEM_FONT_SIZE = 24;

function EmblemTile({ emblem }: { emblem: string }): ReactNode {
  const widthInEm = estimateSyriacWidth(emblem, useScriptStyle());

  return (
    <Tile>
      <SyriacText
        align="center"
        allowFontScaling={false}
        className="w-20 max-w-20"
        fontSize={Math.min(MAX_EMBLEM_FONT_SIZE, EMBLEM_WIDTH / widthInEm)}
        tone="primary"
      >
        {emblem}
      </SyriacText>
    </Tile>
  );
}

export interface TopicStatus {
  completedCount: number;
  /** Shown beside the progress bar. */
  progressLabel?: string;
  subtitle: string;
  totalCount: number;
}

interface TopicListProps {
  getTopicStatus: (topic: DrillTopic) => TopicStatus;
  onTopicPress: (topicId: string) => void;
}

function TopicCard({
  topic,
  getTopicStatus,
  onTopicPress,
}: TopicListProps & { topic: DrillTopic }): ReactNode {
  const { completedCount, progressLabel, subtitle, totalCount } =
    getTopicStatus(topic);

  return (
    <LinkCard
      onPress={() => onTopicPress(topic.id)}
      subtitle={subtitle}
      tile={<EmblemTile emblem={topic.emblem} />}
      title={topic.title}
      valueText={progressLabel}
    >
      <View aria-hidden className="flex-row items-center gap-2.5 pt-2">
        <ProgressBar
          className="flex-1"
          label={subtitle}
          max={totalCount}
          value={completedCount}
        />
        {progressLabel ? (
          <Text className="text-xs" tone="muted">
            {progressLabel}
          </Text>
        ) : null}
      </View>
    </LinkCard>
  );
}

/** The course's topics in teaching order, under their group headings. */
export function TopicList(props: TopicListProps): ReactNode {
  const topics = getDrillTopics(useLocale());

  const cards = topics.map((topic, index) => {
    const isFirstInGroup = topic.groupTitle !== topics[index - 1]?.groupTitle;
    return (
      <Fragment key={topic.id}>
        {isFirstInGroup ? <SectionHeading title={topic.groupTitle} /> : null}
        <TopicCard topic={topic} {...props} />
      </Fragment>
    );
  });

  return (
    <>
      {cards.slice(0, INITIAL_CARD_COUNT)}
      <DeferredMount>{cards.slice(INITIAL_CARD_COUNT)}</DeferredMount>
    </>
  );
}
