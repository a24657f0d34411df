import type { WordForm } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import type { Parse } from "@/lib/morphology/parse";
import { getStemRoot } from "@/lib/morphology/verb/principal-parts";
import { endsInGuttural } from "@/lib/morphology/verb/sound-rules";
import { getVerbClass } from "@/lib/morphology/verb/verb-class";
import { SEYAME } from "@/lib/syriac/characters";
import { isAttested } from "./attestation";
import { buildComparisonKey, isVowel } from "./comparison-key";
import type { Reference } from "./reference";

/** How many unchanged characters before an ending must have the same syllable shape. */
const CONTEXT_LENGTH = 3;
const VOWEL_LETTER_PATTERN = /(?<=u)ܘ|(?<=i)ܝ/g;
const SHORT_FINAL_VOWEL_PATTERN = /[ae]3/;

/** The class, and the form with each radical replaced by its position: "1a2e3ܬ". */
function describeVerbPattern({ text, entry, parse }: WordForm): string | null {
  if (entry.partOfSpeech !== "verb") {
    return null;
  }
  const root = getStemRoot(entry, parse.stem);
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
  const pattern = characters.join("");
  // A final guttural matters only to a short vowel directly before it.
  const isLowered =
    SHORT_FINAL_VOWEL_PATTERN.test(pattern) && endsInGuttural(root);
  return `${getVerbClass(entry)} ${isLowered} ${pattern}`;
}

/** The cell that `parse` is built on: the principal part of a tense, or the emphatic plural. */
function getBaseParse({
  stem,
  tense,
  person,
  gender,
  number,
  state,
  suffix,
}: Parse): Parse | null {
  if (tense && person) {
    return { stem, tense, person: tense === "imperative" ? "2ms" : "3ms" };
  }
  if (tense) {
    return gender
      ? { stem, tense, gender: "masculine", number: "singular" }
      : { stem, tense };
  }
  return number === "plural" && (suffix || state !== "emphatic")
    ? { gender, number, state: "emphatic" }
    : null;
}

function findBaseForm({ entry, parse }: WordForm): WordForm | null {
  const baseParse = getBaseParse(parse);
  const [text] = baseParse ? inflectEntry(entry, baseParse) : [];
  return baseParse && text ? { text, entry, parse: baseParse } : null;
}

/** The last sounds of a stem as consonants and vowels, with the taw of a feminine plural kept apart: "CVܬ". */
function describeStemShape(stemKey: string): string {
  const sounds = [...stemKey.replace(VOWEL_LETTER_PATTERN, "")];
  const shape = sounds
    .slice(-CONTEXT_LENGTH)
    .map((sound) => (isVowel(sound) ? "V" : "C"))
    .join("");
  return stemKey.endsWith("āܬ") ? `${shape.slice(0, -1)}ܬ` : shape;
}

/** The change from the base form, or else from the lemma: "VCC āܐ > eܗ". */
function describeEnding(form: WordForm): string | null {
  const source = buildComparisonKey(
    findBaseForm(form)?.text ?? form.entry.lemma
  );
  const target = buildComparisonKey(form.text);
  if (source === target) {
    return null;
  }
  let sharedLength = 0;
  while (source[sharedLength] === target[sharedLength]) {
    sharedLength += 1;
  }
  const shape = describeStemShape(source.slice(0, sharedLength));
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

/** An attested form of another word with the parse of `form`, which `describeRule` describes alike. */
function findFormWithRule(
  form: WordForm,
  reference: Reference,
  describeRule: (form: WordForm) => string | null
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

/**
 * Finds the whole pattern of a verb form on another verb of its class, or else
 * its ending on another word. An ending proves nothing about an unsupported principal part.
 */
export function findAnalogousForm(
  form: WordForm,
  reference: Reference
): WordForm | undefined {
  const patternForm = findFormWithRule(form, reference, describeVerbPattern);
  if (patternForm) {
    return patternForm;
  }
  const principalPart = form.parse.tense ? findBaseForm(form) : null;
  const isBaseSupported =
    !principalPart ||
    isAttested(principalPart, reference) ||
    findFormWithRule(principalPart, reference, describeVerbPattern);
  return isBaseSupported
    ? findFormWithRule(form, reference, describeEnding)
    : undefined;
}
