import {
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from "react";
import { WebView } from "react-native-webview";
import { isHttpsUrl } from "@/lib/lookup/template";
import type { LexiconPageListener } from "./lexicon-opener";

const STALL_TIMEOUT_MS = 15_000;
// A load that stalls beyond this point is waiting for a subresource of a readable page.
const READABLE_PROGRESS = 0.7;
// A URL outside the whitelist would open in another app, without the request callback.
const ALL_ORIGINS = ["*"];
// Safari's rate. Without one, iOS stops a fling at once; Android accepts only a number.
const DECELERATION_RATE = 0.998;

// A page without a viewport tag is laid out at desktop width.
const ADD_VIEWPORT_SCRIPT = `
if (document.head && !document.querySelector('meta[name="viewport"]')) {
  document.head.insertAdjacentHTML(
    "beforeend",
    '<meta name="viewport" content="width=device-width, initial-scale=1">'
  );
}
true;`;

interface LexiconWebViewProps extends LexiconPageListener {
  url: string;
  webViewRef: RefObject<WebView | null>;
}

/** A private WebView that loads only https pages. */
export function LexiconWebView({
  url,
  webViewRef,
  onLoadStateChange,
  onCanGoBackChange,
}: LexiconWebViewProps): ReactNode {
  const firstLoadedUrlRef = useRef<string>(null);
  // Null while no load is pending.
  const [pendingProgress, setPendingProgress] = useState<number | null>(0);

  // Some failures emit no event.
  useEffect(() => {
    if (pendingProgress === null) {
      return;
    }
    const timer = setTimeout(() => {
      const isReadable =
        firstLoadedUrlRef.current !== null ||
        pendingProgress >= READABLE_PROGRESS;
      onLoadStateChange({ status: isReadable ? "loaded" : "timeout" });
    }, STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingProgress, onLoadStateChange]);

  function reportLoaded(loadedUrl: string): void {
    firstLoadedUrlRef.current ??= loadedUrl;
    setPendingProgress(null);
    onLoadStateChange({ status: "loaded" });
  }

  function reportProgress(progress: number): void {
    if (progress < 1) {
      setPendingProgress(progress);
      onLoadStateChange({ status: "loading", progress });
    } else if (firstLoadedUrlRef.current !== null) {
      // A canceled load also reaches 1, so the first page counts only after onLoad.
      reportLoaded(firstLoadedUrlRef.current);
    }
  }

  function reportHttpError(statusCode: number, failedUrl: string): void {
    const firstLoadedUrl = firstLoadedUrlRef.current;
    const isFollowedLink =
      firstLoadedUrl !== null && firstLoadedUrl !== failedUrl;
    onLoadStateChange({ status: "httpError", statusCode, isFollowedLink });
  }

  function reportCrash(): void {
    onLoadStateChange({ status: "crashed" });
  }

  // Android does not set `isTopFrame`.
  function checkRequest(requestUrl: string, isTopFrame = true): boolean {
    const isInsecureRedirect =
      isTopFrame &&
      firstLoadedUrlRef.current === null &&
      requestUrl.startsWith("http:");
    if (isInsecureRedirect) {
      onLoadStateChange({ status: "blocked" });
    }
    return isHttpsUrl(requestUrl);
  }

  function openInSameWindow(targetUrl: string): void {
    if (isHttpsUrl(targetUrl)) {
      webViewRef.current?.injectJavaScript(
        `location.assign(${JSON.stringify(targetUrl)}); true;`
      );
    }
  }

  return (
    <WebView
      allowsLinkPreview={false}
      decelerationRate={DECELERATION_RATE}
      incognito
      injectedJavaScript={ADD_VIEWPORT_SCRIPT}
      onContentProcessDidTerminate={reportCrash}
      onError={() => onLoadStateChange({ status: "networkError" })}
      onHttpError={({ nativeEvent }) =>
        reportHttpError(nativeEvent.statusCode, nativeEvent.url)
      }
      onLoad={({ nativeEvent }) => reportLoaded(nativeEvent.url)}
      onLoadProgress={({ nativeEvent }) => reportProgress(nativeEvent.progress)}
      onNavigationStateChange={({ canGoBack }) => onCanGoBackChange(canGoBack)}
      onOpenWindow={({ nativeEvent }) =>
        openInSameWindow(nativeEvent.targetUrl)
      }
      onRenderProcessGone={reportCrash}
      onShouldStartLoadWithRequest={(request) =>
        checkRequest(request.url, request.isTopFrame)
      }
      originWhitelist={ALL_ORIGINS}
      ref={webViewRef}
      source={{ uri: url }}
      thirdPartyCookiesEnabled={false}
    />
  );
}
