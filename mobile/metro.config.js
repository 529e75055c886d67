const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The app has no native tabs, so Android does not need their icon font and its name table (1 MB).
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// The CommonJS build of @hookform/resolvers would add a second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  disableTypeScriptGeneration: true,
});
