import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScriptToggleButton } from "@/components/syriac/ScriptToggleButton";
import { IconButton } from "@/components/ui/icon-button";
import { PositionCounter } from "@/components/ui/position-counter";
import { ProgressBar } from "@/components/ui/progress-bar";

interface SessionHeaderProps {
  completedCount: number;
  /** The one-based number of the item on the screen. */
  position: number;
  totalCount: number;
}

export function SessionHeader({
  completedCount,
  position,
  totalCount,
}: SessionHeaderProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-3 py-2 ps-1.5 pe-4">
      <IconButton
        className="-me-2"
        icon="close"
        label={t`Close`}
        onPress={navigation.goBack}
      />
      <ProgressBar
        className="flex-1"
        label={t`Progress`}
        max={totalCount}
        value={completedCount}
      />
      <PositionCounter position={position} totalCount={totalCount} />
      <ScriptToggleButton />
    </View>
  );
}
