import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { hasQuestion } from "@/content/course";
import { useTopicTitle } from "@/hooks/use-topic-title";
import { listAvailableIndexes } from "@/lib/drills/sessions";
import type { Session } from "@/lib/schemas/drills";

interface ResumeBannerProps {
  onPress: () => void;
  session: Session;
}

export function ResumeBanner({
  session,
  onPress,
}: ResumeBannerProps): ReactNode {
  const { t } = useLingui();
  const topicTitle = useTopicTitle(session.questionIds);
  const availableIndexes = listAvailableIndexes(
    session.questionIds,
    hasQuestion
  );
  const questionCount = availableIndexes.length;
  const questionNumber =
    availableIndexes.findIndex((index) => session.answers[index] === null) + 1;
  const title = t`Continue where you left off`;
  const subtitle = t`${topicTitle} · question ${questionNumber} of ${questionCount}`;

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      className="flex-row items-center gap-3 rounded-card bg-primary px-3.5 py-3"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text tone="onPrimary" variant="label">
          {title}
        </Text>
        <Text tone="onPrimary" variant="caption">
          {subtitle}
        </Text>
      </View>
      <Icon color="primary-foreground" name="play-circle" size={36} />
    </Touchable>
  );
}
