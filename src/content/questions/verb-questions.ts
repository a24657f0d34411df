import {
  type Conjugation,
  listConjugationRows,
} from "@/content/paradigms/conjugation";
import { PARSE_HEADINGS } from "@/content/paradigms/stems";
import { getVerb, type VerbKey } from "@/content/paradigms/verbs";
import { getWord } from "@/content/paradigms/words";
import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  listParadigmQuestions,
  type RowDefinition,
} from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { getGloss, type WordForm } from "@/lib/morphology/entry";
import type { PersonKey, Tense } from "@/lib/morphology/parse";

/** An inflected form whose dictionary form the learner has to find. */
export interface LookupExercise {
  cardId: string;
  /** Three verbs that resemble the form but cannot produce it. */
  distractorLemmas: [string, string, string];
  /** Defaults to the person of the citation form of `tense`. */
  person?: PersonKey;
  rule: LocalizedText;
  tense: Tense;
  verb: VerbKey;
}

export function listConjugationQuestions(
  conjugation: Conjugation
): QuestionDefinition[] {
  return listParadigmQuestions({
    key: `${conjugation.verb}/${conjugation.tense}`,
    cardId: conjugation.cardId,
    rows: listConjugationRows(conjugation),
  });
}

/** Asks both ways about rows whose meanings are the names of verb forms. */
export function listVerbParseQuestions(
  cardId: string,
  rows: RowDefinition[],
  key: string
): QuestionDefinition[] {
  return listParadigmQuestions({
    key: `parse/${key}`,
    cardId,
    rows,
    headings: PARSE_HEADINGS,
    meaningInstruction: {
      en: "Which form of the verb is this?",
      ar: "أيّ صيغة من صيغ الفعل هذه؟",
    },
    createFormInstruction: (name) => ({
      en: prose`Which of these is the ${name}?`,
      ar: prose`أيّ هذه الصيغ هي «${name}»؟`,
    }),
  });
}

function getDictionaryForm(lemma: string): WordForm {
  return getWord(lemma, "verb", {
    stem: "peal",
    tense: "perfect",
    person: "3ms",
  });
}

function describeOtherVerb(form: WordForm): CourseText {
  return {
    en: prose`The verb ${form} “${getGloss(form)}” has a different root.`,
    ar: prose`الفعل ${form} «${getGloss(form)}» من جذر آخر.`,
  };
}

/** Names the meaning of a derived stem, which differs from that of its dictionary form. */
function describeAnswer(subject: WordForm, answer: WordForm): CourseText {
  if (subject.parse.stem === "peal") {
    return {
      en: prose`This is a form of ${answer} “${getGloss(answer)}”.`,
      ar: prose`هذه صيغة من الفعل ${answer} «${getGloss(answer)}».`,
    };
  }
  return {
    en: prose`This form of “${getGloss(subject)}” is listed under ${answer} “${getGloss(answer)}”.`,
    ar: prose`هذه صيغة من «${getGloss(subject)}»، وموضعها في المعجم تحت ${answer} «${getGloss(answer)}».`,
  };
}

function buildLookupQuestion({
  verb,
  tense,
  person,
  cardId,
  rule,
  distractorLemmas,
}: LookupExercise): QuestionContent {
  const subject = getVerb(verb, tense, person && { person });
  const answer = getDictionaryForm(subject.entry.lemma);
  return {
    cardId,
    subject,
    instruction: {
      en: "Under which verb would you look this up?",
      ar: "تحت أيّ فعل تبحث عن هذه الصيغة في المعجم؟",
    },
    answer: { text: answer },
    distractors: distractorLemmas
      .map(getDictionaryForm)
      .map((form) => ({ text: form, note: describeOtherVerb(form) })),
    explanation: joinWords(describeAnswer(subject, answer), rule),
  };
}

export function createLookupQuestion(
  exercise: LookupExercise
): QuestionDefinition {
  return {
    key: `lookup/${exercise.verb}/${exercise.tense}`,
    build: () => buildLookupQuestion(exercise),
  };
}
