import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { type AccessibilityActionInfo, View } from "react-native";
import type { KeyActions } from "@/hooks/use-keyboard-controller";
import { CAP_INSET, getCapSize } from "@/lib/keyboard/geometry";
import { getKeyId } from "@/lib/keyboard/pages";
import type { PositionedKey } from "@/lib/keyboard/types";

const ACTIVATE_ACTION = "activate";

// A `shadow-` class adds four transparent shadows, and iOS draws each as a masked layer.
const capVariants = cva(
  "absolute items-center justify-center rounded-[7px] [box-shadow:0_1px_0_rgba(13,17,38,0.22)]",
  {
    variants: {
      variant: {
        letter: "bg-key",
        mark: "bg-mark-key",
        function: "bg-function-key",
        primary: "bg-primary",
      },
    },
  }
);

interface KeyButtonProps extends VariantProps<typeof capVariants> {
  actions: KeyActions;
  /** One action per long-press alternate, named by its character. */
  alternateActions?: AccessibilityActionInfo[];
  children: ReactNode;
  isSelected: boolean;
  /** The spoken name. */
  label: string;
  positionedKey: PositionedKey;
}

/** A key's touch area and cap. The keyboard handles its touches; a screen reader activates it directly. */
export function KeyButton({
  positionedKey,
  actions,
  alternateActions = [],
  label,
  isSelected,
  variant,
  children,
}: KeyButtonProps): ReactNode {
  const { frame } = positionedKey;

  return (
    <View
      accessibilityActions={[{ name: ACTIVATE_ACTION }, ...alternateActions]}
      accessible
      aria-label={label}
      aria-selected={isSelected}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actions.activateKey(
          positionedKey,
          actionName === ACTIVATE_ACTION ? undefined : actionName
        )
      }
      onAccessibilityTap={() => actions.activateKey(positionedKey)}
      onStartShouldSetResponderCapture={(event) => {
        actions.locateKeyboard(event, frame);
        return false;
      }}
      role="button"
      style={{ position: "absolute", ...frame }}
      testID={`key-${getKeyId(positionedKey)}`}
    >
      <View
        className={capVariants({ variant })}
        style={{
          ...getCapSize(frame),
          left: CAP_INSET.x,
          top: CAP_INSET.y,
          // A touch's location must be relative to `frame`.
          pointerEvents: "none",
        }}
      >
        {children}
      </View>
    </View>
  );
}
