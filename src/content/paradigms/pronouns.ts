import { getEntry } from "@/content/lexicon/lexicon";
import { joinWords, prose } from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import { getForm, inflectCell } from "@/lib/course/word-forms";
import type { LocalizedText } from "@/lib/locale";
import type { LexiconEntry, WordForm } from "@/lib/morphology/entry";
import type { PersonKey } from "@/lib/morphology/parse";
import { PERSON_WORDS, SINGULAR_PERSONS } from "./persons";
import { getWord } from "./words";

const VOWELLESS_ENCLITICS = ["ܗ̱ܘ", "ܗ̱ܝ"];

const EITHER_GENDER = {
  en: "It serves for both genders.",
  ar: "وهو للمذكر والمؤنث.",
};
const MASCULINE_PLURAL = {
  en: "The ending *-on* marks the masculine plural.",
  ar: "والنهاية *-on* لجمع المذكر.",
};
const FEMININE_PLURAL = {
  en: "The ending *-ēn* marks the feminine plural.",
  ar: "والنهاية *-ēn* لجمع المؤنث.",
};

const PRONOUN_HINTS: Record<PersonKey, LocalizedText> = {
  "1cs": EITHER_GENDER,
  "2ms": {
    en: "Its nun is silent, and it has no final yudh.",
    ar: "ونونه لا تُلفظ، ولا ياء في آخره.",
  },
  "2fs": {
    en: "The silent final yudh marks the feminine.",
    ar: "وعلامة تأنيثه ياء في آخره لا تُلفظ.",
  },
  "3ms": {
    en: "The masculine has waw, the feminine yudh.",
    ar: "والواو للمذكر والياء للمؤنث، كما في العربية.",
  },
  "3fs": {
    en: "The feminine has yudh, the masculine waw.",
    ar: "والياء للمؤنث والواو للمذكر، كما في العربية.",
  },
  "1cp": EITHER_GENDER,
  "2mp": MASCULINE_PLURAL,
  "2fp": FEMININE_PLURAL,
  "3mp": MASCULINE_PLURAL,
  "3fp": FEMININE_PLURAL,
};

function getPronounEntry(person: PersonKey): LexiconEntry {
  if (person.startsWith("1")) {
    return getEntry("ܐܶܢܳܐ", "pronoun");
  }
  if (person.startsWith("2")) {
    return getEntry("ܐܰܢ̱ܬ", "pronoun");
  }
  return getEntry("ܗܽܘ", "pronoun");
}

export function getPronoun(person: PersonKey): WordForm {
  return getForm(getPronounEntry(person), { person });
}

export function getEnclitic(person: PersonKey): WordForm {
  return getForm(getPronounEntry(person), { enclitic: person });
}

/** The third-person singular enclitics lose their vowel after a `host` that ends in a vowel. */
export function getEncliticAfter(host: WordForm, person: PersonKey): WordForm {
  const { form, variants } = inflectCell(getPronounEntry(person), {
    enclitic: person,
  });
  const vowellessForm = variants.find(({ text }) =>
    VOWELLESS_ENCLITICS.includes(text)
  );
  return vowellessForm && host.text.endsWith("ܐ") ? vowellessForm : form;
}

function buildPronounRow(person: PersonKey): ParadigmRow {
  const cell = inflectCell(getPronounEntry(person), { person });
  const meaning = PERSON_WORDS[person].subject;
  const hint = PRONOUN_HINTS[person];
  return {
    ...cell,
    meaning,
    cardId: SINGULAR_PERSONS.includes(person) ? "singular" : "plural",
    rule: {
      en: prose`The pronoun ${cell.form} means “${meaning}”. ${hint}`,
      ar: prose`الضمير ${cell.form} معناه «${meaning}». ${hint}`,
    },
  };
}

export function listPronounRows(persons: PersonKey[]): RowDefinition[] {
  return persons.map((person) => ({
    key: person,
    build: () => buildPronounRow(person),
  }));
}

/** The sentence "<person> is <predicate>". */
export function buildSentenceRow(
  person: PersonKey,
  predicate: WordForm,
  predicateMeaning: LocalizedText
): ParadigmRow {
  const { subject, copula } = PERSON_WORDS[person];
  const enclitic = getEncliticAfter(predicate, person);
  return {
    form: joinWords(predicate, enclitic),
    meaning: {
      en: `${subject.en} ${copula} ${predicateMeaning.en}`,
      ar: `${subject.ar} ${predicateMeaning.ar}`,
    },
    cardId: SINGULAR_PERSONS.includes(person) ? "enclitic" : "enclitic-plural",
    rule: {
      en: prose`After ${predicate} “${predicateMeaning}”, the enclitic ${enclitic} means “${subject} ${copula}”.`,
      ar: prose`الخبر ${predicate} «${predicateMeaning}»، وبعده الضمير الرابط ${enclitic} بمعنى «${subject}».`,
    },
  };
}

export function listEncliticRows(persons: PersonKey[]): RowDefinition[] {
  return persons.map((person) => ({
    key: person,
    build: () =>
      buildSentenceRow(person, getWord("ܬܰܡܳܢ", "adverb"), {
        en: "there",
        ar: "هناك",
      }),
  }));
}
