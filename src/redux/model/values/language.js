import { i18n } from '@lingui/core';

import { isolate } from './isolate';
import { formatCount } from './text';

/** @typedef {import('@lingui/core').Messages} Catalogue Messages by Lingui's ids, as scripts/compileMessages.cjs made them. */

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
 * @param {string} language
 * @param {Catalogue} messages
 */
export const speak = (language, messages) => i18n.loadAndActivate({ locale: language, messages });

/** English stands in the code, so it needs no catalogue. */
export const speakEnglish = () => speak('en', {});

export const spokenLanguage = () => i18n.locale;
