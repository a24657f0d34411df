import { z } from "zod";

const percentageSchema = z.int().min(0).max(100);

const lessonRecordSchema = z.object({
  kind: z.literal("lesson"),
  lessonId: z.string(),
  bestAccuracy: percentageSchema,
  bestCharactersPerMinute: z.int().min(0),
});

const keyRecordSchema = z.object({
  kind: z.literal("key"),
  character: z.string().length(1),
  /** A moving average, in which recent presses weigh most. */
  missRate: z.number().min(0).max(1),
});

/** There is one record per lesson and one per character, which bounds the collection. */
export const typingRecordSchema = z.discriminatedUnion("kind", [
  lessonRecordSchema,
  keyRecordSchema,
]);

export type LessonRecord = z.infer<typeof lessonRecordSchema>;
export type KeyRecord = z.infer<typeof keyRecordSchema>;
export type TypingRecord = z.infer<typeof typingRecordSchema>;
