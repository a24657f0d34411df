import { useLingui } from "@lingui/react/macro";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { showErrorToast } from "@/components/ui/toast";
import { isLastVisibleSource } from "@/lib/lookup/sources";
import type { LookupSource } from "@/lib/schemas/lookup-source";
import { announceMessage } from "@/services/announcements";
import {
  defaultSourceAtom,
  moveSourceAtom,
  setDefaultSourceAtom,
  sourcesAtom,
  updateSourceAtom,
} from "@/store/sources";
import { SourceRadio } from "./SourceRadio";

interface SourceCardProps {
  index: number;
  onDelete: () => void;
  onEdit: () => void;
  source: LookupSource;
}

export function SourceCard({
  source,
  index,
  onEdit,
  onDelete,
}: SourceCardProps): ReactNode {
  const { t } = useLingui();
  const sources = useAtomValue(sourcesAtom);
  const isDefault = useAtomValue(defaultSourceAtom).id === source.id;
  const setDefaultSource = useSetAtom(setDefaultSourceAtom);
  const updateSource = useSetAtom(updateSourceAtom);
  const moveSource = useSetAtom(moveSourceAtom);
  const { id, hidden, name: sourceName } = source;

  function runUnlessLastVisible(action: () => void): void {
    if (isLastVisibleSource(sources, id)) {
      showErrorToast(t`At least one source must stay visible.`);
    } else {
      action();
    }
  }

  function moveToIndex(targetIndex: number): void {
    const position = targetIndex + 1;
    moveSource(id, targetIndex);
    announceMessage(t`${sourceName} moved to position ${position}`);
  }

  return (
    <Card className="mb-2.5">
      <SourceRadio
        hint={t`Makes this the default source`}
        isChecked={isDefault}
        isDefault={isDefault}
        onPress={() => setDefaultSource(id)}
        source={source}
      />
      <View className="flex-row border-border border-t px-1">
        <IconButton
          color="muted-foreground"
          disabled={index === 0}
          icon="arrow-up"
          label={t`Move ${sourceName} up`}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          color="muted-foreground"
          disabled={index === sources.length - 1}
          icon="arrow-down"
          label={t`Move ${sourceName} down`}
          onPress={() => moveToIndex(index + 1)}
        />
        <View className="flex-1" />
        {source.builtIn ? null : (
          <IconButton
            color="destructive"
            icon="trash-outline"
            label={t`Delete ${sourceName}`}
            onPress={() => runUnlessLastVisible(onDelete)}
            testID="delete-source"
          />
        )}
        <IconButton
          color="muted-foreground"
          icon={hidden ? "eye-off-outline" : "eye-outline"}
          label={hidden ? t`Show ${sourceName}` : t`Hide ${sourceName}`}
          onPress={() =>
            runUnlessLastVisible(() => updateSource(id, { hidden: !hidden }))
          }
        />
        <IconButton
          color="muted-foreground"
          icon="create-outline"
          label={t`Edit ${sourceName}`}
          onPress={onEdit}
        />
      </View>
    </Card>
  );
}
