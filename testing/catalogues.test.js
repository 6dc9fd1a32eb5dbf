import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import range from 'lodash/range';
import xor from 'lodash/xor';

import LANGUAGES from '@/locales/languages.json';
import PERMISSIONS from '@/locales/permissions.json';
import { loadCatalogue } from '@/redux/device/loadCatalogue';
import { parseCatalogue } from '@/scripts/catalogueModule.cjs';
import { compile } from '@/scripts/compileMessages.cjs';
import { findAdvice } from './advice';

const entriesOf = (language) =>
  parseCatalogue(readFileSync(join(__dirname, '..', 'locales', `${language}.po`), 'utf8'));

/** Every way in which a message can come out, as its tokens. A plural's count is "#", whatever its name. */
const readings = (tokens) =>
  tokens.reduce(
    (starts, token) =>
      (token[1] === 'plural' ? formsOf(token).flatMap(([, form]) => readings(form)) : [[token]]).flatMap((end) =>
        starts.map((start) => [...start, ...end]),
      ),
    [[]],
  );
const formsOf = ([, , forms]) => Object.entries(forms).filter(([name]) => name !== 'offset');
const namesIn = (reading) => reading.filter(Array.isArray).map(([name]) => name);
const pluralsIn = (tokens) => tokens.filter((token) => Array.isArray(token) && token[1] === 'plural');

function pluralFaults(plural, source, language) {
  const rules = new Intl.PluralRules(language);
  const needed = new Set([...range(200).map((count) => rules.select(count)), 'other']);
  const forms = Object.fromEntries(formsOf(plural));
  const showsCount = source[2].other.includes('#');
  return [
    ...[...needed].filter((name) => !forms[name]).map((name) => `lacks the plural form ${name}`),
    ...Object.entries(forms).flatMap(([name, form]) => {
      if (/^\d/.test(name)) return [];
      if (!rules.resolvedOptions().pluralCategories.includes(name)) return `has the unknown plural form ${name}`;
      // "One" can be 0 or 21 too, in some languages.
      const isOnlyOne = name === 'one' && [0, 21].every((count) => rules.select(count) !== name);
      return showsCount && !isOnlyOne && !form.includes('#') ? `lacks the count in ${name}` : [];
    }),
  ];
}

function faultsOf(english, translation, language) {
  if (!translation) return ['is missing'];
  const [source, tokens] = [english, translation].map((message) => compileMessageOrThrow(message));
  const [plurals, sourcePlurals] = [tokens, source].map(pluralsIn);
  if (xor(namesIn(plurals), namesIn(sourcePlurals)).length > 0) return ['has other plurals'];
  const names = readings(source).map(namesIn);
  return [
    ...(readings(tokens).every((reading) => names.some((own) => xor(own, namesIn(reading)).length === 0))
      ? []
      : ['has other placeholders']),
    ...plurals.flatMap((plural) =>
      pluralFaults(
        plural,
        sourcePlurals.find(([name]) => name === plural[0]),
        language,
      ),
    ),
    ...findAdvice(translation.replace(/\{\w+[,}]/g, ''), language).map((word) => `advises: ${word}`),
  ];
}

const catalogueFaults = (english, entries, language) => [
  ...Object.keys(entries).flatMap((id) => (id in english ? [] : `${entries[id].message} is stale`)),
  ...Object.entries(english).flatMap(([id, { message }]) =>
    faultsOf(message, entries[id]?.translation, language).map((fault) => `${message} ${fault}`),
  ),
];

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  test('has every message, with its placeholders and plural forms, and no advice', () => {
    expect(catalogueFaults(entriesOf('en'), entriesOf(language), language)).toEqual([]);
    expect(findAdvice(Object.values(PERMISSIONS[language]).join(' '), language)).toEqual([]);
  });

  test('is loaded by the app', async () => {
    const translations = Object.values(entriesOf(language)).map(({ translation }) => compile(translation));
    expect(Object.values(await loadCatalogue(language))).toEqual(language === 'en' ? [] : translations);
  });
});

describe('a planted fault is found', () => {
  const SHOTS = '{count, plural, one {# shot of {name}} other {# shots of {name}}}';
  test.each([
    ['de', 'Save', '', 'is missing'],
    ['de', 'Roasted {day}', 'Geröstet am {Tag}', 'has other placeholders'],
    ['de', 'Roasted {day}', "Geröstet '{day}'", 'has other placeholders'],
    ['de', SHOTS, '{count, plural, one {# Shot} other {# Shots von {name}}}', 'has other placeholders'],
    ['de', SHOTS, 'Shots von {name}', 'has other plurals'],
    ['pl', SHOTS, '{count, plural, one {# {name}} few {# {name}} other {# {name}}}', 'lacks the plural form many'],
    ['ja', SHOTS, '{count, plural, one {# {name}} other {# {name}}}', 'has the unknown plural form one'],
    ['fr', SHOTS, '{count, plural, one {un {name}} other {# {name}}}', 'lacks the count in one'],
    ...Object.entries({
      de: 'zu grob',
      es: 'recomendada',
      fr: 'idéale',
      it: 'dovresti',
      nl: 'te fijn',
      pl: 'lepszy',
      pt: 'ótimo',
      ja: 'おすすめ',
      'zh-Hans': '建议',
    }).map(([language, word]) => [language, 'Grind', `– ${word}.`, `advises: ${word}`]),
  ])('%s: %s as "%s" %s', (language, message, translation, fault) => {
    expect(catalogueFaults({ id: { message } }, { id: { translation } }, language)).toEqual([`${message} ${fault}`]);
  });

  test('a message that the code no longer has', () => {
    expect(catalogueFaults({}, { id: { message: 'Old', translation: 'Alt' } }, 'de')).toEqual(['Old is stale']);
  });
});
