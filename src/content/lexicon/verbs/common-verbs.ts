import type { VerbEntry } from "@/lib/morphology/verb/types";

/** The rest of the verbs of a first-year vocabulary. */
export const COMMON_VERBS: VerbEntry[] = [];
