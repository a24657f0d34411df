import type { LocalizedText } from "@/lib/locale";
import { type RandomSource, sampleItems } from "@/lib/random";

const LESSON_TARGET_COUNT = 8;
const CANDIDATES_PER_DRAW = 12;

/** A word or a phrase to type. */
export interface TypingTarget {
  meaning: LocalizedText;
  text: string;
}

export function filterByCharacters(
  targets: TypingTarget[],
  allowedCharacters: string[]
): TypingTarget[] {
  const allowedSet = new Set([...allowedCharacters, " "]);
  return targets.filter(({ text }) =>
    [...text].every((character) => allowedSet.has(character))
  );
}

/**
 * Draws the targets of one lesson from the front of `candidates`, without
 * repeats. The `focusGroups` take turns, and a group's target contains all of
 * its characters where such a candidate is left.
 */
export function selectTargets(
  candidates: TypingTarget[],
  focusGroups: string[],
  random: RandomSource
): TypingTarget[] {
  const targets: TypingTarget[] = [];
  let unusedCandidates = candidates;
  for (let index = 0; index < LESSON_TARGET_COUNT; index += 1) {
    const focusCharacters = [
      ...(focusGroups[index % focusGroups.length] ?? ""),
    ];
    const matches = unusedCandidates.filter(({ text }) =>
      focusCharacters.every((character) => text.includes(character))
    );
    const pool = matches.length > 0 ? matches : unusedCandidates;
    const [target] = sampleItems(pool.slice(0, CANDIDATES_PER_DRAW), 1, random);
    if (target) {
      targets.push(target);
      unusedCandidates = unusedCandidates.filter(
        ({ text }) => text !== target.text
      );
    }
  }
  return targets;
}
