import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import type { PersonKey } from "@/lib/morphology/parse";
import { getNegation, translateClause } from "./clauses";
import { PERSON_WORDS } from "./persons";
import { getPerfect, getVerb } from "./verbs";
import { getNoun, getPlural } from "./words";

/** The perfect of "hear" with a noun as its subject. */
export interface SubjectSentence {
  getSubject: () => WordForm;
  meaning: LocalizedText;
  person: PersonKey;
}

export const SUBJECT_SENTENCES: SubjectSentence[] = [
  {
    person: "3ms",
    getSubject: () => getNoun("king"),
    meaning: { en: "the king heard", ar: "سمع الملك" },
  },
  {
    person: "3fs",
    getSubject: () => getNoun("woman"),
    meaning: { en: "the woman heard", ar: "سمعت المرأة" },
  },
  {
    person: "3mp",
    getSubject: () => getPlural("king"),
    meaning: { en: "the kings heard", ar: "سمع الملوك" },
  },
  {
    person: "3fp",
    getSubject: () => getPlural("woman"),
    meaning: { en: "the women heard", ar: "سمعت النساء" },
  },
];

export function explainAgreement({
  person,
  getSubject,
}: SubjectSentence): CourseText {
  const verb = getPerfect("hear", person);
  const pronoun = PERSON_WORDS[person].subject;
  return {
    en: prose`The verb agrees with its subject, so ${getSubject()} takes the “${pronoun}” form, ${verb}.`,
    ar: prose`الفعل يطابق فاعله، فمع ${getSubject()} تأتي صيغة «${pronoun}»: ${verb}.`,
  };
}

function createSubjectRow(sentence: SubjectSentence): RowDefinition {
  const { person, getSubject, meaning } = sentence;
  return {
    key: person,
    build: () => ({
      form: joinWords(getPerfect("hear", person), getSubject()),
      meaning,
      rule: explainAgreement(sentence),
    }),
  };
}

function createNegativeRow(
  person: PersonKey,
  meaning: LocalizedText
): RowDefinition {
  return {
    key: person,
    build: () => {
      const verb = getPerfect("hear", person);
      const verbMeaning = translateClause("hear", { tense: "perfect", person });
      return {
        form: joinWords(getNegation(), verb),
        meaning,
        rule: {
          en: prose`The verb ${verb} is “${verbMeaning}”, and ${getNegation()} before it makes it negative.`,
          ar: prose`الفعل ${verb} معناه «${verbMeaning}»، والأداة ${getNegation()} قبله تنفيه.`,
        },
      };
    },
  };
}

export function listSubjectRows(): RowDefinition[] {
  return SUBJECT_SENTENCES.map(createSubjectRow);
}

export function listNegativeRows(): RowDefinition[] {
  return [
    createNegativeRow("3ms", { en: "he did not hear", ar: "ما سمعَ" }),
    createNegativeRow("3fs", { en: "she did not hear", ar: "ما سمعَتْ" }),
    createNegativeRow("1cs", { en: "I did not hear", ar: "ما سمعْتُ" }),
    createNegativeRow("1cp", { en: "we did not hear", ar: "ما سمعْنا" }),
  ];
}

function explainComplement(
  person: PersonKey,
  complement: WordForm
): CourseText {
  const pronoun = PERSON_WORDS[person].subject;
  return {
    en: prose`“To write” is dalath with the imperfect, ${complement}. Both verbs are in the “${pronoun}” form.`,
    ar: prose`الدولث مع المضارع في ${complement} تقابل «أنْ» والفعل، والفعلان كلاهما بصيغة «${pronoun}».`,
  };
}

function createComplementRow(
  person: PersonKey,
  arabicMeaning: string
): RowDefinition {
  return {
    key: person,
    build: () => {
      const complement = getVerb("write", "imperfect", {
        person,
        proclitics: ["dalath"],
      });
      return {
        form: joinWords(getPerfect("want", person), complement),
        meaning: {
          en: `${PERSON_WORDS[person].subject.en} wanted to write`,
          ar: arabicMeaning,
        },
        rule: explainComplement(person, complement),
      };
    },
  };
}

export function listImperfectSentenceRows(): RowDefinition[] {
  return [
    createComplementRow("3ms", "أراد أن يكتب"),
    createComplementRow("3fs", "أرادت أن تكتب"),
    createComplementRow("1cs", "أردتُ أن أكتب"),
    createComplementRow("3mp", "أرادوا أن يكتبوا"),
    createComplementRow("1cp", "أردنا أن نكتب"),
  ];
}
