// Loads the small slices that outlive the app from key-value storage, and writes each change back.
import { createSlice } from '@reduxjs/toolkit';

import { describeError } from './model/errors';
import { toastShown } from './toast/toastSlice';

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
 * @param {import('./device/device').Device['keyValues']} keyValues
 * @param {readonly (keyof State & string)[]} names
 */
export async function keepStoredSlices(store, keyValues, names) {
  /** @param {string} what */
  const report = (what) => (/** @type {unknown} */ error) => {
    store.dispatch(toastShown(`Settings or a draft could not be ${what}. ${describeError(error)}`));
    return null;
  };
  const entries = await Promise.all(names.map(async (name) => [name, await keyValues.get(name).catch(report('read'))]));
  store.dispatch(storedStateLoaded(Object.fromEntries(entries)));

  let saved = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changed = names.filter((name) => state[name] !== saved[name]);
    saved = state;
    for (const name of changed) keyValues.set(name, state[name]).catch(report('stored'));
  });
}
