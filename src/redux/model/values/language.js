import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import memoize from 'lodash/memoize';

/** English stands in the code, so it needs no catalogue: each message is compiled when it is first shown. */
export function speakEnglish() {
  i18n.setMessagesCompiler(memoize(compileMessage));
  i18n.loadAndActivate({ locale: 'en', messages: {} });
}
