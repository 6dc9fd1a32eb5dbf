const { getDefaultConfig } = require('expo/metro-config');

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  // The icon font is linked into phone builds and trimmed for the web, so no bundle carries it,
  // nor the names of the 7,000 icons that the app does not use.
  if (name === ICON_PACKAGE) return context.resolveRequest(context, `${ICON_PACKAGE}/static`, platform);
  if (name.endsWith('glyphmaps/MaterialDesignIcons.json')) {
    return { type: 'sourceFile', filePath: require.resolve('./src/components/iconGlyphs.json') };
  }
  return context.resolveRequest(context, name, platform);
};

// A module runs when it is first used, not at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
