const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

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
const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  // Large files of those packages that are already CommonJS.
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/react-native-css-interop/dist/css-to-rn/',
  '/node_modules/expo/virtual/streams.js',
];

// A global look-up is slow in Jest's sandbox, and React and Drizzle make many.
const sandboxInjectedGlobals = ['Array', 'Math', 'Object'];

/** Returns the screen tests that read `Platform.OS`, relative to test/screens. */
function listPlatformTests() {
  const directory = path.join(__dirname, 'test/screens');
  return readdirSync(directory, { recursive: true })
    .filter((file) => /\.test\.tsx?$/.test(file))
    .filter((file) => readFileSync(path.join(directory, file), 'utf8').includes('Platform.OS'));
}

/** @param {{ platform: 'ios' | 'android', supportsReactCompiler: boolean }} caller */
function createTransform(caller) {
  const babelTransform = [
    'babel-jest',
    {
      configFile: require.resolve('./test/support/babel.config.js'),
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', ...caller },
    },
  ];
  return { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform };
}

/**
 * @param {'ios' | 'android'} platform
 * @param {string[]} testPatterns
 */
function createScreenProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/screens/${pattern}`),
    sandboxInjectedGlobals,
    // The React Compiler is slow and independent of the platform, so one project runs it.
    transform: createTransform({ platform, supportsReactCompiler: platform === 'android' }),
    transformIgnorePatterns,
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/injectNativeStyles.ts' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
  };
}

// Jest passes execArgv on to its workers.
process.execArgv.push('--require', require.resolve('./test/support/exitIdleWorker.js'));

module.exports = {
  // With a cold cache, the first test of a file also compiles the modules that it loads.
  testTimeout: 240_000,
  globalSetup: '<rootDir>/test/support/compileNativeStyles.js',
  projects: [
    {
      displayName: 'unit',
      sandboxInjectedGlobals,
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: createTransform({ platform: 'android', supportsReactCompiler: false }),
      transformIgnorePatterns,
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    },
    createScreenProject('android', ['**/*.test.ts?(x)']),
    createScreenProject('ios', listPlatformTests()),
  ],
};
