import { atom } from "jotai";
import {
  type LookupInputError,
  normalizeToken,
  parseLookupInput,
  splitTokens,
} from "@/lib/lookup/input";

const fieldTextAtom = atom("");

/** Why the last press of Look up was refused. An edit clears it. */
export const queryErrorAtom = atom<LookupInputError | null>(null);

/** The tokens of a text of several words, to be looked up one by one. */
export const passageTokensAtom = atom<string[]>([]);

/** The index of the passage token that the field shows. */
export const selectedTokenIndexAtom = atom<number | null>(null);

export const isQueryEmptyAtom = atom((get) => get(fieldTextAtom) === "");

const setFieldTextAtom = atom(null, (_get, set, text: string) => {
  set(fieldTextAtom, text);
  set(queryErrorAtom, null);
  set(selectedTokenIndexAtom, null);
});

export const selectTokenAtom = atom(null, (get, set, tokenIndex: number) => {
  const token = get(passageTokensAtom)[tokenIndex] ?? "";
  set(setFieldTextAtom, normalizeToken(token));
  set(selectedTokenIndexAtom, tokenIndex);
});

/** Puts the first word of `text` in the field. Returns true if `text` is a passage. */
export const loadQueryAtom = atom(null, (_get, set, text: string): boolean => {
  const tokens = splitTokens(text);
  const [firstToken] = tokens;
  const isPassage = tokens.length > 1;
  set(setFieldTextAtom, firstToken ? normalizeToken(firstToken) : text.trim());
  set(passageTokensAtom, isPassage ? tokens : []);
  set(selectedTokenIndexAtom, isPassage ? 0 : null);
  return isPassage;
});

/** The text of the Dictionary's field. An insertion of several characters is a paste. */
export const queryTextAtom = atom(
  (get) => get(fieldTextAtom),
  (get, set, text: string) => {
    if (text.length > get(fieldTextAtom).length + 1) {
      set(loadQueryAtom, text);
    } else {
      set(setFieldTextAtom, text);
    }
  }
);

/** Returns the word in the field, or null after setting `queryErrorAtom`. */
export const validateQueryAtom = atom(null, (get, set): string | null => {
  const result = parseLookupInput(get(fieldTextAtom));
  set(queryErrorAtom, result.ok ? null : result.error);
  return result.ok ? result.word : null;
});
