const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// On Android expo-router loads this package if it finds it, and loading it starts a frame loop
// that never stops. Nothing here uses it, and the screen may be on for 110 minutes.
config.resolver.blockList = [
  config.resolver.blockList,
  /node_modules[\\/]react-native-worklets[\\/]/,
].flat();

// A module runs when it is first used, so a launch pays for the Timer alone.
config.transformer.getTransformOptions = async () => ({
  transform: { inlineRequires: true, experimentalImportSupport: true },
});

module.exports = config;
