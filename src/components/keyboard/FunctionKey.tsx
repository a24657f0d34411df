import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { KeyActions } from "@/hooks/use-keyboard-controller";
import {
  getFirstSymbolPageIndex,
  isSymbolPage,
  type PageState,
} from "@/lib/keyboard/pages";
import type {
  FunctionKeyKind,
  KeyboardLayout,
  PositionedKey,
} from "@/lib/keyboard/types";
import { KeyButton } from "./KeyButton";
import { LAYOUT_NAMES } from "./layout-names";

const LETTERS_LABEL = "\u0710\u0712";
const SYMBOLS_LABEL = "\u0700\u061F";

interface KeyFace {
  icon?: IconName;
  /** The spoken name. */
  label: string;
  syriacText?: string;
  text?: string;
}

interface FunctionKeyProps {
  actions: KeyActions;
  hasSubmitKey: boolean;
  isHighlighted: boolean;
  layout: KeyboardLayout;
  pageState: PageState;
  positionedKey: Extract<PositionedKey, { kind: FunctionKeyKind }>;
}

function useKeyFace({
  positionedKey,
  layout,
  pageState: { pageIndex, shiftMode },
  hasSubmitKey,
}: FunctionKeyProps): KeyFace {
  const { t } = useLingui();

  switch (positionedKey.kind) {
    case "shift":
      return {
        label: shiftMode === "locked" ? t`Shift, locked` : t`Shift`,
        icon: "arrow-up",
      };
    case "backspace":
      return { label: t`Backspace`, icon: "backspace-outline" };
    case "space":
      return { label: t`Space`, text: t(LAYOUT_NAMES[layout.id]) };
    case "return":
      return hasSubmitKey
        ? { label: t`Search`, icon: "search" }
        : { label: t`Return`, icon: "return-down-back" };
    case "page":
      return isSymbolPage(layout, pageIndex)
        ? { label: t`Letters`, syriacText: LETTERS_LABEL }
        : { label: t`Punctuation and signs`, syriacText: SYMBOLS_LABEL };
    default: {
      const firstPageIndex = getFirstSymbolPageIndex(layout);
      const pageNumber = pageIndex - firstPageIndex + 1;
      const pageCount = layout.pages.length - firstPageIndex;
      return {
        label: t`More signs, page ${pageNumber} of ${pageCount}`,
        text: `${pageNumber}/${pageCount}`,
      };
    }
  }
}

export const FunctionKey = memo(function FunctionKey(
  props: FunctionKeyProps
): ReactNode {
  const { positionedKey, actions, pageState, isHighlighted } = props;
  const { label, icon, text, syriacText } = useKeyFace(props);
  const { kind } = positionedKey;
  const shiftMode = kind === "shift" ? pageState.shiftMode : "off";
  const isShifted = shiftMode !== "off";
  const isPrimary = isHighlighted || (kind === "return" && props.hasSubmitKey);
  const restingVariant = kind === "space" || isShifted ? "letter" : "function";
  const restingTone = kind === "space" ? "muted" : "default";
  const restingIconColor = isShifted ? "primary" : "foreground";
  const tone = isPrimary ? "onPrimary" : restingTone;

  return (
    <KeyButton
      actions={actions}
      isSelected={isHighlighted || isShifted}
      label={label}
      positionedKey={positionedKey}
      variant={isPrimary ? "primary" : restingVariant}
    >
      {icon ? (
        <Icon
          color={isPrimary ? "primary-foreground" : restingIconColor}
          name={icon}
          size={22}
        />
      ) : null}
      {shiftMode === "locked" ? (
        <View className="h-0.5 w-3.5 rounded-full bg-primary" />
      ) : null}
      {text ? (
        <Text allowFontScaling={false} tone={tone} variant="caption">
          {text}
        </Text>
      ) : null}
      {syriacText ? (
        <SyriacText
          align="center"
          allowFontScaling={false}
          className="w-20"
          fontSize={19}
          tone={tone}
        >
          {syriacText}
        </SyriacText>
      ) : null}
    </KeyButton>
  );
});
