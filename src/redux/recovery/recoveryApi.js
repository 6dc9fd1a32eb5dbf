import { api, read, write } from '../api';
import { findLogFault, findSnapshots } from '../dataJobs';
import { describeError } from '../model/errors';
import {
  countQuarantine,
  discardQuarantine,
  PAGE_SIZE,
  selectQuarantineItem,
  selectQuarantinePage,
} from './recoverySql';

/** @import { Dispatch, Thunk } from '../store' */
/** @import { ListedItem } from './recoverySql' */

const tags = /** @type {const} */ (['Recovery']);

/**
 * A `queryFn` that works without the database.
 * @template T
 * @param {() => Thunk<Promise<T>>} thunk
 * @returns {(arg: void, context: { dispatch: unknown }) => Promise<{ data: T } | { error: { message: string } }>}
 */
const queryOf =
  (thunk) =>
  (_, { dispatch }) =>
    /** @type {Dispatch} */ (dispatch)(thunk()).then(
      (data) => ({ data }),
      (error) => ({ error: { message: describeError(error) } }),
    );

export const recoveryApi = api.injectEndpoints({
  endpoints: (build) => ({
    snapshots: build.query({ queryFn: queryOf(findSnapshots), providesTags: tags }),
    logFault: build.query({ queryFn: queryOf(findLogFault), providesTags: tags, keepUnusedDataFor: 0 }),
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
  useLogFaultQuery,
  useQuarantineCountQuery,
  useQuarantineInfiniteQuery,
  useQuarantineItemQuery,
} = recoveryApi;
