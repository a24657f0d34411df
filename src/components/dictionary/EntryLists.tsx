import { useLingui } from "@lingui/react/macro";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import {
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
} from "react";
import { ScrollView, View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { favoriteIdsAtom, historyIdsAtom } from "@/store/lookup-entries";
import { EntryRow } from "./EntryRow";

type ListName = "history" | "favorites";

interface EntryListsProps {
  /** True while the keyboard leaves no room for the icon of an empty state. */
  isCompact: boolean;
  /** Called when the user chooses a list or starts to scroll it. */
  onInteraction: () => void;
}

/** The History and Favorites sub-tabs. */
export const EntryLists = memo(function EntryLists({
  isCompact,
  onInteraction,
}: EntryListsProps): ReactNode {
  const { t } = useLingui();
  const listRef = useRef<FlashListRef<string>>(null);
  const [listName, setListName] = useState<ListName>("history");
  // The list follows a tap or a lookup in a deferred render: it lays out thousands of rows.
  const displayedListName = useDeferredValue(listName);
  const isFavorites = displayedListName === "favorites";
  const entryIds = useDeferredValue(
    useAtomValue(isFavorites ? favoriteIdsAtom : historyIdsAtom)
  );
  const renderRow = useCallback(
    ({ item }: { item: string }) => (
      <EntryRow entryId={item} isInFavoritesList={isFavorites} />
    ),
    [isFavorites]
  );
  const emptyMessage = isFavorites
    ? t`Star a word to keep it here.`
    : t`No lookups yet — type a word above.`;

  useScrollToTop(listRef);

  function selectList(selectedName: ListName): void {
    setListName(selectedName);
    onInteraction();
  }

  return (
    <>
      <View className="px-4 py-2.5">
        <SegmentedControl
          label={t`Saved words`}
          onChange={selectList}
          segments={[
            { value: "history", label: t`History` },
            { value: "favorites", label: t`Favorites` },
          ]}
          value={listName}
        />
      </View>
      {entryIds.length === 0 ? (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="always"
        >
          {isCompact ? (
            <Text className="p-4 text-center" tone="muted">
              {emptyMessage}
            </Text>
          ) : (
            <EmptyState
              icon={isFavorites ? "star-outline" : "time-outline"}
              message={emptyMessage}
            />
          )}
        </ScrollView>
      ) : (
        <FlashList
          data={entryIds}
          key={displayedListName}
          keyboardShouldPersistTaps="always"
          keyExtractor={(entryId) => entryId}
          // A new entry at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          onScrollBeginDrag={onInteraction}
          ref={listRef}
          renderItem={renderRow}
        />
      )}
    </>
  );
});
