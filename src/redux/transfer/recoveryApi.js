import { api, read, write } from '@/redux/api';
import { problemOf } from '@/redux/model/problems/errors';
import { loadJobs } from './loadJobs';
import {
  countQuarantine,
  discardQuarantine,
  PAGE_SIZE,
  selectQuarantineItem,
  selectQuarantinePage,
} from './quarantine/listSql';

/** @import { Failure } from '@/redux/api' */
/** @import { Dispatch, Thunk } from '@/redux/store' */
/** @import { Jobs } from './loadJobs' */
/** @import { ListedItem } from './quarantine/listSql' */

const tags = /** @type {const} */ (['recovery']);

/**
 * A `queryFn` that works without the database.
 * @template T
 * @param {(jobs: Jobs) => Thunk<Promise<T>>} jobOf
 * @returns {(arg: void, context: { dispatch: unknown }) => Promise<{ data: T } | { error: Failure }>}
 */
const queryOf =
  (jobOf) =>
  (_, { dispatch }) =>
    loadJobs()
      .then((jobs) => /** @type {Dispatch} */ (dispatch)(jobOf(jobs)))
      .then(
        (data) => ({ data }),
        (error) => ({ error: { problem: problemOf(error) } }),
      );

export const recoveryApi = api.injectEndpoints({
  endpoints: (build) => ({
    snapshots: build.query({ queryFn: queryOf((jobs) => jobs.findSnapshots()), providesTags: [...tags, 'copies'] }),
    copies: build.query({ queryFn: queryOf((jobs) => jobs.findCopies()), providesTags: [...tags, 'copies'] }),
    setAside: build.query({ queryFn: queryOf((jobs) => jobs.findSetAside()), providesTags: tags }),
    logFault: build.query({
      queryFn: queryOf((jobs) => jobs.findLogFault()),
      providesTags: tags,
      keepUnusedDataFor: 0,
    }),
    quarantineCount: build.query({ queryFn: read(countQuarantine), providesTags: tags }),
    quarantine: /** @type {typeof build.infiniteQuery<ListedItem[], void, number>} */ (build.infiniteQuery)({
      queryFn: read((sql, { pageParam }) => selectQuarantinePage(sql, pageParam)),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1)?.position : undefined),
      },
      providesTags: tags,
      keepUnusedDataFor: 0,
    }),
    quarantineItem: build.query({ queryFn: read(selectQuarantineItem), keepUnusedDataFor: 0 }),
    discardQuarantine: build.mutation({ queryFn: write(discardQuarantine), invalidatesTags: tags }),
  }),
});

export const {
  useSnapshotsQuery,
  useCopiesQuery,
  useSetAsideQuery,
  useLogFaultQuery,
  useQuarantineCountQuery,
  useQuarantineInfiniteQuery,
  useQuarantineItemQuery,
} = recoveryApi;
