import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES, readPreferences } from '@/redux/model/records/preferences';
import { storedStateLoaded } from './storedState';

/** @import { Preferences } from '@/redux/model/records/preferences' */

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, /** @type {{ payload: Partial<Preferences> }} */ { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (_, { payload }) => readPreferences(payload.preferences));
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

/** @returns {import('@/redux/store').Thunk<boolean>} */
export const readClockStyle =
  () =>
  (_dispatch, _getState, { device }) =>
    device.uses24HourClock();
