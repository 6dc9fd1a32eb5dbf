import { api, read } from '@/redux/api';
import { selectCounts } from '@/redux/transfer/job/countSql';

export const { useCountsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    counts: build.query({ queryFn: read((sql, /** @type {void} */ _) => selectCounts(sql)), providesTags: ['log'] }),
  }),
});
