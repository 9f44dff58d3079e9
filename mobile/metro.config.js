const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.ts'),
  // The default of 14 would make every class smaller on phones than in browsers.
  inlineRem: 16,
});
