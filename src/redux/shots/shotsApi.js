import { api, read, write } from '@/redux/api';
import { selectBeanPage, selectLog } from './beanSql';
import {
  changeShot,
  deleteShot,
  restoreShots,
  saveShot,
  selectCarryOver,
  selectShot,
  selectShotDetail,
} from './shotSql';

const tags = /** @type {const} */ (['log']);

export const shotsApi = api.injectEndpoints({
  endpoints: (build) => ({
    log: build.query({ queryFn: read(selectLog), providesTags: tags }),
    beanPage: build.query({ queryFn: read(selectBeanPage), providesTags: tags }),
    shot: build.query({ queryFn: read(selectShot), providesTags: tags }),
    shotDetail: build.query({ queryFn: read(selectShotDetail), providesTags: tags }),
    carryOver: build.query({ queryFn: read(selectCarryOver), providesTags: tags }),
    saveShot: build.mutation({ queryFn: write(saveShot), invalidatesTags: tags }),
    changeShot: build.mutation({ queryFn: write(changeShot), invalidatesTags: tags }),
    deleteShot: build.mutation({ queryFn: write(deleteShot), invalidatesTags: tags }),
    restoreShots: build.mutation({ queryFn: write(restoreShots), invalidatesTags: tags }),
  }),
});

export const { useLogQuery, useBeanPageQuery, useShotQuery, useShotDetailQuery, useCarryOverQuery } = shotsApi;
