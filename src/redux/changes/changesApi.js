import { api, read, write } from '@/redux/api';
import { archiveItems, deleteItem, deleteShots, mergeItems, setItems } from './changeSql';
import { deletePortion, freeze, thaw, weighBag } from './freezerSql';
import { selectChanges } from './journalSql';
import { deletePhoto } from './photoSql';

const everything = /** @type {const} */ (['log', 'library']);

export const changesApi = api.injectEndpoints({
  endpoints: (build) => ({
    changes: build.query({ queryFn: read((sql, /** @type {void} */ _) => selectChanges(sql)), providesTags: ['log'] }),
    deleteShots: build.mutation({ queryFn: write(deleteShots), invalidatesTags: ['log'] }),
    deleteItem: build.mutation({ queryFn: write(deleteItem), invalidatesTags: everything }),
    setItems: build.mutation({ queryFn: write(setItems), invalidatesTags: ['log'] }),
    archiveItems: build.mutation({ queryFn: write(archiveItems), invalidatesTags: everything }),
    mergeItems: build.mutation({ queryFn: write(mergeItems), invalidatesTags: everything }),
    freeze: build.mutation({ queryFn: write(freeze), invalidatesTags: ['log'] }),
    thaw: build.mutation({ queryFn: write(thaw), invalidatesTags: everything }),
    weighBag: build.mutation({ queryFn: write(weighBag), invalidatesTags: everything }),
    deletePhoto: build.mutation({ queryFn: write(deletePhoto), invalidatesTags: ['log', 'photos'] }),
    deletePortion: build.mutation({ queryFn: write(deletePortion), invalidatesTags: ['log'] }),
  }),
});

export const { useChangesQuery } = changesApi;
