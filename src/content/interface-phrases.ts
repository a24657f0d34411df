import type { ScoreGrade } from "@/lib/drills/results";

// Literals, so that showing them does not load the lexicon. A test compares them with it.

/** Qanyo, "reed pen". */
export const SYRIAC_APP_NAME = "ܩܰܢܝܳܐ";

/** "King". */
export const SAMPLE_WORD = "ܡܰܠܟܳܐ";

/** "Very good", "good" and "little by little". */
export const SCORE_PHRASES: Record<ScoreGrade, string> = {
  perfect: "ܛܳܒ ܫܰܦܺܝܪ",
  good: "ܫܰܦܺܝܪ",
  low: "ܩܰܠܺܝܠ ܩܰܠܺܝܠ",
};
