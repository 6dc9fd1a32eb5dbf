import { createSlice } from '@reduxjs/toolkit';

/** @import { Shot } from '../model/records' */
/** @typedef {{ serial: number, message: string | null, deletedShot: Shot | null }} ToastState */

export const toastSlice = createSlice({
  name: 'toast',
  initialState: /** @type {ToastState} */ ({ serial: 0, message: null, deletedShot: null }),
  reducers: {
    toastShown: ({ serial }, /** @type {{ payload: string }} */ { payload }) => ({
      serial: serial + 1,
      message: payload,
      deletedShot: null,
    }),
    /** Offers Undo. */
    shotDeleted: ({ serial }, /** @type {{ payload: Shot }} */ { payload }) => ({
      serial: serial + 1,
      message: 'Shot deleted',
      deletedShot: payload,
    }),
    toastDismissed: ({ serial }) => ({ serial, message: null, deletedShot: null }),
  },
});

export const { toastShown, shotDeleted, toastDismissed } = toastSlice.actions;
