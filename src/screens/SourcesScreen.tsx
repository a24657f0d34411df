import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { SourceCard } from "@/components/sources/SourceCard";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import { canAddSource, MAX_SOURCE_COUNT } from "@/lib/lookup/sources";
import type { LookupSource } from "@/lib/schemas/lookup-source";
import type { StackScreenProps } from "@/navigation/routes";
import { deleteSourceAtom, sourcesAtom } from "@/store/sources";

export function SourcesScreen({
  navigation,
}: StackScreenProps<"Sources">): ReactNode {
  const { t } = useLingui();
  const sources = useAtomValue(sourcesAtom);
  const deleteSource = useSetAtom(deleteSourceAtom);
  // `sourceToDelete` outlives `isDialogOpen`, so that the title stays while the dialog fades.
  const [sourceToDelete, setSourceToDelete] = useState<LookupSource>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const sourceName = sourceToDelete?.name ?? "";

  function openNewSourceForm(): void {
    if (canAddSource(sources)) {
      navigation.navigate("SourceForm");
    } else {
      showErrorToast(
        t`You can keep up to ${MAX_SOURCE_COUNT} sources. Delete one to add another.`
      );
    }
  }

  function openDeleteDialog(source: LookupSource): void {
    setSourceToDelete(source);
    setIsDialogOpen(true);
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function confirmDeletion(): void {
    closeDialog();
    if (sourceToDelete) {
      deleteSource(sourceToDelete.id);
    }
  }

  return (
    <Screen>
      <StackHeader title={t`Sources`} />
      <FlashList
        contentContainerStyle={{ paddingHorizontal: 16 }}
        data={sources}
        keyExtractor={(source) => source.id}
        ListHeaderComponent={
          <Text className="pb-3" tone="muted" variant="caption">
            {t`Tap a source to make it the default. Built-in sources can be hidden but not deleted.`}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <SourceCard
            index={index}
            onDelete={() => openDeleteDialog(item)}
            onEdit={() =>
              navigation.navigate("SourceForm", { sourceId: item.id })
            }
            source={item}
          />
        )}
      />
      <Button
        className="mx-4 my-3"
        icon="add"
        label={t`Add source`}
        onPress={openNewSourceForm}
      />
      <Dialog
        isOpen={isDialogOpen}
        message={t`Words you looked up there stay in History and Favorites, and will open in the default source.`}
        onClose={closeDialog}
        title={t`Delete ${sourceName}?`}
      >
        <Button
          label={t`Delete`}
          onPress={confirmDeletion}
          variant="destructive"
        />
        <Button label={t`Cancel`} onPress={closeDialog} variant="outline" />
      </Dialog>
    </Screen>
  );
}
