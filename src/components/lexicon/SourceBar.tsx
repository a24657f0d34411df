import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { HorizontalScrollView } from "@/components/ui/horizontal-scroll-view";
import { SegmentedControl } from "@/components/ui/segmented-control";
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

  return (
    <HorizontalScrollView className="border-border border-t px-4 py-2">
      <SegmentedControl
        label={t`Look up in`}
        onChange={onSelect}
        segments={sources.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={currentSourceId}
      />
    </HorizontalScrollView>
  );
}
