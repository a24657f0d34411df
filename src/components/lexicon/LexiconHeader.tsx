import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FavoriteButton } from "@/components/dictionary/FavoriteButton";
import { RowWord } from "@/components/dictionary/RowWord";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useLookupEntry } from "@/hooks/use-lookup-entry";

interface LexiconHeaderProps {
  entryId: string;
  sourceName: string;
  word: string;
}

export function LexiconHeader({
  entryId,
  word,
  sourceName,
}: LexiconHeaderProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const entry = useLookupEntry(entryId);

  return (
    <View className="min-h-15 flex-row items-center border-border border-b px-1.5">
      <IconButton icon="close" label={t`Close`} onPress={navigation.goBack} />
      <Text
        className="shrink"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        variant="heading"
      >
        {sourceName}
      </Text>
      <RowWord role="heading" word={word} />
      {entry ? <FavoriteButton entry={entry} /> : null}
    </View>
  );
}
