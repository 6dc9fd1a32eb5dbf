export const PLACE_IN_EXIF = 'Taken at 52.52 N 13.40 E';

/** An EXIF block with two entries: the image's description, and how the camera was held. */
function exifSegment(orientation = 1) {
  const text = Buffer.from(`${PLACE_IN_EXIF}\0`);
  const length = text.length.toString(16).padStart(8, '0');
  const entries = `010e0002${length}00000026 0112000300000001000${orientation}0000`;
  const tiff = Buffer.from(`4d4d002a00000008 0002 ${entries} 00000000`.replaceAll(' ', ''), 'hex');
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

/** Runs in the page: a coffee bag on a grainy ground, which compresses about as a photo does. */
function drawBag({ width, height, hue }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  const paint = (fillStyle, ...box) =>
    Object.assign(pen, { fillStyle }).fillRect(...box.map((share, at) => share * (at % 2 ? height : width)));
  paint('#b9a894', 0, 0, 1, 1);
  paint(`hsl(${hue} 45% 35%)`, 0.2, 0.12, 0.6, 0.8);
  paint('#f4efe4', 0.3, 0.42, 0.4, 0.3);
  paint('#222', 0.35, 0.5, 0.3, 0.04);
  const image = pen.getImageData(0, 0, width, height);
  for (let at = 0, state = 1; at < image.data.length; at += 4) {
    state = (state * 48_271) % 2_147_483_647;
    for (let part = 0; part < 3; part += 1) image.data[at + part] += (state % 23) - 11;
  }
  pen.putImageData(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}

/** A JPEG as a camera writes it. With `orientation` 6 it is to be turned a quarter to the right. */
export async function aPhoto(page, { width = 300, height = 400, hue = 20, orientation } = {}) {
  const bytes = Buffer.from((await page.evaluate(drawBag, { width, height, hue })).split(',')[1], 'base64');
  const buffer = Buffer.concat([bytes.subarray(0, 2), exifSegment(orientation), bytes.subarray(2)]);
  return { name: `photo_${hue}.jpg`, mimeType: 'image/jpeg', buffer };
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
