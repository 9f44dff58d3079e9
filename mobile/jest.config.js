const UNTRANSPILED =
  '@gluestack-ui|@gorhom|@shopify/flash-list|nativewind|lucide-react-native|bible-passage-reference-parser';
const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SCRIPTS];
  // Books of the Bible load by import(), which Jest's CommonJS runtime cannot run as written.
  const babel = [transformer, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      // Metro reads these from source; their CommonJS builds break worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: { [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`),
    ),
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // The first test of a file loads every route.
  testTimeout: 180_000,
};
