const { readdirSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const SQLITE_LOADER = join(dirname(require.resolve('expo-sqlite/package.json')), 'web/wa-sqlite/wa-sqlite');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('./scripts/metroTransformer.cjs');

config.resolver.resolveRequest = (context, name, platform) => {
  // The icon font is linked into phone builds and trimmed for the web, so no bundle carries it,
  // nor the names of the 7,000 icons that the app does not use.
  if (name === ICON_PACKAGE) return context.resolveRequest(context, `${ICON_PACKAGE}/static`, platform);
  if (name.endsWith('glyphmaps/MaterialDesignIcons.json')) {
    return { type: 'sourceFile', filePath: require.resolve('./src/components/theme/iconGlyphs.json') };
  }
  // expo-sqlite's worker gets the app's loader, which wraps the package's own.
  if (name === './wa-sqlite/wa-sqlite') {
    return { type: 'sourceFile', filePath: require.resolve('./src/redux/database/sqliteWithPool.web.js') };
  }
  // The app's loader imports the package's own, which the package does not export.
  if (name === 'expo-sqlite/web/wa-sqlite/wa-sqlite') return context.resolveRequest(context, SQLITE_LOADER, platform);
  // One import of Redux Toolkit counts as a require, which would bundle a second copy.
  if (name === '@reduxjs/toolkit') return context.resolveRequest({ ...context, isESMImport: true }, name, platform);
  // Code that two lazy chunks share loads at start, so on the web the workbook library gets fflate's other build.
  if (name === 'fflate' && platform === 'web' && context.originModulePath.includes('read-excel-file')) {
    return context.resolveRequest({ ...context, isESMImport: false }, name, platform);
  }
  return context.resolveRequest(context, name, platform);
};

// A module runs when it is first used, not at start. That costs a lookup at every use of an import, so the code that
// runs for each record of a file keeps its imports.
const PER_RECORD = ['values', 'records', 'readers'].flatMap((name) => {
  const folder = join(__dirname, 'src/redux/model', name);
  return readdirSync(folder, { recursive: true }).map((file) => [join(folder, file), true]);
});
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: Object.fromEntries(PER_RECORD) } },
});

// Metro's cache keys leave out the app's own transforms, its configuration, and EXPO_PUBLIC_ values. So a new version or
// transform starts a new cache, and a module that holds such values is never kept for another build.
const TRANSFORMS = ['babel.config.js', 'scripts/compileMessages.cjs', 'scripts/catalogueModule.cjs'];
const sources = TRANSFORMS.map((file) => readFileSync(join(__dirname, file), 'utf8'));
config.cacheVersion = [require('./package.json').version, ...sources].join();
const holdsSettings = ({ output }) => output.some(({ data }) => data.code?.includes('EXPO_PUBLIC_'));
config.cacheStores = config.cacheStores.map((store) => ({
  get: (key) => store.get(key),
  set: (key, module) => (holdsSettings(module) ? undefined : store.set(key, module)),
  clear: () => store.clear(),
}));

module.exports = config;
