const { BABEL_PLUGINS } = require('./scripts/compileMessages.cjs');

module.exports = (api) => {
  const isTest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      ...BABEL_PLUGINS,
      // Jest has no dynamic import. Paper's plugin keeps its unused components out of the bundle.
      isTest ? '@babel/plugin-transform-dynamic-import' : 'react-native-paper/babel',
    ],
    // The router requires all of react-native and its screens. On a phone each part then runs on first use, and with
    // this in a browser too.
    overrides: [
      {
        test: (file) => /react-native-(web[\\/]dist|screens[\\/]lib[\\/]module)[\\/]index\.js$/.test(file ?? ''),
        plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
      },
    ],
  };
};
