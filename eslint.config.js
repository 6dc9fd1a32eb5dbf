const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');

const { zones } = require('./lint/layers');
const messages = require('./lint/messages');

const DEVICE_PACKAGES = [
  'expo-sqlite',
  '@react-native-async-storage/*',
  'react-native-ble-manager',
  'react-native-fs',
  'react-native-share',
  'react-native-image-crop-picker',
  'expo-document-picker',
  'expo-crypto',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-mail-composer',
  'expo-keep-awake',
  'expo-haptics',
  'expo-device',
  'expo-localization',
  'expo-constants',
];

const BANS = {
  device: {
    group: DEVICE_PACKAGES,
    message: 'Use the device or the database that the store hands to thunks and endpoints.',
  },
  axios: { group: ['axios'], message: 'Feedback is the only network call: use device/http.js.' },
  navigation: { group: ['@react-navigation/*'], message: 'Use expo-router/react-navigation.' },
  parent: { regex: '^\\.\\./', message: 'Use the alias: @/redux/…, @/testing/….' },
  router: {
    regex: '^expo-router$',
    importNames: ['router', 'useRouter', 'useNavigation', 'Link', 'Redirect'],
    message: 'A shared component is told what a tap does.',
  },
  lodash: { regex: '^lodash$', message: 'Import one function, as lodash/mean, to keep the bundle small.' },
  store: { group: ['react-redux', '@reduxjs/*'], message: 'Take the data as props or arguments.' },
  react: { group: ['react', 'react-*', 'expo', 'expo-*'], message: 'The model is pure: pass in what it needs.' },
};

const ban = (files, names) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: ['navigation', 'parent', 'lodash', ...names].map((name) => BANS[name]) },
    ],
  },
});

module.exports = [
  { ignores: ['dist', '.build', '.expo', 'test-results', 'ios', 'android'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-unresolved': 'error',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  messages,
  ban(['src/**/*.js'], ['device', 'axios']),
  ban(['src/components/**/*.js'], ['device', 'axios', 'store', 'router']),
  ban(['src/redux/model/**/*.js'], ['device', 'axios', 'store', 'react']),
  ban(['src/redux/{database,device}/**/*.js'], ['axios']),
  ban(['src/redux/device/http.js'], []),
  {
    files: ['*.js', '{bench,bin,e2e,lint,scripts,testing}/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**'],
    rules: { 'no-restricted-properties': ['error', { property: 'waitForTimeout', message: 'Wait for a state.' }] },
  },
  {
    files: ['**/*.test.js', 'testing/**/*.js'],
    plugins: { jest },
    languageOptions: { globals: { ...globals.jest, setDeviceZone: 'readonly' } },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
      'jest/no-focused-tests': 'error',
      'jest/no-disabled-tests': 'error',
    },
  },
];
