const untranspiledPackages = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@formatjs",
  "@shopify/flash-list",
  "sonner-native",
  "standard-navigation",
  "uniwind",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/scripts", "<rootDir>/test"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/native-modules.ts"],
    transform: { "\\.po$": "<rootDir>/test/setup/po-transformer.js" },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join("|")})`,
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/setup/stylesheet.js",
      // The CommonJS build captures all of react-native in its worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first render in a file loads React Native, and transforms it on a cold cache.
  testTimeout: 120_000,
};
