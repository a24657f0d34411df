import { useAtomValue } from "jotai";
import { useMemo } from "react";
import type { LookupEntry } from "@/lib/schemas/lookup-entry";
import { createEntryAtom } from "@/store/lookup-entries";

export function useLookupEntry(entryId: string): LookupEntry | undefined {
  return useAtomValue(useMemo(() => createEntryAtom(entryId), [entryId]));
}
