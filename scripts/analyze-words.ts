import { createInterface } from "node:readline";
import { analyzeWord } from "@/content/analysis/analyze-word";
import { getGloss } from "@/lib/morphology/entry";

function formatAnalyses(line: string): string {
  return JSON.stringify(
    analyzeWord(line).map((form) => ({
      lemma: form.entry.lemma,
      partOfSpeech: form.entry.partOfSpeech,
      gloss: getGloss(form).en,
      vocalizedForm: form.text,
      parse: form.parse,
    }))
  );
}

createInterface({
  input: process.stdin,
  crlfDelay: Number.POSITIVE_INFINITY,
}).on("line", (line) => console.log(formatAnalyses(line)));
