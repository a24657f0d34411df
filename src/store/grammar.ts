import { atom } from "jotai";
import { recordCardRead } from "@/lib/grammar/deck";
import {
  type GrammarProgress,
  grammarProgressSchema,
} from "@/lib/schemas/grammar-progress";
import { createListFormat } from "@/lib/storage/list-format";
import { createCollection } from "./persistence/collection";

export const grammarProgressCollection = createCollection(
  "grammarProgress",
  createListFormat(grammarProgressSchema, ({ topicId }) => topicId)
);

export const grammarProgressAtom = grammarProgressCollection.valueAtom;

export const recordCardReadAtom = atom(
  null,
  (get, set, progress: GrammarProgress) => {
    set(
      grammarProgressAtom,
      recordCardRead(get(grammarProgressAtom), progress)
    );
  }
);
