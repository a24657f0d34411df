import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import type { Mistake, MistakeStatus } from "@/lib/schemas/drills";
import { MistakeRow } from "./MistakeRow";

// FlashList would otherwise hold its scroll position and hide a row that moves to the top.
const NO_SCROLL_ANCHORING = { disabled: true };

function NoMistakes({ status }: { status: MistakeStatus }): ReactNode {
  const { t } = useLingui();

  if (status === "open") {
    return (
      <EmptyState
        icon="checkmark-done"
        message={t`No mistakes — nice work.`}
        tone="success"
      >
        <Text className="-mt-2 text-center" tone="muted">
          {t`Drill a topic, and any question you miss will wait here.`}
        </Text>
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="ribbon-outline" message={t`Nothing mastered yet.`}>
      <Text className="-mt-2 text-center" tone="muted">
        {t`Once you are sure of an open mistake, mark it mastered.`}
      </Text>
    </EmptyState>
  );
}

interface MistakeListProps {
  mistakes: Mistake[];
  onToggle: (questionId: string) => void;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  status: MistakeStatus;
}

export function MistakeList({
  mistakes,
  selectedIds,
  status,
  onToggle,
}: MistakeListProps): ReactNode {
  if (mistakes.length === 0) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <NoMistakes status={status} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={mistakes}
      keyExtractor={({ questionId }) => questionId}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      renderItem={({ item }) => (
        <MistakeRow
          isSelected={selectedIds?.has(item.questionId) ?? false}
          isSelecting={selectedIds !== null}
          mistake={item}
          onToggle={onToggle}
        />
      )}
    />
  );
}
