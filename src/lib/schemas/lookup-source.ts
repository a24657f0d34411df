import { z } from "zod";
import {
  countPlaceholders,
  hasValidHost,
  isHttpsUrl,
} from "@/lib/lookup/template";

export const MAX_SOURCE_NAME_LENGTH = 40;
export const MAX_TEMPLATE_LENGTH = 2000;

/** The fields of the source form. An issue's message is a code that the form translates. */
export const sourceFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "nameEmpty")
    .max(MAX_SOURCE_NAME_LENGTH, "nameTooLong"),
  urlTemplate: z
    .string()
    .trim()
    .max(MAX_TEMPLATE_LENGTH, "templateTooLong")
    .refine(isHttpsUrl, "notHttps")
    .refine(hasValidHost, "hostMissing")
    .refine((template) => countPlaceholders(template) > 0, "placeholderMissing")
    .refine(
      (template) => countPlaceholders(template) < 2,
      "placeholderRepeated"
    ),
  keepVowels: z.boolean(),
});

export const lookupSourceSchema = sourceFieldsSchema.extend({
  id: z.string(),
  builtIn: z.boolean(),
  hidden: z.boolean(),
  order: z.int(),
  keepVowels: z.boolean().default(false),
  /** Set for a site that searches by the first letters of a word. */
  maxLetterCount: z.int().positive().optional(),
});

export type SourceFields = z.infer<typeof sourceFieldsSchema>;
export type LookupSource = z.infer<typeof lookupSourceSchema>;
