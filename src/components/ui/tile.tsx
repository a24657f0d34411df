import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";

export type TileTone = "primary" | "success" | "destructive";

const tileVariants = cva("items-center justify-center", {
  variants: {
    tone: {
      primary: "bg-primary-tint",
      success: "bg-success-tint",
      destructive: "bg-destructive-tint",
    },
    size: {
      regular: "size-11 rounded-button",
      large: "size-16 rounded-[20px]",
    },
  },
});

interface TileProps {
  children: ReactNode;
  size?: "regular" | "large";
  tone?: TileTone;
}

/** A decorative tinted square. */
export function Tile({
  tone = "primary",
  size = "regular",
  children,
}: TileProps): ReactNode {
  return (
    <View aria-hidden className={tileVariants({ tone, size })}>
      {children}
    </View>
  );
}

interface IconTileProps extends Omit<TileProps, "children"> {
  icon: IconName;
}

export function IconTile({
  icon,
  tone = "primary",
  size,
}: IconTileProps): ReactNode {
  return (
    <Tile size={size} tone={tone}>
      <Icon color={tone} name={icon} size={size === "large" ? 30 : 22} />
    </Tile>
  );
}
