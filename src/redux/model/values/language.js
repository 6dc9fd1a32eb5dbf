import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';

import { isolate } from './isolate';
import { formatCount } from './text';

/** @typedef {Record<string, string>} Catalogue Messages by Lingui's ids. */

/** Lingui would decode what looks like an escape, such as "\\u0041", in a user's text too. */
const LIKE_AN_ESCAPE = /\\(?=[ux][\da-f]{2})/gi;

// Every `t` and `plural` becomes this call, with one descriptor. Lingui has no setting that prepares their values.
const translate = i18n._.bind(i18n);
i18n._ = (/** @type {any} */ { values: given, ...message }) => {
  /** @type {Record<string, unknown>} */
  const values = {};
  for (const [name, value] of Object.entries(given ?? {})) {
    values[name] = typeof value === 'string' ? isolate(value).replace(LIKE_AN_ESCAPE, '\\x5c') : value;
    if (typeof value === 'number') values[`#${name}`] = formatCount(value);
  }
  return translate({ ...message, values });
};

/**
 * Lingui writes a plural's "#" with the language's marks. As a value of its own, it gets the device's.
 * @param {any} tokens
 * @param {string} [count] The name of the plural around them.
 * @returns {any}
 */
const withCountValues = (tokens, count) =>
  tokens.map((/** @type {any} */ token) => {
    if (typeof token === 'string') return token === '#' && count ? [`#${count}`] : token;
    const [name, type, forms] = token;
    return type === 'plural' ? [name, type, mapValues(forms, (form) => form && withCountValues(form, name))] : token;
  });

const compile = memoize((/** @type {string} */ message) => withCountValues(compileMessage(message)));

/**
 * Each message is compiled when it is first shown.
 * @param {string} language
 * @param {Catalogue} messages
 */
export function speak(language, messages) {
  i18n.setMessagesCompiler(compile);
  i18n.loadAndActivate({ locale: language, messages });
}

/** English stands in the code, so it needs no catalogue. */
export const speakEnglish = () => speak('en', {});

export const spokenLanguage = () => i18n.locale;
