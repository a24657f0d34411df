import { useTextDirection } from "./use-text-direction";

/** The side of the screen at which a row ends. */
export function useEndAlignment(): "left" | "right" {
  return useTextDirection() === "rtl" ? "left" : "right";
}
