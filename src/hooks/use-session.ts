import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import type { Session } from "@/lib/schemas/drills";
import { sessionsAtom } from "@/store/drills";

export function useSession(sessionId: string): Session | undefined {
  const sessionAtom = useMemo(
    () => atom((get) => get(sessionsAtom).find(({ id }) => id === sessionId)),
    [sessionId]
  );
  return useAtomValue(sessionAtom);
}
