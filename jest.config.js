const untranspiledPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@formatjs",
  "@gorhom",
  "@shopify/flash-list",
  "sonner-native",
  "standard-navigation",
  "uniwind",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/(src|scripts|test)/**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join("|")})`,
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  };
}

module.exports = { projects: ["ios", "android"].map(createProject) };
