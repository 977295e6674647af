/** Packages that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'entities',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

/** @param {'ios' | 'android'} platform */
function createScreenProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/injectNativeStyles.ts' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/test/support/compileNativeStyles.js',
  projects: [
    {
      displayName: 'unit',
      // A global look-up is slow in Jest's sandbox, and Drizzle makes many for each statement.
      sandboxInjectedGlobals: ['Object', 'Array', 'Math'],
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transformIgnorePatterns,
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
