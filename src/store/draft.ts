import { atom } from "jotai";
import { mergeDrafts, restoreClearedText } from "@/lib/editor/draft";
import { type Draft, draftSchema } from "@/lib/schemas/draft";
import type { LayoutId } from "@/lib/schemas/settings";
import { createObjectFormat } from "@/lib/storage/object-format";
import { createCollection } from "./persistence/collection";
import { defaultLayoutAtom, updateSettingsAtom } from "./settings";

const WRITE_DELAY_MS = 500;

export const draftCollection = createCollection(
  "draft",
  {
    ...createObjectFormat<Draft>(draftSchema, {
      text: "",
      layout: null,
      updatedAt: null,
    }),
    mergeValues: mergeDrafts,
  },
  WRITE_DELAY_MS
);

const draftAtom = draftCollection.valueAtom;

export const draftTextAtom = atom(
  (get) => get(draftAtom).text,
  (get, set, text: string) => {
    set(draftAtom, {
      text,
      layout: get(draftAtom).layout ?? get(defaultLayoutAtom),
      updatedAt: new Date().toISOString(),
    });
  }
);

export const isDraftEmptyAtom = atom((get) => get(draftAtom).text === "");

/** The draft's layout, which the keyboard shows on every screen. */
export const activeLayoutIdAtom = atom(
  (get) => get(draftAtom).layout ?? get(defaultLayoutAtom),
  (get, set, layout: LayoutId) => {
    set(draftAtom, {
      text: get(draftAtom).text,
      layout,
      updatedAt: new Date().toISOString(),
    });
  }
);

export const setDefaultLayoutAtom = atom(
  null,
  (_get, set, defaultLayout: LayoutId) => {
    set(updateSettingsAtom, { defaultLayout });
    set(activeLayoutIdAtom, defaultLayout);
  }
);

export const undoClearAtom = atom(null, (get, set, clearedText: string) => {
  set(draftTextAtom, restoreClearedText(clearedText, get(draftTextAtom)));
});
