const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// On Android expo-router loads this package if it finds it, and loading it starts a frame loop
// that never stops. Nothing here uses it, and the screen may be on for 110 minutes.
config.resolver.blockList = [
  config.resolver.blockList,
  /node_modules[\\/]react-native-worklets[\\/]/,
].flat();

module.exports = config;
