import { api, read, write } from '../api';
import { deleteItem, saveItem, selectLibrary, selectUsage, setArchived } from './librarySql';

const invalidatesTags = /** @type {const} */ (['Library', 'Log']);

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    library: build.query({ queryFn: read(selectLibrary), providesTags: ['Library'] }),
    usage: build.query({ queryFn: read(selectUsage), providesTags: ['Log'] }),
    saveItem: build.mutation({ queryFn: write(saveItem), invalidatesTags }),
    setArchived: build.mutation({ queryFn: write(setArchived), invalidatesTags }),
    deleteItem: build.mutation({ queryFn: write(deleteItem), invalidatesTags }),
  }),
});

export const { useLibraryQuery, useUsageQuery } = libraryApi;
