import { getLayout } from "@/content/layouts/layouts";
import {
  findNextKey,
  getKeyId,
  getNextPageState,
  INITIAL_PAGE_STATE,
} from "@/lib/keyboard/pages";

const PAGE_KEY_KINDS = ["shift", "page", "more"];

/** The ids of the keys that type `text` from the letter page, without long presses. */
export function listKeyIds(text, layoutId) {
  const layout = getLayout(layoutId);
  const keyIds: string[] = [];
  let pageState = INITIAL_PAGE_STATE;
  for (const character of text) {
    let isTyped = false;
    while (!isTyped) {
      const key = findNextKey(layout, pageState.pageIndex, character);
      keyIds.push(getKeyId(key));
      pageState = getNextPageState(layout, pageState, key.kind, 0);
      isTyped = !PAGE_KEY_KINDS.includes(key.kind);
    }
  }
  return keyIds;
}
