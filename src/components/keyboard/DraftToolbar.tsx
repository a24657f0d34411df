import { useLingui } from "@lingui/react/macro";
import { setStringAsync } from "expo-clipboard";
import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import {
  showErrorToast,
  showSuccessToast,
  showUndoToast,
} from "@/components/ui/toast";
import { draftTextAtom, isDraftEmptyAtom, undoClearAtom } from "@/store/draft";

export function DraftToolbar({
  onLookUp,
}: {
  onLookUp: () => void;
}): ReactNode {
  const { t } = useLingui();
  // The text is read on a press, so that typing does not re-render the toolbar.
  const store = useStore();
  const isDraftEmpty = useAtomValue(isDraftEmptyAtom);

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
        className="shrink gap-1.5 px-2.5 min-[360px]:px-3.5"
        disabled={isDraftEmpty}
        icon="trash-outline"
        label={t`Clear`}
        onPress={clearDraft}
        variant="outline"
      />
      <Button
        className="shrink gap-1.5 px-2.5 min-[360px]:px-3.5"
        disabled={isDraftEmpty}
        icon="copy-outline"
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
