const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: Object.keys(require('./locales/languages.json')),
  catalogs: [{ path: '<rootDir>/locales/{locale}', include: ['<rootDir>/src'], exclude: ['**/*.test.js'] }],
  // With line numbers, every edit of the code would change the catalogues.
  format: formatter({ lineNumbers: false }),
};
