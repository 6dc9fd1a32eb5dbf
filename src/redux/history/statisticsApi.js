import { api, settle } from '@/redux/api';
import { selectStatistics } from './statisticsSql';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Services } from '@/redux/store' */

export const { useStatisticsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    statistics: build.query({
      queryFn: (/** @type {HistoryFilter} */ filter, { extra }) =>
        settle(selectStatistics(/** @type {Services} */ (extra).database, filter)),
      providesTags: ['log'],
    }),
  }),
});
