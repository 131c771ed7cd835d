// Metro's inline requires cannot see through an index that re-exports defaults, so without this the
// web would run all of react-native-web at launch. Making every import lazy costs more than it saves.
const isSibling = (path) => path.startsWith("./");

module.exports = { presets: [["babel-preset-expo", { web: { lazyImports: isSibling } }]] };
