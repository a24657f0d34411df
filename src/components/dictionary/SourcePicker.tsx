import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode, useState } from "react";
import { SourceRadio } from "@/components/sources/SourceRadio";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import {
  defaultSourceAtom,
  selectedSourceAtom,
  selectedSourceIdAtom,
  visibleSourcesAtom,
} from "@/store/sources";

export const SourcePicker = memo(function SourcePicker(): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const sources = useAtomValue(visibleSourcesAtom);
  const defaultSource = useAtomValue(defaultSourceAtom);
  const selectedSource = useAtomValue(selectedSourceAtom);
  const setSelectedSourceId = useSetAtom(selectedSourceIdAtom);
  const [isOpen, setIsOpen] = useState(false);
  const sourceName = selectedSource.name;

  function selectSource(sourceId: string): void {
    setIsOpen(false);
    setSelectedSourceId(sourceId);
  }

  function openSourcesScreen(): void {
    setIsOpen(false);
    navigation.navigate("Sources");
  }

  return (
    <>
      <Touchable
        aria-label={t`Source: ${sourceName}`}
        className="min-h-12 flex-1 flex-row items-center gap-1 rounded-button border border-border bg-card ps-3.5 pe-2.5"
        onPress={() => setIsOpen(true)}
      >
        <Text
          className="flex-1"
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          variant="label"
        >
          {sourceName}
        </Text>
        <Icon color="muted-foreground" name="chevron-down" size={18} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t`Look up in`}
      >
        {sources.map((source) => (
          <Card
            className={source === selectedSource ? "border-primary" : undefined}
            key={source.id}
          >
            <SourceRadio
              isChecked={source === selectedSource}
              isDefault={source === defaultSource}
              onPress={() => selectSource(source.id)}
              source={source}
            />
          </Card>
        ))}
        <Button
          icon="options-outline"
          label={t`Manage sources`}
          onPress={openSourcesScreen}
          variant="text"
        />
      </Sheet>
    </>
  );
});
