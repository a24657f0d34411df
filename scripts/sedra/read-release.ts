import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { z } from "zod";
import {
  type Gender,
  type GrammaticalNumber,
  type Parse,
  PERSON_KEYS,
  type PersonKey,
  type State,
  type Tense,
  type VerbStem,
} from "@/lib/morphology/parse";
import { SEYAME, stripCombiningMarks } from "@/lib/syriac/characters";
import type { ReferenceForm, ReferenceLexeme } from "./types";

// The keys of these tables are Sedra's ids, which are permanent across releases.
const NEW_TESTAMENT_SOURCE_ID = 1;
const VERB_CATEGORY_IDS = [5, 14];
const GENDERS: Record<number, Gender> = { 2: "masculine", 3: "feminine" };
const NUMBERS: Record<number, GrammaticalNumber> = {
  1: "singular",
  2: "plural",
};
const STATES: Record<number, State> = {
  1: "emphatic",
  2: "construct",
  3: "absolute",
};
const TENSES: Record<number, Tense> = {
  1: "activeParticiple",
  2: "perfect",
  3: "imperfect",
  4: "infinitive",
  5: "passiveParticiple",
  6: "imperative",
  7: "activeParticiple",
};
const TRILITERAL_STEMS: Record<number, VerbStem> = {
  1: "peal",
  2: "pael",
  5: "ethpaal",
  6: "aphel",
  7: "ettaphal",
  9: "ethpeel",
};
const ETH_QUADRILITERAL_IDS = [12, 13, 15, 16, 17, 18, 23, 26, 27];
/** `prefix_code` numbers the chains by length; these are the last codes of lengths 0 to 3. */
const LAST_PREFIX_CODES = [0, 4, 12, 36];

/** A missing id is read as 0, which no table contains. */
const idSchema = z
  .number()
  .nullish()
  .transform((id) => id ?? 0);

const lexemeSchema = z.object({
  id: z.number(),
  syriac: z.string(),
  syriac_vocalized: z.string().nullable(),
  category_type_id: idSchema,
});

const wordSchema = z.object({
  lexeme_id: z.number(),
  source_id: idSchema,
  syriac_vocalized_west: z.string().nullable(),
  seyame: z.boolean().nullish(),
  is_theoretical: z.boolean().nullish(),
  prefix_code: z.string().nullish(),
  kaylo_id: idSchema,
  tense_id: idSchema,
  state_id: idSchema,
  person_id: idSchema,
  gender_id: idSchema,
  number_id: idSchema,
  suffix_type: z.string().nullish(),
  suffix_person_id: idSchema,
  suffix_gender_id: idSchema,
  suffix_number_id: idSchema,
});

type WordRow = z.infer<typeof wordSchema>;

function readTable(directory: string, tableName: string): unknown[] {
  const archive = readFileSync(join(directory, `${tableName}.jsonl.gz`));
  const lines = gunzipSync(archive).toString("utf8").trim().split("\n");
  return lines.map((line) => JSON.parse(line));
}

function findPersonKey(
  personId: number,
  genderId: number,
  numberId: number
): PersonKey | undefined {
  const genderLetter = personId === 1 ? "c" : GENDERS[genderId]?.[0];
  const key = `${personId}${genderLetter}${NUMBERS[numberId]?.[0]}`;
  return PERSON_KEYS.find((personKey) => personKey === key);
}

function convertParse(row: WordRow): Parse {
  const quadriliteralStem = ETH_QUADRILITERAL_IDS.includes(row.kaylo_id)
    ? "ethQuadriliteral"
    : "quadriliteral";
  const pronoun = findPersonKey(
    row.suffix_person_id,
    row.suffix_gender_id,
    row.suffix_number_id
  );
  const isEnclitic = row.suffix_type === "contraction";
  return {
    stem: row.kaylo_id
      ? (TRILITERAL_STEMS[row.kaylo_id] ?? quadriliteralStem)
      : undefined,
    tense: TENSES[row.tense_id],
    person: findPersonKey(row.person_id, row.gender_id, row.number_id),
    gender: GENDERS[row.gender_id],
    number: NUMBERS[row.number_id],
    state: STATES[row.state_id],
    suffix: isEnclitic ? undefined : pronoun,
    enclitic: isEnclitic ? pronoun : undefined,
  };
}

function convertWord(row: WordRow, text: string): ReferenceForm {
  const prefixCode = Number(row.prefix_code ?? 0);
  return {
    text: row.seyame && !text.includes(SEYAME) ? text + SEYAME : text,
    parse: convertParse(row),
    procliticCount: LAST_PREFIX_CODES.filter((code) => prefixCode > code)
      .length,
    isNewTestament: row.source_id === NEW_TESTAMENT_SOURCE_ID,
  };
}

/** Reads the lexemes and vocalized forms of the Sedra release in `directory`. */
export function readRelease(directory: string): ReferenceLexeme[] {
  const lexemesById = new Map<number, ReferenceLexeme>();
  for (const row of z
    .array(lexemeSchema)
    .parse(readTable(directory, "lexemes"))) {
    lexemesById.set(row.id, {
      headword: stripCombiningMarks(row.syriac),
      vocalizedHeadword: row.syriac_vocalized,
      isVerb: row.category_type_id
        ? VERB_CATEGORY_IDS.includes(row.category_type_id)
        : null,
      forms: [],
    });
  }
  for (const row of z.array(wordSchema).parse(readTable(directory, "words"))) {
    if (row.syriac_vocalized_west && !row.is_theoretical) {
      lexemesById
        .get(row.lexeme_id)
        ?.forms.push(convertWord(row, row.syriac_vocalized_west));
    }
  }
  return [...lexemesById.values()];
}
