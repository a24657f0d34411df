const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

// The working directory is the repository root for the production entry, and dev/ for the dev entry.
const projectRoot = process.cwd();
const sourceDirectory = path.relative(projectRoot, path.join(__dirname, "src"));
const config = getDefaultConfig(projectRoot);

config.watchFolders = [__dirname];
config.resolver.sourceExts.push("po");
config.transformer.babelTransformerPath = require.resolve(
  "@lingui/metro-transformer/expo"
);
// With inline requires, the lexicon and the course are evaluated on first use, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withUniwindConfig(config, {
  cssEntryFile: path.join(sourceDirectory, "global.css"),
  dtsFile: path.join(sourceDirectory, "uniwind-types.d.ts"),
});
