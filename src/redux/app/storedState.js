// Loads the small slices that are kept between starts from key-value storage, and writes each change back.
import { t } from '@lingui/core/macro';
import { createAction } from '@reduxjs/toolkit';

import { describeError } from '@/redux/model/problems/errors';
import { toastShown } from './toastSlice';

/** @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<Record<string, unknown>>} By slice name: null when nothing was stored. */
export const storedStateLoaded = createAction('storedStateLoaded');

/**
 * @template {Record<string, unknown>} State
 * @param {import('@reduxjs/toolkit').Store<State>} store
 * @param {import('@/redux/device/device').Device['keyValues']} keyValues
 * @param {readonly (keyof State & string)[]} names
 * @param {string[]} [formerKeys] Keys of earlier releases, which are read but never written.
 */
export async function keepStoredSlices(store, keyValues, names, formerKeys = []) {
  /** @param {(cause: string) => string} describe */
  const report = (describe) => (/** @type {unknown} */ error) => {
    store.dispatch(toastShown(describe(describeError(error))));
    return null;
  };
  const unread = report((cause) => t`Settings or a draft could not be read. ${cause}`);
  const unstored = report((cause) => t`Settings or a draft could not be stored. ${cause}`);
  const entries = await Promise.all(
    [...names, ...formerKeys].map(async (name) => [name, await keyValues.get(name).catch(unread)]),
  );
  const stored = Object.fromEntries(entries);
  store.dispatch(storedStateLoaded(stored));

  let saved = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changed = names.filter((name) => state[name] !== saved[name]);
    saved = state;
    for (const name of changed) keyValues.set(name, state[name]).catch(unstored);
  });
  return stored;
}
