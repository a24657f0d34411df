const { createCompiledCatalog } = require("@lingui/cli/api");
const { formatter } = require("@lingui/format-po");

/** Compiles a Lingui catalog for Jest, as the Metro transformer does for the app. */
module.exports = {
  process(sourceText) {
    const entries = Object.entries(formatter().parse(sourceText));
    const messages = Object.fromEntries(
      entries.map(([id, entry]) => [id, entry.translation || entry.message])
    );
    return { code: createCompiledCatalog("en", messages, {}).source };
  },
};
