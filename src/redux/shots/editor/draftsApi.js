import { api, read } from '@/redux/api';
import { selectDrafts } from './draftSql';

/** @import { Services } from '@/redux/store' */

export const draftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    drafts: build.query({
      queryFn: (/** @type {void} */ _, context) =>
        read(selectDrafts)(/** @type {Services} */ (context.extra).device, context),
      providesTags: ['log'],
      // Typing changes a draft all the time, so Log reads them anew each time that it comes to the front.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useDraftsQuery } = draftsApi;
