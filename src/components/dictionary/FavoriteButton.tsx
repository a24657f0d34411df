import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { showErrorToast, showUndoToast } from "@/components/ui/toast";
import { MAX_FAVORITE_COUNT } from "@/lib/lookup/history";
import type { LookupEntry } from "@/lib/schemas/lookup-entry";
import { setFavoriteAtom } from "@/store/lookup-entries";

interface FavoriteButtonProps {
  entry: LookupEntry;
  /** In Favorites, removing the star removes the row, so Undo is offered. */
  isInFavoritesList?: boolean;
}

export function FavoriteButton({
  entry: { id, word, favorite },
  isInFavoritesList = false,
}: FavoriteButtonProps): ReactNode {
  const { t } = useLingui();
  const setFavorite = useSetAtom(setFavoriteAtom);

  function addFavorite(): void {
    if (!setFavorite(id, true)) {
      showErrorToast(
        t`You can keep up to ${MAX_FAVORITE_COUNT} favorites. Remove one to add another.`
      );
    }
  }

  function removeFavorite(): void {
    setFavorite(id, false);
    if (isInFavoritesList) {
      showUndoToast(t`Removed from Favorites`, addFavorite);
    }
  }

  return (
    <IconButton
      color={favorite ? "favorite" : "muted-foreground"}
      icon={favorite ? "star" : "star-outline"}
      label={
        favorite
          ? t`Remove ${word} from Favorites`
          : t`Add ${word} to Favorites`
      }
      onPress={favorite ? removeFavorite : addFavorite}
    />
  );
}
