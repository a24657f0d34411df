import { z } from "zod";

export const grammarProgressSchema = z.object({
  topicId: z.string(),
  lastCardIndex: z.int().min(0),
});

export type GrammarProgress = z.infer<typeof grammarProgressSchema>;
