const expo = require(require.resolve('@expo/metro-config/babel-transformer', { paths: [require.resolve('expo')] }));

const { catalogueModule } = require('./catalogueModule.cjs');

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(file.filename.endsWith('.po') ? { ...file, src: catalogueModule(file.src) } : file),
};
