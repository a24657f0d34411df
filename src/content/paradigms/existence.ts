import { joinWords, prose } from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { WordForm } from "@/lib/morphology/entry";
import type { PersonKey } from "@/lib/morphology/parse";
import { addArabicSuffix, PERSON_WORDS } from "./persons";
import { getPreposition } from "./prepositions";
import { getSuffixEnding } from "./suffixes";
import { getNoun, getWord, NOUNS, type NounKey } from "./words";

const PARTICLES = {
  positive: { lemma: "ܐܺܝܬ", meaning: { en: "there is", ar: "يوجد" } },
  negative: { lemma: "ܠܰܝܬ", meaning: { en: "there is no", ar: "لا يوجد" } },
};

type Polarity = keyof typeof PARTICLES;

const POLARITIES: Polarity[] = ["positive", "negative"];
const EXISTENCE_NOUNS: NounKey[] = ["bread", "peace"];

const ARABIC_COPULAS: Record<PersonKey, string> = {
  "1cs": "أنا أكون",
  "2ms": "أنتَ تكون",
  "2fs": "أنتِ تكونين",
  "3ms": "هو يكون",
  "3fs": "هي تكون",
  "1cp": "نحن نكون",
  "2mp": "أنتم تكونون",
  "2fp": "أنتنّ تكنّ",
  "3mp": "هم يكونون",
  "3fp": "هنّ يكنّ",
};

export function getExistential(
  polarity: Polarity,
  suffix?: PersonKey
): WordForm {
  return getWord(PARTICLES[polarity].lemma, "particle", { suffix });
}

function buildExistenceRow(polarity: Polarity, noun: NounKey): ParadigmRow {
  const particle = getExistential(polarity);
  const { meaning } = PARTICLES[polarity];
  return {
    form: joinWords(particle, getNoun(noun)),
    meaning: joinWords(meaning, NOUNS[noun]),
    rule: {
      en: prose`The word ${particle} means “${meaning}”, and ${getNoun(noun)} is “${NOUNS[noun]}”.`,
      ar: prose`كلمة ${particle} معناها «${meaning}»، و${getNoun(noun)} «${NOUNS[noun]}».`,
    },
  };
}

export function listExistenceRows(): RowDefinition[] {
  return EXISTENCE_NOUNS.flatMap((noun) =>
    POLARITIES.map((polarity) => ({
      key: `${polarity}-${noun}`,
      build: () => buildExistenceRow(polarity, noun),
    }))
  );
}

function buildPossessionRow(
  polarity: Polarity,
  person: PersonKey
): ParadigmRow {
  const { subject, object, copula } = PERSON_WORDS[person];
  const { meaning } = PARTICLES[polarity];
  const phrase = joinWords(
    getExistential(polarity),
    getPreposition("to", person)
  );
  const owner = {
    en: `${subject.en} ${copula === "is" ? "has" : "have"}`,
    ar: addArabicSuffix({ stem: "عند" }, person),
  };
  return {
    form: joinWords(phrase, getNoun("bread")),
    meaning:
      polarity === "positive"
        ? { en: `${owner.en} bread`, ar: `${owner.ar} خبز` }
        : { en: `${owner.en} no bread`, ar: `ليس ${owner.ar} خبز` },
    rule: {
      en: `Literally, this is “${meaning.en} bread to ${object}”.`,
      ar: prose`المعنى الحرفي لعبارة ${phrase} هو «${meaning} ${addArabicSuffix({ stem: "ل" }, person)}».`,
    },
  };
}

export function listPossessionRows(persons: PersonKey[]): RowDefinition[] {
  return persons.flatMap((person) =>
    POLARITIES.map((polarity) => ({
      key: `${polarity}-${person}`,
      build: () => buildPossessionRow(polarity, person),
    }))
  );
}

export function listCopulaRows(persons: PersonKey[]): RowDefinition[] {
  return persons.map((person) => ({
    key: person,
    build: () => {
      const { subject, copula } = PERSON_WORDS[person];
      const particle = getExistential("positive");
      const ending = getSuffixEnding("plural", person);
      return {
        form: getExistential("positive", person),
        meaning: { en: `${subject.en} ${copula}`, ar: ARABIC_COPULAS[person] },
        rule: {
          en: prose`On ${particle}, the ending *${ending}* names the subject, “${subject}”.`,
          ar: prose`أصلها ${particle}، والنهاية *${ending}* ${localizeParse({ suffix: person })}.`,
        },
      };
    },
  }));
}
