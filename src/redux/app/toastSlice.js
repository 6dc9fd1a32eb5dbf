import { createSlice } from '@reduxjs/toolkit';

import { everythingErased } from './erasing';

/** @import { Shot } from '@/redux/model/records/records' */
/** @typedef {{ serial: number, message: string | null, deletedShots: Shot[] }} ToastState */

/** A message, and apart from it the shots that Undo would bring back, so that neither hides the other. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: /** @type {ToastState} */ ({ serial: 0, message: null, deletedShots: [] }),
  reducers: {
    toastShown(toast, /** @type {{ payload: string }} */ { payload }) {
      toast.serial += 1;
      toast.message = payload;
    },
    toastDismissed(toast) {
      toast.message = null;
    },
    shotDeleted(toast, /** @type {{ payload: Shot }} */ { payload }) {
      toast.deletedShots.push(payload);
    },
    undoDismissed(toast) {
      toast.deletedShots = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(everythingErased, (toast) => ({ ...toast, deletedShots: [] }));
  },
});

export const { toastShown, toastDismissed, shotDeleted, undoDismissed } = toastSlice.actions;
