import { createSlice } from '@reduxjs/toolkit';

import { everythingErased } from '../erasing';
import { NO_FILTER } from '../model/historyFilter';

export const filterSlice = createSlice({
  name: 'filter',
  initialState: NO_FILTER,
  reducers: {
    filterChanged(state, /** @type {{ payload: Partial<typeof NO_FILTER> }} */ { payload }) {
      Object.assign(state, payload);
    },
    filterCleared: () => NO_FILTER,
  },
  extraReducers: (builder) => {
    builder.addCase(everythingErased, () => NO_FILTER);
  },
});

export const { filterChanged, filterCleared } = filterSlice.actions;
