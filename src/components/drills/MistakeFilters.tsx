import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { getDrillTopics } from "@/content/course";
import { useLocale } from "@/hooks/use-locale";
import { filterMistakes, type MistakeFilter } from "@/lib/drills/mistakes";
import type { Mistake } from "@/lib/schemas/drills";
import { TopicFilter } from "./TopicFilter";

interface MistakeFiltersProps {
  filter: MistakeFilter;
  /** Every mistake, before `filter` is applied. */
  mistakes: Mistake[];
  onChange: (filter: MistakeFilter) => void;
}

export const MistakeFilters = memo(function MistakeFilters({
  filter,
  mistakes,
  onChange,
}: MistakeFiltersProps): ReactNode {
  const { t } = useLingui();
  const topicIds = new Set(mistakes.map(({ topicId }) => topicId));
  const topics = getDrillTopics(useLocale()).filter(({ id }) =>
    topicIds.has(id)
  );
  const openCount = filterMistakes(mistakes, {
    ...filter,
    status: "open",
  }).length;
  const masteredCount = filterMistakes(mistakes, {
    ...filter,
    status: "mastered",
  }).length;

  return (
    <View className="gap-1 py-1">
      <View className="px-4">
        <SegmentedControl
          label={t`Status`}
          onChange={(status) => onChange({ ...filter, status })}
          segments={[
            { value: "open", label: t`Open (${openCount})` },
            { value: "mastered", label: t`Mastered (${masteredCount})` },
          ]}
          value={filter.status}
        />
      </View>
      {topics.length > 0 ? (
        <TopicFilter
          onChange={(topicId) => onChange({ ...filter, topicId })}
          topicId={filter.topicId}
          topics={topics}
        />
      ) : null}
    </View>
  );
});
