import { memo, type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { ScriptStyleContext, useScriptStyle } from "@/hooks/use-script-style";
import type { PreviewPosition } from "@/lib/keyboard/popups";
import type { KeyboardLayout, KeyDef, Size } from "@/lib/keyboard/types";
import { POPUP_CLASS_NAME } from "./AlternateOptions";
import { KeyGlyph } from "./KeyGlyph";

interface GlyphRowProps extends Size {
  page: KeyDef[];
}

const GlyphRow = memo(function GlyphRow({
  page,
  ...size
}: GlyphRowProps): ReactNode {
  return (
    <View className="flex-row">
      {page.map(({ codepoint }) => (
        <View key={codepoint} style={size}>
          <KeyGlyph capSize={size} character={codepoint} />
        </View>
      ))}
    </View>
  );
});

interface KeyPreviewProps {
  layout: KeyboardLayout;
  pageIndex: number;
  position: SharedValue<PreviewPosition | null>;
  size: Size;
}

/**
 * The enlarged glyph above a pressed key: a window onto a sprite sheet with one
 * row per page. The UI thread moves both, so a press needs no React commit.
 */
export function KeyPreview({
  layout,
  pageIndex,
  position,
  size: { width, height },
}: KeyPreviewProps): ReactNode {
  const [visitedPageCount, setVisitedPageCount] = useState(1);
  if (pageIndex >= visitedPageCount) {
    setVisitedPageCount(pageIndex + 1);
  }
  // The keys of a page are drawn before its row of the sheet.
  const rowCount = useDeferredValue(visitedPageCount, 0);
  const sheetScriptStyle = useDeferredValue(useScriptStyle());

  const windowStyle = useAnimatedStyle(() => ({
    opacity: position.get() ? 1 : 0,
    transform: [
      { translateX: position.get()?.left ?? 0 },
      { translateY: position.get()?.top ?? 0 },
    ],
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -width * (position.get()?.keyIndex ?? 0) },
      { translateY: -height * (position.get()?.pageIndex ?? 0) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        { position: "absolute", pointerEvents: "none", width, height },
        windowStyle,
      ]}
      testID="press-preview"
    >
      <View
        className={POPUP_CLASS_NAME}
        style={{ width, height, overflow: "hidden" }}
      >
        <Animated.View style={sheetStyle}>
          <ScriptStyleContext value={sheetScriptStyle}>
            {layout.pages.slice(0, rowCount).map((page) => (
              <GlyphRow
                height={height}
                key={page[0]?.codepoint}
                page={page}
                width={width}
              />
            ))}
          </ScriptStyleContext>
        </Animated.View>
      </View>
    </Animated.View>
  );
}
