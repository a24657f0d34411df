import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";
import { useTextDirection } from "@/hooks/use-text-direction";
import { type ColorToken, useThemeColor } from "@/hooks/use-theme-color";

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward)|^play/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  color?: ColorToken;
  name: IconName;
  size?: number;
}

/** A decorative icon. Back, forward and play icons follow the layout direction. */
export const Icon = memo(function Icon({
  name,
  color = "foreground",
  size = 20,
}: IconProps): ReactNode {
  const isMirrored =
    useTextDirection() === "rtl" && DIRECTIONAL_ICON_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      color={useThemeColor(color)}
      name={name}
      size={size}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
});
