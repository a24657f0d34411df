import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { showUndoToast } from "@/components/ui/toast";
import { deleteEntryAtom, restoreEntryAtom } from "@/store/lookup-entries";
import { EntryCard } from "./EntryCard";
import { SwipeToDelete } from "./SwipeToDelete";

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

  return (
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
  );
});
