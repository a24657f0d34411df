import { useFocusEffect, usePreventRemove } from "@react-navigation/native";
import { useCallback, useState } from "react";

interface MultiSelect {
  endSelection(): void;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `ids` selected. */
  selectIds(ids: string[]): void;
  toggleId(id: string): void;
}

/** Selection mode of a list. It ends when the screen is covered, and before any back action leaves it. */
export function useMultiSelect(): MultiSelect {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);

  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) {
        nextIds.delete(id);
      } else {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  usePreventRemove(selectedIds !== null, endSelection);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  return {
    endSelection,
    selectedIds,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    toggleId,
  };
}
