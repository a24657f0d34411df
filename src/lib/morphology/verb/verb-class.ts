import { endsInGuttural } from "./sound-rules";
import type { ThemeVowel, VerbClass, VerbEntry } from "./types";

const PERFECT_IN_E_PATTERN = /\u0736.$/;

const CLASS_BY_FIRST_RADICAL: Partial<Record<string, VerbClass>> = {
  ܐ: "firstAlaph",
  ܝ: "firstYudh",
  ܢ: "firstNun",
};

const THIRD_WEAK_CLASS_BY_FIRST_RADICAL: Partial<Record<string, VerbClass>> = {
  ܐ: "firstAlaphThirdWeak",
  ܝ: "firstYudhThirdWeak",
  ܢ: "firstNunThirdWeak",
};

export function getVerbClass({ root, verbClass }: VerbEntry): VerbClass {
  if (verbClass) {
    return verbClass;
  }
  if (root.length === 4) {
    return root.endsWith("ܝ") ? "thirdWeak" : "strong";
  }
  const [first = "", second, third] = root;
  if (third === "ܝ") {
    return THIRD_WEAK_CLASS_BY_FIRST_RADICAL[first] ?? "thirdWeak";
  }
  if (second === "ܘ" || second === "ܝ") {
    return "hollow";
  }
  if (second === third) {
    return "geminate";
  }
  if (second === "ܐ") {
    return "secondAlaph";
  }
  // Nun does not assimilate to he.
  if (first === "ܢ" && second === "ܗ") {
    return "strong";
  }
  return CLASS_BY_FIRST_RADICAL[first] ?? "strong";
}

export function getThemeVowel({
  lemma,
  root,
  themeVowel,
}: VerbEntry): ThemeVowel {
  if (themeVowel) {
    return themeVowel;
  }
  return endsInGuttural(root) || PERFECT_IN_E_PATTERN.test(lemma) ? "a" : "u";
}
