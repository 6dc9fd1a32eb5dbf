import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { fromTagCell } from '@/redux/model/formats/tagCell';
import { tagNameError, tidyTagName } from '@/redux/model/records/tags';
import { TextField } from './TextField';

/** @import { TagType } from '@/redux/model/records/records' */

/**
 * @typedef {object} TagAdder
 * @property {(type: TagType, names: string[], onAdded: (ids: string[]) => void) => void} add
 * @property {boolean} isBusy
 * @property {string | null} error
 */

/**
 * The names of new tags, as they are typed.
 * @param {TagType} type
 * @param {TagAdder} adder
 * @param {(ids: string[]) => void} onAdded
 */
export function useTagNames(type, adder, onAdded) {
  const [text, setText] = useState('');
  const names = fromTagCell(text).map(tidyTagName);
  const fault = names.map(tagNameError).find(Boolean);
  return {
    type,
    text,
    names,
    setText,
    error: fault ?? (adder.error && t`Not saved. ${{ cause: adder.error }}`) ?? undefined,
    submit() {
      if (names.length > 0 && !fault) adder.add(type, names, onAdded);
    },
  };
}

/** @param {{ typed: ReturnType<typeof useTagNames>, autoFocus: boolean }} props */
export const TagNames = ({ typed, autoFocus }) => (
  <TextField
    label={t`New tag`}
    hint={t`Commas separate several`}
    placeholder={typed.type === 'setup' ? t`WDT, puck screen, flat white` : t`plum, sour, thin`}
    autoFocus={autoFocus}
    autoCapitalize="none"
    value={typed.text}
    error={typed.error}
    onChange={typed.setText}
    onSubmitEditing={typed.submit}
  />
);
