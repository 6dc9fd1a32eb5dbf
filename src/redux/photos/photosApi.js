import { api, read, write } from '@/redux/api';
import { addPhoto, putPhotoFirst, selectBagPhotos, selectPhotos } from './photosSql';

const invalidatesTags = /** @type {const} */ (['photos', 'log']);

export const photosApi = api.injectEndpoints({
  endpoints: (build) => ({
    photos: build.query({ queryFn: read(selectPhotos), providesTags: ['log'] }),
    // Saving a shot does not read these again.
    bagPhotos: build.query({
      queryFn: read((sql, /** @type {void} */ _) => selectBagPhotos(sql)),
      providesTags: ['library', 'photos'],
    }),
    addPhoto: build.mutation({ queryFn: write(addPhoto), invalidatesTags }),
    putPhotoFirst: build.mutation({ queryFn: write(putPhotoFirst), invalidatesTags }),
  }),
});

export const { usePhotosQuery, useBagPhotosQuery } = photosApi;
