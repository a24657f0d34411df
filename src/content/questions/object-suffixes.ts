import {
  listObjectSuffixRows,
  listPluralObjectRows,
  listSuffixedInfinitiveRows,
  type SuffixCardId,
} from "@/content/paradigms/object-suffixes";
import type { TranslatedVerbKey } from "@/content/paradigms/verbs";
import type { QuestionDefinition } from "@/lib/course/definitions";
import { listParadigmQuestions } from "@/lib/course/paradigm";
import { listPhraseQuestions } from "./translations";

const DRILLS: [TranslatedVerbKey, SuffixCardId][] = [
  ["leave", "suffixes"],
  ["hear", "suffixes"],
  ["leave", "after-she-and-i"],
  ["leave", "after-plural"],
  ["leave", "after-you-and-we"],
  ["leave", "imperfect"],
  ["leave", "imperative"],
];

export function listObjectSuffixQuestions(): QuestionDefinition[] {
  return [
    ...DRILLS.flatMap(([verb, cardId]) =>
      listParadigmQuestions({
        key: `${verb}/${cardId}`,
        cardId,
        rows: listObjectSuffixRows(verb, cardId),
      })
    ),
    ...listPhraseQuestions("them", listPluralObjectRows()),
    ...listParadigmQuestions({
      key: "infinitive",
      cardId: "infinitive",
      rows: listSuffixedInfinitiveRows(),
    }),
  ];
}
