import type { TextInput } from "react-native";
import type { Connectivity } from "./connectivity";
import type { LexiconOpener } from "./lexicon-opener";
import type { KeyValueStorage } from "./storage";

/** The platform dependencies that an entry point passes to `App`. */
export interface Services {
  connectivity: Connectivity;
  lexiconOpener: LexiconOpener;
  setInputSelection(input: TextInput, start: number, end: number): void;
  storage: KeyValueStorage;
}
