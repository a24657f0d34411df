import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useScriptStyle } from "@/hooks/use-script-style";
import { updateSettingsAtom } from "@/store/settings";
import { SyriacText } from "./SyriacText";

const ALAPH = "\u0710";

/** The script switch for a crowded header. It shows alaph in the other script style. */
export const ScriptToggleButton = memo(
  function ScriptToggleButton(): ReactNode {
    const { t } = useLingui();
    const updateSettings = useSetAtom(updateSettingsAtom);
    const isSerto = useScriptStyle() === "serto";
    const nextScriptStyle = isSerto ? "estrangela" : "serto";

    return (
      <Touchable
        aria-label={isSerto ? t`Switch to Estrangela` : t`Switch to Serto`}
        className="h-11 flex-row items-center rounded-button bg-muted ps-2"
        onPress={() => updateSettings({ scriptStyle: nextScriptStyle })}
      >
        <Icon color="muted-foreground" name="swap-horizontal" size={14} />
        <SyriacText
          align="center"
          allowFontScaling={false}
          className="w-8"
          fontSize={20}
          scriptStyle={nextScriptStyle}
          style={{ paddingHorizontal: 0 }}
        >
          {ALAPH}
        </SyriacText>
      </Touchable>
    );
  }
);
