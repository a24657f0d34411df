import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { describeReadings } from "@/content/analysis/readings";
import { useLocale } from "@/hooks/use-locale";
import type { CardReference } from "@/lib/course/types";
import { PILL_TARGET_CLASS_NAME, ReadingCard } from "./ReadingCard";
import { RowWord } from "./RowWord";

function VocalizedFormRow({ text }: { text: string }): ReactNode {
  const { t } = useLingui();

  return (
    <View className="flex-row items-center border-border border-b ps-3.5 pe-5">
      <Text tone="muted" variant="overline">{t`Read as`}</Text>
      <RowWord word={text} />
    </View>
  );
}

interface WordAnalysisProps {
  /** Rendered when `word` has no reading. */
  fallback?: ReactNode;
  onLookUp: (lemma: string) => void;
  word: string;
}

/** The likeliest reading of `word`, with every reading in a sheet. */
export function WordAnalysis({
  word,
  fallback = null,
  onLookUp,
}: WordAnalysisProps): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readings = useMemo(
    () => describeReadings(word, locale),
    [word, locale]
  );
  const [likeliestReading] = readings;
  const otherCount = readings.length - 1;

  function lookUpLemma(lemma: string): void {
    setIsSheetOpen(false);
    onLookUp(lemma);
  }

  function openCard(card: CardReference): void {
    setIsSheetOpen(false);
    navigation.navigate("Deck", card);
  }

  if (!likeliestReading) {
    return fallback;
  }
  return (
    <>
      <ReadingCard
        onLookUp={lookUpLemma}
        onOpenCard={openCard}
        reading={likeliestReading}
      >
        {otherCount > 0 ? (
          <Touchable
            aria-label={t`${plural(otherCount, { one: "# more reading", other: "# more readings" })}`}
            className={mergeClassNames(PILL_TARGET_CLASS_NAME, "ms-auto -me-3")}
            onPress={() => setIsSheetOpen(true)}
            testID="more-readings"
          >
            <View className="min-h-[26px] flex-row items-center justify-center">
              <Text
                className="font-semibold text-[13px] leading-[18px]"
                maxFontSizeMultiplier={1.4}
                tone="primary"
              >{`+${otherCount}`}</Text>
              <Icon color="primary" name="chevron-down" size={12} />
            </View>
          </Touchable>
        ) : null}
      </ReadingCard>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t`Readings, likeliest first`}
      >
        {readings.map((reading) => (
          <ReadingCard
            header={<VocalizedFormRow text={reading.vocalizedForm} />}
            key={JSON.stringify(reading)}
            onLookUp={lookUpLemma}
            onOpenCard={openCard}
            reading={reading}
          />
        ))}
      </Sheet>
    </>
  );
}
