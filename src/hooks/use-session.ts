import type { Session } from "@/lib/schemas/drills";
import { sessionsAtom } from "@/store/drills";
import { useFocusedAtomValue } from "./use-focused-atom-value";

export function useSession(sessionId: string): Session | undefined {
  return useFocusedAtomValue(sessionsAtom).find(({ id }) => id === sessionId);
}
