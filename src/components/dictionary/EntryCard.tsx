import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { findUniqueGloss } from "@/content/analysis/readings";
import { useEndAlignment } from "@/hooks/use-end-alignment";
import { useLocale } from "@/hooks/use-locale";
import { useLookupEntry } from "@/hooks/use-lookup-entry";
import { useOpenLexicon } from "@/hooks/use-open-lexicon";
import { formatTimestamp } from "@/lib/format-timestamp";
import { defaultSourceAtom, sourcesAtom } from "@/store/sources";
import { FavoriteButton } from "./FavoriteButton";

interface EntryCardProps {
  entryId: string;
  isInFavoritesList: boolean;
  onDelete: () => void;
}

export function EntryCard({
  entryId,
  isInFavoritesList,
  onDelete,
}: EntryCardProps): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const endAlignment = useEndAlignment();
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
        onPress={() => openLexicon(entry.word, (source ?? defaultSource).id)}
      >
        <View className="max-w-[60%] py-2">
          {gloss ? <Text numberOfLines={1}>{gloss}</Text> : null}
          <Text numberOfLines={1} tone="muted" variant="caption">
            {t`${sourceName} · ${time}`}
          </Text>
        </View>
        <SyriacText
          adjustsFontSizeToFit
          align={endAlignment}
          className="flex-1"
          fontSize={28}
          minimumFontScale={0.6}
          numberOfLines={1}
        >
          {entry.word}
        </SyriacText>
      </Touchable>
    </Card>
  );
}
