import { existsSync } from "node:fs";
import path from "node:path";

/** Returns CHROMIUM_PATH, or the path of the `chromium` executable on PATH. */
export function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .map((directory) => path.join(directory, "chromium"))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error("chromium is not on PATH and CHROMIUM_PATH is not set");
  }
  return executablePath;
}
