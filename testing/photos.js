// Photos for an app of `freshApps`. A picture is any bytes that start like a JPEG, and the device keeps them as they are.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { photosApi } from '@/redux/photos/photosApi';
import { choosePhotos } from '@/redux/photos/photoThunks';
import { UserError } from '@/redux/model/problems/errors';

/** Other seeds give other bytes, which do not compress. */
export const aPicture = (seed) =>
  Buffer.concat([Buffer.of(0xff, 0xd8), createHash('shake256', { outputLength: 1000 }).update(`${seed}`).digest()]);

export const nameOf = (picture) => createHash('sha256').update(picture).digest('hex');

async function downscaleBytes(bytes) {
  if (bytes[0] !== 0xff) throw new UserError({ code: 'notPicture' });
  return bytes;
}

/** Gives the app's device a photo library, whose next pick is `app.picks`. */
export function withPictures(app) {
  app.device.pickPhotos = async () => ({ uris: app.picks, release: async () => {} });
  app.device.loadPictureTools = async () => ({
    downscale: (picked) => downscaleBytes(typeof picked === 'string' ? readFileSync(fileURLToPath(picked)) : picked),
    downscaleBytes,
  });
  app.device.storedPictureUri = async (folder, name) => {
    await app.device.files.read(folder, name);
    return pathToFileURL(join(app.folder, folder, name)).href;
  };
  return app;
}

export async function photosOf(app, owner) {
  const query = photosApi.endpoints.photos.initiate(owner, { forceRefetch: true, subscribe: false });
  return app.dispatch(query).unwrap();
}

/** "Add photos". */
export async function addPhotos(app, owner, ...pictures) {
  app.picks = pictures;
  const keep = (photo) => app.dispatch(photosApi.endpoints.addPhoto.initiate({ owner, ...photo })).unwrap();
  await app.dispatch(choosePhotos('library', await photosOf(app, owner), keep));
}

export const storedNames = ({ folder }, shelf = 'photos') =>
  (existsSync(join(folder, shelf)) ? readdirSync(join(folder, shelf)) : []).map((name) => name.slice(0, 64)).sort();

/** What a bean or a shot shows, in order. A photo without its file is null. */
export const picturesOf = async (app, owner) =>
  (await photosOf(app, owner))
    .map(({ sha256 }) => join(app.folder, 'photos', `${sha256}.jpg`))
    .map((path) => (existsSync(path) ? readFileSync(path) : null));
