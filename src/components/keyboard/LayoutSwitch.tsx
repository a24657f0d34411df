import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { LAYOUT_IDS, type LayoutId } from "@/lib/schemas/settings";
import { LAYOUT_NAMES } from "./layout-names";

interface LayoutSwitchProps {
  onChange: (layoutId: LayoutId) => void;
  value: LayoutId;
}

export function LayoutSwitch({
  value,
  onChange,
}: LayoutSwitchProps): ReactNode {
  const { t } = useLingui();

  return (
    <SegmentedControl
      label={t`Keyboard layout`}
      onChange={onChange}
      segments={LAYOUT_IDS.map((layoutId) => ({
        value: layoutId,
        label: t(LAYOUT_NAMES[layoutId]),
      }))}
      value={value}
    />
  );
}
