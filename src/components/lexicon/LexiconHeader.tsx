import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FavoriteButton } from "@/components/dictionary/FavoriteButton";
import { SyriacText } from "@/components/syriac/SyriacText";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useEndAlignment } from "@/hooks/use-end-alignment";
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
    <View className="flex-row items-center border-border border-b px-1.5">
      <IconButton icon="close" label={t`Close`} onPress={navigation.goBack} />
      <Text
        className="max-w-[36%]"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        variant="heading"
      >
        {sourceName}
      </Text>
      <SyriacText
        adjustsFontSizeToFit
        align={useEndAlignment()}
        className="-me-1.5 flex-1"
        minimumFontScale={0.6}
        numberOfLines={1}
        role="heading"
      >
        {word}
      </SyriacText>
      {entry ? <FavoriteButton entry={entry} /> : null}
    </View>
  );
}
