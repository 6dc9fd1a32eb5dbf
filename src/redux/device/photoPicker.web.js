import { chooseFiles } from './chooseFiles.web';

/** @param {Parameters<typeof chooseFiles>[0]} attributes */
async function choosePictures(attributes) {
  const uris = (await chooseFiles({ accept: 'image/*', ...attributes })).map((file) => URL.createObjectURL(file));
  return { uris, release: async () => uris.forEach((uri) => URL.revokeObjectURL(uri)) };
}

/** @type {typeof import('./photoPicker').pickPhotos} */
export const pickPhotos = (most) => choosePictures(most > 1 ? { multiple: '' } : {});

/**
 * A computer's browser offers its files instead.
 * @type {typeof import('./photoPicker').takePhoto}
 */
export const takePhoto = () => choosePictures({ capture: 'environment' });
