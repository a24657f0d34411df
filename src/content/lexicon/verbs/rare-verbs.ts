import type { VerbEntry } from "@/lib/morphology/verb/types";

/** Less frequent verbs of the Bible, the chronicles and the lives of the saints. */
export const RARE_VERBS: VerbEntry[] = [];
