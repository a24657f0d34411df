import { PROCLITICS, type Proclitic } from "@/lib/morphology/parse";
import { PROCLITIC_LETTERS } from "@/lib/morphology/proclitics";

interface ProcliticSplit {
  /** The letters after the proclitics. */
  hostLetters: string;
  proclitics: Proclitic[];
}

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
    const proclitic = PROCLITICS.find(
      (name) => PROCLITIC_LETTERS[name] === letter
    );
    if (!(proclitic && canFollow(proclitics.at(-1), proclitic))) {
      break;
    }
    proclitics = [...proclitics, proclitic];
    splits.push({ proclitics, hostLetters: letters.slice(proclitics.length) });
  }
  return splits;
}
