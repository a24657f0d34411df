import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { PERSON_KEYS, type PersonKey } from "@/lib/morphology/parse";
import { createClauseRow } from "./clauses";
import type { Endings } from "./conjugation";
import { addArabicSuffix, PERSON_WORDS } from "./persons";
import { getEnclitic } from "./pronouns";
import { inflectCourseVerb, type TranslatedVerbKey } from "./verbs";

/** A verb form, the object suffixes taught with it, and how they change it. */
interface SuffixHost {
  person: PersonKey;
  rule: LocalizedText;
  suffixes: Endings;
  tense: "perfect" | "imperfect" | "imperative";
}

/** By the id of the card that teaches them. */
const SUFFIX_HOSTS = {
  suffixes: [
    {
      tense: "perfect",
      person: "3ms",
      suffixes: {
        "3ms": "-eh",
        "3fs": "-āh",
        "2ms": "-āk",
        "1cs": "-an(y)",
        "1cp": "-an",
      },
      rule: {
        en: "Before it, the “he” form moves its *a* to the first radical.",
        ar: "وينتقل قبلها فتاح صيغة «هو» إلى فاء الفعل.",
      },
    },
  ],
  "after-she-and-i": [
    {
      tense: "perfect",
      person: "3fs",
      suffixes: { "3ms": "-eh", "3fs": "-āh", "1cs": "-an(y)" },
      rule: {
        en: "Before it, the “she” ending shrinks to *-t-*.",
        ar: "ولا يبقى قبلها من لاحقة «هي» إلا التاء.",
      },
    },
    {
      tense: "perfect",
      person: "1cs",
      suffixes: { "3ms": "-eh", "2ms": "-āk", "2mp": "-kon" },
      rule: {
        en: "Before it, the “I” ending shrinks to *-t-*.",
        ar: "ولا يبقى قبلها من لاحقة «أنا» إلا التاء.",
      },
    },
  ],
  "after-plural": [
    {
      tense: "perfect",
      person: "3mp",
      suffixes: { "3ms": "-(hy)", "3fs": "-h", "1cs": "-n(y)" },
      rule: {
        en: "Before it, the waw of “they” is pronounced *-u-*.",
        ar: "وتُلفظ قبلها واو الجماعة *-u-*.",
      },
    },
    {
      tense: "perfect",
      person: "2mp",
      suffixes: { "3ms": "-āy(hy)", "1cs": "-ān(y)" },
      rule: {
        en: "The *-ton-* before it marks the subject, “you (m. pl.)”.",
        ar: "والمقطع *-ton-* قبلها علامة الفاعل «أنتم».",
      },
    },
  ],
  "after-you-and-we": [
    {
      tense: "perfect",
      person: "2ms",
      suffixes: { "3ms": "-āy(hy)", "1cs": "-ān(y)", "1cp": "-ān" },
      rule: {
        en: "The *-t-* before it marks the subject, “you (m. sg.)”.",
        ar: "والتاء قبلها علامة الفاعل «أنتَ».",
      },
    },
    {
      tense: "perfect",
      person: "1cp",
      suffixes: { "3ms": "-āy(hy)", "3fs": "-āh", "2ms": "-āk" },
      rule: {
        en: "The *-n-* before it marks the subject, “we”.",
        ar: "والنون قبلها علامة الفاعل «نحن».",
      },
    },
  ],
  imperfect: [
    {
      tense: "imperfect",
      person: "3ms",
      suffixes: {
        "3ms": "-iw(hy)",
        "3fs": "-ih",
        "2ms": "-āk",
        "1cs": "-an(y)",
        "2mp": "-kon",
        "1cp": "-an",
      },
      rule: {
        en: "The prefix *n-* without *-un-* makes the subject “he” or “we”.",
        ar: "والنون في أوله من غير *-un-* علامة «هو» أو «نحن».",
      },
    },
    {
      tense: "imperfect",
      person: "3mp",
      suffixes: { "3ms": "-āy(hy)", "3fs": "-āh", "1cs": "-ān(y)" },
      rule: {
        en: "The prefix *n-* with *-un-* makes the subject “they (m.)”.",
        ar: "والنون في أوله مع *-un-* علامة الفاعل «هم».",
      },
    },
  ],
  imperative: [
    {
      tense: "imperative",
      person: "2ms",
      suffixes: {
        "3ms": "-āy(hy)",
        "3fs": "-ēh",
        "1cs": "-ayn(y)",
        "1cp": "-ayn",
      },
      rule: {
        en: "The singular imperative does not change before it.",
        ar: "ولا يتغير أمر المفرد قبلها.",
      },
    },
    {
      tense: "imperative",
      person: "2mp",
      suffixes: { "3ms": "-(hy)", "3fs": "-h", "1cs": "-n(y)" },
      rule: {
        en: "Before it, the plural imperative has *u* after both the first and the last radical.",
        ar: "وفي أمر الجمع قبلها عصاص على فاء الفعل وعلى لامه.",
      },
    },
  ],
} satisfies Record<string, SuffixHost[]>;

