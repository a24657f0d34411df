import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";

export function GrammarScreen(): ReactNode {
  const { t } = useLingui();

  return (
    <Screen>
      <TabHeader title={t`Grammar`} />
    </Screen>
  );
}
