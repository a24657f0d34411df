import { z } from "zod";
import { MAX_WORD_LENGTH } from "@/lib/lookup/input";

export const lookupEntrySchema = z.object({
  id: z.string(),
  word: z.string().min(1).max(MAX_WORD_LENGTH),
  sourceId: z.string(),
  lookedUpAt: z.iso.datetime(),
  favorite: z.boolean(),
});

export type LookupEntry = z.infer<typeof lookupEntrySchema>;
