import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "./Screen";
import { StackHeader } from "./StackHeader";

/** Shown by a route whose topic, question or session no longer exists. */
export function UnavailableScreen({ title }: { title: string }): ReactNode {
  const { t } = useLingui();

  return (
    <Screen>
      <StackHeader title={title} />
      <EmptyState
        icon="help-circle-outline"
        message={t`This is no longer available. Go back and choose another.`}
      />
    </Screen>
  );
}
