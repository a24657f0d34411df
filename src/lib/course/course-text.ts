import type { Locale } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import { transliterateForm } from "@/lib/morphology/transliterate";
import { stripCombiningMarks } from "@/lib/syriac/characters";

/** A word form shown with other marks than the inflector gives it. */
export interface RespelledForm {
  source: WordForm;
  spelling: string;
}

/**
 * Text that keeps its Syriac words as `WordForm` objects until it is rendered,
 * so that each can be transliterated and verified. An array is concatenated.
 */
export type CourseText =
  | string
  | WordForm
  | RespelledForm
  | CourseText[]
  | { ar: CourseText; en: CourseText };

type Segment = string | RespelledForm;

function listSegments(text: CourseText, locale: Locale): Segment[] {
  if (typeof text === "string" || "spelling" in text) {
    return [text];
  }
  if (Array.isArray(text)) {
    return text.flatMap((part) => listSegments(part, locale));
  }
  if ("entry" in text) {
    return [{ source: text, spelling: text.text }];
  }
  return listSegments(text[locale], locale);
}

/** Template tag for text that embeds word forms or localized text. */
export function prose(
  literals: TemplateStringsArray,
  ...values: CourseText[]
): CourseText {
  return literals.map((literal, index) => [literal, values[index] ?? ""]);
}

export function joinTexts(
  texts: CourseText[],
  separator: CourseText
): CourseText {
  return texts.map((text, index) => (index === 0 ? text : [separator, text]));
}

export function joinWords(...words: CourseText[]): CourseText {
  return joinTexts(words, " ");
}

export function removeMarks(form: WordForm): RespelledForm {
  return { source: form, spelling: stripCombiningMarks(form.text) };
}

export function renderText(text: CourseText, locale: Locale): string {
  return listSegments(text, locale)
    .map((segment) =>
      typeof segment === "string" ? segment : segment.spelling
    )
    .join("");
}

export function listWordForms(text: CourseText, locale: Locale): WordForm[] {
  return listSegments(text, locale).flatMap((segment) =>
    typeof segment === "string" ? [] : [segment.source]
  );
}

/** Returns "" unless `text` consists of word forms and spaces only. */
export function transliterateText(text: CourseText): string {
  const segments = listSegments(text, "en");
  const containsProse = segments.some(
    (segment) => typeof segment === "string" && segment.trim() !== ""
  );
  if (containsProse) {
    return "";
  }
  return segments
    .map((segment) =>
      typeof segment === "string" ? segment : transliterateForm(segment.source)
    )
    .join("");
}
