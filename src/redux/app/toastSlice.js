import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { serial: 0, message: /** @type {string | null} */ (null) },
  reducers: {
    toastShown: ({ serial }, /** @type {{ payload: string }} */ { payload }) => ({
      serial: serial + 1,
      message: payload,
    }),
    toastDismissed: (toast) => ({ ...toast, message: null }),
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
