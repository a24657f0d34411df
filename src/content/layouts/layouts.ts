import type { KeyboardLayout, KeyDef } from "@/lib/keyboard/types";
import type { LayoutId } from "@/lib/schemas/settings";
import { getKeyLabel } from "./key-labels";
import {
  ARABIC_LETTERS,
  GARSHUNI,
  type PageRows,
  PUNCTUATION,
  QUICK_LETTERS,
  QUICK_SHIFT,
  RARE_SIGNS,
  UNIVERSAL_LETTERS,
  VOWELS_AND_MARKS,
} from "./pages";

const ALTERNATES: Record<string, string[]> = {
  "\u0730": ["\u0731", "\u0732"], // pthaha
  "\u0733": ["\u0734", "\u0735"], // zqapha
  "\u0736": ["\u0737", "\u0738", "\u0739"], // rbasa
  "\u073A": ["\u073B", "\u073C"], // hbasa
  "\u073D": ["\u073E", "\u073C", "\u073F"], // ʿsasa
  "\u0308": ["\u0331", "\u0307", "\u0304", "\u0323", "\u0324"], // seyame
  "\u0710": ["\u0711", "\u0621"], // alaph
  "\u0713": ["\u0714", "\u072E"], // gamal
  "\u0715": ["\u0716", "\u072F"], // dalath
  "\u071B": ["\u071C"], // teth
  "\u071D": ["\u071E"], // yudh
  "\u0723": ["\u0724"], // semkath
  "\u0726": ["\u0727"], // pe
  "\u072A": ["\u0716"], // rish
  ".": ["\u0700", "\u060C", "\u061F", ":", "\u0706", "\u0702"], // full stop
};

interface LayoutDefinition {
  hasShiftPage: boolean;
  name: string;
  pages: PageRows[];
}

const DEFINITIONS: Record<LayoutId, LayoutDefinition> = {
  quick: {
    name: "Quick",
    hasShiftPage: true,
    pages: [QUICK_LETTERS, QUICK_SHIFT, PUNCTUATION, RARE_SIGNS, GARSHUNI],
  },
  universal: {
    name: "Universal",
    hasShiftPage: true,
    pages: [
      UNIVERSAL_LETTERS,
      VOWELS_AND_MARKS,
      PUNCTUATION,
      RARE_SIGNS,
      GARSHUNI,
    ],
  },
  arabic: {
    name: "Arabic",
    hasShiftPage: false,
    pages: [ARABIC_LETTERS, PUNCTUATION, VOWELS_AND_MARKS, GARSHUNI],
  },
};

const layouts: Partial<Record<LayoutId, KeyboardLayout>> = {};

function createKeyDef(codepoint: string): KeyDef {
  return {
    label: getKeyLabel(codepoint),
    codepoint,
    longPress: ALTERNATES[codepoint] ?? [],
    widthUnits: 1,
  };
}

function buildLayout(id: LayoutId): KeyboardLayout {
  const { name, hasShiftPage, pages } = DEFINITIONS[id];
  return {
    id,
    name,
    hasShiftPage,
    pages: pages.map((rows) => rows.flat().map(createKeyDef)),
    rowLengths: pages.map((rows) => rows.map((row) => row.length)),
    charCount: new Set(pages.flat(2)).size,
  };
}

export function getLayout(id: LayoutId): KeyboardLayout {
  layouts[id] ??= buildLayout(id);
  return layouts[id];
}
