import { api, read, write } from '@/redux/api';
import { renameTag, selectRecentTagIds } from '@/redux/library/tagsSql';
import { addTags, tagShot } from './tagChangeSql';

export const tagsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Chips keep the order that they first had, so a visit must not start from that of an earlier one.
    recentTagIds: build.query({ queryFn: read(selectRecentTagIds), keepUnusedDataFor: 0 }),
    addTags: build.mutation({ queryFn: write(addTags), invalidatesTags: ['library'] }),
    renameTag: build.mutation({ queryFn: write(renameTag), invalidatesTags: ['library', 'log'] }),
    tagShot: build.mutation({ queryFn: write(tagShot), invalidatesTags: ['log'] }),
  }),
});

export const { useRecentTagIdsQuery } = tagsApi;
