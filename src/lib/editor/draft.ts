import { type Draft, MAX_DRAFT_LENGTH } from "@/lib/schemas/draft";

function joinTexts(earlierText: string, laterText: string): string {
  return [earlierText, laterText].filter((text) => text !== "").join("\n");
}

/** Keeps both a draft that was unreadable at start-up and the text typed since. */
export function mergeDrafts(storedDraft: Draft, currentDraft: Draft): Draft {
  return {
    ...currentDraft,
    text: joinTexts(storedDraft.text, currentDraft.text),
  };
}

/** Undoes Clear. `currentText` follows the restored text if both fit in a draft. */
export function restoreClearedText(
  clearedText: string,
  currentText: string
): string {
  const joinedText = joinTexts(clearedText, currentText);
  return joinedText.length > MAX_DRAFT_LENGTH ? clearedText : joinedText;
}
