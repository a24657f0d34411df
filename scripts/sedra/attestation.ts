import type { WordForm } from "@/lib/morphology/entry";
import type { Parse } from "@/lib/morphology/parse";
import { SEYAME } from "@/lib/syriac/characters";
import { buildComparisonKey } from "./comparison-key";
import type { Reference } from "./reference";
import type { ReferenceForm } from "./types";

/** Sedra gives a participle the person of its context, and no state where it is absolute. */
function isSameVerbCell(parse: Parse, tagged: Parse): boolean {
  const isSameParticiple =
    parse.gender === tagged.gender &&
    parse.number === tagged.number &&
    (parse.state ?? "absolute") === (tagged.state ?? "absolute");
  return (
    parse.stem === tagged.stem &&
    parse.tense === tagged.tense &&
    parse.enclitic === tagged.enclitic &&
    (parse.gender ? isSameParticiple : parse.person === tagged.person)
  );
}

function isSameCell({ entry, parse }: WordForm, tagged: Parse): boolean {
  if (parse.suffix !== tagged.suffix) {
    return false;
  }
  // Sedra tags a suffixed form as emphatic, and leaves a common gender out.
  const isSameState = Boolean(parse.suffix) || parse.state === tagged.state;
  const isSameGender =
    !(parse.gender && tagged.gender) || parse.gender === tagged.gender;
  const isSameNumber = !parse.number || parse.number === tagged.number;
  const person = parse.person ?? parse.enclitic;
  switch (entry.partOfSpeech) {
    case "verb":
      return isSameVerbCell(parse, tagged);
    case "noun":
      return isSameNumber && isSameState;
    case "adjective":
      return (
        isSameNumber &&
        isSameState &&
        isSameGender &&
        parse.enclitic === tagged.enclitic
      );
    default:
      return person ? person === tagged.person : isSameGender && isSameNumber;
  }
}

/** Sedra's forms of the same lexeme and parse as `form`, with any proclitics. */
export function listCellForms(
  form: WordForm,
  reference: Reference
): ReferenceForm[] {
  return (reference.get(form.entry) ?? []).flatMap((lexeme) =>
    lexeme.forms.filter(({ parse }) => isSameCell(form, parse))
  );
}

/** Compares consonants, vowels and the presence of seyame. `form` has no proclitics. */
export function isAttested(form: WordForm, reference: Reference): boolean {
  const key = buildComparisonKey(form.text);
  return listCellForms(form, reference).some(
    ({ text, procliticCount }) =>
      text.includes(SEYAME) === form.text.includes(SEYAME) &&
      // Sedra counts the preposition of ܠܶܗ and ܒܶܗ among the proclitics.
      [procliticCount, 0].some(
        (count) => buildComparisonKey(text, count) === key
      )
  );
}
