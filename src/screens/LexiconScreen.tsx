import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { WordAnalysis } from "@/components/dictionary/WordAnalysis";
import { Screen } from "@/components/layout/Screen";
import { LexiconBrowser } from "@/components/lexicon/LexiconBrowser";
import { LexiconHeader } from "@/components/lexicon/LexiconHeader";
import { LoadFailureView } from "@/components/lexicon/LoadFailureView";
import { SourceBar } from "@/components/lexicon/SourceBar";
import { useOpenLexicon } from "@/hooks/use-open-lexicon";
import { buildLookupUrl } from "@/lib/lookup/url";
import type { StackScreenProps } from "@/navigation/routes";
import { defaultSourceAtom, sourcesAtom } from "@/store/sources";

export function LexiconScreen({
  route,
}: StackScreenProps<"Lexicon">): ReactNode {
  const { entryId, word, sourceId } = route.params;
  const openLexicon = useOpenLexicon();
  const sources = useAtomValue(sourcesAtom);
  const defaultSource = useAtomValue(defaultSourceAtom);
  const [retryCount, setRetryCount] = useState(0);
  const source = sources.find(({ id }) => id === sourceId) ?? defaultSource;
  const url = buildLookupUrl(source, word);

  return (
    <Screen>
      <LexiconHeader entryId={entryId} sourceName={source.name} word={word} />
      <LexiconBrowser
        key={`${entryId}:${retryCount}`}
        renderFailure={(failure) => (
          <LoadFailureView
            failure={failure}
            onRetry={() => setRetryCount(retryCount + 1)}
            sourceName={source.name}
          >
            <WordAnalysis
              onLookUp={(lemma) => openLexicon(lemma, source.id)}
              word={word}
            />
          </LoadFailureView>
        )}
        url={url}
      />
      <SourceBar
        currentSourceId={source.id}
        onSelect={(selectedId) => openLexicon(word, selectedId)}
      />
    </Screen>
  );
}
