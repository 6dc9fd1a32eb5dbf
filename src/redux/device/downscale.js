import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { UserError } from '@/redux/model/problems/errors';
import { fittedWidth } from '@/redux/model/records/feedback';
import { consumePicture } from './pictureFiles';
import { hasTransparency, onWhite } from './transparency';

/** @import { ImageRef } from 'expo-image-manipulator' */

/** Reading all the pixels takes a phone seconds, so a small copy is checked for transparency first. */
const SAMPLE = { width: 64, height: 64 };

/** @param {ImageRef} image */
const pngOf = async (image) => consumePicture((await image.saveAsync({ format: SaveFormat.PNG })).uri);

/**
 * Redraws a picture as a JPEG of limited size. Only its pixels are kept, so its EXIF data is dropped.
 * @param {string} uri
 */
export async function downscale(uri) {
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
    const width = fittedWidth(original);
    const fitted = width === null ? original : await render(original, { width });
    const isOpaque = !hasTransparency(await pngOf(await render(fitted, SAMPLE)));
    const opaque = isOpaque ? fitted : await render(onWhite(await pngOf(fitted)));
    return await consumePicture((await opaque.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
  } finally {
    for (const bitmap of toRelease) bitmap.release();
  }
}
