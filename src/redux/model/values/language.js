import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';

import { isolate } from './isolate';

// Every `t` and `plural` becomes this call, with one descriptor. Lingui has no setting that isolates their values.
const translate = i18n._.bind(i18n);
i18n._ = (/** @type {any} */ { values, ...message }) =>
  translate({ ...message, values: mapValues(values, (value) => (typeof value === 'string' ? isolate(value) : value)) });

/** English stands in the code, so it needs no catalogue: each message is compiled when it is first shown. */
export function speakEnglish() {
  i18n.setMessagesCompiler(memoize(compileMessage));
  i18n.loadAndActivate({ locale: 'en', messages: {} });
}
