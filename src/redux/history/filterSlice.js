import { createSlice } from '@reduxjs/toolkit';

import { everythingErased } from '@/redux/app/erasing';
import { libraryApi } from '@/redux/library/libraryApi';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { withKnownItems } from '@/redux/model/records/records';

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
    builder.addMatcher(libraryApi.endpoints.library.matchFulfilled, (filter, { payload }) =>
      withKnownItems(filter, payload),
    );
  },
});

/** The shots behind one figure of Statistics or of an equipment page. History's own filter stays as it is. */
export const listedShotsSlice = createSlice({
  name: 'listedShots',
  initialState: NO_FILTER,
  reducers: { shotsListed: (_, /** @type {{ payload: typeof NO_FILTER }} */ { payload }) => payload },
});

export const { shotsListed } = listedShotsSlice.actions;
export const { filterChanged, filterCleared } = filterSlice.actions;
