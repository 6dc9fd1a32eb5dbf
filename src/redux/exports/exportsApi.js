import { api, read } from '../api';
import { selectCounts } from '../backup/countSql';

export const { useCountsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    counts: build.query({ queryFn: read((sql, /** @type {void} */ _) => selectCounts(sql)), providesTags: ['Log'] }),
  }),
});
