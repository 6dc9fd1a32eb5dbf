// The props of the parts in components/photos.
import { useCallback } from 'react';

import { changesApi } from '@/redux/changes/changesApi';
import { photosApi, useBagPhotosQuery, usePhotosQuery } from '@/redux/photos/photosApi';
import { choosePhotos, locatePhoto } from '@/redux/photos/photoThunks';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

/** @import { PhotoActions } from '@/components/photos/PhotoViewer' */
/** @import { PhotoOwner, ShownPhoto } from '@/redux/model/records/photos' */

/** @returns {PhotoActions} */
function usePhotoActions() {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  return {
    locate: useCallback((sha256, use) => dispatch(locatePhoto(sha256, use)), [dispatch]),
    putFirst: ({ id }) => run(() => dispatch(photosApi.endpoints.putPhotoFirst.initiate(id)).unwrap()),
    remove: ({ id }) => run(() => dispatch(changesApi.endpoints.deletePhoto.initiate(id)).unwrap()),
  };
}

/**
 * @param {ShownPhoto[]} photos
 * @param {Parameters<typeof choosePhotos>[2]} keep
 */
function useStrip(photos, keep) {
  const dispatch = useAppDispatch();
  const { run, isBusy } = useAction();
  return {
    photos,
    actions: usePhotoActions(),
    isAdding: isBusy,
    onAdd: (/** @type {'camera' | 'library'} */ source) => run(() => dispatch(choosePhotos(source, photos, keep))),
  };
}

/**
 * For the PhotoStrip of a stored bean or shot. Each change is saved at once.
 * @param {PhotoOwner} owner
 */
export function usePhotos(owner) {
  const dispatch = useAppDispatch();
  const { currentData } = usePhotosQuery(owner);
  return useStrip(currentData ?? [], (photo) =>
    dispatch(photosApi.endpoints.addPhoto.initiate({ owner, ...photo })).unwrap(),
  );
}

/**
 * For the PhotoStrip in a form, whose photos are saved with it.
 * @param {ShownPhoto[]} photos
 * @param {(update: (photos: ShownPhoto[]) => ShownPhoto[]) => void} setPhotos
 */
export function useUnsavedPhotos(photos, setPhotos) {
  const strip = useStrip(photos, (photo) => setPhotos((before) => [...before, photo]));
  const without = (/** @type {ShownPhoto} */ photo) => photos.filter(({ id }) => id !== photo.id);
  /** @type {PhotoActions} */
  const actions = {
    locate: strip.actions.locate,
    putFirst: (photo) => setPhotos(() => [photo, ...without(photo)]),
    remove: (photo) => setPhotos(() => without(photo)),
  };
  return { ...strip, actions };
}

/** Starts to read the bags' photos before their list is drawn, so that its rows do not shift. */
export const useThumbnailsAhead = () => void useBagPhotosQuery(undefined, { selectFromResult: () => ({}) });

/** Gives a function that makes the props of WithThumbnail for a bag, or for the bags of a coffee. */
export function useThumbnails() {
  const { data } = useBagPhotosQuery();
  const actions = usePhotoActions();
  /** @param {{ id: string, name: string }[]} bags */
  return (...bags) => ({
    photos: bags.map(({ id }) => data?.[id]).find(Boolean) ?? [],
    name: bags[0].name,
    actions,
  });
}
