import type { LocalizedText } from "@/lib/locale";
import type { VerbStem } from "@/lib/morphology/parse";
import type { VerbEntry } from "./types";

export function getStemGloss(entry: VerbEntry, stem: VerbStem): LocalizedText {
  return entry.stemGlosses?.[stem] ?? entry.gloss;
}
