import { getDrillTopics, getQuestion, getQuestionIds } from "@/content/course";
import type { Question } from "@/lib/course/types";
import type { Locale } from "@/lib/locale";

export function listQuestions(locale: Locale): Question[] {
  return getDrillTopics(locale)
    .flatMap((topic) => getQuestionIds(topic.id))
    .flatMap((questionId) => getQuestion(questionId, locale) ?? []);
}
