import type { WordForm } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import type { VerbEntry } from "@/lib/morphology/verb/types";
import { getVerbClass } from "@/lib/morphology/verb/verb-class";
import { SEYAME } from "@/lib/syriac/characters";
import { isAttested } from "./attestation";
import { buildComparisonKey, isVowel } from "./comparison-key";
import type { Reference } from "./reference";

/** How many unchanged characters before an ending must have the same syllable shape. */
const CONTEXT_LENGTH = 3;
const GUTTURAL_FINAL_PATTERN = /[ܐܗܚܥܪ]$/;

/** The class, and the form with each radical replaced by its position: "1a2e3ܬ". */
function describeVerbRule(entry: VerbEntry, { text, parse }: WordForm): string {
  const isQuadriliteral =
    parse.stem === "quadriliteral" || parse.stem === "ethQuadriliteral";
  const root = (isQuadriliteral && entry.quadriliteralRoot) || entry.root;
  // The prefix of an imperfect or a participle is not a radical, even where it is the same letter.
  const hasPrefix =
    parse.tense === "imperfect" ||
    parse.tense === "infinitive" ||
    (parse.gender && parse.stem !== "peal");
  const characters = [...buildComparisonKey(text)];
  let searchStart = hasPrefix ? 1 : 0;
  for (const [position, radical] of [...root].entries()) {
    const index = characters.indexOf(radical, searchStart);
    if (index >= 0) {
      characters[index] = String(position + 1);
      searchStart = index + 1;
    }
  }
  return [
    getVerbClass(entry),
    GUTTURAL_FINAL_PATTERN.test(root),
    characters.join(""),
  ].join(" ");
}

/** The change from the lemma, or for a plural from the emphatic plural: "VCC āܐ > eܗ". */
function describeNominalRule({ text, entry, parse }: WordForm): string | null {
  const isBuiltOnPlural =
    parse.number === "plural" && (parse.suffix || parse.state !== "emphatic");
  const [emphaticPlural] = inflectEntry(entry, {
    gender: parse.gender,
    number: "plural",
    state: "emphatic",
  });
  const source = buildComparisonKey(
    (isBuiltOnPlural && emphaticPlural) || entry.lemma
  );
  const target = buildComparisonKey(text);
  if (source === target) {
    return null;
  }
  let sharedLength = 0;
  while (source[sharedLength] === target[sharedLength]) {
    sharedLength += 1;
  }
  const shape = [...source.slice(0, sharedLength).slice(-CONTEXT_LENGTH)]
    .map((character) => (isVowel(character) ? "V" : "C"))
    .join("");
  const sourceTail = source.slice(sharedLength);
  const change = [...`${sourceTail} > ${target.slice(sharedLength)}`].map(
    (character) => {
      const index = sourceTail.indexOf(character);
      const isRadical =
        index >= 0 && !isVowel(character) && !"ܐܘܝܬ".includes(character);
      return isRadical ? index : character;
    }
  );
  return `${shape} ${change.join("")}`;
}

function describeRule(form: WordForm): string | null {
  return form.entry.partOfSpeech === "verb"
    ? describeVerbRule(form.entry, form)
    : describeNominalRule(form);
}

/** An attested form of another word with the same parse and the same pattern as `form`. */
export function findAnalogousForm(
  form: WordForm,
  reference: Reference
): WordForm | undefined {
  const rule = describeRule(form);
  if (!rule) {
    return;
  }
  const { parse } = form;
  return [...reference.keys()]
    .filter(
      (entry) =>
        entry !== form.entry && entry.partOfSpeech === form.entry.partOfSpeech
    )
    .flatMap((entry) =>
      inflectEntry(entry, parse).map((text) => ({ text, entry, parse }))
    )
    .find(
      (other) =>
        other.text.includes(SEYAME) === form.text.includes(SEYAME) &&
        describeRule(other) === rule &&
        isAttested(other, reference)
    );
}
