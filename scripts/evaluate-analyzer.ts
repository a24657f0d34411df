import { join } from "node:path";
import { analyzeWord } from "@/content/analysis/analyze-word";
import { SEYAME, stripCombiningMarks } from "@/lib/syriac/characters";
import { buildComparisonKey } from "./sedra/comparison-key";
import { readRunningWords, readTsv } from "./sedra/read-tsv";

const MIN_LISTED_SHARE = 0.9;
const MIN_FIRST_SHARE = 0.95;

/** A distinct vocalized word of the text, with the headwords under which Sedra files it. */
interface Sample {
  expectedLemmas: Set<string>;
  tokenCount: number;
  word: string;
}

function getSeyame(word: string): string {
  return word.includes(SEYAME) ? SEYAME : "";
}

function buildFormKey(word: string): string {
  return buildComparisonKey(word) + getSeyame(word);
}

function readSamples(referenceDirectory: string): Sample[] {
  const lemmasByKey = new Map<string, Set<string>>();
  for (const { vocalised: vocalized = "", lexeme = "" } of readTsv(
    join(referenceDirectory, "nt-forms.tsv")
  )) {
    const key = buildFormKey(vocalized);
    lemmasByKey.set(
      key,
      (lemmasByKey.get(key) ?? new Set<string>()).add(
        stripCombiningMarks(lexeme)
      )
    );
  }
  const tokenCounts = new Map<string, number>();
  for (const word of readRunningWords(join(referenceDirectory, "verses.tsv"))) {
    tokenCounts.set(word, (tokenCounts.get(word) ?? 0) + 1);
  }
  return [...tokenCounts].map(([word, tokenCount]) => ({
    word,
    tokenCount,
    // A word that Sedra lacks has no right answer, so it counts against the analyzer.
    expectedLemmas: lemmasByKey.get(buildFormKey(word)) ?? new Set(),
  }));
}

function formatShare(count: number, total: number): string {
  return `${((count / total) * 100).toFixed(1)}% (${count} of ${total})`;
}

/** Prints the figures for the text as `respell` writes it, and returns whether they meet the targets. */
function evaluateSpelling(
  title: string,
  samples: Sample[],
  respell: (word: string) => string
): boolean {
  const counts = { total: 0, resolved: 0, listed: 0, first: 0 };
  for (const { word, tokenCount, expectedLemmas } of samples) {
    const matches = analyzeWord(respell(word)).map(({ entry }) =>
      expectedLemmas.has(stripCombiningMarks(entry.lemma))
    );
    counts.total += tokenCount;
    counts.resolved += matches.length > 0 ? tokenCount : 0;
    counts.listed += matches.includes(true) ? tokenCount : 0;
    counts.first += matches[0] ? tokenCount : 0;
  }
  console.log(title);
  console.log(
    `  tokens with a result  ${formatShare(counts.resolved, counts.total)}`
  );
  console.log(
    `  right lemma listed    ${formatShare(counts.listed, counts.total)}`
  );
  console.log(
    `  right lemma first     ${formatShare(counts.first, counts.resolved)}`
  );
  return (
    counts.listed / counts.total >= MIN_LISTED_SHARE &&
    counts.first / counts.resolved >= MIN_FIRST_SHARE
  );
}

function evaluateAnalyzer(referenceDirectory: string): boolean {
  const samples = readSamples(referenceDirectory);
  const meetsTargets = evaluateSpelling(
    "As printed, with vowels",
    samples,
    (word) => word
  );
  evaluateSpelling(
    "Letters and seyame",
    samples,
    (word) => stripCombiningMarks(word) + getSeyame(word)
  );
  evaluateSpelling("Letters only", samples, stripCombiningMarks);
  return meetsTargets;
}

const directoryArgument = process.argv[2];
if (!directoryArgument) {
  console.error("usage: npm run content:evaluate -- <reference_directory>");
  process.exit(2);
}
if (!evaluateAnalyzer(directoryArgument)) {
  console.error(
    `FAIL the printed text needs ${MIN_LISTED_SHARE * 100}% listed and ${MIN_FIRST_SHARE * 100}% first`
  );
  process.exitCode = 1;
}
