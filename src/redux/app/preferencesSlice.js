import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES, readPreferences } from '@/redux/model/records/preferences';
import { storedStateLoaded } from './storedState';

/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { Thunk } from '@/redux/store' */

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, /** @type {{ payload: Partial<Preferences> }} */ { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (_, { payload: { preferences, language } }) =>
      // Release 1.1.0 stored the language under a key of its own.
      readPreferences({ language, .../** @type {object} */ (preferences) }),
    );
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

/**
 * A new log starts in the device's temperature unit. One that has a bean keeps the unit that it has shown so far.
 * @returns {Thunk<Promise<void>>}
 */
export const takeDeviceUnit =
  () =>
  async (dispatch, _getState, { database, device }) => {
    const { tempUnit } = device.readLocale();
    if (tempUnit === DEFAULT_PREFERENCES.tempUnit) return;
    // If the log does not open, the screens report that.
    const beans = await database.enqueue((sql) => sql.all('SELECT 1 FROM beans LIMIT 1')).catch(() => null);
    if (beans?.length === 0) dispatch(preferencesChanged({ tempUnit }));
  };
