import { createSlice } from '@reduxjs/toolkit';

/** @import { Thunk } from '@/redux/store' */

export const installationSlice = createSlice({
  name: 'installation',
  initialState: { storageWasRefused: false, offlineWasRefused: false, updateIsReady: false },
  reducers: {
    storageRefused: (state) => ({ ...state, storageWasRefused: true }),
    offlineRefused: (state) => ({ ...state, offlineWasRefused: true }),
    updateStored: (state) => ({ ...state, updateIsReady: true }),
  },
});

const { storageRefused, offlineRefused, updateStored } = installationSlice.actions;

/** @returns {Thunk} */
export const install =
  () =>
  (dispatch, _getState, { device }) => {
    const refused = () => dispatch(storageRefused());
    device.installation.keepStorage().then((isKept) => isKept || refused(), refused);
    device.installation.storeApp(() => dispatch(updateStored())).catch(() => dispatch(offlineRefused()));
  };

/** @returns {Thunk} */
export const takeUpdate =
  () =>
  (_dispatch, _getState, { device }) =>
    device.installation.takeUpdate();
