import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useCallback } from "react";
import { normalizeToken } from "@/lib/lookup/input";
import { recordLookupAtom } from "@/store/lookup-entries";

/** Returns a function that records a lookup in History, then shows its page. */
export function useOpenLexicon(): (token: string, sourceId: string) => void {
  const navigation = useNavigation();
  const recordLookup = useSetAtom(recordLookupAtom);

  return useCallback(
    (token, sourceId) => {
      const word = normalizeToken(token);
      const entryId = recordLookup(word, sourceId);
      navigation.navigate("Lexicon", { entryId, word, sourceId });
    },
    [navigation, recordLookup]
  );
}
