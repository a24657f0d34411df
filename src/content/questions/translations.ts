import { EXAMPLE_HEADINGS, STATE_HEADINGS } from "@/content/paradigms/headings";
import { prose } from "@/lib/course/course-text";
import type { QuestionDefinition } from "@/lib/course/definitions";
import {
  listParadigmQuestions,
  type RowDefinition,
} from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";

/** Asks each of `rows` both ways, in wording that suits a phrase or a sentence. */
export function listPhraseQuestions(
  cardId: string,
  rows: RowDefinition[],
  key: string = cardId
): QuestionDefinition[] {
  return listParadigmQuestions({
    key,
    cardId,
    rows,
    headings: EXAMPLE_HEADINGS,
    meaningInstruction: {
      en: "What does this mean?",
      ar: "ما معنى هذه العبارة؟",
    },
    createFormInstruction: (meaning) => ({
      en: prose`How do you say “${meaning}”?`,
      ar: prose`كيف تقول «${meaning}»؟`,
    }),
  });
}

/** Asks each of `rows` both ways, in wording that suits a single word. */
export function listWordQuestions(
  cardId: string,
  rows: RowDefinition[],
  key: string = cardId
): QuestionDefinition[] {
  return listParadigmQuestions({
    key,
    cardId,
    rows,
    meaningInstruction: {
      en: "What does this word mean?",
      ar: "ما معنى هذه الكلمة؟",
    },
    createFormInstruction: (meaning) => ({
      en: prose`Which word means “${meaning}”?`,
      ar: prose`أيّ كلمة تعني «${meaning}»؟`,
    }),
  });
}

/** Asks both ways about rows whose meanings are the grammatical features of one `word`. */
export function listParseQuestions(
  cardId: string,
  rows: RowDefinition[],
  key: string,
  word: LocalizedText
): QuestionDefinition[] {
  return listParadigmQuestions({
    key,
    cardId,
    rows,
    headings: STATE_HEADINGS,
    meaningInstruction: {
      en: `Which form of “${word.en}” is this?`,
      ar: `أيّ صيغة هذه من كلمة «${word.ar}»؟`,
    },
    createFormInstruction: (features) => ({
      en: prose`Which is “${word}” in the ${features}?`,
      ar: prose`أيّ صيغة من كلمة «${word}» وصفها: ${features}؟`,
    }),
  });
}
