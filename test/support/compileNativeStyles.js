const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { serialize } = require('node:v8');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles global.css as Metro does for a phone, so that screen tests render native styles. */
module.exports = function compileNativeStyles() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  mkdirSync('build', { recursive: true });
  // The compiled rules hold `undefined` in arrays, which JSON would turn into `null`.
  writeFileSync(
    'build/native-styles.bin',
    serialize(cssToReactNativeRuntime(css, { inlineRem: 16 })),
  );
};
