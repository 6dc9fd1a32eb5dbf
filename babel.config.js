module.exports = (api) => {
  const isTest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      // English stays in the bundle, as the text of each message.
      ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
      // Jest has no dynamic import. Paper's plugin keeps its unused components out of the bundle.
      isTest ? '@babel/plugin-transform-dynamic-import' : 'react-native-paper/babel',
    ],
    // The router requires all of react-native. On a phone each part then runs on first use, and with this in a browser too.
    overrides: [
      {
        test: (file) => /react-native-web[\\/]dist[\\/]index\.js$/.test(file ?? ''),
        plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
      },
    ],
  };
};
