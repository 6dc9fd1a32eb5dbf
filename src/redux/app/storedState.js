// Loads the small slices that outlive the app from key-value storage, and writes each change back.
import { t } from '@lingui/core/macro';
import { createSlice } from '@reduxjs/toolkit';

import { describeError } from '@/redux/model/problems/errors';
import { toastShown } from './toastSlice';

export const storedSlice = createSlice({
  name: 'stored',
  initialState: { isLoaded: false },
  reducers: {
    /**
     * @param {{ isLoaded: boolean }} state
     * @param {{ payload: Record<string, unknown> }} _action What was stored, by slice name: null when nothing was.
     */
    storedStateLoaded(state, _action) {
      state.isLoaded = true;
    },
  },
});

export const { storedStateLoaded } = storedSlice.actions;

/**
 * @template {Record<string, unknown>} State
 * @param {import('@reduxjs/toolkit').Store<State>} store
 * @param {import('@/redux/device/device').Device['keyValues']} keyValues
 * @param {readonly (keyof State & string)[]} names
 */
export async function keepStoredSlices(store, keyValues, names) {
  /** @param {(cause: string) => string} describe */
  const report = (describe) => (/** @type {unknown} */ error) => {
    store.dispatch(toastShown(describe(describeError(error))));
    return null;
  };
  const unread = report((cause) => t`Settings or a draft could not be read. ${cause}`);
  const unstored = report((cause) => t`Settings or a draft could not be stored. ${cause}`);
  const entries = await Promise.all(names.map(async (name) => [name, await keyValues.get(name).catch(unread)]));
  store.dispatch(storedStateLoaded(Object.fromEntries(entries)));

  let saved = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changed = names.filter((name) => state[name] !== saved[name]);
    saved = state;
    for (const name of changed) keyValues.set(name, state[name]).catch(unstored);
  });
}
