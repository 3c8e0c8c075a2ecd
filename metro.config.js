const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  // NativeWind's default of 14 would shrink every text size in tailwind.config.ts.
  inlineRem: 16,
});
