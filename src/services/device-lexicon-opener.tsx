import { createRef } from "react";
import type { WebView } from "react-native-webview";
import { LexiconWebView } from "./LexiconWebView";
import type { LexiconOpener } from "./lexicon-opener";

export const deviceLexiconOpener: LexiconOpener = {
  open(url) {
    const webViewRef = createRef<WebView>();
    return {
      goBack: () => webViewRef.current?.goBack(),
      renderView: (listener) => (
        <LexiconWebView {...listener} url={url} webViewRef={webViewRef} />
      ),
    };
  },
};
