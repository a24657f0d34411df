import { findCard } from "@/content/course";
import type { CardReference } from "@/lib/course/types";
import type { WordForm } from "@/lib/morphology/entry";
import type { Parse, Proclitic } from "@/lib/morphology/parse";
import type { VerbClass, VerbEntry } from "@/lib/morphology/verb/types";
import { getVerbClass } from "@/lib/morphology/verb/verb-class";

/** Words that a card teaches by name. */
const CARDS_BY_LEMMA = new Map<string, [topicId: string, cardId: string]>([
  ["ܗܳܢܳܐ", ["demonstratives", "near"]],
  ["ܗܰܘ", ["demonstratives", "far"]],
  ["ܡܰܢ", ["demonstratives", "who-what"]],
  ["ܡܰܢܽܘ", ["demonstratives", "who-what"]],
  ["ܡܳܢܳܐ", ["demonstratives", "who-what"]],
  ["ܐܰܝܢܳܐ", ["demonstratives", "which"]],
  ["ܕܺܝܠ", ["suffixes", "dil"]],
  ["ܐܺܝܬ", ["prepositions", "existence"]],
  ["ܠܰܝܬ", ["prepositions", "existence"]],
  ["ܗܘܳܐ", ["participles", "to-be"]],
  ["ܐܶܙܰܠ", ["weak-verbs", "irregular"]],
  ["ܐܶܬܳܐ", ["weak-verbs", "irregular"]],
  ["ܝܰܗ̱ܒ", ["weak-verbs", "irregular"]],
  ["ܣܠܶܩ", ["weak-verbs", "irregular"]],
]);

const WEAK_VERB_CARD_IDS: Partial<Record<VerbClass, string>> = {
  firstNun: "first-nun",
  firstAlaph: "first-alaph",
  firstYudh: "first-yudh",
  hollow: "hollow",
  geminate: "geminate",
};

function getNumberCardId({ person }: Parse): string {
  return person?.endsWith("p") ? "plural" : "singular";
}

function findPealCard(entry: VerbEntry, parse: Parse): CardReference {
  const { tense } = parse;
  if (tense === "activeParticiple" || tense === "passiveParticiple") {
    return findCard(
      "participles",
      tense === "activeParticiple" ? "active" : "passive"
    );
  }
  if (entry.root.endsWith("ܝ")) {
    return findCard(
      "weak-verbs",
      tense === "perfect" ? "third-weak-perfect" : "third-weak-imperfect"
    );
  }
  const weakCardId = WEAK_VERB_CARD_IDS[getVerbClass(entry)];
  if (weakCardId) {
    return findCard("weak-verbs", weakCardId);
  }
  if (tense === "imperative" || tense === "infinitive") {
    return findCard("peal-imperfect", tense);
  }
  return findCard(`peal-${tense}`, getNumberCardId(parse));
}

function findVerbCard(entry: VerbEntry, parse: Parse): CardReference {
  const { stem, tense } = parse;
  const hasOwnCard = tense === "perfect" || tense === "imperfect";
  switch (stem) {
    case "peal":
      return findPealCard(entry, parse);
    case "pael":
    case "aphel":
      return findCard("pael-aphel", `${stem}-${hasOwnCard ? tense : "other"}`);
    case "ethpeel":
    case "ethpaal":
      if (hasOwnCard) {
        return findCard("eth-stems", `${stem}-${tense}`);
      }
      return findCard(
        "eth-stems",
        tense === "imperative" ? "imperative" : "participles"
      );
    case "ettaphal":
      return findCard("eth-stems", "ettaphal");
    default:
      return findCard("pael-aphel", "four-letter");
  }
}

function findNumeralCard(value: number): CardReference {
  if (value <= 10) {
    return findCard("numbers", value <= 2 ? "one-two" : "three-to-ten");
  }
  return findCard("numbers", value < 20 ? "teens" : "tens");
}

function findNounCard({ state, number }: Parse): CardReference {
  if (state === "absolute" || state === "construct") {
    return findCard("noun-states", state);
  }
  return findCard("noun-states", number === "plural" ? "plural" : "gender");
}

/** The card that teaches `form` apart from its affixes, or null if there is none. */
export function findBaseCard({ entry, parse }: WordForm): CardReference | null {
  const lemmaCard = CARDS_BY_LEMMA.get(entry.lemma);
  if (lemmaCard && entry.partOfSpeech !== "noun") {
    return findCard(...lemmaCard);
  }
  switch (entry.partOfSpeech) {
    case "verb":
      return findVerbCard(entry, parse);
    case "noun":
      return findNounCard(parse);
    case "adjective":
      return findCard("adjectives", "forms");
    case "numeral":
      return findNumeralCard(entry.value);
    case "preposition":
      return findCard(
        "prepositions",
        entry.lemma.length === 1 ? "proclitics" : "separate"
      );
    case "pronoun":
      if (parse.enclitic) {
        return findCard("pronouns", "enclitic");
      }
      return parse.person ? findCard("pronouns", getNumberCardId(parse)) : null;
    default:
      return null;
  }
}

export function findProcliticCard(
  proclitic: Proclitic,
  { entry }: WordForm
): CardReference {
  if (proclitic !== "dalath") {
    return findCard("prepositions", "proclitics");
  }
  return entry.partOfSpeech === "noun" || entry.partOfSpeech === "name"
    ? findCard("adjectives", "genitive")
    : findCard("demonstratives", "relative");
}

export function findSuffixCard({ entry, parse }: WordForm): CardReference {
  if (entry.partOfSpeech === "verb") {
    return findCard("object-suffixes", "suffixes");
  }
  if (entry.lemma === "ܐܺܝܬ") {
    return findCard("prepositions", "it-suffixes");
  }
  if (entry.partOfSpeech === "preposition") {
    return findCard(
      "prepositions",
      `${entry.suffixSet ?? "singular"}-suffixes`
    );
  }
  const hasPluralOwner = parse.suffix?.endsWith("p");
  if (parse.number !== "plural") {
    return findCard(
      "suffixes",
      hasPluralOwner ? "plural-owners" : "singular-noun"
    );
  }
  return findCard(
    "suffixes",
    hasPluralOwner ? "plural-noun-plural-owners" : "plural-noun"
  );
}
