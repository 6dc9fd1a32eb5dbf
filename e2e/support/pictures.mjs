export const PLACE_IN_EXIF = 'Taken at 52.52 N 13.40 E';

/** An EXIF block with one entry, the image's description. */
function exifSegment() {
  const text = Buffer.from(`${PLACE_IN_EXIF}\0`);
  const length = text.length.toString(16).padStart(8, '0');
  const tiff = Buffer.from(`4d4d002a00000008 0001 010e0002${length}0000001a 00000000`.replaceAll(' ', ''), 'hex');
  const content = Buffer.concat([Buffer.from('Exif\0\0'), tiff, text]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, content.length + 2]), content]);
}

/** A file for the file chooser, drawn by the browser. A JPEG gets EXIF data, as a photo has. */
export async function aPicture(page, { width = 90, height = 160, type = 'png', colour = 'tan' } = {}) {
  const mimeType = `image/${type}`;
  const dataUri = await page.evaluate(
    ([size, format, fillStyle]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL(format);
    },
    [{ width, height }, mimeType, colour],
  );
  const bytes = Buffer.from(dataUri.split(',')[1], 'base64');
  const buffer = type === 'jpeg' ? Buffer.concat([bytes.subarray(0, 2), exifSegment(), bytes.subarray(2)]) : bytes;
  return { name: `picture.${type}`, mimeType, buffer };
}

/** The width and height of an encoded picture. */
export const sizeOf = (page, bytes) =>
  page.evaluate(
    async (values) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(values)]));
      return [width, height];
    },
    [...bytes],
  );

/** The red, green and blue of an encoded picture's first pixel. */
export const colourOf = (page, bytes) =>
  page.evaluate(
    async (values) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(values)])), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data].slice(0, 3);
    },
    [...bytes],
  );
