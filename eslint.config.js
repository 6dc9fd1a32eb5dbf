const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');

const DEVICE_PACKAGES = [
  'expo-sqlite',
  '@react-native-async-storage/*',
  'react-native-fs',
  'react-native-share',
  'react-native-image-crop-picker',
  'expo-document-picker',
  'expo-crypto',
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
  lodash: { regex: '^lodash$', message: 'Import one function, as lodash/mean, to keep the bundle small.' },
  store: { group: ['react-redux', '@reduxjs/*'], message: 'Take the data as props or arguments.' },
  react: { group: ['react', 'react-*', 'expo', 'expo-*'], message: 'The model is pure: pass in what it needs.' },
};

const ban = (files, names) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': ['error', { patterns: ['navigation', 'lodash', ...names].map((name) => BANS[name]) }],
  },
});

const screens = require('node:fs').readdirSync(`${__dirname}/src/screens`);

const zones = [
  { target: './src/navigations', from: ['./src/redux', './src/hooks'], message: 'A route only names its screen.' },
  {
    target: ['./src/screens', './src/hooks', './src/components', './src/redux'],
    from: './src/navigations',
    message: 'Go to a route by its path.',
  },
  ...screens.map((screen) => ({
    target: `./src/screens/${screen}`,
    from: './src/screens',
    except: [`./${screen}`],
    message: 'Move what two screens share to components/ or hooks/.',
  })),
  {
    target: ['./src/screens/**', './src/hooks/**'],
    from: ['./src/redux/database/**', './src/redux/device/**', './src/redux/**/*Sql.js'],
    message: "Use a feature's endpoints or thunks.",
  },
  { target: './src/hooks', from: './src/screens', message: 'Hooks serve screens, not the other way round.' },
  {
    target: './src/components',
    from: './src',
    except: ['./components', './redux/model'],
    message: 'Components are driven by props: pass the data in.',
  },
  { target: './src/redux', from: './src', except: ['./redux'], message: 'State and rules know nothing of the screen.' },
  {
    target: './src/redux/model',
    from: './src/redux',
    except: ['./model'],
    message: 'The model is pure: pass in what it needs.',
  },
  {
    target: ['./src/redux/database', './src/redux/device'],
    from: './src/redux',
    except: ['./database', './device', './model'],
    message: 'Features call the database and the device, not the other way round.',
  },
];

module.exports = [
  { ignores: ['dist', '.build', '.expo', 'test-results', 'ios', 'android'] },
  ...expo,
  {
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
  ban(['src/**/*.js'], ['device', 'axios']),
  ban(['src/components/**/*.js'], ['device', 'axios', 'store']),
  ban(['src/redux/model/**/*.js'], ['device', 'axios', 'store', 'react']),
  ban(['src/redux/{database,device}/**/*.js'], ['axios']),
  ban(['src/redux/device/http.js'], []),
  { files: ['*.js', '{bench,bin,e2e,scripts,testing}/**', '**/*.test.js'], languageOptions: { globals: globals.node } },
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
