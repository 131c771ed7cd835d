const WEB_OVERRIDES = [
  {
    // Metro's inline requires cannot see through an index that re-exports defaults, so the web would
    // run all of react-native-web at launch. Making more imports lazy costs more than it saves.
    test: "./node_modules",
    presets: [["babel-preset-expo", { web: { lazyImports: (path) => path.startsWith("./") } }]],
  },
  { test: "./node_modules/expo-router/build", plugins: ["./plugins/babelSharedHelpers"] },
];

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  overrides: api.caller((caller) => caller?.platform === "web") ? WEB_OVERRIDES : [],
});
