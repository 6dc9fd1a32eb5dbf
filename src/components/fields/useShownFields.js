import { useState } from 'react';

import { isInEditor } from '@/redux/model/records/preferences';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Preferences } from '@/redux/model/records/preferences' */

/**
 * The fields that Settings shows, and any that has held a value: it stays in place while that is being erased.
 * @param {Field[]} fields
 * @param {Preferences['editorFields']} editorFields
 * @param {Record<string, unknown>} values
 */
export function useShownFields(fields, editorFields, values) {
  const [held, setHeld] = useState(/** @type {Field[]} */ ([]));
  const shown = fields.filter(
    (field) => held.includes(field) || isInEditor(field, editorFields) || (values[field.key] ?? '') !== '',
  );
  const hidden = shown.filter((field) => !isInEditor(field, editorFields));
  if (hidden.some((field) => !held.includes(field))) setHeld(hidden);
  return shown;
}
