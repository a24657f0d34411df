import { type CourseText, listWordForms } from "@/lib/course/course-text";
import type {
  CardDefinition,
  QuestionDefinition,
} from "@/lib/course/definitions";
import { createQuestionId } from "@/lib/course/render";
import { LOCALES } from "@/lib/locale";
import type { ShownForm } from "@/lib/morphology/entry";
import { TOPICS } from "./topics";
import { listTypingForms } from "./typing/examples";

function locateForms(
  texts: (CourseText | undefined)[],
  location: string,
  isAnswer: boolean
): ShownForm[] {
  const text = texts.map((part) => part ?? "");
  const forms = LOCALES.flatMap((locale) => listWordForms(text, locale));
  return [...new Set(forms)].map((form) => ({ form, location, isAnswer }));
}

function listCardForms(topicId: string, card: CardDefinition): ShownForm[] {
  const { body, table } = card.build();
  const location = `${topicId}/${card.id}`;
  return locateForms([body, table.headings, table.rows], location, false);
}

function listQuestionForms(
  topicId: string,
  definition: QuestionDefinition
): ShownForm[] {
  const { answer, distractors, explanation, instruction, subject, table } =
    definition.build();
  const location = createQuestionId(topicId, definition.key);
  const otherTexts = [
    instruction,
    explanation,
    answer.note,
    distractors.map(({ text, note }) => [text, note]),
    table?.headings,
    table?.rows,
  ];
  return [
    ...locateForms([subject, answer.text], location, true),
    ...locateForms(otherTexts, location, false),
  ];
}

/** Builds the whole course, so it is for scripts and tests only. */
export function listShownForms(): ShownForm[] {
  const courseForms = TOPICS.flatMap(({ id, listCards, listQuestions }) => [
    ...listCards().flatMap((card) => listCardForms(id, card)),
    ...listQuestions().flatMap((question) => listQuestionForms(id, question)),
  ]);
  return [...courseForms, ...listTypingForms()];
}
