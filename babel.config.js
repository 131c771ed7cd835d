// Why the web's imports are lazy: see metro.config.js.
module.exports = { presets: [["babel-preset-expo", { web: { lazyImports: () => true } }]] };
