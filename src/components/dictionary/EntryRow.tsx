import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { DeferredMount } from "@/components/ui/deferred-mount";
import { showUndoToast } from "@/components/ui/toast";
import { deleteEntryAtom, restoreEntryAtom } from "@/store/lookup-entries";
import { EntryCard } from "./EntryCard";
import { SwipeToDelete } from "./SwipeToDelete";

/** An empty card with the size of a row. */
function RowPlaceholder(): ReactNode {
  return <Card className="mx-4 mb-2.5 h-[66px]" />;
}

interface EntryRowProps {
  entryId: string;
  isInFavoritesList: boolean;
}

export const EntryRow = memo(function EntryRow({
  entryId,
  isInFavoritesList,
}: EntryRowProps): ReactNode {
  const { t } = useLingui();
  const deleteEntry = useSetAtom(deleteEntryAtom);
  const restoreEntry = useSetAtom(restoreEntryAtom);

  function deleteWithUndo(): void {
    const deletedEntry = deleteEntry(entryId);
    if (deletedEntry) {
      showUndoToast(t`Word deleted`, () => restoreEntry(deletedEntry));
    }
  }

  // FlashList mounts all of its rows in one task, and each row analyzes its word.
  return (
    <DeferredMount fallback={<RowPlaceholder />}>
      <SwipeToDelete itemId={entryId} onDelete={deleteWithUndo}>
        {(isSwiping) => (
          <EntryCard
            entryId={entryId}
            isInFavoritesList={isInFavoritesList}
            isSwiping={isSwiping}
            onDelete={deleteWithUndo}
          />
        )}
      </SwipeToDelete>
    </DeferredMount>
  );
});
