import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";

interface DeckControlsProps {
  cardCount: number;
  cardIndex: number;
  onCardIndexChange: (cardIndex: number) => void;
  onDrill: () => void;
}

export function DeckControls({
  cardCount,
  cardIndex,
  onCardIndexChange,
  onDrill,
}: DeckControlsProps): ReactNode {
  const { t } = useLingui();
  const dotIndexes = Array.from({ length: cardCount }, (_, index) => index);

  return (
    <View className="gap-3 px-4 pb-3">
      <View aria-hidden className="flex-row justify-center gap-1.5">
        {dotIndexes.map((dotIndex) => (
          <View
            className={
              dotIndex === cardIndex
                ? "h-2 w-5 rounded-full bg-primary"
                : "size-2 rounded-full bg-border"
            }
            key={dotIndex}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          className="size-12 border border-border bg-card"
          disabled={cardIndex === 0}
          icon="chevron-back"
          label={t`Previous card`}
          onPress={() => onCardIndexChange(cardIndex - 1)}
        />
        <Button
          className="flex-1 px-2"
          icon="school-outline"
          label={t`Drill this topic`}
          onPress={onDrill}
          variant={cardIndex === cardCount - 1 ? "primary" : "outline"}
        />
        <IconButton
          className="size-12 bg-primary"
          color="primary-foreground"
          disabled={cardIndex === cardCount - 1}
          icon="chevron-forward"
          label={t`Next card`}
          onPress={() => onCardIndexChange(cardIndex + 1)}
        />
      </View>
    </View>
  );
}
