import type { LookupSource } from "@/lib/schemas/lookup-source";

export const BUILT_IN_SOURCES: LookupSource[] = [
  {
    id: "sedra",
    name: "SEDRA",
    urlTemplate: "https://sedra.bethmardutho.org/api/word/{word}.html",
    builtIn: true,
    hidden: false,
    keepVowels: false,
    order: 0,
  },
  {
    id: "wiktionary",
    name: "Wiktionary",
    urlTemplate: "https://en.wiktionary.org/wiki/{word}#Classical_Syriac",
    builtIn: true,
    hidden: false,
    keepVowels: false,
    order: 1,
  },
  {
    id: "cal",
    name: "CAL headwords",
    urlTemplate:
      "https://cal.huc.edu/browseSKEYheaders.php?first3=%22{word}%22",
    builtIn: true,
    hidden: false,
    keepVowels: false,
    maxLetterCount: 3,
    order: 2,
  },
];
