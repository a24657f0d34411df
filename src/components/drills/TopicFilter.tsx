import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";
import { DirectionScope } from "@/components/ui/direction-scope";
import { Pill } from "@/components/ui/pill";
import { Touchable } from "@/components/ui/touchable";
import { useTextDirection } from "@/hooks/use-text-direction";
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
  const direction = useTextDirection();
  const scrollViewRef = useRef<ScrollView>(null);
  const chips = [{ id: null, title: t`All topics` }, ...topics];

  function scrollToFirstChip(): void {
    if (direction === "rtl") {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  // A horizontal scroll view follows I18nManager, not the layout direction, so only its content is mirrored.
  return (
    <DirectionScope direction="ltr">
      <ScrollView
        contentContainerClassName="grow"
        horizontal
        onContentSizeChange={scrollToFirstChip}
        ref={scrollViewRef}
        showsHorizontalScrollIndicator={false}
      >
        <DirectionScope
          aria-label={t`Topic`}
          className="grow flex-row gap-1.5 px-4"
          direction={direction}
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
        </DirectionScope>
      </ScrollView>
    </DirectionScope>
  );
}
