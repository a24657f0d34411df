import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import type { PressDisplay } from "@/hooks/use-keyboard-controller";
import { CAP_INSET, getCapSize } from "@/lib/keyboard/geometry";
import { type AlternateMenu, getPreviewFrame } from "@/lib/keyboard/popups";
import type { KeyPress } from "@/lib/keyboard/touch-tracker";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { KeyGlyph } from "./KeyGlyph";

const POPUP_CLASS_NAME =
  "pointer-events-none absolute flex-row rounded-button bg-key-popup shadow-[0_2px_12px_rgba(13,17,38,0.35)]";

interface AlternateOptionsProps {
  menu: AlternateMenu;
  scriptStyle: ScriptStyle;
}

function AlternateOptions({
  menu: { characters, frame, selectedIndex },
  scriptStyle,
}: AlternateOptionsProps): ReactNode {
  const size = { width: frame.width / characters.length, height: frame.height };

  return (
    <View className={POPUP_CLASS_NAME} style={frame} testID="alternate-menu">
      {characters.map((character, index) => (
        <View
          className={index === selectedIndex ? "rounded-button bg-primary" : ""}
          key={character}
          style={size}
        >
          <KeyGlyph
            capSize={size}
            character={character}
            scriptStyle={scriptStyle}
            tone={index === selectedIndex ? "onPrimary" : "default"}
          />
        </View>
      ))}
    </View>
  );
}

interface PressOverlayProps {
  keyboardWidth: number;
  ref: Ref<PressDisplay>;
  scriptStyle: ScriptStyle;
}

/** Draws the current press above the keys, so that a press re-renders none of them. */
export function PressOverlay({
  keyboardWidth,
  scriptStyle,
  ref,
}: PressOverlayProps): ReactNode {
  const [press, showPress] = useState<KeyPress | null>(null);
  useImperativeHandle(ref, () => ({ showPress }), []);

  if (!press) {
    return null;
  }
  const { key, menu } = press;
  if (menu) {
    return <AlternateOptions menu={menu} scriptStyle={scriptStyle} />;
  }
  if (key.kind !== "character" || key.definition.label === "") {
    return (
      <View
        className="pointer-events-none absolute rounded-[7px] bg-foreground opacity-20"
        style={{
          ...getCapSize(key.frame),
          left: key.frame.left + CAP_INSET.x,
          top: key.frame.top + CAP_INSET.y,
        }}
      />
    );
  }
  const frame = getPreviewFrame(key.frame, keyboardWidth);
  return (
    <View className={POPUP_CLASS_NAME} style={frame} testID="press-preview">
      <KeyGlyph
        capSize={frame}
        character={key.definition.codepoint}
        scriptStyle={scriptStyle}
      />
    </View>
  );
}
