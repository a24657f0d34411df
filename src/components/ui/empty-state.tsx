import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "./icon";
import { Text } from "./text";
import { IconTile, type TileTone } from "./tile";

interface EmptyStateProps {
  /** Rendered under `message`. */
  children?: ReactNode;
  icon: IconName;
  message: string;
  tone?: TileTone;
}

export function EmptyState({
  icon,
  tone,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 p-6">
      <IconTile icon={icon} size="large" tone={tone} />
      <Text className="text-center" variant="label">
        {message}
      </Text>
      {children}
    </View>
  );
}
