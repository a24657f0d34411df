import { z } from "zod";

const MAX_OPTION_INDEX = 3;

// Timestamps that are only compared are plain strings, which are cheaper to validate at start-up.
export const attemptSchema = z.object({
  questionId: z.string(),
  correct: z.boolean(),
  at: z.string(),
});

export const mistakeSchema = z.object({
  questionId: z.string(),
  topicId: z.string(),
  status: z.enum(["open", "mastered"]),
  timesMissed: z.int().min(1),
  lastMissedAt: z.iso.datetime(),
});

export const sessionSchema = z
  .object({
    id: z.string(),
    questionIds: z.array(z.string()),
    /** Indexes into the bundled `Question.options`, not into the shuffled order. */
    answers: z.array(z.int().min(0).max(MAX_OPTION_INDEX).nullable()),
    startedAt: z.string(),
    finishedAt: z.string().nullable(),
  })
  .refine(({ answers, questionIds }) => answers.length === questionIds.length);

export type Attempt = z.infer<typeof attemptSchema>;
export type Mistake = z.infer<typeof mistakeSchema>;
export type MistakeStatus = Mistake["status"];
export type Session = z.infer<typeof sessionSchema>;
