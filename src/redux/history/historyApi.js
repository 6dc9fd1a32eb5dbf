import { api, read } from '@/redux/api';
import { readAhead } from '@/redux/app/readAhead';
import {
  pageSizeAfter,
  selectGrindUse,
  selectMarkedBests,
  selectMatchingIds,
  selectMeans,
  selectPage,
  selectSummary,
} from './historySql';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { NamedShot } from '@/redux/model/records/records' */
/** @import { PageKey } from './historySql' */

export const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    history: /** @type {typeof build.infiniteQuery<NamedShot[], HistoryFilter, PageKey | null>} */ (
      build.infiniteQuery
    )({
      queryFn: read((sql, { queryArg, pageParam }) => selectPage(sql, queryArg, pageParam)),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page, _pages, after) => (page.length === pageSizeAfter(after) ? page.at(-1) : undefined),
      },
      providesTags: ['log'],
      keepUnusedDataFor: 0,
    }),
    grindUse: build.query({ queryFn: read(selectGrindUse), providesTags: ['log'] }),
    markedBests: build.query({
      queryFn: read((sql, /** @type {void} */ _) => selectMarkedBests(sql)),
      providesTags: ['log'],
      keepUnusedDataFor: 0,
    }),
    means: build.query({ queryFn: read(selectMeans), providesTags: ['log'] }),
    summary: build.query({ queryFn: read(selectSummary), providesTags: ['log'] }),
  }),
});

export const { useHistoryInfiniteQuery, useMarkedBestsQuery, useMeansQuery, useSummaryQuery, useGrindUseQuery } =
  historyApi;

/**
 * @param {Partial<HistoryFilter>} [changes] Changes that are about to be made to the filter.
 * @returns {import('@/redux/store').Thunk<Promise<void>>}
 */
export const readHistoryAhead = (changes) => (dispatch, getState) => {
  const filter = { ...getState().filter, ...changes };
  return dispatch(
    readAhead(historyApi.endpoints.history.initiate(filter), historyApi.endpoints.means.initiate(filter)),
  );
};

/**
 * It is no endpoint, because the store would keep up to 100,000 ids.
 * @param {HistoryFilter} filter
 * @param {string[]} [among]
 * @returns {import('@/redux/store').Thunk<Promise<string[]>>}
 */
export const readMatchingIds =
  (filter, among) =>
  (_dispatch, _getState, { database }) =>
    database.enqueue((sql) => selectMatchingIds(sql, filter, among));
