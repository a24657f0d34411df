import { useAtomValue } from "jotai";
import { memo, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { DirectionScope } from "@/components/ui/direction-scope";
import { getLayout } from "@/content/layouts/layouts";
import {
  type KeyboardCallbacks,
  useKeyboardController,
} from "@/hooks/use-keyboard-controller";
import { useLocale } from "@/hooks/use-locale";
import { getKeyboardHeight } from "@/lib/keyboard/geometry";
import { findNextKey, getKeyId } from "@/lib/keyboard/pages";
import type { KeyboardLayout, Size } from "@/lib/keyboard/types";
import { activeLayoutIdAtom } from "@/store/draft";
import { CharacterKey } from "./CharacterKey";
import { FunctionKey } from "./FunctionKey";
import { PressOverlay } from "./PressOverlay";

interface SyriacKeyboardProps extends KeyboardCallbacks {
  /** Lights up the key of this character, or the key that leads to its page. */
  highlightedCharacter?: string;
}

interface KeyGridProps extends SyriacKeyboardProps {
  layout: KeyboardLayout;
  size: Size;
}

function KeyGrid({
  layout,
  size,
  highlightedCharacter,
  ...callbacks
}: KeyGridProps): ReactNode {
  const locale = useLocale();
  const { keys, pageState, actions, responderProps, pressDisplayRef } =
    useKeyboardController(layout, size, callbacks);
  const highlightedKeyId =
    highlightedCharacter &&
    getKeyId(findNextKey(layout, pageState.pageIndex, highlightedCharacter));

  // Keyed by `slotId`, the view under a finger stays mounted when Shift changes the page.
  return (
    <View style={size} testID="syriac-keyboard" {...responderProps}>
      {keys.map((key) =>
        key.kind === "character" ? (
          <CharacterKey
            actions={actions}
            isHighlighted={getKeyId(key) === highlightedKeyId}
            key={key.slotId}
            layoutId={layout.id}
            locale={locale}
            positionedKey={key}
          />
        ) : (
          <FunctionKey
            actions={actions}
            hasSubmitKey={callbacks.onSubmit !== undefined}
            isHighlighted={getKeyId(key) === highlightedKeyId}
            key={key.slotId}
            layout={layout}
            pageState={pageState}
            positionedKey={key}
          />
        )
      )}
      <PressOverlay
        {...size}
        layout={layout}
        pageIndex={pageState.pageIndex}
        ref={pressDisplayRef}
      />
    </View>
  );
}

/** The on-screen keyboard in the active layout. It must not be inside a ScrollView. */
export const SyriacKeyboard = memo(function SyriacKeyboard(
  props: SyriacKeyboardProps
): ReactNode {
  const layoutId = useAtomValue(activeLayoutIdAtom);
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width);

  return (
    <DirectionScope
      className="select-none bg-keyboard py-1"
      direction="ltr"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab is laid out with no width.
        if (layout.width > 0) {
          setWidth(layout.width);
        }
      }}
    >
      <KeyGrid
        key={layoutId}
        layout={getLayout(layoutId)}
        size={{ width, height: getKeyboardHeight(windowSize.height) }}
        {...props}
      />
    </DirectionScope>
  );
});
