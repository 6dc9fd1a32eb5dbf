import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { UserError } from '@/redux/model/problems/errors';
import { withoutExif } from '@/redux/model/values/withoutExif';
import { consumePicture, withPictureUri } from './pictureFiles';
import { hasTransparency, onWhite } from './transparency';

/** @import { ImageRef } from 'expo-image-manipulator' */
/** @typedef {(size: { width: number, height: number }) => { width: number, height?: number } | null} Fit null keeps the size. */

/** Reading all the pixels takes a phone seconds, so a small copy is checked for transparency first. */
const SAMPLE = { width: 64, height: 64 };

/** @param {ImageRef} image */
const pngOf = async (image) => consumePicture((await image.saveAsync({ format: SaveFormat.PNG })).uri);

/**
 * Redraws a picture as an upright JPEG of limited size. Only its pixels are kept, so its EXIF data is dropped.
 * @param {string} uri
 * @param {Fit} fit
 */
export async function downscale(uri, fit) {
  /**
   * @type {{ release: () => void }[]} Released by hand: the garbage collector does not see how large these native
   *   bitmaps are.
   */
  const toRelease = [];
  /** @type {(source: string | ImageRef, size?: { width: number, height?: number }) => Promise<ImageRef>} */
  async function render(source, size) {
    const context = ImageManipulator.manipulate(source);
    toRelease.push(context);
    const image = await (size ? context.resize(size) : context).renderAsync();
    toRelease.push(image);
    return image;
  }
  try {
    const original = await render(uri).catch(() => {
      throw new UserError({ code: 'notPicture' });
    });
    const size = fit(original);
    const fitted = size ? await render(original, size) : original;
    const isOpaque = !hasTransparency(await pngOf(await render(fitted, SAMPLE)));
    const opaque = isOpaque ? fitted : await render(onWhite(await pngOf(fitted)));
    const saved = await opaque.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return withoutExif(await consumePicture(saved.uri));
  } finally {
    for (const bitmap of toRelease) bitmap.release();
  }
}

/**
 * @param {Uint8Array} bytes A picture in any format that the device reads.
 * @param {Fit} fit
 */
export const downscaleBytes = (bytes, fit) => withPictureUri(bytes, (uri) => downscale(uri, fit));
