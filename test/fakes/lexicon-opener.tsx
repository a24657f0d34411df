import { useEffect } from "react";
import { Text } from "react-native";

export const FAKE_TIMEOUT_MS = 15_000;

function FakePage({ outcome, onLoadStateChange }) {
  useEffect(() => {
    const timer = setTimeout(onLoadStateChange, outcome.delayMs, outcome.state);
    return () => clearTimeout(timer);
  }, [outcome, onLoadStateChange]);

  return <Text>Lexicon page</Text>;
}

/** A LexiconOpener that records its URLs and can be set to succeed, time out or fail. */
export function createFakeLexiconOpener() {
  let nextOutcome = { state: { status: "loaded" }, delayMs: 0 };
  const openedUrls: string[] = [];

  return {
    openedUrls,

    open(url) {
      const outcome = nextOutcome;
      openedUrls.push(url);
      return {
        goBack: jest.fn(),
        renderView: (listener) => <FakePage {...listener} outcome={outcome} />,
      };
    },

    setToSucceed() {
      nextOutcome = { state: { status: "loaded" }, delayMs: 0 };
    },

    setToTimeOut() {
      nextOutcome = { state: { status: "timeout" }, delayMs: FAKE_TIMEOUT_MS };
    },

    /** Without `statusCode`, the failure is a network error. */
    setToFail(statusCode?: number) {
      const status = statusCode ? "httpError" : "networkError";
      nextOutcome = { state: { status, statusCode }, delayMs: 0 };
    },
  };
}
