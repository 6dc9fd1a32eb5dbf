import { createSlice } from '@reduxjs/toolkit';

/** @import { Thunk } from '@/redux/store' */

const CLEARING_KEY = 'clearingWasTold';

export const installationSlice = createSlice({
  name: 'installation',
  initialState: {
    storageWasRefused: false,
    offlineWasRefused: false,
    updateIsReady: false,
    /** Whether the user has been told that this browser clears a site that goes unused. 'none' if it does not. */
    clearingNotice: /** @type {'none' | 'due' | 'dismissed'} */ ('none'),
  },
  reducers: {
    storageRefused: (state) => ({ ...state, storageWasRefused: true }),
    offlineRefused: (state) => ({ ...state, offlineWasRefused: true }),
    updateStored: (state) => ({ ...state, updateIsReady: true }),
    clearingNoticeChanged: (state, /** @type {{ payload: 'due' | 'dismissed' }} */ { payload }) => ({
      ...state,
      clearingNotice: payload,
    }),
  },
});

const { storageRefused, offlineRefused, updateStored, clearingNoticeChanged } = installationSlice.actions;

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
      .then((wasTold) => dispatch(clearingNoticeChanged(wasTold ? 'dismissed' : 'due')));
  };

/** @returns {Thunk} */
export const dismissClearingNotice =
  () =>
  (dispatch, _getState, { device }) => {
    dispatch(clearingNoticeChanged('dismissed'));
    // If storing this fails, Log only shows the notice once more.
    device.keyValues.set(CLEARING_KEY, true).catch(() => {});
  };

/** @returns {Thunk} */
export const takeUpdate =
  () =>
  (_dispatch, _getState, { device }) =>
    device.installation.takeUpdate();
