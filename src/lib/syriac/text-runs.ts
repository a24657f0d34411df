import type { TextDirection } from "@/lib/locale";
import { LEFT_TO_RIGHT_MARK, RIGHT_TO_LEFT_MARK } from "./characters";

interface TextRun {
  kind: "plain" | "italic" | "syriac";
  /** The run's offset in the source text. */
  startIndex: number;
  /** For display only: it contains direction marks. */
  text: string;
}

const SYRIAC_WORD =
  "[\\u0700-\\u074F\\u25CC][\\u0700-\\u074F\\u0300-\\u036F\\u25CC\\u0640\\u200C\\u200D]*";
const JOINED_SYRIAC_WORD = `[\\u0640\\u200D]*${SYRIAC_WORD}`;
const SYRIAC_PHRASE = `${JOINED_SYRIAC_WORD}(?: ${JOINED_SYRIAC_WORD})*`;
const ITALIC_SPAN = "\\*([^*\\u0700-\\u074F]+)\\*";
const EMBEDDED_RUN_PATTERN = new RegExp(`${SYRIAC_PHRASE}|${ITALIC_SPAN}`, "g");
const ITALIC_SPAN_PATTERN = new RegExp(ITALIC_SPAN, "g");
// A word joiner keeps the hyphen of an ending such as "-at" on the line of its letters.
const NON_BREAKING_HYPHEN = "-\u2060";

export function getDirectionMark(direction: TextDirection): string {
  return direction === "rtl" ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
}

/**
 * Splits course text by font. Direction marks around every run keep the
 * punctuation between two embedded runs in the paragraph's `direction`.
 */
export function splitTextRuns(
  text: string,
  direction: TextDirection
): TextRun[] {
  const paragraphMark = getDirectionMark(direction);
  const runs: TextRun[] = [];

  function appendRun(
    kind: TextRun["kind"],
    startIndex: number,
    content: string
  ): void {
    if (content !== "") {
      const markedContent = content.replaceAll("\n", `\n${paragraphMark}`);
      runs.push({
        kind,
        startIndex,
        text: paragraphMark + markedContent + paragraphMark,
      });
    }
  }

  let plainStartIndex = 0;
  for (const match of text.matchAll(EMBEDDED_RUN_PATTERN)) {
    const [matchedText, italicText] = match;
    appendRun(
      "plain",
      plainStartIndex,
      text.slice(plainStartIndex, match.index)
    );
    if (italicText === undefined) {
      appendRun(
        "syriac",
        match.index,
        RIGHT_TO_LEFT_MARK + matchedText + RIGHT_TO_LEFT_MARK
      );
    } else {
      const content = italicText.replaceAll("-", NON_BREAKING_HYPHEN);
      appendRun(
        "italic",
        match.index,
        LEFT_TO_RIGHT_MARK + content + LEFT_TO_RIGHT_MARK
      );
    }
    plainStartIndex = match.index + matchedText.length;
  }
  appendRun("plain", plainStartIndex, text.slice(plainStartIndex));
  return runs;
}

/** Removes the italic markers of course text, for accessibility labels. */
export function stripMarkup(text: string): string {
  return text.replace(ITALIC_SPAN_PATTERN, "$1");
}
