import { createContext, use } from "react";
import type { TextDirection } from "@/lib/locale";

export const TextDirectionContext = createContext<TextDirection>("ltr");

/** The layout direction set by the nearest `DirectionScope`. */
export function useTextDirection(): TextDirection {
  return use(TextDirectionContext);
}
