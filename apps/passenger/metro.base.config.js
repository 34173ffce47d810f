// Metro's config for any Expo project that renders this app.
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: require.resolve('./themes/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
