import { readFileSync } from "node:fs";
import { containsSyriacLetter } from "@/lib/syriac/characters";

/** Returns each row keyed by the column names in the first line. */
export function readTsv(path: string): Partial<Record<string, string>>[] {
  const [columnNames = [], ...rows] = readFileSync(path, "utf8")
    .trimEnd()
    .split("\n")
    .map((line) => line.split("\t"));
  return rows.map((cells) =>
    Object.fromEntries(columnNames.map((name, index) => [name, cells[index]]))
  );
}

/** Every word of the complete verses in `versesPath`, in order and with its punctuation. */
export function readRunningWords(versesPath: string): string[] {
  return readTsv(versesPath)
    .filter(({ warnings }) => !warnings?.includes("truncated"))
    .flatMap(({ text = "" }) => text.split(" "))
    .filter(containsSyriacLetter);
}
