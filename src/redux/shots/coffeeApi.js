import { api, read } from '@/redux/api';
import { selectCoffee, selectRatings } from './coffeeSql';

const providesTags = /** @type {const} */ (['log']);

export const { useCoffeeQuery, useRatingsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    coffee: build.query({ queryFn: read(selectCoffee), providesTags }),
    ratings: build.query({ queryFn: read((sql, /** @type {void} */ _) => selectRatings(sql)), providesTags }),
  }),
});
