/** The characters of a page in four rows, each from left to right. */
export type PageRows = string[][];

// Named, because an editor would display a row of Syriac literals in reverse.
const ALAPH = "ܐ";
const BETH = "ܒ";
const GAMAL = "ܓ";
const DALATH = "ܕ";
const HE = "ܗ";
const WAW = "ܘ";
const ZAYN = "ܙ";
const HETH = "ܚ";
const TETH = "ܛ";
const YUDH = "ܝ";
const KAPH = "ܟ";
const LAMADH = "ܠ";
const MIM = "ܡ";
const NUN = "ܢ";
const SEMKATH = "ܣ";
const E = "ܥ";
const PE = "ܦ";
const SADHE = "ܨ";
const QOPH = "ܩ";
const RISH = "ܪ";
const SHIN = "ܫ";
const TAW = "ܬ";

// Seyame, qushshaya and rukkakha. The space bar precedes the last key of a bottom row.
const BOTTOM_ROW_WITH_MARKS = ["\u0308", "\u0741", "\u0742", "."];
const BOTTOM_ROW = ["."];

/** The standard phonetic positions, with the western vowels on e, u, i, o and f. */
export const QUICK_LETTERS: PageRows = [
  [QOPH, WAW, "\u0736", RISH, TAW, YUDH, "\u073D", "\u073A", "\u0733", PE],
  [ALAPH, SEMKATH, DALATH, "\u0730", GAMAL, HE, TETH, KAPH, LAMADH, E],
  [ZAYN, SADHE, HETH, SHIN, BETH, NUN, MIM],
  BOTTOM_ROW_WITH_MARKS,
];

/** A key's variant stays in its position: the vowel below the line, or the variant letter. */
export const QUICK_SHIFT: PageRows = [
  [
    "\u0740",
    "\u073F",
    "\u0737",
    "\u0716",
    "\u0304",
    "\u073C",
    "\u073E",
    "\u073B",
    "\u0734",
    "\u0727",
  ],
  [
    "\u0711",
    "\u0724",
    "\u0323",
    "\u0731",
    "\u0714",
    "\u0307",
    "\u071C",
    "\u0640",
    "\u0331",
    "\u0324",
  ],
  ["\u0732", "\u0735", "\u0738", "\u0739", "\u0706", "\u0702", "\u0700"],
  BOTTOM_ROW_WITH_MARKS,
];

/** The Arabic phone keyboard, with marks on the letters that Syriac lacks. */
export const ARABIC_LETTERS: PageRows = [
  ["\u0711", SADHE, "\u0304", QOPH, PE, "\u0323", E, HE, "\u0307", HETH, GAMAL],
  [SHIN, SEMKATH, YUDH, BETH, LAMADH, ALAPH, TAW, NUN, MIM, KAPH, TETH],
  [
    "\u0733",
    "\u0730",
    "\u073D",
    RISH,
    "\u073A",
    "\u0736",
    WAW,
    ZAYN,
    "\u0331",
    DALATH,
  ],
  BOTTOM_ROW_WITH_MARKS,
];

/** The standard phonetic positions. */
export const UNIVERSAL_LETTERS: PageRows = [
  [QOPH, WAW, "\u0716", RISH, TAW, YUDH, "\u071C", E, "\u0727", PE],
  [ALAPH, SEMKATH, DALATH, "\u0714", GAMAL, HE, TETH, KAPH, LAMADH, HETH],
  [ZAYN, SADHE, "\u0724", SHIN, BETH, NUN, MIM],
  BOTTOM_ROW,
];

export const VOWELS_AND_MARKS: PageRows = [
  [
    "\u0730",
    "\u0733",
    "\u0736",
    "\u073A",
    "\u073D",
    "\u0740",
    "\u0741",
    "\u0308",
    "\u0304",
    "\u0307",
  ],
  [
    "\u0731",
    "\u0734",
    "\u0737",
    "\u073B",
    "\u073E",
    "\u0711",
    "\u0640",
    "\u0324",
    "\u0331",
    "\u0323",
  ],
  ["\u0732", "\u0735", "\u0738", "\u073C", "\u073F", "\u0739", "\u0742"],
  BOTTOM_ROW,
];

/** An opening bracket is to the right of its pair, as in right-to-left text. */
export const PUNCTUATION: PageRows = [
  [
    "\u0700",
    "\u0701",
    "\u0702",
    "\u0703",
    "\u0704",
    "\u0705",
    "\u0706",
    "\u0707",
    "\u0708",
    "\u0709",
  ],
  ["\u00BB", "\u00AB", "]", "[", ")", "(", "-", "\u070D", "\u2670", "\u2671"],
  ["\u070A", "\u070F", "!", "\u061F", ":", "\u061B", "\u060C"],
  BOTTOM_ROW,
];

export const RARE_SIGNS: PageRows = [
  ["\u0743", "\u0745", "\u0747", "\u0749", "\u074A", "\u0303", "\u030A"],
  ["\u0744", "\u0746", "\u0748", "\u032D", "\u032E", "\u0330", "\u0325"],
  ["\u070B", "\u070C", "\u200C", "\u200D"],
  BOTTOM_ROW,
];

/** The signs and letters for writing Arabic, Persian and Sogdian in Syriac script. */
export const GARSHUNI: PageRows = [
  [
    "\u064E",
    "\u064F",
    "\u0650",
    "\u064B",
    "\u064C",
    "\u064D",
    "\u0651",
    "\u0652",
  ],
  [
    "\u0621",
    "\u0653",
    "\u0654",
    "\u0655",
    "\u0670",
    "\u0714",
    "\u071C",
    "\u071E",
  ],
  ["\u072D", "\u072E", "\u072F", "\u074D", "\u074E", "\u074F"],
  BOTTOM_ROW,
];
