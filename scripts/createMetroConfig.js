const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(require.resolve('../package.json'));

/** Every render uses these. Metro's default list lacks our JSX and React Compiler runtimes. */
const EAGER_MODULES = [
  'react',
  'react/compiler-runtime',
  'react/jsx-runtime',
  'react-native',
  'react-native-css-interop',
  'react-native-css-interop/jsx-runtime',
];

/**
 * Returns the Metro configuration that the release project and the dev project share.
 * @param {string} projectDirectory
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // As in React Native's own configuration, a module loads when one of its exports is first used.
  config.transformer.getTransformOptions = () =>
    Promise.resolve({
      transform: {
        experimentalImportSupport: true,
        inlineRequires: true,
        nonInlinedRequires: EAGER_MODULES,
      },
    });
  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, 'global.css'),
    configPath: path.join(ROOT_DIRECTORY, 'tailwind.config.js'),
    // The default of 14 makes every rem-based class smaller on a phone than in a browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
