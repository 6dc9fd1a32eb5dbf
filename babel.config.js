module.exports = (api) => {
  const isTest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    // Jest has no dynamic import. Paper's plugin keeps its unused components out of the bundle.
    plugins: [isTest ? '@babel/plugin-transform-dynamic-import' : 'react-native-paper/babel'],
  };
};
