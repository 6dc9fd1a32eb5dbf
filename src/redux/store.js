import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { api } from './api';
import { installationSlice } from './app/installationSlice';
import { localeSlice } from './app/localeSlices';
import { preferencesSlice } from './app/preferencesSlice';
import { keepStoredSlices } from './app/storedState';
import { toastSlice } from './app/toastSlice';
import { todaySlice } from './app/todaySlice';
import { undoSlice } from './changes/undoSlice';
import { feedbackDraftSlice, feedbackWorkSlice } from './feedback/feedbackSlices';
import { filterSlice, listedShotsSlice } from './history/filterSlice';
import { scaleSlice } from './scale/scaleSlice';
import { editorSlice } from './shots/editor/editorSlice';
import { keepDraft } from './shots/editor/keepDraft';
import { timerSlice } from './shots/editor/timerSlice';
import { unsavedNotesSlice } from './shots/unsavedNotes';

/** @typedef {{ database: import('./database/database').Database, device: import('./device/device').Device }} Services */
/** @typedef {ReturnType<typeof reducer>} State */
/** @typedef {ReturnType<typeof createStore>} Store */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<State, Services, import('@reduxjs/toolkit').UnknownAction>} Dispatch */
/**
 * @template [Result=void]
 * @typedef {(dispatch: Dispatch, getState: () => State, services: Services) => Result} Thunk
 */

const reducer = combineSlices(
  api,
  editorSlice,
  feedbackDraftSlice,
  feedbackWorkSlice,
  filterSlice,
  installationSlice,
  listedShotsSlice,
  localeSlice,
  preferencesSlice,
  scaleSlice,
  timerSlice,
  toastSlice,
  todaySlice,
  undoSlice,
  unsavedNotesSlice,
);

/** The slices that are kept in key-value storage, each under its own name. */
const STORED_SLICES = /** @type {const} */ (['feedbackDraft', 'preferences', 'scale', 'unsavedNotes']);

/** @param {Services} services */
export function createStore(services) {
  const store = configureStore({
    reducer,
    devTools: false,

    middleware: (defaults) =>
      // These two development checks are off, since they walk every loaded shot on each action.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
      ),
    // By default a query's result waits for the next frame before anything is drawn.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
  const stored = keepStoredSlices(store, services.device.keyValues, STORED_SLICES, ['language']);
  keepDraft(store, services.database);
  /** @type {import('./scale/session').ScaleSession | undefined} */
  let scale;
  async function loadScale() {
    const { createSession } = await import('./scale/session');
    return (scale ??= createSession(store, services.device));
  }
  return { ...store, /** What was stored, once it has been read. */ stored, loadScale };
}
