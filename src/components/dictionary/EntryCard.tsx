import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { findUniqueGloss } from "@/content/analysis/readings";
import { useLocale } from "@/hooks/use-locale";
import { useLookupEntry } from "@/hooks/use-lookup-entry";
import { useOpenLexicon } from "@/hooks/use-open-lexicon";
import { useTextDirection } from "@/hooks/use-text-direction";
import { formatTimestamp } from "@/lib/format-timestamp";
import { getDirectionMark } from "@/lib/syriac/text-runs";
import { defaultSourceAtom, sourcesAtom } from "@/store/sources";
import { FavoriteButton } from "./FavoriteButton";
import { RowWord } from "./RowWord";

interface EntryCardProps {
  entryId: string;
  isInFavoritesList: boolean;
  /** Lifting the finger at the end of a swipe must not open the entry. */
  isSwiping: boolean;
  onDelete: () => void;
}

export function EntryCard({
  entryId,
  isInFavoritesList,
  isSwiping,
  onDelete,
}: EntryCardProps): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const direction = useTextDirection();
  const openLexicon = useOpenLexicon();
  const sources = useAtomValue(sourcesAtom);
  const defaultSource = useAtomValue(defaultSourceAtom);
  const entry = useLookupEntry(entryId);
  if (!entry) {
    return null;
  }

  const source = sources.find(({ id }) => id === entry.sourceId);
  const sourceName = source?.name ?? t`Deleted source`;
  const gloss = findUniqueGloss(entry.word, locale);
  const time = formatTimestamp(entry.lookedUpAt, new Date(), locale);
  // `sourceName` may be written in the other direction.
  const directionMark = getDirectionMark(direction);

  const openEntry = () => openLexicon(entry.word, (source ?? defaultSource).id);

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (event.nativeEvent.actionName === "delete") {
      onDelete();
    }
  }

  return (
    <Card className="flex-row items-center ps-1">
      <FavoriteButton entry={entry} isInFavoritesList={isInFavoritesList} />
      <Touchable
        accessibilityActions={[{ name: "delete", label: t`Delete` }]}
        accessibilityHint={t`Looks the word up again`}
        aria-label={[entry.word, gloss, sourceName, time]
          .filter(Boolean)
          .join(", ")}
        className="min-h-16 flex-1 flex-row items-center"
        onAccessibilityAction={handleAccessibilityAction}
        onPress={isSwiping ? undefined : openEntry}
      >
        <View className="shrink py-2">
          {gloss ? <Text numberOfLines={1}>{gloss}</Text> : null}
          <Text numberOfLines={2} tone="muted" variant="caption">
            {`${directionMark}${sourceName}${directionMark} · ${time}`}
          </Text>
        </View>
        <RowWord word={entry.word} />
      </Touchable>
    </Card>
  );
}
