const UNTRANSPILED = '@gluestack-ui|@gorhom|@shopify/flash-list|nativewind|lucide-react-native';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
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
