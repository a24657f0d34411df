import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { LinkCard } from "@/components/ui/link-card";
import { IconTile } from "@/components/ui/tile";
import { showSuccessToast } from "@/components/ui/toast";
import { resetDrillProgressAtom } from "@/store/drills";

export function ResetProgressRow(): ReactNode {
  const { t } = useLingui();
  const resetDrillProgress = useSetAtom(resetDrillProgressAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
  }

  function confirmReset(): void {
    resetDrillProgress();
    closeDialog();
    showSuccessToast(t`Drill progress was reset`);
  }

  return (
    <>
      <LinkCard
        onPress={() => setIsConfirming(true)}
        subtitle={t`Start the drills from the beginning`}
        tile={<IconTile icon="trash-outline" tone="destructive" />}
        title={t`Reset drill progress`}
      />
      <Dialog
        isOpen={isConfirming}
        message={t`This permanently deletes your answers, mistakes, drill sessions and typing practice results. History, Favorites and sources stay.`}
        onClose={closeDialog}
        title={t`Reset drill progress?`}
      >
        <Button label={t`Reset`} onPress={confirmReset} variant="destructive" />
        <Button label={t`Cancel`} onPress={closeDialog} variant="outline" />
      </Dialog>
    </>
  );
}
