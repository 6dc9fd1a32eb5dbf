import { api, read, write } from '@/redux/api';
import { readAhead } from '@/redux/app/readAhead';
import { photosApi } from '@/redux/photos/photosApi';
import { saveEvent, selectEquipmentPage, selectUpkeep } from './equipmentSql';
import { selectItemDraft } from './itemDrafts';
import { markBuyAgain, saveItem, selectLibrary, selectUsage } from './librarySql';
import { selectTagUsage } from './tagsSql';

/** @import { ItemKind } from '@/redux/model/records/records' */

const invalidatesTags = /** @type {const} */ (['library', 'log']);

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    library: build.query({
      queryFn: read((sql, /** @type {void} */ _) => selectLibrary(sql)),
      providesTags: ['library'],
    }),
    equipmentPage: build.query({ queryFn: read(selectEquipmentPage), providesTags: ['log'] }),
    upkeep: build.query({ queryFn: read((sql, /** @type {void} */ _) => selectUpkeep(sql)), providesTags: ['log'] }),
    usage: build.query({
      queryFn: read((sql, /** @type {ItemKind} */ kind) =>
        kind === 'tags' ? selectTagUsage(sql) : selectUsage(sql, kind),
      ),
      providesTags: ['log'],
    }),
    itemDraft: build.query({ queryFn: read(selectItemDraft), keepUnusedDataFor: 0 }),
    saveItem: build.mutation({ queryFn: write(saveItem), invalidatesTags }),
    markBuyAgain: build.mutation({ queryFn: write(markBuyAgain), invalidatesTags }),
    saveEvent: build.mutation({ queryFn: write(saveEvent), invalidatesTags }),
  }),
});

export const { useLibraryQuery, useUsageQuery, useEquipmentPageQuery, useUpkeepQuery, useItemDraftQuery } = libraryApi;

/** Library's first list. With its photos known, no row shifts to make room for a thumbnail. */
export const readLibraryAhead = () =>
  readAhead(libraryApi.endpoints.usage.initiate('beans'), photosApi.endpoints.bagPhotos.initiate());
