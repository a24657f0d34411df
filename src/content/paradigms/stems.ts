import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { getGloss } from "@/lib/morphology/entry";
import type { Tense, VerbStem } from "@/lib/morphology/parse";
import { HEADINGS } from "./headings";
import {
  getImperfect,
  getVerb,
  inflectCourseVerb,
  type VerbKey,
} from "./verbs";

export const PARSE_HEADINGS: LocalizedText[] = [
  HEADINGS.form,
  HEADINGS.example,
];

export const PEAL_TENSE_RULES: Record<Tense, LocalizedText> = {
  perfect: {
    en: "The Peal perfect is the three radicals with one vowel, *a* or *e*, after the second.",
    ar: "ماضي فْعَل ثلاثة أحرف أصلية، فاؤه ساكنة وعلى عينه فتاح أو رباص.",
  },
  imperfect: {
    en: "The prefix *ne-* directly before the root marks the Peal imperfect.",
    ar: "السابقة *ne-* قبل الجذر مباشرة علامة مضارع فْعَل.",
  },
  imperative: {
    en: "The Peal imperative is the imperfect without its prefix, and keeps its vowel.",
    ar: "أمر فْعَل هو مضارعه بلا حرف المضارعة، وتبقى حركة عينه.",
  },
  infinitive: {
    en: "The Peal infinitive has the prefix *me-* and the vowel *a*, usually after lamadh.",
    ar: "مصدر فْعَل الميمي أوله *me-* وعلى عينه فتاح، وتسبقه اللومذ غالبًا.",
  },
  activeParticiple: {
    en: "The vowel *ā* after the first radical marks the Peal active participle.",
    ar: "الزقاف على فاء الفعل علامة اسم الفاعل من فْعَل.",
  },
  passiveParticiple: {
    en: "The vowel *i* after the second radical marks the Peal passive participle.",
    ar: "الحباص واليوذ بعد عين الفعل علامة اسم المفعول من فْعَل.",
  },
};

const DERIVED_TENSE_RULES: Record<Tense, LocalizedText> = {
  perfect: {
    en: "The perfect has no personal prefix.",
    ar: "والماضي ليس في أوله حرف مضارعة.",
  },
  imperfect: {
    en: "The prefix *n-* marks the imperfect.",
    ar: "والنون في أوله علامة المضارع.",
  },
  imperative: {
    en: "Its imperative looks like its perfect.",
    ar: "وأمره على صورة ماضيه.",
  },
  infinitive: {
    en: "The prefix *m-* with the ending *-u* marks the infinitive.",
    ar: "والميم في أوله مع اللاحقة *-u* علامة المصدر الميمي.",
  },
  activeParticiple: {
    en: "This participle is the imperfect with *m-* in place of the personal prefix.",
    ar: "واسم الفاعل كالمضارع، بميم مكان حرف المضارعة.",
  },
  passiveParticiple: {
    en: "The prefix *m-* with *a* in the last syllable marks the passive participle.",
    ar: "والميم في أوله مع الفتاح على عينه علامة اسم المفعول.",
  },
};

export const STEM_RULES = {
  pael: {
    en: "The Pael has *a* after the first radical and doubles the second.",
    ar: "في وزن فَعِّل فتاح على فاء الفعل، وعينه مشددة.",
  },
  aphel: {
    en: "The Aphel has *a* before the root and no vowel after the first radical.",
    ar: "في وزن أَفْعِل فتاح قبل الجذر، وفاء الفعل ساكنة.",
  },
  ethpeel: {
    en: "The Ethpeel has a taw before the root and no vowel after the first radical.",
    ar: "في وزن إتْفْعِل تاء قبل الجذر، وفاء الفعل ساكنة.",
  },
  ethpaal: {
    en: "The Ethpaal has a taw before the root and *a* after the first radical.",
    ar: "في وزن إتْفَعَّل تاء قبل الجذر، وفتاح على فاء الفعل.",
  },
} satisfies Partial<Record<VerbStem, LocalizedText>>;

export const VOWEL_LOSS_RULE: LocalizedText = {
  en: "Before this ending, the vowel after the second radical drops out.",
  ar: "وتسقط قبلها حركة عين الفعل.",
};

function explainCitationForm(
  tense: Tense,
  stem: VerbStem = "peal"
): CourseText {
  const stemRules: Partial<Record<VerbStem, LocalizedText>> = STEM_RULES;
  const stemRule = stemRules[stem];
  return stemRule
    ? joinWords(stemRule, DERIVED_TENSE_RULES[tense])
    : PEAL_TENSE_RULES[tense];
}

/** One row per strong verb and tense, whose meaning is the name of its stem and tense. */
export function listCitationRows(
  verbs: VerbKey[],
  tenses: Tense[]
): RowDefinition[] {
  return verbs.flatMap((verb) =>
    tenses.map((tense) => ({
      key: `${verb}-${tense}`,
      build: () => {
        const cell = inflectCourseVerb(verb, tense);
        const { stem } = cell.form.parse;
        const meaning = localizeParse({ stem, tense });
        const gloss = getGloss(cell.form);
        // In the Aphel and the Eth- stems, the imperfect 1cs equals the perfect 3ms.
        const otherPersons =
          tense === "imperfect" ? [getImperfect(verb, "1cs")] : [];
        return {
          form: cell.form,
          variants: [...cell.variants, ...otherPersons],
          meaning,
          rule: explainCitationForm(tense, stem),
          note: {
            en: prose`The ${meaning} of “${gloss}” is ${cell.form}.`,
            ar: prose`${meaning} للفعل «${gloss}» هو ${cell.form}.`,
          },
        };
      },
    }))
  );
}

function explainDerivation(verb: VerbKey, relatedVerb: VerbKey): CourseText {
  const form = getVerb(verb);
  const relatedForm = getVerb(relatedVerb);
  const stem = localizeParse({ stem: form.parse.stem });
  const relatedStem = localizeParse({ stem: relatedForm.parse.stem });
  return {
    en: prose`The ${stem} ${form} means “${getGloss(form)}”. The ${relatedStem} of the same root, ${relatedForm}, means “${getGloss(relatedForm)}”.`,
    ar: prose`الفعل ${form} على وزن ${stem} ومعناه «${getGloss(form)}». ومن جذره ${relatedForm} على وزن ${relatedStem} ومعناه «${getGloss(relatedForm)}».`,
  };
}

function createDerivationRow(
  verb: VerbKey,
  relatedVerb: VerbKey
): RowDefinition {
  return {
    key: verb,
    build: () => ({
      form: getVerb(verb),
      meaning: getGloss(getVerb(verb)),
      rule: explainDerivation(verb, relatedVerb),
    }),
  };
}

/** Two rows per pair of stems of one root, whose meanings are their glosses. */
export function listDerivationRows(
  pairs: [VerbKey, VerbKey][]
): RowDefinition[] {
  return pairs.flatMap(([base, derived]) => [
    createDerivationRow(base, derived),
    createDerivationRow(derived, base),
  ]);
}
