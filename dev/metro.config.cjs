/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Lottie's browser player is served from here instead of a CDN.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../mobile/global.css',
  configPath: './tailwind.config.ts',
  disableTypeScriptGeneration: true,
});
