import type { GrammaticalNumber, State } from "@/lib/morphology/parse";
import { SEYAME } from "@/lib/syriac/characters";
import { PLURAL_CLASSES, PLURAL_ENDINGS, SINGULAR_ENDINGS } from "./paradigms";
import { resolveParts } from "./singular";
import { addEnding, removeEnding } from "./stems";
import type { SuffixBase } from "./suffixes";
import type { PersonTable, PrincipalParts } from "./types";

interface NumberForms extends Record<State, string[]> {
  suffixBases: SuffixBase[];
  suffixedForms?: PersonTable;
}

/** The states and suffix stems of a noun, or of one gender of an adjective. */
export type Declension = Record<GrammaticalNumber, NumberForms>;

function toList(text: string | null): string[] {
  return text ? [text] : [];
}

function createNumberForms(emphatic: string[]): NumberForms {
  return { absolute: [], construct: [], emphatic, suffixBases: [] };
}

/** A plural with none of the tables' endings, such as ܩܽܘܪ̈ܝܳܐ, has only its emphatic cell. */
function declinePlurals(plurals: string[]): NumberForms {
  const forms = createNumberForms(plurals);
  for (const plural of plurals) {
    for (const pluralClass of PLURAL_CLASSES) {
      const endings = PLURAL_ENDINGS[pluralClass];
      const stem = removeEnding(plural, endings.emphatic);
      if (!stem) {
        continue;
      }
      const construct = addEnding(stem, endings.construct);
      forms.absolute.push(addEnding(stem, endings.absolute));
      forms.construct.push(construct);
      forms.suffixBases.push(
        pluralClass === "feminine"
          ? { stem: construct, closedStem: construct, suffixSet: "singular" }
          : { stem, closedStem: stem, suffixSet: "plural" }
      );
    }
  }
  return forms;
}

/** `emphatic` is the singular, or the plural (with seyame) of a plural-only noun. */
export function buildDeclension(
  emphatic: string,
  parts: PrincipalParts,
  isFeminine: boolean
): Declension {
  if (emphatic.includes(SEYAME)) {
    return {
      singular: createNumberForms([]),
      plural: declinePlurals([emphatic]),
    };
  }
  const stem = removeEnding(emphatic, SINGULAR_ENDINGS.basic.emphatic);
  // A word without the emphatic ending, such as ܐܶܘܰܢܓܶܠܺܝܳܘܢ, has one singular form.
  if (!stem) {
    return {
      singular: createNumberForms([emphatic]),
      plural: declinePlurals(parts.plurals ?? []),
    };
  }
  const { absolute, closedStem, construct, regularPlural } = resolveParts(
    stem,
    parts,
    isFeminine
  );
  return {
    singular: {
      absolute: toList(absolute),
      construct: toList(construct),
      emphatic: [emphatic],
      suffixBases: [
        {
          stem,
          closedStem: parts.closedStem ?? closedStem,
          suffixSet: "singular",
        },
      ],
      suffixedForms: parts.suffixedForms,
    },
    plural: declinePlurals(parts.plurals ?? toList(regularPlural)),
  };
}
