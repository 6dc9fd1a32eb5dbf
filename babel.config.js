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
  };
};
