import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { MistakeStatus } from "@/lib/schemas/drills";

interface SelectionBarProps {
  isAllSelected: boolean;
  onDrill: () => void;
  onToggleAll: () => void;
  onToggleStatus: () => void;
  selectedCount: number;
  /** The current status of the selected mistakes. */
  status: MistakeStatus;
}

export function SelectionBar({
  isAllSelected,
  selectedCount,
  status,
  onDrill,
  onToggleAll,
  onToggleStatus,
}: SelectionBarProps): ReactNode {
  const { t } = useLingui();

  // The negative margin overlaps only the last row's bottom padding, so no row is ever covered.
  return (
    <Card
      className="mx-3 -mt-1 mb-3 rounded-[20px] px-3 pb-3 shadow-[0_2px_24px_rgba(13,17,38,0.2)] dark:bg-muted"
      variant="raised"
    >
      <View className="flex-row items-center justify-between ps-1 pt-0.5">
        <Text
          aria-live="polite"
          className="shrink"
          maxFontSizeMultiplier={1.4}
          variant="label"
        >
          {t`${plural(selectedCount, { one: "# selected", other: "# selected" })}`}
        </Text>
        <Button
          className="-me-1"
          label={isAllSelected ? t`Deselect all` : t`Select all`}
          onPress={onToggleAll}
          variant="text"
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1 px-1"
          disabled={selectedCount === 0}
          label={status === "open" ? t`Mark mastered` : t`Reopen`}
          onPress={onToggleStatus}
          variant="outline"
        />
        <Button
          className="flex-1 px-1"
          disabled={selectedCount === 0}
          label={t`Drill selected`}
          onPress={onDrill}
        />
      </View>
    </Card>
  );
}
