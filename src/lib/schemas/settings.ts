import { z } from "zod";
import { LOCALES } from "@/lib/locale";
import { SCRIPT_STYLES } from "@/lib/syriac/script-style";

export const LAYOUT_IDS = ["quick", "universal", "arabic"] as const;

export type LayoutId = (typeof LAYOUT_IDS)[number];

export const settingsSchema = z.object({
  scriptStyle: z.enum(SCRIPT_STYLES),
  defaultLayout: z.enum(LAYOUT_IDS),
  showTranslit: z.boolean(),
  defaultSourceId: z.string(),
  uiLocale: z.enum(LOCALES),
});

export type Settings = z.infer<typeof settingsSchema>;
