import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { LayoutId } from "@/lib/schemas/settings";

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
      segments={[
        { value: "quick", label: t`Quick` },
        { value: "universal", label: t`Universal` },
        { value: "arabic", label: t`Arabic` },
      ]}
      value={value}
    />
  );
}
