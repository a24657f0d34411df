import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ReadingLabel } from "@/content/analysis/labels";
import type { WordReading } from "@/content/analysis/readings";
import type { CardReference } from "@/lib/course/types";
import { RowWord } from "./RowWord";

/** A 44-point touch target around a pill, overlapping the row above and below. */
export const PILL_TARGET_CLASS_NAME =
  "-my-1.5 min-h-11 min-w-11 max-w-full justify-center px-0.5 py-[9px]";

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
      className={mergeClassNames(
        "items-center rounded-[13px] px-2",
        kind === "base" && "bg-primary/15"
      )}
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
        className="min-h-15 flex-row items-center ps-3.5 pe-2"
        onPress={() => onLookUp(lemma)}
        testID="dictionary-form"
      >
        <View className="shrink py-2">
          <Text maxFontSizeMultiplier={1.3} tone="muted" variant="overline">
            {t`Dictionary form`}
          </Text>
          <Text className="leading-[22px]" variant="label">
            {gloss}
          </Text>
        </View>
        <RowWord tone="primary" word={lemma} />
        <View className="-ms-1.5">
          <Icon color="muted-foreground" name="chevron-forward" size={18} />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap px-3">
        {labels.map((label, labelIndex) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a proclitic can occur twice, so only its index identifies it.
          <ParsePill key={labelIndex} label={label} onOpenCard={onOpenCard} />
        ))}
        {children}
      </View>
    </Card>
  );
}
