import type { Parse } from "@/lib/morphology/parse";

export interface ReferenceForm {
  /** Only the New Testament forms are parsed consistently enough to contradict ours. */
  isNewTestament: boolean;
  /** Has no `proclitics`; see `procliticCount`. */
  parse: Parse;
  procliticCount: number;
  /** Vocalized. Seyame, where the form has it, is on any letter. */
  text: string;
}

export interface ReferenceLexeme {
  forms: ReferenceForm[];
  /** The headword's letters. */
  headword: string;
  /** Null where Sedra gives no part of speech. */
  isVerb: boolean | null;
  vocalizedHeadword: string | null;
}

export const STATUSES = [
  "attested",
  "rule attested",
  "unattested",
  "contradicted",
] as const;

export type Status = (typeof STATUSES)[number];

export interface Verdict {
  /** Sedra's differing texts for a contradiction, or the other word's form for an attested rule. */
  evidence: string[];
  status: Status;
}

/** A contradiction that was examined and kept. */
export interface Exception {
  lemma: string;
  reason: string;
  /** The contradicted form, without proclitics. Omitted where it is the lemma. */
  text?: string;
}
