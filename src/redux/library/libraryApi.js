import { api, read, write } from '../api';
import { deleteItem, saveItem, selectLibrary, selectUsage } from './librarySql';

const invalidatesTags = /** @type {const} */ (['Library', 'Log']);

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    library: build.query({
      queryFn: read((sql, /** @type {void} */ _) => selectLibrary(sql)),
      providesTags: ['Library'],
    }),
    usage: build.query({ queryFn: read(selectUsage), providesTags: ['Log'] }),
    saveItem: build.mutation({ queryFn: write(saveItem), invalidatesTags }),
    deleteItem: build.mutation({ queryFn: write(deleteItem), invalidatesTags }),
  }),
});

export const { useLibraryQuery, useUsageQuery } = libraryApi;
