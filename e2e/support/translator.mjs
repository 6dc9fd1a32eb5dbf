// Tests name things by their English words. This finds what the app calls them in another language.
import { readFileSync } from 'node:fs';

import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import escapeRegExp from 'lodash/escapeRegExp.js';

import { parseCatalogue } from '../../scripts/catalogueModule.cjs';

/** Each way in which a message can come out, with "{name}" for a value and "{#name}" for a count. */
const readingsOf = (tokens, count) =>
  tokens.reduce(
    (starts, token) => {
      const [name, type, { offset: _, ...forms } = {}] = Array.isArray(token) ? token : [];
      const ends =
        type === 'plural'
          ? Object.values(forms).flatMap((form) => readingsOf(form, name))
          : [name ? `{${name}}` : token === '#' ? `{#${count}}` : token];
      return ends.flatMap((end) => starts.map((start) => start + end));
    },
    [''],
  );

const VALUE = /\{(#?)(\w+)\}/g;
const fixedPartsOf = (reading) => reading.split(/\{#?\w+\}/);

/** A language's messages, each with its readings in English and in that language. */
export const messagesOf = (language) =>
  Object.values(parseCatalogue(readFileSync(new URL(`../../locales/${language}.po`, import.meta.url), 'utf8'))).map(
    ({ message, translation }) => ({
      translation,
      english: readingsOf(compileMessage(message)),
      translated: readingsOf(compileMessage(translation)),
    }),
  );

/** The values with which a reading gives these words, or null. */
function valuesIn(words, reading) {
  const found = new RegExp(`^${fixedPartsOf(reading).map(escapeRegExp).join('(.+)')}$`).exec(words);
  const values = [...reading.matchAll(VALUE)].map(([, isCount, name], index) => {
    const text = found?.[index + 1];
    return [name, isCount ? Number(text) : text];
  });
  return found && !values.some(([, value]) => Number.isNaN(value)) ? Object.fromEntries(values) : null;
}

/**
 * Gives a whole message, with any values, as text, and a part of one as a pattern for all of its translation.
 * Words that are in no message are the user's, and stay. So does a pattern.
 */
export function translatorTo(language) {
  const messages = messagesOf(language);
  const i18n = setupI18n({ locale: language, messages: { [language]: {} } }).setMessagesCompiler(compileMessage);

  return function translate(words) {
    if (words instanceof RegExp) return words;
    if (/^[\d.]+$/.test(words)) return Number(words).toLocaleString(language);
    const whole = messages.find(({ english }) => english.includes(words));
    if (whole?.translated.length === 1) return whole.translated[0];

    const holders = messages.filter(({ english }) => english.some((reading) => reading.includes(words)));
    const patterns = holders.flatMap(({ translated }) =>
      translated.map((reading) => fixedPartsOf(reading).map(escapeRegExp).join('.+')),
    );
    if (patterns.length > 0) return new RegExp(`(?:${patterns.join('|').replace(/\s/g, '\\s')})`);

    const [closest] = messages
      .flatMap(({ english, translation }) =>
        english.map((reading) => ({
          translation,
          values: valuesIn(words, reading),
          fixed: reading.replace(VALUE, ''),
        })),
      )
      .filter(({ values }) => values)
      .sort((one, other) => other.fixed.length - one.fixed.length);
    if (!closest) return words;
    const values = Object.entries(closest.values).map(([name, value]) => [
      name,
      typeof value === 'string' ? translate(value) : value,
    ]);
    return i18n._(closest.translation, Object.fromEntries(values));
  };
}
