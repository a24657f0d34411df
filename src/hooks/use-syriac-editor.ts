import { useStore } from "jotai";
import { useMemo } from "react";
import {
  createSyriacEditor,
  type SyriacEditor,
  type TextAtom,
} from "@/store/syriac-editor";

/** Joins a `SyriacInput` and a `SyriacKeyboard` over `textAtom`. An edit does not re-render the caller. */
export function useSyriacEditor(
  textAtom: TextAtom,
  maxLength: number
): SyriacEditor {
  const store = useStore();
  return useMemo(
    () => createSyriacEditor(store, textAtom, maxLength),
    [store, textAtom, maxLength]
  );
}
