import type { LexiconEntry } from "@/lib/morphology/entry";
import { listPossibleParses } from "@/lib/morphology/nominal/parses";
import type { Parse, VerbStem } from "@/lib/morphology/parse";
import { inflectVerb } from "@/lib/morphology/verb/inflect";
import { IMPERFECT_PREFIXES } from "@/lib/morphology/verb/paradigms/endings";
import { listVerbParses } from "@/lib/morphology/verb/parses";
import type { VerbEntry } from "@/lib/morphology/verb/types";
import type { Host } from "./host";
import { extractSkeleton } from "./skeleton";

// These filters only save calls to the inflectors, which decide every match. A
// test analyzes generated forms, and fails if a filter rejects a real one.

/** The cells of one stem and tense that share their first letter. */
interface CellGroup {
  cells: [Parse, ...Parse[]];
  /** Null where the first letter is a radical. */
  prefix: string | null;
}

const UNPREFIXED_STEMS: VerbStem[] = ["peal", "pael", "quadriliteral"];

const groupsByStem = new Map<VerbStem, CellGroup[]>();

function getPrefix(stem: VerbStem, { tense, person }: Parse): string | null {
  if (!person) {
    return stem === "peal" && tense !== "infinitive" ? null : "ܡ";
  }
  if (tense === "imperfect") {
    return IMPERFECT_PREFIXES[person];
  }
  return UNPREFIXED_STEMS.includes(stem) ? null : "ܐ";
}

function groupCells(entry: VerbEntry, stem: VerbStem): CellGroup[] {
  const groups: CellGroup[] = [];
  for (const cell of listVerbParses({ ...entry, stems: [stem] })) {
    const prefix = getPrefix(stem, cell);
    const group = groups.find(
      (item) => item.prefix === prefix && item.cells[0].tense === cell.tense
    );
    if (group) {
      group.cells.push(cell);
    } else {
      groups.push({ prefix, cells: [cell] });
    }
  }
  return groups;
}

/** A stem has the same cells in every verb. */
function getCellGroups(entry: VerbEntry, stem: VerbStem): CellGroup[] {
  const groups = groupsByStem.get(stem) ?? groupCells(entry, stem);
  groupsByStem.set(stem, groups);
  return groups;
}

/** The first cell of a group has no ending, so every other form starts with its skeleton. */
function canStartLike(
  entry: VerbEntry,
  { prefix, cells }: CellGroup,
  host: Host
): boolean {
  const initial = host.letters[0];
  if (prefix && prefix !== initial && !entry.irregularParts) {
    return false;
  }
  return inflectVerb(entry, cells[0]).some(
    (text) =>
      text[0] === initial && host.skeleton.startsWith(extractSkeleton(text))
  );
}

function canEndLike(
  { tense, person, state, number }: Parse,
  host: Host
): boolean {
  if (state === "emphatic") {
    return host.lastLetter === "ܐ";
  }
  const hasConsonantalEnding =
    number === "plural" || (tense === "perfect" && !person?.startsWith("3"));
  return !hasConsonantalEnding || "ܝܢܬ".includes(host.lastLetter);
}

function addCellParses(parses: Parse[], cell: Parse, host: Host): void {
  if (canEndLike(cell, host)) {
    parses.push(cell);
  }
  if (!cell.state) {
    for (const suffix of host.suffixes) {
      parses.push({ ...cell, suffix });
    }
  } else if (cell.state === "absolute") {
    for (const enclitic of host.enclitics) {
      parses.push({ ...cell, enclitic });
    }
  }
}

function listVerbCandidates(entry: VerbEntry, host: Host): Parse[] {
  const parses: Parse[] = [];
  for (const stem of entry.stems) {
    const groups = getCellGroups(entry, stem).filter((group) =>
      canStartLike(entry, group, host)
    );
    for (const { cells } of groups) {
      for (const cell of cells) {
        addCellParses(parses, cell, host);
      }
    }
  }
  return parses;
}

/** A superset of the parses in which `entry` is spelled like `host`. */
export function listCandidateParses(entry: LexiconEntry, host: Host): Parse[] {
  if (entry.partOfSpeech === "verb") {
    return listVerbCandidates(entry, host);
  }
  if (entry.partOfSpeech === "pronoun") {
    return listPossibleParses(entry);
  }
  return listPossibleParses(entry).filter(
    ({ suffix, enclitic }) =>
      (!suffix || host.suffixes.includes(suffix)) &&
      (!enclitic || host.enclitics.includes(enclitic))
  );
}