export type SuffixCardId = keyof typeof SUFFIX_HOSTS;

const INFINITIVE_SUFFIXES: Endings = {
  "3ms": "-eh",
  "3fs": "-āh",
  "2ms": "-āk",
  "1cs": "-an(y)",
  "2mp": "-kon",
};

function explainSuffix(object: PersonKey, suffixes: Endings): LocalizedText {
  return {
    en: `The suffix *${suffixes[object]}* means “${PERSON_WORDS[object].object}”.`,
    ar: `اللاحقة *${suffixes[object]}* ضمير المفعول ${localizeParse({ person: object }).ar}.`,
  };
}

function listObjects(suffixes: Endings): PersonKey[] {
  return PERSON_KEYS.filter((object) => object in suffixes);
}

export function listObjectSuffixRows(
  verb: TranslatedVerbKey,
  cardId: SuffixCardId
): RowDefinition[] {
  const hosts: SuffixHost[] = SUFFIX_HOSTS[cardId];
  return hosts.flatMap(({ tense, person, suffixes, rule }) =>
    listObjects(suffixes).map((object) =>
      createClauseRow(verb, { tense, person, object }, () =>
        joinWords(explainSuffix(object, suffixes), rule)
      )
    )
  );
}

function explainPluralObject(object: PersonKey): CourseText {
  return {
    en: prose`There is no suffix for “${PERSON_WORDS[object].object}”: the separate word ${getEnclitic(object)} follows the unchanged verb.`,
    ar: prose`لا يتصل بالفعل ضمير مفعول ${localizeParse({ person: object })}، بل تأتي بعده الكلمة ${getEnclitic(object)} ويبقى على حاله.`,
  };
}

export function listPluralObjectRows(): RowDefinition[] {
  const persons: PersonKey[] = ["3ms", "3fs", "1cs"];
  const objects: PersonKey[] = ["3mp", "3fp"];
  return persons.flatMap((person) =>
    objects.map((object) =>
      createClauseRow("leave", { tense: "perfect", person, object }, () =>
        explainPluralObject(object)
      )
    )
  );
}

export function listSuffixedInfinitiveRows(): RowDefinition[] {
  return listObjects(INFINITIVE_SUFFIXES).map((object) => ({
    key: object,
    build: () => ({
      ...inflectCourseVerb("leave", "infinitive", { suffix: object }),
      meaning: {
        en: `to leave ${PERSON_WORDS[object].object}`,
        ar: addArabicSuffix({ stem: "لِتَرْكِ" }, object),
      },
      rule: joinWords(explainSuffix(object, INFINITIVE_SUFFIXES), {
        en: "Lamadh and the prefix *me-* mark the infinitive.",
        ar: "واللومذ والميم في أوله علامة المصدر الميمي.",
      }),
    }),
  }));
}
