import { createSlice } from '@reduxjs/toolkit';

/** @import { Thunk } from '@/redux/store' */

const CLEARING_KEY = 'clearingWasTold';

export const installationSlice = createSlice({
  name: 'installation',
  initialState: {
    storageWasRefused: false,
    offlineWasRefused: false,
    updateIsReady: false,
    /** Whether the user knows that this browser clears an unused site, if it does. */
    clearing: /** @type {'none' | 'untold' | 'told'} */ ('none'),
  },
  reducers: {
    storageRefused: (state) => ({ ...state, storageWasRefused: true }),
    offlineRefused: (state) => ({ ...state, offlineWasRefused: true }),
    updateStored: (state) => ({ ...state, updateIsReady: true }),
    clearingFound: (state, /** @type {{ payload: 'untold' | 'told' }} */ { payload }) => ({
      ...state,
      clearing: payload,
    }),
  },
});

const { storageRefused, offlineRefused, updateStored, clearingFound } = installationSlice.actions;

/** @returns {Thunk} */
export const install =
  () =>
  (dispatch, _getState, { device }) => {
    const refused = () => dispatch(storageRefused());
    device.installation.keepStorage().then((isKept) => isKept || refused(), refused);
    device.installation.storeApp(() => dispatch(updateStored())).catch(() => dispatch(offlineRefused()));
    if (!device.installation.isClearedWhenUnused()) return;
    device.keyValues
      .get(CLEARING_KEY)
      .catch(() => false)
      .then((wasTold) => dispatch(clearingFound(wasTold ? 'told' : 'untold')));
  };

/** @returns {Thunk} */
export const clearingNoted =
  () =>
  (dispatch, _getState, { device }) => {
    dispatch(clearingFound('told'));
    // If this is not stored, Log tells it once more.
    device.keyValues.set(CLEARING_KEY, true).catch(() => {});
  };

/** @returns {Thunk} */
export const takeUpdate =
  () =>
  (_dispatch, _getState, { device }) =>
    device.installation.takeUpdate();
