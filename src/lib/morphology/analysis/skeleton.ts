const UNSTABLE_CHARACTERS_PATTERN = /[^ܒܓܕܗܙܚܛܟܠܡܢܣܥܦܨܩܪܫܬ]+/g;
const REPEATED_LETTER_PATTERN = /(.)(?=\1)/g;

/**
 * The letters of `text` that inflection leaves in place: no mark, no alaph, waw
 * or yudh, and a repeated letter once.
 */
export function extractSkeleton(text: string): string {
  return text
    .replace(UNSTABLE_CHARACTERS_PATTERN, "")
    .replace(REPEATED_LETTER_PATTERN, "");
}
