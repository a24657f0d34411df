import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { PartOfSpeech, WordForm } from "@/lib/morphology/entry";
import {
  type Agreement,
  getAgreementKey,
  MASCULINE_SINGULAR,
} from "./agreement";
import { getNoun, getPlural, getWord } from "./words";

const LEMMAS = { near: "ܗܳܢܳܐ", far: "ܗܰܘ", which: "ܐܰܝܢܳܐ" };

/** Also the id of the card that teaches it. */
type Determiner = keyof typeof LEMMAS;

interface DeterminerCell extends Agreement {
  determiner: Determiner;
  /** One form serves both genders. */
  isCommon?: boolean;
  meaning: LocalizedText;
}

const DETERMINER_CELLS: DeterminerCell[] = [
  {
    determiner: "near",
    gender: "masculine",
    number: "singular",
    meaning: { en: "this (m.)", ar: "هذا" },
  },
  {
    determiner: "near",
    gender: "feminine",
    number: "singular",
    meaning: { en: "this (f.)", ar: "هذه" },
  },
  {
    determiner: "near",
    gender: "masculine",
    number: "plural",
    isCommon: true,
    meaning: { en: "these", ar: "هؤلاء" },
  },
  {
    determiner: "far",
    gender: "masculine",
    number: "singular",
    meaning: { en: "that (m.)", ar: "ذلك" },
  },
  {
    determiner: "far",
    gender: "feminine",
    number: "singular",
    meaning: { en: "that (f.)", ar: "تلك" },
  },
  {
    determiner: "far",
    gender: "masculine",
    number: "plural",
    meaning: { en: "those (m.)", ar: "أولئك (للمذكر)" },
  },
  {
    determiner: "far",
    gender: "feminine",
    number: "plural",
    meaning: { en: "those (f.)", ar: "أولئك (للمؤنث)" },
  },
  {
    determiner: "which",
    gender: "masculine",
    number: "singular",
    meaning: { en: "which (m. sg.)", ar: "أيّ (للمفرد المذكر)" },
  },
  {
    determiner: "which",
    gender: "feminine",
    number: "singular",
    meaning: { en: "which (f. sg.)", ar: "أيّة (للمفرد المؤنث)" },
  },
  {
    determiner: "which",
    gender: "masculine",
    number: "plural",
    isCommon: true,
    meaning: { en: "which (pl.)", ar: "أيّ (للجمع)" },
  },
];

const DETERMINER_ROLES: Record<Determiner, LocalizedText> = {
  near: { en: "points to what is near", ar: "اسم إشارة للقريب" },
  far: { en: "points to what is far", ar: "اسم إشارة للبعيد" },
  which: { en: "asks which one is meant", ar: "اسم استفهام بمعنى «أيّ»" },
};

const PHRASE_CELLS: DeterminerCell[] = [
  {
    determiner: "near",
    gender: "masculine",
    number: "singular",
    meaning: { en: "this king", ar: "هذا الملك" },
  },
  {
    determiner: "near",
    gender: "masculine",
    number: "plural",
    meaning: { en: "these kings", ar: "هؤلاء الملوك" },
    isCommon: true,
  },
  {
    determiner: "far",
    gender: "masculine",
    number: "singular",
    meaning: { en: "that king", ar: "ذلك الملك" },
  },
  {
    determiner: "far",
    gender: "masculine",
    number: "plural",
    meaning: { en: "those kings", ar: "أولئك الملوك" },
  },
  {
    determiner: "near",
    gender: "feminine",
    number: "singular",
    meaning: { en: "this city", ar: "هذه المدينة" },
  },
  {
    determiner: "near",
    gender: "feminine",
    number: "plural",
    meaning: { en: "these cities", ar: "هذه المدن" },
    isCommon: true,
  },
  {
    determiner: "far",
    gender: "feminine",
    number: "singular",
    meaning: { en: "that city", ar: "تلك المدينة" },
  },
  {
    determiner: "far",
    gender: "feminine",
    number: "plural",
    meaning: { en: "those cities", ar: "تلك المدن" },
  },
];

interface QuestionWord {
  hint: LocalizedText;
  key: string;
  lemma: string;
  meaning: LocalizedText;
  partOfSpeech: PartOfSpeech;
}

const WHO_AND_WHAT: QuestionWord[] = [
  {
    key: "who",
    lemma: "ܡܰܢ",
    partOfSpeech: "pronoun",
    meaning: { en: "who", ar: "مَن" },
    hint: { en: "a person", ar: "العاقل" },
  },
  {
    key: "what",
    lemma: "ܡܳܢܳܐ",
    partOfSpeech: "pronoun",
    meaning: { en: "what", ar: "ماذا" },
    hint: { en: "a thing", ar: "غير العاقل" },
  },
  {
    key: "who-is",
    lemma: "ܡܰܢܽܘ",
    partOfSpeech: "pronoun",
    meaning: { en: "who is", ar: "مَن هو" },
    hint: {
      en: "a person, and its waw is the enclitic “is”",
      ar: "العاقل، وواوها بقية الضمير الرابط",
    },
  },
  {
    key: "what-is",
    lemma: "ܡܳܢܰܘ",
    partOfSpeech: "pronoun",
    meaning: { en: "what is", ar: "ما هو" },
    hint: {
      en: "a thing, and its waw is the enclitic “is”",
      ar: "غير العاقل، وواوها بقية الضمير الرابط",
    },
  },
];

