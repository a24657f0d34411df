import type { LookupSource } from "@/lib/schemas/lookup-source";
import { stripCombiningMarks } from "@/lib/syriac/characters";
import { WORD_PLACEHOLDER } from "./template";

const MARKED_LETTER_PATTERN = /\P{M}\p{M}*/gu;
const HTTPS_SCHEME_PATTERN = /^https:/i;
// A character that RFC 3986 does not allow, or a percent sign that starts no escape.
const INVALID_CHARACTER_PATTERN =
  /[^\w\-.~:/?#@!$&'()*+,;=%]|%(?![\dA-Fa-f]{2})/gu;
// encodeURIComponent throws on a lone surrogate.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

function encodeInvalidCharacters(templatePart: string): string {
  return templatePart
    .replace(LONE_SURROGATE_PATTERN, "")
    .replace(INVALID_CHARACTER_PATTERN, encodeURIComponent);
}

/** Only the first "#" of a URL is valid. */
function encodeRepeatedHashes(url: string): string {
  const fragmentIndex = url.indexOf("#") + 1;
  return (
    url.slice(0, fragmentIndex) +
    url.slice(fragmentIndex).replaceAll("#", "%23")
  );
}

/**
 * Returns the address of `word` in `source`. The result has no invalid
 * character, because one is enough for iOS to encode the word a second time.
 */
export function buildLookupUrl(
  source: Pick<LookupSource, "keepVowels" | "maxLetterCount" | "urlTemplate">,
  word: string
): string {
  const markedLetters = word.match(MARKED_LETTER_PATTERN) ?? [];
  const markedQuery = markedLetters.slice(0, source.maxLetterCount).join("");
  const query = source.keepVowels
    ? markedQuery
    : stripCombiningMarks(markedQuery);
  const url = source.urlTemplate
    .trim()
    .replace(HTTPS_SCHEME_PATTERN, "https:")
    .split(WORD_PLACEHOLDER)
    .map(encodeInvalidCharacters)
    .join(encodeURIComponent(query));
  return encodeRepeatedHashes(url);
}
