import { z } from "zod";
import { LAYOUT_IDS } from "./settings";

export const MAX_DRAFT_LENGTH = 100_000;

export const draftSchema = z.object({
  // A recovery merge may exceed MAX_DRAFT_LENGTH, so the editor enforces the limit.
  text: z.string(),
  // Null until the draft is first changed: the default layout applies.
  layout: z.enum(LAYOUT_IDS).nullable(),
  updatedAt: z.iso.datetime().nullable(),
});

export type Draft = z.infer<typeof draftSchema>;
