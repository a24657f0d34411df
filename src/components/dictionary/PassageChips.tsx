import { useLingui } from "@lingui/react/macro";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode, useEffect, useRef } from "react";
import { FlatList, useWindowDimensions } from "react-native";
import { SyriacText } from "@/components/syriac/SyriacText";
import { mergeClassNames } from "@/components/ui/class-names";
import { DirectionScope } from "@/components/ui/direction-scope";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useScriptStyle } from "@/hooks/use-script-style";
import { MAX_FITTED_FONT_SCALE } from "@/hooks/use-text-width";
import { MAX_WORD_LENGTH, normalizeToken } from "@/lib/lookup/input";
import { estimateSyriacWidth } from "@/lib/syriac/text-width";
import {
  passageTokensAtom,
  selectedTokenIndexAtom,
  selectTokenAtom,
} from "@/store/lookup-query";

const FONT_SIZE = 24;
/** Exceeds the padding of `SyriacText`, because Android 15 can cut shrink-wrapped text short. */
const EXTRA_WIDTH = 26;

interface WordChipProps {
  isSelected: boolean;
  token: string;
  tokenIndex: number;
}

const WordChip = memo(function WordChip({
  token,
  tokenIndex,
  isSelected,
}: WordChipProps): ReactNode {
  const selectToken = useSetAtom(selectTokenAtom);
  const word = normalizeToken(token).slice(0, MAX_WORD_LENGTH);
  const { fontScale } = useWindowDimensions();
  const wordWidth =
    estimateSyriacWidth(word, useScriptStyle()) *
    FONT_SIZE *
    Math.min(fontScale, MAX_FITTED_FONT_SCALE);

  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={word}
      className={mergeClassNames(
        "min-w-11 rounded-button border border-border bg-card",
        isSelected && "border-primary bg-primary-tint"
      )}
      onPress={() => selectToken(tokenIndex)}
      role="radio"
    >
      <SyriacText
        align="center"
        fontSize={FONT_SIZE}
        style={{ minWidth: wordWidth + EXTRA_WIDTH }}
        tone={isSelected ? "primary" : "default"}
      >
        {word}
      </SyriacText>
    </Touchable>
  );
});

interface PassageChipsProps {
  /** Hides the row without unmounting or resizing it, so that it keeps its scroll offset. */
  isHidden: boolean;
}

/** The words of a passage, from right to left. A press puts one in the field. */
export function PassageChips({ isHidden }: PassageChipsProps): ReactNode {
  const { t } = useLingui();
  const listRef = useRef<FlatList<string>>(null);
  const [tokens, setTokens] = useAtom(passageTokensAtom);
  const selectedIndex = useAtomValue(selectedTokenIndexAtom);

  useEffect(() => {
    if (tokens.length > 0) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [tokens]);

  if (tokens.length === 0) {
    return null;
  }
  return (
    <DirectionScope
      aria-hidden={isHidden}
      className={mergeClassNames(
        "flex-row items-center ps-1.5 pt-2.5",
        isHidden && "pointer-events-none absolute inset-x-0 opacity-0"
      )}
      direction="ltr"
    >
      <IconButton
        color="muted-foreground"
        icon="close"
        label={t`Remove these words`}
        onPress={() => setTokens([])}
      />
      <FlatList
        contentContainerClassName="gap-1.5 ps-4"
        data={tokens}
        extraData={selectedIndex}
        horizontal
        inverted
        keyboardShouldPersistTaps="always"
        ref={listRef}
        renderItem={({ item, index }) => (
          <WordChip
            isSelected={index === selectedIndex}
            token={item}
            tokenIndex={index}
          />
        )}
        showsHorizontalScrollIndicator={false}
        windowSize={5}
      />
    </DirectionScope>
  );
}
