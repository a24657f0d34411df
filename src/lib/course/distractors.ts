import { LOCALES } from "@/lib/locale";
import { type CourseText, renderText } from "./course-text";
import { sortByHash } from "./hash";

const DISTRACTOR_COUNT = 3;

interface Candidate {
  form: CourseText;
  key: string;
  meaning: CourseText;
  variants?: CourseText[];
}

/** Every spelling of the form, and the meaning in every locale. */
function listIdentities({ form, variants = [], meaning }: Candidate): string[] {
  return [
    ...[form, ...variants].map((spelling) => renderText(spelling, "en")),
    ...LOCALES.map((locale) => `${locale}:${renderText(meaning, locale)}`),
  ];
}

function hasCommonItem(first: string[], second: string[]): boolean {
  return first.some((item) => second.includes(item));
}

/**
 * Selects three rows that share no spelling or meaning with each other, with
 * `answer`, or with a row that shares one with `answer`.
 */
export function selectDistractors<Row extends Candidate>(
  rows: Row[],
  answer: Row,
  seed: string
): Row[] {
  const answerIdentities = listIdentities(answer);
  const candidates = sortByHash(rows, seed).map((row) => ({
    row,
    identities: listIdentities(row),
  }));
  const usedIdentities = candidates.flatMap(({ identities }) =>
    hasCommonItem(identities, answerIdentities) ? identities : []
  );

  const distractors: Row[] = [];
  for (const { row, identities } of candidates) {
    if (!hasCommonItem(identities, usedIdentities)) {
      distractors.push(row);
      usedIdentities.push(...identities);
    }
    if (distractors.length === DISTRACTOR_COUNT) {
      return distractors;
    }
  }
  throw new Error(
    `row ${answer.key} (seed ${seed}) has ${distractors.length} distinct distractors, expected ${DISTRACTOR_COUNT}`
  );
}
