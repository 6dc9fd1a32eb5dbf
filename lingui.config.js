const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [{ path: '<rootDir>/locales/{locale}', include: ['<rootDir>/src'], exclude: ['**/*.test.js'] }],
  // With line numbers, every edit of the code would change the catalogues.
  format: formatter({ lineNumbers: false }),
};
