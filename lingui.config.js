const { formatter } = require("@lingui/format-po");

module.exports = {
  sourceLocale: "en",
  locales: ["en", "ar"],
  catalogs: [
    {
      path: "<rootDir>/src/locales/{locale}",
      include: ["<rootDir>/src"],
      exclude: ["**/*.test.*", "**/*.d.ts"],
    },
  ],
  format: formatter({ lineNumbers: false }),
};
