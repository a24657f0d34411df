import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { type ReactNode, useMemo, useState } from "react";
import { MistakeFilters } from "@/components/drills/MistakeFilters";
import { MistakeList } from "@/components/drills/MistakeList";
import { ResumeDialog } from "@/components/drills/ResumeDialog";
import { SelectionBar } from "@/components/drills/SelectionBar";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Button } from "@/components/ui/button";
import { DeferredMount } from "@/components/ui/deferred-mount";
import { showSuccessToast } from "@/components/ui/toast";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { useMultiSelect } from "@/hooks/use-multi-select";
import { useSessionLauncher } from "@/hooks/use-session-launcher";
import { filterMistakes, type MistakeFilter } from "@/lib/drills/mistakes";
import { shuffleItems } from "@/lib/random";
import { mistakesAtom, setMistakeStatusAtom } from "@/store/drills";

const INITIAL_FILTER: MistakeFilter = { status: "open", topicId: null };

export function MistakesScreen(): ReactNode {
  const { t } = useLingui();
  const launcher = useSessionLauncher();
  const setMistakeStatus = useSetAtom(setMistakeStatusAtom);
  const mistakes = useFocusedAtomValue(mistakesAtom);
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const { endSelection, selectedIds, selectIds, toggleId } = useMultiSelect();

  const listedMistakes = useMemo(
    () => filterMistakes(mistakes, filter),
    [filter, mistakes]
  );
  const listedIds = listedMistakes.map(({ questionId }) => questionId);
  // An action never reaches a selected mistake that the filter hides.
  const targetIds = listedIds.filter((id) => selectedIds?.has(id));
  const isAllSelected = targetIds.length === listedIds.length;

  function toggleStatus(): void {
    const isOpen = filter.status === "open";
    setMistakeStatus(targetIds, isOpen ? "mastered" : "open");
    endSelection();
    showSuccessToast(isOpen ? t`Marked as mastered` : t`Reopened`);
  }

  return (
    <Screen>
      <StackHeader title={t`Mistakes`}>
        {selectedIds ? (
          <Button label={t`Cancel`} onPress={endSelection} variant="text" />
        ) : null}
        {!selectedIds && listedIds.length > 0 ? (
          <Button
            label={t`Select`}
            onPress={() => selectIds([])}
            variant="text"
          />
        ) : null}
      </StackHeader>
      <MistakeFilters
        filter={filter}
        mistakes={mistakes}
        onChange={setFilter}
      />
      <DeferredMount>
        <MistakeList
          key={`${filter.status}/${filter.topicId}`}
          mistakes={listedMistakes}
          onToggle={toggleId}
          selectedIds={selectedIds}
          status={filter.status}
        />
      </DeferredMount>
      {selectedIds && listedIds.length > 0 ? (
        <SelectionBar
          isAllSelected={isAllSelected}
          onDrill={() =>
            launcher.requestSession(shuffleItems(targetIds, Math.random))
          }
          onToggleAll={() => selectIds(isAllSelected ? [] : listedIds)}
          onToggleStatus={toggleStatus}
          selectedCount={targetIds.length}
          status={filter.status}
        />
      ) : null}
      <ResumeDialog launcher={launcher} />
    </Screen>
  );
}
