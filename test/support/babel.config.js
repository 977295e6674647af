/** @param {import('babel-preset-expo').BabelPresetExpoOptions} options */
function createPresets(options) {
  return [['babel-preset-expo', { jsxImportSource: 'nativewind', ...options }]];
}

const lazyImports = () => true;

/**
 * The app's Babel configuration with lazy imports, so that a screen test compiles and loads only
 * the modules that it uses. Test code loads eagerly, because libraries register hooks on import.
 * As in Metro, the React Compiler runs only on the app's own code.
 */
module.exports = {
  extends: '../../babel.config.js',
  presets: createPresets({ lazyImports }),
  overrides: [
    { test: /node_modules/, presets: createPresets({ lazyImports, 'react-compiler': false }) },
    { test: '../', presets: createPresets({ 'react-compiler': false }) },
  ],
};
