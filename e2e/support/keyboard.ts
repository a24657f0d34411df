import { listKeyIds } from "../../test/support/key-sequence";

/** `keyId` is a key's character, or the kind of a function key. */
export function getKey(page, keyId) {
  // Unlike a test id, a role does not match the keyboards of hidden screens.
  return page.getByTestId(`key-${keyId}`).and(page.getByRole("button"));
}

/** Types `text` on the on-screen keys, starting from the letter page. */
export async function typeText(page, text, layoutId = "quick") {
  for (const keyId of listKeyIds(text, layoutId)) {
    await getKey(page, keyId).click();
  }
}
