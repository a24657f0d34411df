import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { Parse, PersonKey } from "@/lib/morphology/parse";
import type { Clause } from "./clause/types";
import {
  createClauseRow,
  getAgreementParse,
  getAuxiliary,
  translateClause,
} from "./clauses";
import { PERSON_WORDS } from "./persons";
import { getEnclitic } from "./pronouns";
import { PEAL_TENSE_RULES } from "./stems";
import {
  getPerfect,
  getVerb,
  inflectCourseVerb,
  type TranslatedVerbKey,
  type VerbKey,
} from "./verbs";

const PARTICIPLE_TENSES = ["activeParticiple", "passiveParticiple"] as const;

const PARTICIPLE_CELLS: { key: string; parse: Parse; rule: LocalizedText }[] = [
  {
    key: "ms",
    parse: { gender: "masculine", number: "singular" },
    rule: {
      en: "The masculine singular has no ending.",
      ar: "والمفرد المذكر لا لاحقة له.",
    },
  },
  {
    key: "fs",
    parse: { gender: "feminine", number: "singular" },
    rule: {
      en: "The ending *-ā* is feminine singular.",
      ar: "واللاحقة *-ā* للمفرد المؤنث.",
    },
  },
  {
    key: "mp",
    parse: { gender: "masculine", number: "plural" },
    rule: {
      en: "The ending *-in* is masculine plural.",
      ar: "واللاحقة *-in* لجمع المذكر.",
    },
  },
  {
    key: "fp",
    parse: { gender: "feminine", number: "plural" },
    rule: {
      en: "The ending *-ān* is feminine plural.",
      ar: "واللاحقة *-ān* لجمع المؤنث.",
    },
  },
];

const CONTRACTED_PERSONS: PersonKey[] = ["1cs", "2ms", "1cp", "2mp"];

export function listParticipleRows(verb: VerbKey): RowDefinition[] {
  return PARTICIPLE_TENSES.flatMap((tense) =>
    PARTICIPLE_CELLS.map(({ key, parse, rule }) => ({
      key: `${tense}-${key}`,
      build: () => {
        const cell = inflectCourseVerb(verb, tense, parse);
        const meaning = localizeParse({ tense, ...parse });
        return {
          ...cell,
          meaning,
          cardId: tense === "activeParticiple" ? "active" : "passive",
          rule: joinWords(PEAL_TENSE_RULES[tense], rule),
          note: {
            en: prose`The ${meaning}, is ${cell.form}.`,
            ar: prose`${meaning}: ${cell.form}.`,
          },
        };
      },
    }))
  );
}

export function listContractedRows(verb: TranslatedVerbKey): RowDefinition[] {
  return CONTRACTED_PERSONS.map((person) => ({
    key: person,
    build: () => {
      const parse = getAgreementParse(person);
      const participle = getVerb(verb, "activeParticiple", parse);
      const pronoun = PERSON_WORDS[person].subject;
      return {
        ...inflectCourseVerb(verb, "activeParticiple", {
          ...parse,
          enclitic: person,
        }),
        meaning: translateClause(verb, { tense: "present", person }),
        rule: {
          en: prose`This is the participle ${participle} and the pronoun ${getEnclitic(person)} “${pronoun}”, written as one word.`,
          ar: prose`هذا اسم الفاعل ${participle} والضمير ${getEnclitic(person)} «${pronoun}» مكتوبين كلمة واحدة.`,
        },
      };
    },
  }));
}

function explainTense(
  verb: TranslatedVerbKey,
  { tense, person }: Clause
): CourseText {
  const agreementParse = getAgreementParse(person);
  const participle = getVerb(verb, "activeParticiple", agreementParse);
  const pronoun = PERSON_WORDS[person].subject;
  if (tense === "pastContinuous") {
    return {
      en: prose`The participle ${participle} followed by “to be” is the continuous past, and ${getAuxiliary(person)} is the “${pronoun}” form.`,
      ar: prose`اسم الفاعل ${participle} وبعده فعل الكون يفيد الاستمرار في الماضي، والفعل ${getAuxiliary(person)} بصيغة «${pronoun}».`,
    };
  }
  if (tense === "pluperfect") {
    return {
      en: prose`The perfect ${getPerfect(verb, person)} followed by ${getAuxiliary(person)} sets the action further back. Both are in the “${pronoun}” form.`,
      ar: prose`الماضي ${getPerfect(verb, person)} وبعده ${getAuxiliary(person)} يفيد الماضي البعيد، وكلاهما بصيغة «${pronoun}».`,
    };
  }
  if (person.startsWith("3")) {
    return {
      en: prose`In the third person the participle alone is the present, and ${participle} is ${localizeParse(agreementParse)}.`,
      ar: prose`اسم الفاعل وحده يدل على الحاضر مع الغائب، والصيغة ${participle} ${localizeParse(agreementParse)}.`,
    };
  }
  return {
    en: prose`The participle ${participle} gives the present, and the pronoun ${getEnclitic(person)} names the subject, “${pronoun}”.`,
    ar: prose`اسم الفاعل ${participle} يدل على الحاضر، والضمير ${getEnclitic(person)} يعيّن الفاعل: «${pronoun}».`,
  };
}

export function listCompoundTenseRows(
  verb: TranslatedVerbKey,
  tenses: ("present" | "pastContinuous" | "pluperfect")[],
  persons: readonly PersonKey[]
): RowDefinition[] {
  const cardIds = {
    present: "present",
    pastContinuous: "past-continuous",
    pluperfect: "pluperfect",
  };
  return tenses.flatMap((tense) =>
    persons.map((person) =>
      createClauseRow(
        verb,
        { tense, person },
        () => explainTense(verb, { tense, person }),
        cardIds[tense]
      )
    )
  );
}
