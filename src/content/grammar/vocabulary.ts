import {
  listVocabularyRows,
  VOCABULARY_HEADINGS,
} from "@/content/paradigms/vocabulary";
import { VOCABULARY_THEMES } from "@/content/paradigms/vocabulary-themes";
import type { CardDefinition } from "@/lib/course/definitions";
import { buildParadigmTable } from "@/lib/course/paradigm";

export function listVocabularyCards(): CardDefinition[] {
  return VOCABULARY_THEMES.map((theme) => ({
    id: theme.id,
    title: theme.title,
    build: () => ({
      body: theme.body,
      table: buildParadigmTable(listVocabularyRows(theme), VOCABULARY_HEADINGS),
    }),
  }));
}
