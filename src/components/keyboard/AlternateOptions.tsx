import type { ReactNode } from "react";
import { View } from "react-native";
import type { AlternateMenu } from "@/lib/keyboard/popups";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { KeyGlyph } from "./KeyGlyph";

export const POPUP_CLASS_NAME =
  "pointer-events-none absolute flex-row rounded-button bg-key-popup shadow-[0_2px_12px_rgba(13,17,38,0.35)]";

interface AlternateOptionsProps {
  menu: AlternateMenu;
  scriptStyle: ScriptStyle;
}

export function AlternateOptions({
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
