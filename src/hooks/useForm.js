import { useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { readForm } from '@/redux/model/records/form';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Entity, Records } from '@/redux/model/records/records' */
/** @import { TempUnit } from '@/redux/model/values/units' */

/**
 * A form over a record. A field shows its error once it was left, or once Save was tried.
 * @template {Entity} E
 * @param {E} entity
 * @param {Records[E]} base
 * @param {[FormValues, (update: (changes: FormValues) => FormValues) => void]} changesState
 * @param {import('@/redux/model/values/units').TempUnit} [tempUnit]
 */
export function useForm(entity, base, [changes, setChanges], tempUnit = 'C') {
  const change = useCallback(
    (/** @type {FormValues} */ values) => setChanges((before) => ({ ...before, ...values })),
    [setChanges],
  );
  return useFormOver(entity, base, changes, change, tempUnit);
}

/**
 * The same, for changes that are kept elsewhere.
 * @template {Entity} E
 * @param {E} entity
 * @param {Records[E]} base
 * @param {FormValues} changes
 * @param {(values: FormValues) => void} change It must be the same function on every render.
 * @param {TempUnit} tempUnit
 */
export function useFormOver(entity, base, changes, change, tempUnit) {
  // The fields that were left with an error.
  const [left, setLeft] = useState(/** @type {Record<string, boolean>} */ ({}));
  const [wasSubmitted, setSubmitted] = useState(false);
  const form = readForm(entity, base, changes, tempUnit);

  const leave = useLatestCallback((/** @type {string} */ key) => {
    if (form.errors[key] && !left[key]) setLeft({ ...left, [key]: true });
  });
  // The handlers are the same on every render, so a keystroke redraws only its own field.
  const [handlers] = useState(() =>
    Object.fromEntries(
      Object.keys(base).map((key) => [
        key,
        {
          onChange: (/** @type {unknown} */ value) => change({ [key]: value }),

          onBlur: () => leave(key),
        },
      ]),
    ),
  );

  return {
    ...form,
    change,
    /** The props of the field for a key. */
    field: (/** @type {keyof Records[E] & string} */ key) => ({
      value: form.values[key],
      error: wasSubmitted || (left[key] && key in changes) ? form.errors[key] : undefined,
      ...handlers[key],
    }),
    /** The first error, once Save was tried. */
    blocker: wasSubmitted ? Object.values(form.errors)[0] : undefined,
    /** Shows every error, and returns the record when there is none. */
    submit() {
      if (!form.record) setSubmitted(true);
      return form.record;
    },
  };
}
