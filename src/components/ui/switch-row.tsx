import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "./class-names";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SwitchRowProps {
  description: string;
  label: string;
  onChange: (value: boolean) => void;
  value: boolean;
}

/** A labeled switch. The whole row is the control, and the switch only shows its state. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      accessibilityHint={description}
      aria-checked={value}
      aria-label={label}
      className="min-h-11 flex-row items-center gap-3"
      onPress={() => onChange(!value)}
      role="switch"
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text tone="muted" variant="caption">
          {description}
        </Text>
      </View>
      <View
        className={mergeClassNames(
          "w-13 rounded-full p-1",
          value ? "items-end bg-primary" : "items-start bg-muted-foreground"
        )}
      >
        <View className="size-6 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
