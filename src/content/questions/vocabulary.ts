import { listVocabularyRows } from "@/content/paradigms/vocabulary";
import { VOCABULARY_THEMES } from "@/content/paradigms/vocabulary-themes";
import type { QuestionDefinition } from "@/lib/course/definitions";
import { listWordQuestions } from "./translations";

export function listVocabularyQuestions(): QuestionDefinition[] {
  return VOCABULARY_THEMES.flatMap((theme) =>
    listWordQuestions(theme.id, listVocabularyRows(theme))
  );
}
