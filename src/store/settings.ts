import { atom } from "jotai";
import { type Settings, settingsSchema } from "@/lib/schemas/settings";
import { createObjectFormat } from "@/lib/storage/object-format";
import { getDeviceLocale } from "@/services/device-locale";
import { createCollection } from "./persistence/collection";

export const settingsCollection = createCollection(
  "settings",
  createObjectFormat<Settings>(settingsSchema, {
    scriptStyle: "serto",
    defaultLayout: "quick",
    showTranslit: true,
    defaultSourceId: "sedra",
    uiLocale: getDeviceLocale(),
  })
);

const settingsAtom = settingsCollection.valueAtom;

export const scriptStyleAtom = atom((get) => get(settingsAtom).scriptStyle);
export const defaultLayoutAtom = atom((get) => get(settingsAtom).defaultLayout);
export const showTranslitAtom = atom((get) => get(settingsAtom).showTranslit);
export const defaultSourceIdAtom = atom(
  (get) => get(settingsAtom).defaultSourceId
);
export const localeAtom = atom((get) => get(settingsAtom).uiLocale);

export const updateSettingsAtom = atom(
  null,
  (get, set, changes: Partial<Settings>) => {
    set(settingsAtom, { ...get(settingsAtom), ...changes });
  }
);
