import type { PartOfSpeech, WordForm } from "@/lib/morphology/entry";
import type {
  Parse,
  PersonKey,
  Proclitic,
  Tense,
} from "@/lib/morphology/parse";
import type { VerbEntry } from "@/lib/morphology/verb/types";
import { LINEA_OCCULTANS, SEYAME, UPPER_DOT } from "@/lib/syriac/characters";

// Every cost is an estimate in frequency bands: a cost of 1 makes a reading
// about three times less likely.

const TENSE_COSTS: Record<Tense, number> = {
  perfect: 0.8,
  activeParticiple: 1.1,
  imperfect: 1.4,
  passiveParticiple: 2.6,
  imperative: 2.4,
  infinitive: 2.8,
};

const PERSON_COSTS: Record<PersonKey, number> = {
  "3ms": 0.6,
  "3mp": 1.3,
  "1cs": 2,
  "3fs": 1.9,
  "2ms": 2,
  "2mp": 2.1,
  "1cp": 2.4,
  "3fp": 3.5,
  "2fs": 3.8,
  "2fp": 5,
};

const PROCLITIC_COSTS: Record<Proclitic, number> = {
  waw: 1.6,
  dalath: 1.6,
  lamadh: 2.2,
  beth: 2.2,
};

/** Seldom the object of beth or lamadh. */
const RARELY_GOVERNED: PartOfSpeech[] = ["verb", "preposition", "particle"];

const FEMININE_SUFFIX = `ܗ${UPPER_DOT}`;

function getAgreementCost({ gender, number }: Parse): number {
  return (gender === "feminine" ? 1.2 : 0) + (number === "plural" ? 0.6 : 0);
}

function getVerbCost(entry: VerbEntry, parse: Parse): number {
  const { stem, tense = "perfect", person, state, suffix } = parse;
  let cost = TENSE_COSTS[tense] + (stem ? entry.stems.indexOf(stem) : 0);
  if (person) {
    // An imperative has only second persons to choose from.
    cost += PERSON_COSTS[person] - (tense === "imperative" ? 1.4 : 0);
  }
  if (state) {
    cost += getAgreementCost(parse) + (state === "absolute" ? 0.6 : 4);
  }
  if (suffix) {
    cost += 2 + PERSON_COSTS[suffix];
  }
  return cost;
}

function getNominalCost({ entry, parse }: WordForm): number {
  const cost = getAgreementCost(parse);
  const isAdjective = entry.partOfSpeech === "adjective";
  if (parse.suffix) {
    return cost + PERSON_COSTS[parse.suffix] * 0.6 + (isAdjective ? 3 : 1);
  }
  if (parse.state === "construct") {
    return cost + (isAdjective ? 3.5 : 2.6);
  }
  if (parse.state === "absolute") {
    return cost + (isAdjective ? 0.6 : 2.5);
  }
  return cost + (parse.state ? 0.4 : 0);
}

function getProcliticCost({ entry, parse }: WordForm): number {
  const { proclitics = [], tense } = parse;
  const cost = proclitics.reduce(
    (sum, proclitic) => sum + PROCLITIC_COSTS[proclitic],
    0
  );
  const last = proclitics.at(-1);
  if (tense === "infinitive") {
    return last === "lamadh" ? cost - PROCLITIC_COSTS.lamadh : cost + 2;
  }
  const isGoverned = last === "beth" || last === "lamadh";
  return isGoverned && RARELY_GOVERNED.includes(entry.partOfSpeech)
    ? cost + 2.5
    : cost;
}

/** Seyame and the feminine dot are usual even in unvocalized text, so their absence is evidence too. */
function getMarkCost(text: string, word: string): number {
  let cost = 0;
  if (text.includes(SEYAME) !== word.includes(SEYAME)) {
    cost += 1.5;
  }
  if (text.endsWith(FEMININE_SUFFIX) !== word.endsWith(FEMININE_SUFFIX)) {
    cost += 2;
  }
  if (word.includes(LINEA_OCCULTANS) && !text.includes(LINEA_OCCULTANS)) {
    cost += 3;
  }
  return cost;
}

/** How much less likely `form` is, as a reading of `word`, than its entry's frequency suggests. */
export function getReadingCost(form: WordForm, word: string): number {
  const { entry, parse, text } = form;
  let cost =
    entry.partOfSpeech === "verb"
      ? getVerbCost(entry, parse)
      : getNominalCost(form);
  if (parse.enclitic) {
    cost +=
      entry.partOfSpeech === "pronoun" ? 0.5 : 2 + PERSON_COSTS[parse.enclitic];
  }
  return cost + getProcliticCost(form) + getMarkCost(text, word);
}
