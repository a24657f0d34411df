import type { TextInput } from "react-native";
import type { KeyValueStorage } from "./storage";

/** The platform dependencies that an entry point passes to `App`. */
export interface Services {
  setInputSelection(input: TextInput, start: number, end: number): void;
  storage: KeyValueStorage;
}
