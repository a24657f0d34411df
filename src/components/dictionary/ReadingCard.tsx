import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ReadingLabel } from "@/content/analysis/labels";
import type { WordReading } from "@/content/analysis/readings";
import { useEndAlignment } from "@/hooks/use-end-alignment";
import type { CardReference } from "@/lib/course/types";

/** A 44-point touch target around a pill, overlapping the row above and below. */
export const PILL_TARGET_CLASS_NAME =
  "-my-1.5 min-h-11 min-w-11 max-w-full justify-center px-[3px]";

interface ParsePillProps {
  label: ReadingLabel;
  onOpenCard: (card: CardReference) => void;
}

function ParsePill({
  label: { text, kind, card },
  onOpenCard,
}: ParsePillProps): ReactNode {
  const { t } = useLingui();
  const pill = (
    <Pill
      className={
        kind === "base" ? "items-center bg-primary/15" : "items-center"
      }
      label={text}
      tone={kind === "base" ? "primary" : "muted"}
    />
  );

  if (!card) {
    return <View className={PILL_TARGET_CLASS_NAME}>{pill}</View>;
  }
  return (
    <Touchable
      accessibilityHint={t`Opens the grammar card`}
      aria-label={text}
      className={PILL_TARGET_CLASS_NAME}
      onPress={() => onOpenCard(card)}
      role="link"
    >
      {pill}
    </Touchable>
  );
}

interface ReadingCardProps {
  /** Rendered after the pills. */
  children?: ReactNode;
  /** Rendered above the dictionary form. */
  header?: ReactNode;
  onLookUp: (lemma: string) => void;
  onOpenCard: (card: CardReference) => void;
  reading: WordReading;
}

/** One reading of a word: its dictionary form, meaning and parse. */
export function ReadingCard({
  reading: { lemma, gloss, labels },
  header,
  onLookUp,
  onOpenCard,
  children,
}: ReadingCardProps): ReactNode {
  const { t } = useLingui();

  return (
    <Card className="pb-2" variant="muted">
      {header}
      <Touchable
        aria-label={t`Look up the dictionary form ${lemma}: ${gloss}`}
        className="flex-row items-center ps-3.5 pe-2.5"
        onPress={() => onLookUp(lemma)}
        testID="dictionary-form"
      >
        <View className="max-w-[55%] py-2">
          <Text maxFontSizeMultiplier={1.3} tone="muted" variant="overline">
            {t`Dictionary form`}
          </Text>
          <Text className="leading-[22px]" variant="label">
            {gloss}
          </Text>
        </View>
        <SyriacText
          adjustsFontSizeToFit
          align={useEndAlignment()}
          className="-me-1.5 flex-1"
          numberOfLines={1}
          tone="primary"
        >
          {lemma}
        </SyriacText>
        <Icon color="muted-foreground" name="chevron-forward" size={18} />
      </Touchable>
      <View className="flex-row flex-wrap px-[11px]">
        {labels.map((label) => (
          <ParsePill key={label.text} label={label} onOpenCard={onOpenCard} />
        ))}
        {children}
      </View>
    </Card>
  );
}
