/**
 * The app's Babel configuration with lazy imports, so that a screen test compiles and loads only
 * the modules that it uses. Test code loads eagerly, because libraries register hooks on import.
 */
module.exports = {
  extends: '../../babel.config.js',
  overrides: [
    {
      exclude: '../',
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports: () => true }]],
    },
  ],
};
