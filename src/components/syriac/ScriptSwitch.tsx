import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useScriptStyle } from "@/hooks/use-script-style";
import { updateSettingsAtom } from "@/store/settings";

export function ScriptSwitch({
  isCompact,
}: {
  isCompact?: boolean;
}): ReactNode {
  const { t } = useLingui();
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <SegmentedControl
      isCompact={isCompact}
      label={t`Script style`}
      onChange={(scriptStyle) => updateSettings({ scriptStyle })}
      segments={[
        { value: "serto", label: t`Serto` },
        { value: "estrangela", label: t`Estrangela` },
      ]}
      value={useScriptStyle()}
    />
  );
}
