import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useLexiconPage } from "@/hooks/use-lexicon-page";
import { isLoadFailure, type LoadFailure } from "@/lib/lookup/load-state";
import { LoadingBar } from "./LoadingBar";

interface LexiconBrowserProps {
  renderFailure: (failure: LoadFailure) => ReactNode;
  url: string;
}

/** One attempt to load `url`. A new `key` starts another. */
export function LexiconBrowser({
  url,
  renderFailure,
}: LexiconBrowserProps): ReactNode {
  const { t } = useLingui();
  const { view, loadState, canGoBack, goBack } = useLexiconPage(url);

  useBackHandler(canGoBack && !isLoadFailure(loadState), goBack);

  if (isLoadFailure(loadState)) {
    return renderFailure(loadState);
  }
  return (
    <View className="flex-1">
      {view}
      {loadState.status === "loading" ? (
        <LoadingBar progress={loadState.progress} />
      ) : null}
      {canGoBack ? (
        <IconButton
          className="absolute start-4 bottom-4 rounded-full border border-border bg-card shadow-[0_4px_12px_rgba(13,17,38,0.2)]"
          icon="arrow-back"
          label={t`Previous page`}
          onPress={goBack}
        />
      ) : null}
    </View>
  );
}
