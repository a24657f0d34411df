import type { Exception } from "./types";

const HOLLOW_HEADWORD_REASON =
  "Sedra files this hollow verb under its root with waw; the two-letter headword is another, geminate verb.";

export const EXCEPTIONS: Exception[] = [
  { lemma: "ܚܳܪ", reason: HOLLOW_HEADWORD_REASON },
  { lemma: "ܚܳܒ", reason: HOLLOW_HEADWORD_REASON },
  { lemma: "ܨܳܡ", reason: HOLLOW_HEADWORD_REASON },
  { lemma: "ܫܳܚ", reason: HOLLOW_HEADWORD_REASON },
  { lemma: "ܕܳܨ", reason: HOLLOW_HEADWORD_REASON },
  { lemma: "ܚܳܛ", reason: HOLLOW_HEADWORD_REASON },
  {
    lemma: "ܗܳܟܺܝܠ",
    reason: "Sedra has the eastern ē; the western vocalized Peshitta writes i.",
  },
  {
    lemma: "ܥܶܪܒܳܐ",
    reason:
      "Sedra vocalizes only the plural ܥܶܪ̈ܒܶܐ of this noun; the Peshitta has this singular.",
  },
];
