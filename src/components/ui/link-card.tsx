import type { ReactNode } from "react";
import { View } from "react-native";
import { surfaceVariants } from "./card";
import { mergeClassNames } from "./class-names";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface LinkCardProps {
  /** Rendered under `subtitle`. */
  children?: ReactNode;
  onPress: () => void;
  subtitle: string;
  tile: ReactNode;
  title: string;
  /** What a screen reader says for `children`. */
  valueText?: string;
}

/** A list card that opens another screen. */
export function LinkCard({
  tile,
  title,
  subtitle,
  children,
  valueText,
  onPress,
}: LinkCardProps): ReactNode {
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      aria-valuetext={valueText}
      className={mergeClassNames(
        surfaceVariants(),
        "flex-row items-center gap-3 p-3.5"
      )}
      onPress={onPress}
    >
      {tile}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text tone="muted" variant="caption">
          {subtitle}
        </Text>
        {children}
      </View>
      <Icon color="muted-foreground" name="chevron-forward" />
    </Touchable>
  );
}
