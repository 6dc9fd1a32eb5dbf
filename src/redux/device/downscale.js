import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { UserError } from '@/redux/model/problems/errors';
import { fittedWidth } from '@/redux/model/records/feedback';

/**
 * Writes a picture's pixels, and so none of its EXIF data, to a temporary JPEG of limited size.
 * @param {string} uri
 * @returns {Promise<string>} The JPEG's URI.
 */
export async function downscale(uri) {
  const context = ImageManipulator.manipulate(uri);
  /** @type {{ release: () => void }[]} Full-size bitmaps, which the garbage collector cannot weigh. */
  const held = [context];
  try {
    const original = await context.renderAsync().catch(() => {
      throw new UserError({ code: 'notPicture' });
    });
    held.push(original);
    const width = fittedWidth(original);
    const fitted = width === null ? original : await context.resize({ width }).renderAsync();
    if (fitted !== original) held.push(fitted);
    return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
  } finally {
    for (const bitmap of held) bitmap.release();
  }
}
