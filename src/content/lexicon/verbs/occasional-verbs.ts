import type { VerbEntry } from "@/lib/morphology/verb/types";

/** Verbs that occur a few times in a long book. */
export const OCCASIONAL_VERBS: VerbEntry[] = [];
