import type { ReactNode } from "react";
import { View } from "react-native";
import type { AlternateMenu } from "@/lib/keyboard/popups";
import { KeyGlyph } from "./KeyGlyph";

export const POPUP_CLASS_NAME =
  "pointer-events-none absolute flex-row rounded-button bg-key-popup shadow-[0_2px_12px_rgba(13,17,38,0.35)]";

interface AlternateOptionsProps {
  menu: AlternateMenu;
}

export function AlternateOptions({
  menu: { characters, frame, selectedIndex },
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
            tone={index === selectedIndex ? "onPrimary" : "default"}
          />
        </View>
      ))}
    </View>
  );
}
