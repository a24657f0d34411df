import {
  memo,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useState,
} from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import type { PressDisplay } from "@/hooks/use-keyboard-controller";
import { useThemeColor } from "@/hooks/use-theme-color";
import { CAP_INSET, getCapSize } from "@/lib/keyboard/geometry";
import {
  type AlternateMenu,
  findPreviewPosition,
  getPreviewSize,
  type PreviewPosition,
} from "@/lib/keyboard/popups";
import type { Frame, KeyboardLayout, Size } from "@/lib/keyboard/types";
import { AlternateOptions } from "./AlternateOptions";
import { KeyPreview } from "./KeyPreview";

const SHADE_OPACITY = 0.2;
const SHADE_STYLE = {
  position: "absolute",
  pointerEvents: "none",
  marginLeft: CAP_INSET.x,
  marginTop: CAP_INSET.y,
  borderRadius: 7,
} as const;

interface PressOverlayProps extends Size {
  layout: KeyboardLayout;
  pageIndex: number;
  ref: Ref<PressDisplay>;
}

/** Draws the current press above the keys: a preview, a shade where there is no glyph, or the alternates. */
export const PressOverlay = memo(function PressOverlay({
  layout,
  pageIndex,
  ref,
  ...keyboardSize
}: PressOverlayProps): ReactNode {
  const [menu, setMenu] = useState<AlternateMenu>();
  const previewPosition = useSharedValue<PreviewPosition | null>(null);
  const shadeFrame = useSharedValue<Frame | null>(null);
  const backgroundColor = useThemeColor("foreground");
  const shadeStyle = useAnimatedStyle(() => ({
    ...shadeFrame.get(),
    opacity: shadeFrame.get() ? SHADE_OPACITY : 0,
  }));

  useImperativeHandle(ref, () => ({
    showPress(press) {
      const key = press?.menu ? undefined : press?.key;
      const position = key
        ? findPreviewPosition(layout, key, keyboardSize)
        : null;
      previewPosition.set(position);
      shadeFrame.set(
        key && !position ? { ...key.frame, ...getCapSize(key.frame) } : null
      );
      setMenu(press?.menu);
    },
  }));

  return (
    <>
      <Animated.View style={[SHADE_STYLE, { backgroundColor }, shadeStyle]} />
      <KeyPreview
        layout={layout}
        pageIndex={pageIndex}
        position={previewPosition}
        size={getPreviewSize(keyboardSize)}
      />
      {menu ? <AlternateOptions menu={menu} /> : null}
    </>
  );
});
