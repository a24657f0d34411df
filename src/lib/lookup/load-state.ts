const NOT_FOUND_STATUS_CODE = 404;

export type LoadFailure =
  | { status: "networkError" | "timeout" | "blocked" | "crashed" }
  | {
      status: "httpError";
      statusCode: number;
      /** True if the response is to a link that was followed inside the page. */
      isFollowedLink?: boolean;
    };

export type LoadState =
  | { status: "loading"; progress: number }
  | { status: "loaded" }
  | LoadFailure;

export function isLoadFailure(state: LoadState): state is LoadFailure {
  return state.status !== "loading" && state.status !== "loaded";
}

/** True if the source answered that it has no entry for the word. */
export function isMissingEntry(failure: LoadFailure): boolean {
  return (
    failure.status === "httpError" &&
    failure.statusCode === NOT_FOUND_STATUS_CODE &&
    !failure.isFollowedLink
  );
}

/** A failure is final, because a WebView also reports its error page as loaded. */
export function reduceLoadState(
  currentState: LoadState,
  reportedState: LoadState
): LoadState {
  return isLoadFailure(currentState) ? currentState : reportedState;
}
