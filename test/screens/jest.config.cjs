// The whole app under jest-expo, once as iOS and once as Android.
const { join } = require('node:path');

const SCRIPTS = '\\.[jt]sx?$';
const SHIPPED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify/flash-list|nativewind';

function project(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`
  );
  const [babel, options] = preset.transform[SCRIPTS];
  const configFile = require.resolve('@ohtli/passenger/babel.config');
  return {
    ...preset,
    rootDir: join(__dirname, '../..'),
    roots: [__dirname],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      [SCRIPTS]: [babel, { ...options, configFile }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_UNCOMPILED}))`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: [join(__dirname, 'support/native-modules.ts')],
  };
}

// A phone far from every Mexican city's time zone.
process.env.TZ = 'Europe/Madrid';

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 300_000,
  // The query cache keeps timers that run for minutes.
  forceExit: true,
};
