import type {
  Gender,
  GrammaticalNumber,
  PersonKey,
  State,
} from "@/lib/morphology/parse";
import type { Termination } from "@/lib/morphology/verb/bases";
import type { Ending } from "./endings";

/** The three states, and the absolute contracted with each enclitic pronoun. */
type ParticipleCells = Partial<Record<State | PersonKey, Ending[]>>;

type ParticipleEndings = Record<
  Gender,
  Record<GrammaticalNumber, ParticipleCells>
>;

/** ܩܳܛܶܠ */
const PARTICIPLE: ParticipleEndings = {
  masculine: {
    singular: {
      absolute: [["full", "ـ"]],
      construct: [["full", "ـ"]],
      emphatic: [["beforeVowel", "ـܳܐ"]],
      "1cs": [["full", "ـܢܳܐ"]],
      "2ms": [["beforeVowel", "ـܰܬ"]],
    },
    plural: {
      absolute: [["beforeVowel", "ـܺܝܢ"]],
      construct: [["beforeVowel", "ـܰܝ̈"]],
      emphatic: [["beforeVowel", "ـ̈ܶܐ"]],
      "1cp": [["beforeVowel", "ـܺܝܢܰܢ"]],
      "2mp": [["beforeVowel", "ـܺܝܬܽܘܢ"]],
    },
  },
  feminine: {
    singular: {
      absolute: [["beforeVowel", "ـܳܐ"]],
      construct: [["beforeVowel", "ـܰܬ"]],
      emphatic: [["full", "ـܬܳܐ"]],
      "1cs": [
        ["beforeVowel", "ـܳܢܳܐ"],
        ["beforeVowel", "ـܳܐܢܳܐ"],
      ],
      "2fs": [["beforeVowel", "ـܰܬܝ"]],
    },
    plural: {
      absolute: [["beforeVowel", "ـ̈ܳܢ"]],
      construct: [["beforeVowel", "ـ̈ܳܬ"]],
      emphatic: [["beforeVowel", "ـ̈ܳܬܳܐ"]],
      "1cp": [["beforeVowel", "ـ̈ܳܢܰܢ"]],
      "2fp": [["beforeVowel", "ـ̈ܳܬܶܝܢ"]],
    },
  },
};

/** ܓܳܠܶܐ */
const PARTICIPLE_IN_E: ParticipleEndings = {
  masculine: {
    singular: {
      ...PARTICIPLE.masculine.singular,
      "1cs": [
        ["truncated", "ـܶܢܳܐ"],
        ["full", "ـܢܳܐ"],
      ],
      "2ms": [["truncated", "ـܶܝܬ"]],
    },
    plural: {
      absolute: [["truncated", "ـܶܝܢ"]],
      construct: [
        ["truncated", "ـܰܝ̈"],
        ["beforeVowel", "ـܰܝ̈"],
      ],
      emphatic: [["truncated", "ـܰܝ̈ܳܐ"]],
      "1cp": [["truncated", "ـܶܝܢܰܢ"]],
      "2mp": [["truncated", "ـܶܝܬܽܘܢ"]],
    },
  },
  feminine: {
    singular: {
      ...PARTICIPLE.feminine.singular,
      emphatic: [["truncated", "ـܺܝܬܳܐ"]],
    },
    plural: PARTICIPLE.feminine.plural,
  },
};

/** ܡܓܰܠܰܝ */
const PARTICIPLE_IN_AY: ParticipleEndings = {
  masculine: {
    singular: PARTICIPLE.masculine.singular,
    plural: PARTICIPLE_IN_E.masculine.plural,
  },
  feminine: PARTICIPLE.feminine,
};

export const PARTICIPLE_ENDINGS: Partial<
  Record<Termination, ParticipleEndings>
> = { consonant: PARTICIPLE, e: PARTICIPLE_IN_E, ay: PARTICIPLE_IN_AY };
