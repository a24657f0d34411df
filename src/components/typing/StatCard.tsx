import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/hooks/use-theme-color";

interface StatCardProps {
  icon: IconName;
  iconColor: ColorToken;
  label: string;
  value: number;
}

export function StatCard({
  icon,
  iconColor,
  label,
  value,
}: StatCardProps): ReactNode {
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      className="flex-1 gap-0.5 p-3.5"
    >
      <View className="flex-row items-center justify-between">
        <Text maxFontSizeMultiplier={1.4} variant="title">
          {value}
        </Text>
        <Icon color={iconColor} name={icon} size={22} />
      </View>
      <Text maxFontSizeMultiplier={1.4} tone="muted" variant="caption">
        {label}
      </Text>
    </Card>
  );
}
