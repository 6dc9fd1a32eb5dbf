module.exports = {
  name: 'Espresso Shot Logger',
  slug: 'espresso-shot-logger',
  scheme: 'espresso-shot-logger',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { root: './src/navigations', sitemap: false }],
    ['expo-font', { fonts: ['./node_modules/@expo-google-fonts/zilla-slab/700Bold/ZillaSlab_700Bold.ttf'] }],
    '@react-native-vector-icons/material-design-icons',
  ],
};
