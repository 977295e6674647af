const { mkdirSync, writeFileSync } = require('node:fs');
const { serialize } = require('node:v8');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const { compileTailwindCss } = require('../../scripts/styles/compileTailwindCss');

/** Compiles global.css as Metro does for a phone, so that screen tests render native styles. */
module.exports = function compileNativeStyles() {
  const css = compileTailwindCss('ios');
  mkdirSync('build', { recursive: true });
  // The compiled rules hold `undefined` in arrays, which JSON would turn into `null`.
  writeFileSync(
    'build/native-styles.bin',
    serialize(cssToReactNativeRuntime(css, { inlineRem: 16 })),
  );
};
