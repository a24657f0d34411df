import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { HorizontalScrollView } from "@/components/ui/horizontal-scroll-view";
import { Pill } from "@/components/ui/pill";
import { Touchable } from "@/components/ui/touchable";
import type { DrillTopic } from "@/lib/course/types";

interface TopicFilterProps {
  onChange: (topicId: string | null) => void;
  /** Null selects every topic. */
  topicId: string | null;
  topics: DrillTopic[];
}

export function TopicFilter({
  topics,
  topicId,
  onChange,
}: TopicFilterProps): ReactNode {
  const { t } = useLingui();
  const chips = [{ id: null, title: t`All topics` }, ...topics];

  return (
    <HorizontalScrollView
      aria-label={t`Topic`}
      className="flex-row gap-1.5 px-4"
      role="radiogroup"
    >
      {chips.map(({ id, title }) => (
        <Touchable
          aria-checked={id === topicId}
          aria-label={title}
          className="min-h-11 justify-center"
          key={title}
          onPress={() => onChange(id)}
          role="radio"
        >
          <Pill
            className={
              id === topicId
                ? "border border-primary px-3 py-1.5"
                : "border border-muted bg-muted px-3 py-1.5"
            }
            label={title}
            tone={id === topicId ? "primary" : "muted"}
          />
        </Touchable>
      ))}
    </HorizontalScrollView>
  );
}
