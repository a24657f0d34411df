import { LETTERS } from "@/content/alphabet";
import { NUMERALS } from "@/content/lexicon/numerals";
import {
  type CourseText,
  joinTexts,
  joinWords,
  prose,
} from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import { type InflectedCell, inflectCell } from "@/lib/course/word-forms";
import type { LocalizedText } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import { GENDERS, type Gender, type Parse } from "@/lib/morphology/parse";
import { sumNumbers } from "@/lib/numbers";
import { MASCULINE_SINGULAR } from "./agreement";
import { getLetters } from "./alphabet";
import { getPlural, getWord, type NounKey } from "./words";

const GENDER_LABELS: Record<Gender, LocalizedText> = {
  masculine: { en: "m.", ar: "مع المذكر" },
  feminine: { en: "f.", ar: "مع المؤنث" },
};

const UNIT_RULES: Record<Gender, LocalizedText> = {
  masculine: {
    en: "From three to ten, the form that ends in *-ā* goes with masculine nouns.",
    ar: "من الثلاثة إلى العشرة تأتي الصيغة المنتهية بالزقاف والألف مع المعدود المذكر.",
  },
  feminine: {
    en: "From three to ten, the form without *-ā* goes with feminine nouns.",
    ar: "من الثلاثة إلى العشرة تأتي الصيغة الخالية من النهاية *-ā* مع المعدود المؤنث.",
  },
};

const TEEN_ENDINGS: Record<Gender, string> = {
  masculine: "-ʿsar",
  feminine: "-ʿesrē",
};

const ORDINAL_LEMMAS = [
  "ܩܰܕܡܳܝܳܐ",
  "ܬܪܰܝܳܢܳܐ",
  "ܬܠܺܝܬܳܝܳܐ",
  "ܪܒܺܝܥܳܝܳܐ",
  "ܚܡܺܝܫܳܝܳܐ",
  "ܫܬܺܝܬܳܝܳܐ",
  "ܫܒܺܝܥܳܝܳܐ",
  "ܬܡܺܝܢܳܝܳܐ",
  "ܬܫܺܝܥܳܝܳܐ",
  "ܥܣܺܝܪܳܝܳܐ",
];

const TEN_VALUES = [20, 30, 40, 50, 60, 70, 80, 90];
const LARGER_NUMBERS = [
  [20, 5],
  [100],
  [100, 20],
  [100, 50],
  [200],
  [300],
  [500],
];

export interface CountedNoun {
  gender: Gender;
  meaning: LocalizedText;
  noun: NounKey;
  value: number;
}

export const COUNTED_NOUNS: CountedNoun[] = [
  {
    value: 2,
    noun: "man",
    gender: "masculine",
    meaning: { en: "two men", ar: "رجلان" },
  },
  {
    value: 2,
    noun: "year",
    gender: "feminine",
    meaning: { en: "two years", ar: "سنتان" },
  },
  {
    value: 3,
    noun: "day",
    gender: "masculine",
    meaning: { en: "three days", ar: "ثلاثة أيام" },
  },
  {
    value: 5,
    noun: "word",
    gender: "feminine",
    meaning: { en: "five words", ar: "خمس كلمات" },
  },
  {
    value: 7,
    noun: "king",
    gender: "masculine",
    meaning: { en: "seven kings", ar: "سبعة ملوك" },
  },
  {
    value: 10,
    noun: "virgin",
    gender: "feminine",
    meaning: { en: "ten virgins", ar: "عشر عذارى" },
  },
];

function inflectNumeral(value: number, parse: Parse = {}): InflectedCell {
  const entry = NUMERALS.find((numeral) => numeral.value === value);
  if (!entry) {
    throw new Error(`no numeral has value ${value}`);
  }
  return inflectCell(entry, parse);
}

export function getNumeral(value: number, gender?: Gender): WordForm {
  return inflectNumeral(value, { gender }).form;
}

function explainCardinal(value: number, gender: Gender): CourseText {
  if (value <= 2) {
    const masculine = getNumeral(value, "masculine");
    const feminine = getNumeral(value, "feminine");
    return {
      en: prose`Masculine nouns take ${masculine}, and feminine nouns take ${feminine}.`,
      ar: prose`يأتي مع المذكر ${masculine}، ومع المؤنث ${feminine}.`,
    };
  }
  if (value <= 10) {
    const numeral = getNumeral(value, gender);
    return {
      en: prose`The word ${numeral} is “${numeral.entry.gloss}”. ${UNIT_RULES[gender]}`,
      ar: prose`كلمة ${numeral} معناها «${numeral.entry.gloss}». ${UNIT_RULES[gender]}`,
    };
  }
  const unit = getNumeral(value - 10, gender);
  return {
    en: prose`This joins a form of ${unit} “${unit.entry.gloss}” to *${TEEN_ENDINGS[gender]}*, the “-teen” for ${gender} nouns.`,
    ar: prose`هذا العدد مركّب من ${unit} «${unit.entry.gloss}» ومن *${TEEN_ENDINGS[gender]}*، وهي صيغة العشرة ${GENDER_LABELS[gender]}.`,
  };
}

