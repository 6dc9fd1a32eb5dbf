import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { problemOf } from './model/problems/errors';

/** @import { Sql } from './database/database' */
/** @import { Problem } from './model/problems/problems' */
/** @import { Services } from './store' */
/** @typedef {{ problem: Problem }} Failure */

/** Features add their endpoints. `log` stands for anything read from shots or the library. */
export const api = createApi({
  baseQuery: /** @type {ReturnType<typeof fakeBaseQuery<Failure>>} */ (fakeBaseQuery()),
  tagTypes: ['log', 'library', 'photos', 'recovery', 'copies', 'lastBackup'],
  endpoints: () => ({}),
});

/**
 * What a `queryFn` returns for some work.
 * @template Result
 * @param {Promise<Result>} work
 * @returns {Promise<{ data: Result } | { error: Failure }>}
 */
export const settle = (work) =>
  work.then(
    (data) => ({ data }),
    (error) => ({ error: { problem: problemOf(error) } }),
  );

/**
 * @param {'enqueue' | 'write'} method
 * @returns {<Result, Arg = void>(job: (sql: Sql, arg: Arg) => Promise<Result>) =>
 *   (arg: Arg, context: { extra: unknown }) => Promise<{ data: Result } | { error: Failure }>}
 */
const queued =
  (method) =>
  (job) =>
  (arg, { extra }) =>
    settle(/** @type {Services} */ (extra).database[method]((sql) => job(sql, arg)));

/** Makes a query's `queryFn` of a function that reads. */
export const read = queued('enqueue');

/** Makes a mutation's `queryFn` of a function that writes, as one transaction. */
export const write = queued('write');
