import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { memo, type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { containsSyriacLetter } from "@/lib/syriac/characters";
import { queryTextAtom } from "@/store/lookup-query";
import { WordAnalysis } from "./WordAnalysis";

interface QueryAnalysisProps {
  isKeyboardOpen: boolean;
  onLookUp: (lemma: string) => void;
}

const AnalysisSlot = memo(function AnalysisSlot({
  queryText,
  isKeyboardOpen,
  onLookUp,
}: QueryAnalysisProps & { queryText: string }): ReactNode {
  const { t } = useLingui();
  const hasWord = containsSyriacLetter(queryText);
  if (!(hasWord || isKeyboardOpen)) {
    return null;
  }

  // It has the height of a reading, so that the lists keep still between keystrokes.
  const placeholder = (
    <Card className="min-h-[100px] gap-0.5 px-3.5 py-[11px]" variant="muted">
      <Text maxFontSizeMultiplier={1.3} tone="muted" variant="overline">
        {t`Dictionary form`}
      </Text>
      <Text tone="muted" variant="caption">
        {hasWord
          ? t`Not among the words on this phone. Look up searches the online lexicon.`
          : t`Type a word as it stands on the page to see its dictionary form and meaning, even offline.`}
      </Text>
    </Card>
  );

  return (
    <View className="px-4 pt-2.5">
      {hasWord ? (
        <WordAnalysis
          fallback={placeholder}
          onLookUp={onLookUp}
          word={queryText}
        />
      ) : (
        placeholder
      )}
    </View>
  );
});

/** Analyzes the field's text in a deferred render, which a keystroke does not wait for. */
export function QueryAnalysis(props: QueryAnalysisProps): ReactNode {
  const queryText = useDeferredValue(useAtomValue(queryTextAtom));

  return <AnalysisSlot queryText={queryText} {...props} />;
}
