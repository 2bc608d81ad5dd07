const sharedConfig = {
  resolver: "react-native-worklets/jest/resolver.js",
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native-mocks.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** @type {import("jest").Config} */
module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: "iOS",
      preset: "jest-expo",
      testMatch: ["<rootDir>/{app,components,constants,hooks,lib,scripts,web}/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["\\.android\\.test\\."],
    },
    {
      ...sharedConfig,
      displayName: "Android",
      preset: "jest-expo/android",
      testMatch: [
        "<rootDir>/{app,components,hooks,lib}/**/*.android.test.{ts,tsx}",
        "<rootDir>/app/{app,navigation/feature-routes}.test.tsx",
      ],
    },
  ],
  testTimeout: 60_000,
};