const QUESTION_ADVERBS: QuestionWord[] = [
  {
    key: "where",
    lemma: "ܐܰܝܟܳܐ",
    partOfSpeech: "adverb",
    meaning: { en: "where", ar: "أين" },
    hint: { en: "a place", ar: "المكان" },
  },
  {
    key: "from-where",
    lemma: "ܐܰܝܡܶܟܳܐ",
    partOfSpeech: "adverb",
    meaning: { en: "from where", ar: "من أين" },
    hint: { en: "an origin", ar: "مصدر الشيء" },
  },
  {
    key: "when",
    lemma: "ܐܶܡܰܬܝ",
    partOfSpeech: "adverb",
    meaning: { en: "when", ar: "متى" },
    hint: { en: "a time", ar: "الزمان" },
  },
  {
    key: "how",
    lemma: "ܐܰܝܟܰܢܳܐ",
    partOfSpeech: "conjunction",
    meaning: { en: "how", ar: "كيف" },
    hint: { en: "the way something happens", ar: "الحال" },
  },
  {
    key: "why",
    lemma: "ܠܡܳܢܳܐ",
    partOfSpeech: "adverb",
    meaning: { en: "why", ar: "لماذا" },
    hint: { en: "a reason; it is literally “for what”", ar: "السبب" },
  },
  {
    key: "how-many",
    lemma: "ܟܡܳܐ",
    partOfSpeech: "adverb",
    meaning: { en: "how many", ar: "كم" },
    hint: { en: "a number or an amount", ar: "العدد والمقدار" },
  },
];

export function getDeterminer(
  determiner: Determiner,
  { gender, number }: Agreement
): WordForm {
  return getWord(LEMMAS[determiner], "pronoun", { gender, number });
}

function buildDeterminerRow(cell: DeterminerCell): ParadigmRow {
  const form = getDeterminer(cell.determiner, cell);
  const role = DETERMINER_ROLES[cell.determiner];
  const features = cell.isCommon
    ? { en: "plural, for both genders", ar: "جمع للمذكر والمؤنث" }
    : localizeParse(cell);
  return {
    form,
    meaning: cell.meaning,
    cardId: cell.determiner,
    rule: {
      en: prose`The word ${form} ${role}. It is ${features}.`,
      ar: prose`كلمة ${form} ${role}، وهو ${features}.`,
    },
  };
}

export function listDeterminerRows(determiners: Determiner[]): RowDefinition[] {
  return DETERMINER_CELLS.filter((cell) =>
    determiners.includes(cell.determiner)
  ).map((cell) => ({
    key: `${cell.determiner}-${getAgreementKey(cell)}`,
    build: () => buildDeterminerRow(cell),
  }));
}

function buildPhraseRow(cell: DeterminerCell): ParadigmRow {
  const row = buildDeterminerRow(cell);
  const noun = getNoun(cell.gender === "masculine" ? "king" : "city", {
    number: cell.number,
  });
  return { ...row, form: joinWords(row.form, noun), cardId: "with-nouns" };
}

export function listDemonstrativePhraseRows(
  gender: Agreement["gender"]
): RowDefinition[] {
  return PHRASE_CELLS.filter((cell) => cell.gender === gender).map((cell) => ({
    key: `${cell.determiner}-${getAgreementKey(cell)}`,
    build: () => buildPhraseRow(cell),
  }));
}

function createQuestionWordRow({
  key,
  lemma,
  partOfSpeech,
  meaning,
  hint,
}: QuestionWord): RowDefinition {
  return {
    key,
    build: () => {
      const form = getWord(lemma, partOfSpeech);
      return {
        form,
        meaning,
        rule: {
          en: prose`The word ${form} asks about ${hint}.`,
          ar: prose`يُسأل بكلمة ${form} عن ${hint}.`,
        },
      };
    },
  };
}

export function listWhoAndWhatRows(): RowDefinition[] {
  return WHO_AND_WHAT.map(createQuestionWordRow);
}

export function listQuestionAdverbRows(): RowDefinition[] {
  return QUESTION_ADVERBS.map(createQuestionWordRow);
}

function buildRelativeRow(
  head: CourseText,
  meaning: LocalizedText
): ParadigmRow {
  const predicate = getNoun("house", { proclitics: ["beth"] });
  return {
    form: joinWords(head, getNoun("house", { proclitics: ["dalath", "beth"] })),
    meaning,
    rule: {
      en: prose`The dalath means “who”, and ties ${predicate} “in the house” to ${head}.`,
      ar: prose`الدال اسم موصول يصل ${predicate} «في البيت» بكلمة ${head}.`,
    },
  };
}

/** The nouns are not "man" and "woman", which would overlap with "he who" and "she who". */
export const RELATIVE_ROWS: RowDefinition[] = [
  {
    key: "servant-house",
    build: () =>
      buildRelativeRow(getNoun("servant"), {
        en: "the servant who is in the house",
        ar: "العبد الذي في البيت",
      }),
  },
  {
    key: "servants-house",
    build: () =>
      buildRelativeRow(getPlural("servant"), {
        en: "the servants who are in the house",
        ar: "العبيد الذين في البيت",
      }),
  },
  {
    key: "mother-house",
    build: () =>
      buildRelativeRow(getNoun("mother"), {
        en: "the mother who is in the house",
        ar: "الأم التي في البيت",
      }),
  },
  {
    key: "he-house",
    build: () =>
      buildRelativeRow(getDeterminer("far", MASCULINE_SINGULAR), {
        en: "he who is in the house",
        ar: "ذلك الذي في البيت",
      }),
  },
  {
    key: "she-house",
    build: () =>
      buildRelativeRow(
        getDeterminer("far", { gender: "feminine", number: "singular" }),
        { en: "she who is in the house", ar: "تلك التي في البيت" }
      ),
  },
  {
    key: "those-house",
    build: () =>
      buildRelativeRow(
        getDeterminer("which", { gender: "masculine", number: "plural" }),
        { en: "those who are in the house", ar: "أولئك الذين في البيت" }
      ),
  },
];
