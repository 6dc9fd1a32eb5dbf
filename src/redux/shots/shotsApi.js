import { api, read, write } from '@/redux/api';
import { readAhead } from '@/redux/app/readAhead';
import { selectBeanPage, selectBoard, selectLog } from './beanSql';
import { changeShot, selectBest, selectShot, selectShotDetail } from './shotSql';

/** @import { Thunk } from '@/redux/store' */

const tags = /** @type {const} */ (['log']);

export const shotsApi = api.injectEndpoints({
  endpoints: (build) => ({
    log: build.query({ queryFn: read(selectLog), providesTags: tags }),
    board: build.query({ queryFn: read(selectBoard), providesTags: tags }),
    beanPage: build.query({ queryFn: read(selectBeanPage), providesTags: tags }),
    shot: build.query({ queryFn: read(selectShot), providesTags: tags }),
    best: build.query({ queryFn: read(selectBest), providesTags: tags }),
    shotDetail: build.query({ queryFn: read(selectShotDetail), providesTags: tags }),
    changeShot: build.mutation({ queryFn: write(changeShot), invalidatesTags: tags }),
  }),
});

export const { useLogQuery, useBoardQuery, useBeanPageQuery, useShotQuery, useBestQuery, useShotDetailQuery } =
  shotsApi;

/** @param {string} id */
export const readShotAhead = (id) => readAhead(shotsApi.endpoints.shotDetail.initiate(id, { forceRefetch: true }));

/**
 * Reads a saved shot's screen before those behind it, and only once. If that fails, the screen reads it for itself.
 * @param {string} id
 * @returns {Thunk<Promise<void>>}
 */
export const refreshAfterSave =
  (id) =>
  async (dispatch, _getState, { database }) => {
    const value = await database.enqueue((sql) => selectShotDetail(sql, id)).catch(() => null);
    dispatch(api.util.invalidateTags([...tags]));
    if (value) dispatch(shotsApi.util.upsertQueryEntries([{ endpointName: 'shotDetail', arg: id, value }]));
  };

/**
 * Stores a note as it is typed. Screens refresh later, on `noteFinished`.
 * @param {string} id
 * @param {string | null} notes
 * @param {string} noteEdit The same for every keystroke of one visit, so that they count as one edit.
 * @returns {Thunk<Promise<unknown>>}
 */
export const storeNote =
  (id, notes, noteEdit) =>
  (_dispatch, _getState, { database }) =>
    database.write((sql) => changeShot(sql, { id, changes: { notes }, noteEdit }));

export const noteFinished = () => api.util.invalidateTags([...tags]);
