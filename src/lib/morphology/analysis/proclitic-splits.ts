import type { Proclitic } from "@/lib/morphology/parse";

interface ProcliticSplit {
  /** The letters after the proclitics. */
  hostLetters: string;
  proclitics: Proclitic[];
}

const PROCLITIC_BY_LETTER: Record<string, Proclitic> = {
  ܘ: "waw",
  ܕ: "dalath",
  ܒ: "beth",
  ܠ: "lamadh",
};

const MAX_PROCLITIC_COUNT = 4;
const MIN_HOST_LENGTH = 2;

/** Waw comes only first, and a preposition governs dalath but not another preposition. */
function canFollow(previous: Proclitic | undefined, next: Proclitic): boolean {
  if (!previous || next === "dalath") {
    return true;
  }
  return next !== "waw" && (previous === "waw" || previous === "dalath");
}

/** Every division of `letters` into a chain of proclitics and a host, shortest chain first. */
export function listProcliticSplits(letters: string): ProcliticSplit[] {
  const splits: ProcliticSplit[] = [{ proclitics: [], hostLetters: letters }];
  let proclitics: Proclitic[] = [];
  for (const letter of letters
    .slice(0, -MIN_HOST_LENGTH)
    .slice(0, MAX_PROCLITIC_COUNT)) {
    const proclitic = PROCLITIC_BY_LETTER[letter];
    if (!(proclitic && canFollow(proclitics.at(-1), proclitic))) {
      break;
    }
    proclitics = [...proclitics, proclitic];
    splits.push({ proclitics, hostLetters: letters.slice(proclitics.length) });
  }
  return splits;
}
