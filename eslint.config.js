const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

const SHIPPED_PATHS = ['./index.ts', './app', './components', './src', './webview'];

/** A directory imports only from the directories after it. */
const LAYERS = [
  'app',
  'components/features',
  'components/glossary',
  'components/lesson',
  'components/question',
  'components/editor',
  'components/python',
  'components/markdown',
  'components/code',
  'components/course',
  'components/layout',
  'components/ui',
  'src/queries',
  'src/database',
  'src/search',
  'src/services',
  'src/navigation',
  'webview',
  'src/editor',
  'src/python',
  'src/webview',
  'src/domain',
  'src/content',
  'src/time',
  'src/i18n',
  'src/stores',
  'src/theme',
  'src/logging',
];

const IMPORT_BOUNDARIES = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({ from: layer, target: LAYERS.slice(index + 1) })),
  { target: './src/domain', from: './src', except: ['./domain', './content', './time'] },
  { target: SHIPPED_PATHS, from: ['./dev', './test', './scripts'] },
  ...readdirSync('components/features').map((feature) => ({
    target: `./components/features/${feature}`,
    from: './components/features',
    except: [`./${feature}`],
  })),
];

const IMPORT_ORDER = {
  groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const RESTRICTED_IMPORTS = [
  { name: 'react-native', importNames: ['Text'], message: 'Use components/ui/Text.' },
  ...['react-native', 'react-native-gesture-handler'].map((name) => ({
    name,
    importNames: [
      'Button',
      'Pressable',
      'TouchableHighlight',
      'TouchableNativeFeedback',
      'TouchableOpacity',
      'TouchableWithoutFeedback',
    ],
    message: 'Use components/ui/Pressable, which filters double taps.',
  })),
  { name: 'zod', message: 'zod is a build dependency.' },
  ...[
    'lucide-react-native',
    '@expo-google-fonts/be-vietnam-pro',
    '@expo-google-fonts/roboto-mono',
    'date-fns',
  ].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Metro bundles the whole barrel; import each member by its own path.',
  })),
];

/** The part of ES2023 that Hermes lacks. `lib` in tsconfig.json excludes later editions. */
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

/** These have types only because webview/, dev/ and scripts/ share tsconfig.json. */
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'window',
].map((name) => ({ name, message: 'React Native does not implement this browser or Node API.' }));

/** Playwright sends mouse events for these, even in a context with touch input. */
const MOUSE_ACTIONS = ['click', 'dblclick', 'hover', 'dragTo', 'check', 'uncheck', 'mouse'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'assets/generated', 'build', 'dev/dist', '**/.expo']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', IMPORT_ORDER],
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{app,components,src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
    },
  },
  {
    files: ['{app,components,src}/**/*.{ts,tsx}'],
    ignores: ['components/ui/{Pressable,Text}.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] },
  },
  {
    files: ['test/e2e/**', 'dev/{playwright,screenshots,states}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MOUSE_ACTIONS.map((property) => ({ property, message: 'Use tap or dragByTouch.' })),
      ],
    },
  },
  {
    files: ['test/e2e/**'],
    ignores: ['test/e2e/fixtures.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@playwright/test',
          importNames: ['default', 'test'],
          message: 'Import it from ./fixtures, which checks for external requests and page errors.',
        },
      ],
    },
  },
]);
