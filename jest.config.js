const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'd3-',
  '@badrap',
  'immer',
  '@reduxjs',
  'react-redux',
  'redux',
  'reselect',
  'uint8-base64',
  'yoga-layout',
];

const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`];

const CATALOGUES = { '\\.po$': '<rootDir>/scripts/catalogueModule.cjs' };

const moduleNameMapper = { '^@/(.*)$': ['<rootDir>/src/$1', '<rootDir>/$1'] };

/** `*.phone.test.js` files run once as each phone would load them. */
const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testEnvironment: './testing/phone/environment.js',
  testMatch: ['<rootDir>/{src,testing}/**/*.phone.test.js'],
  setupFiles: ['<rootDir>/testing/phone/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/phone/language.js', '<rootDir>/testing/phone/timers.js'],
  transform: { '\\.mjs$': 'babel-jest', ...CATALOGUES },
  transformIgnorePatterns,
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: './testing/zonedEnvironment.js',
      testMatch: ['<rootDir>/{src,testing}/**/*.test.js'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.js$'],
      setupFiles: ['<rootDir>/testing/setup.js'],
      transform: { '\\.[cm]?js$': 'babel-jest', ...CATALOGUES },
      transformIgnorePatterns,
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
