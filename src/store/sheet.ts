import { atom } from "jotai";

export const isSheetOpenAtom = atom(false);
