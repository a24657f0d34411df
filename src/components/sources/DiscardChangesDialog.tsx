import { useLingui } from "@lingui/react/macro";
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";

/** While `hasChanges`, asks before the screen is left by any route. */
export function DiscardChangesDialog({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function closeDialog(): void {
    setPendingAction(null);
  }

  function discardChanges(): void {
    closeDialog();
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <Dialog
      isOpen={pendingAction !== null}
      message={t`Your changes to this source haven't been saved.`}
      onClose={closeDialog}
      title={t`Discard changes?`}
    >
      <Button
        label={t`Discard`}
        onPress={discardChanges}
        variant="destructive"
      />
      <Button label={t`Keep editing`} onPress={closeDialog} variant="outline" />
    </Dialog>
  );
}
