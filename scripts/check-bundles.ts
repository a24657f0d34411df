// Fails when a Hermes bundle in dist/ is too large or contains development code.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

interface PlatformMetadata {
  assets: { ext: string }[];
  bundle: string;
}

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTE_COUNT = 6_500_000;
/** Serto, Estrangela and Ionicons. */
const EXPECTED_FONT_COUNT = 3;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(bench|dev|e2e|scripts|test)\//;

function readJsonFile<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkBundle(
  platform: string,
  { bundle, assets }: PlatformMetadata
): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const byteCount = statSync(bundlePath).size;
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);

  console.log(
    `${platform}: ${byteCount} bytes, ${sources.length} modules, ${fontCount} fonts`
  );
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    reportFailure(`${bundlePath} exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`);
  }
  if (fontCount !== EXPECTED_FONT_COUNT) {
    reportFailure(
      `${platform} has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}`
    );
  }
  for (const sourcePath of sources) {
    if (DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)) {
      reportFailure(`${bundlePath} contains development module ${sourcePath}`);
    }
  }
}

const { fileMetadata } = readJsonFile<{
  fileMetadata: Record<"android" | "ios", PlatformMetadata>;
}>(path.join(OUTPUT_DIRECTORY, "metadata.json"));

checkBundle("ios", fileMetadata.ios);
checkBundle("android", fileMetadata.android);
