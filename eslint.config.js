const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each layer may import only from those after it. */
const LAYERS = [
  "app",
  "features",
  "components",
  "state",
  "platform",
  "lib",
  "constants",
  "locales",
  "assets",
];
const SOURCE = LAYERS.map((layer) => `${layer}/**`);

const NETWORK = [
  "fetch",
  "XMLHttpRequest",
  "WebSocket",
  "EventSource",
  "WebTransport",
  "RTCPeerConnection",
  "sendBeacon",
];
const NO_NETWORK = "The app makes no network calls.";
const NOT_IN_HERMES = "Hermes, the engine on phones, lacks this; Node would not notice.";

const BANNED_PACKAGES = [
  { name: "date-fns", message: "Import each function by its own path." },
  { name: "@expo/vector-icons", message: "This would bundle every family. Use Icon." },
  { name: "expo-constants", message: "Only expo-router needs this." },
  { name: "expo/fetch", message: NO_NETWORK },
  ...["react-native-reanimated", "react-native-worklets"].map((name) => ({
    name,
    message: "Importing this starts a frame loop on phones that never stops. Use Animated.",
  })),
];

module.exports = defineConfig([
  globalIgnores(["dist", ".cache", ".expo", "android", "ios", "test-results"]),
  expo,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"], "internal"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // tsc checks these, faster.
      "import/namespace": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["__tests__/**", "e2e/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: SOURCE,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: layer,
            from: LAYERS.slice(0, index + 1),
            message: `Imports point down: ${LAYERS.join(", ")}.`,
          })),
        },
      ],
      "no-restricted-imports": ["error", { paths: BANNED_PACKAGES }],
      "no-restricted-globals": ["error", ...NETWORK.map((name) => ({ name, message: NO_NETWORK }))],
      "no-restricted-properties": [
        "error",
        ...NETWORK.map((property) => ({ property, message: NO_NETWORK })),
        ...[
          "toSorted",
          "groupBy",
          "PluralRules",
          "Segmenter",
          "RelativeTimeFormat",
          "randomUUID",
        ].map((property) => ({ property, message: NOT_IN_HERMES })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours belong in the theme.",
        },
      ],
    },
  },
  { files: ["constants/**"], rules: { "no-restricted-syntax": "off" } },
  {
    files: ["lib/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: BANNED_PACKAGES,
          patterns: [{ regex: "^(react|@react|expo|@expo|zustand)", message: "lib/ is pure." }],
        },
      ],
    },
  },
  {
    files: ["__tests__/**", "*.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