function buildCardinalRow(value: number, gender: Gender): ParadigmRow {
  const cell = inflectNumeral(value, { gender });
  const label = GENDER_LABELS[gender];
  return {
    ...cell,
    // Arabic uses digits because its own number words change with gender.
    meaning: {
      en: `${cell.form.entry.gloss.en} (${label.en})`,
      ar: `${value} ${label.ar}`,
    },
    rule: explainCardinal(value, gender),
  };
}

export function listCardinalRows(values: number[]): RowDefinition[] {
  return values.flatMap((value) =>
    GENDERS.map((gender) => ({
      key: `${value}-${gender}`,
      build: () => buildCardinalRow(value, gender),
    }))
  );
}

export function getCountedPhrase({
  value,
  gender,
  noun,
}: CountedNoun): CourseText {
  return joinWords(
    getNumeral(value, gender),
    getPlural(noun, { state: "absolute" })
  );
}

export function listTenRows(): RowDefinition[] {
  return TEN_VALUES.map((value) => ({
    key: String(value),
    build: () => {
      const cell = inflectNumeral(value);
      const unit = getNumeral(value === 20 ? 10 : value / 10, "masculine");
      return {
        ...cell,
        meaning: cell.form.entry.gloss,
        rule: {
          en: prose`This is ${unit} “${unit.entry.gloss}” with the plural ending *-in*.`,
          ar: prose`هذا العدد مصوغ من ${unit} «${unit.entry.gloss}» بنهاية الجمع *-in*.`,
        },
      };
    },
  }));
}

/** `parts` are the values of the words, largest first. */
function buildLargerNumberRow(parts: number[]): ParadigmRow {
  const words = parts.map(
    (value, index) =>
      inflectNumeral(value, {
        gender: value < 10 ? "masculine" : undefined,
        proclitics: index > 0 ? ["waw"] : undefined,
      }).form
  );
  const glosses = joinTexts(
    words.map((word) => word.entry.gloss),
    { en: " and ", ar: " و" }
  );
  return {
    form: joinWords(...words),
    meaning: String(sumNumbers(parts)),
    rule:
      parts.length > 1
        ? {
            en: prose`The larger part comes first: “${glosses}”.`,
            ar: prose`يتقدّم العدد الأكبر: «${glosses}».`,
          }
        : {
            en: prose`The hundreds are single words, built on ${getNumeral(100)} “hundred”.`,
            ar: prose`كل عدد من المئات كلمة واحدة أصلها ${getNumeral(100)} «مئة».`,
          },
  };
}

export function listLargerNumberRows(): RowDefinition[] {
  return LARGER_NUMBERS.map((parts) => ({
    key: parts.join("+"),
    build: () => buildLargerNumberRow(parts),
  }));
}

export function listOrdinalRows(): RowDefinition[] {
  return ORDINAL_LEMMAS.map((lemma, index) => ({
    key: String(index + 1),
    build: () => {
      const form = getWord(lemma, "adjective", {
        ...MASCULINE_SINGULAR,
        state: "emphatic",
      });
      const base =
        index === 0
          ? getWord("ܩܕܳܡ", "preposition")
          : getNumeral(index + 1, "masculine");
      return {
        form,
        meaning: form.entry.gloss,
        rule: {
          en: prose`The ordinal ${form} is related to ${base} “${base.entry.gloss}”.`,
          ar: prose`العدد الترتيبي ${form} من مادة ${base} «${base.entry.gloss}».`,
        },
      };
    },
  }));
}

/** The letters count 1 to 9, then 10 to 90, then 100 to 400. */
function getLetterValue(letterIndex: number): number {
  return ((letterIndex % 9) + 1) * 10 ** Math.floor(letterIndex / 9);
}

export function listLetterValueRows(letterIds: string[]): RowDefinition[] {
  return getLetters(letterIds).map((letter) => ({
    key: letter.id,
    build: () => {
      const letterIndex = LETTERS.indexOf(letter);
      const value = getLetterValue(letterIndex);
      const rule = {
        en: `Letter ${letterIndex + 1} of the alphabet is ${letter.name.en}, ${letter.character}, and stands for ${value}.`,
        ar: `الحرف ${letter.character} «${letter.name.ar}» ترتيبه في الأبجدية ${letterIndex + 1}، وقيمته ${value}.`,
      };
      return {
        form: letter.character,
        meaning: String(value),
        rule,
        note: rule,
      };
    },
  }));
}
