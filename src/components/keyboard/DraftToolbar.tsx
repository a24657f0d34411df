import { useLingui } from "@lingui/react/macro";
import { setStringAsync } from "expo-clipboard";
import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import {
  showErrorToast,
  showSuccessToast,
  showUndoToast,
} from "@/components/ui/toast";
import { draftTextAtom, isDraftEmptyAtom, undoClearAtom } from "@/store/draft";

const MIN_WIDTH_FOR_ICONS = 360;

export function DraftToolbar({
  onLookUp,
}: {
  onLookUp: () => void;
}): ReactNode {
  const { t } = useLingui();
  // The text is read on a press, so that typing does not re-render the toolbar.
  const store = useStore();
  const isDraftEmpty = useAtomValue(isDraftEmptyAtom);
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  function clearDraft(): void {
    const clearedText = store.get(draftTextAtom);
    store.set(draftTextAtom, "");
    showUndoToast(t`Text cleared`, () => store.set(undoClearAtom, clearedText));
  }

  async function copyDraft(): Promise<void> {
    const isCopied = await setStringAsync(store.get(draftTextAtom)).catch(
      () => false
    );
    if (isCopied) {
      showSuccessToast(t`Copied`);
    } else {
      showErrorToast(t`Couldn't copy the text. Try again.`);
    }
  }

  return (
    <View className="flex-row gap-2">
      <Button
        className="shrink gap-1.5 px-3.5"
        disabled={isDraftEmpty}
        icon={hasRoomForIcons ? "trash-outline" : undefined}
        label={t`Clear`}
        onPress={clearDraft}
        variant="outline"
      />
      <Button
        className="shrink gap-1.5 px-3.5"
        disabled={isDraftEmpty}
        icon={hasRoomForIcons ? "copy-outline" : undefined}
        label={t`Copy`}
        onPress={copyDraft}
        variant="outline"
      />
      <Button
        className="shrink grow gap-1.5 px-2"
        icon="search"
        label={t`Look up`}
        onPress={onLookUp}
      />
    </View>
  );
}
