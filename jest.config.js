/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["<rootDir>/{app,components,constants,hooks,lib,scripts,web}/**/*.test.{ts,tsx}"],
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native-mocks.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  testTimeout: 60_000,
};
