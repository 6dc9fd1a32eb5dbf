// Every word that a user sees goes through Lingui.
const lingui = require('eslint-plugin-lingui');

const TEXT_NAMES = '/^(label|title|text|detail|hint|caption|prompt|placeholder|notice|aria-label|\\w+Label)$/';
const WORD = 'Literal[value=/[a-zA-Z]{2}/]';
const message = 'Wrap text in t`…` from @lingui/core/macro.';

module.exports = {
  files: ['src/**/*.js'],
  // The words of other people's files are data, and so are SVG paths.
  ignores: ['**/*.test.js', '**/*Vocabulary.js', '**/plotGeometry.js'],
  plugins: { lingui },
  rules: {
    ...lingui.configs['flat/recommended'].rules,
    'lingui/no-single-variables-to-translate': 'off',
    'lingui/no-unlocalized-strings': [
      'error',
      {
        ignore: [
          // Keys, paths and codes; no words at all; SQL; date patterns; constants of other programs.
          '^(?![A-Z][a-z])\\S*$',
          '^[^a-zA-Z]*$',
          '\\b(SELECT|INSERT|UPDATE|DELETE|CREATE|DROP|WHERE|ORDER|LIMIT|PRAGMA|BEGIN|SAVEPOINT|ROLLBACK|UNION|INDEXED|AND|AS|IS|IN|NULL|REAL|WHEN|CASE)\\b|->>|[=<,] \\(?\\?|excluded\\.|^\\w+( [/*] \\w+)+$',
          '\\b(MMM+|mm)\\b',
          '^(rgba\\(|Bitter|Menlo$)',
        ],
        ignoreNames: ['style', 'd', 'FACTS'],
        ignoreFunctions: [
          'conditions.push',
          'sql.*',
          'eachQuarantinePage',
          '*.querySelectorAll',
          '*.matches',
          '*.closest',
          'makeStyles',
          'RegExp',
        ],
      },
    ],
    // One word in lower case looks like a key to the rule above.
    'no-restricted-syntax': [
      'error',
      { selector: 'JSXText[value=/[a-zA-Z]/]', message },
      { selector: `JSXAttribute[name.name=${TEXT_NAMES}] > ${WORD}`, message },
      { selector: `Property[key.name=${TEXT_NAMES}] > ${WORD}`, message },
    ],
  },
};
