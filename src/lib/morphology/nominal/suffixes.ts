import type { PersonKey } from "@/lib/morphology/parse";
import { PRONOMINAL_SUFFIXES, type SuffixSet } from "./paradigms";
import { addEnding, startsWithVowel } from "./stems";

export interface SuffixBase {
  /** The stem before a suffix that starts with a consonant; null if it is unknown. */
  closedStem: string | null;
  stem: string;
  suffixSet: SuffixSet;
}

export function addSuffix(bases: SuffixBase[], suffix: PersonKey): string[] {
  const texts: string[] = [];
  for (const base of bases) {
    const ending = PRONOMINAL_SUFFIXES[base.suffixSet][suffix];
    const stem = startsWithVowel(ending) ? base.stem : base.closedStem;
    if (stem) {
      texts.push(addEnding(stem, ending));
    }
  }
  return texts;
}
