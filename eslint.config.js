const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const LAYERS = ["app", "components", "hooks", "lib", "constants"];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

/** A layer may import only the layers that follow it in LAYERS. */
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `./${outerLayer}`),
  message: `Imports point one way: ${LAYERS.join(" → ")}.`,
}));

const productZone = {
  target: ["./index.ts", "./web", ...LAYERS.map((layer) => `./${layer}`)],
  from: ["./dev", "./e2e", "./scripts", "./test"],
  message: "Product code must not import development or test code.",
};

/** These pass tsc, Jest and the browser preview, and throw on a phone. */
const missingHermesProperties = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement this." }));

module.exports = defineConfig([
  globalIgnores(["server/", "**/dist/", "**/.expo/", "playwright-report/", "lib/api/schema.d.ts"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // tsc checks these, and the rules parse every imported package to do so.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones: [...layerZones, productZone] }] },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { "no-restricted-properties": ["error", ...missingHermesProperties] },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // Playwright fixtures call `use`, and must destructure their first parameter even if empty.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
