import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import type { SessionLauncher } from "@/hooks/use-session-launcher";

export function ResumeDialog({
  launcher,
}: {
  launcher: SessionLauncher;
}): ReactNode {
  const { t } = useLingui();

  return (
    <Dialog
      isOpen={launcher.hasPendingRequest}
      message={t`If you start a new one, the answers you have already given stay recorded.`}
      onClose={launcher.cancelRequest}
      title={t`You have an unfinished drill`}
    >
      <Button label={t`Resume`} onPress={launcher.resumeSession} />
      <Button
        label={t`Start new drill`}
        onPress={launcher.confirmRequest}
        variant="outline"
      />
      <Button
        label={t`Cancel`}
        onPress={launcher.cancelRequest}
        variant="text"
      />
    </Dialog>
  );
}
