import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";
import { DirectionScope } from "@/components/ui/direction-scope";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useTextDirection } from "@/hooks/use-text-direction";
import { visibleSourcesAtom } from "@/store/sources";

interface SourceBarProps {
  currentSourceId: string;
  onSelect: (sourceId: string) => void;
}

/** Every visible source, one tap away. */
export function SourceBar({
  currentSourceId,
  onSelect,
}: SourceBarProps): ReactNode {
  const { t } = useLingui();
  const sources = useAtomValue(visibleSourcesAtom);
  const direction = useTextDirection();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToFirstSource(): void {
    if (direction === "rtl") {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  // A horizontal scroll view follows the direction that the app started with.
  return (
    <DirectionScope className="border-border border-t" direction="ltr">
      <ScrollView
        alwaysBounceHorizontal={false}
        contentContainerClassName="grow px-4 py-2"
        horizontal
        onContentSizeChange={scrollToFirstSource}
        ref={scrollViewRef}
        showsHorizontalScrollIndicator={false}
      >
        <DirectionScope className="grow" direction={direction}>
          <SegmentedControl
            label={t`Look up in`}
            onChange={onSelect}
            segments={sources.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={currentSourceId}
          />
        </DirectionScope>
      </ScrollView>
    </DirectionScope>
  );
}
