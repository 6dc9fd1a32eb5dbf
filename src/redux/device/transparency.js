// JPEG has no transparency, and Android and browsers make it black. The manipulator can draw a background only on the web.
import { fromByteArray } from 'base64-js';
import UPNG from 'upng-js';

const BMP_HEADER = 54;

/** @param {Uint8Array} png */
function decode(png) {
  const image = UPNG.decode(png.slice().buffer);
  return { ...image, pixels: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

/**
 * Resizing can leave an opaque pixel a little short of 255.
 * @param {Uint8Array} png
 */
export const hasTransparency = (png) => decode(png).pixels.some((value, at) => at % 4 === 3 && value < 250);

/**
 * A BMP file of 32 bits a pixel, top row first. It is no PNG, since compressing one would take a phone several seconds.
 * @param {number} width
 * @param {number} height
 */
function emptyBitmap(width, height) {
  const file = new Uint8Array(BMP_HEADER + 4 * width * height);
  const header = Int32Array.of(file.length, 0, BMP_HEADER, 40, width, -height, 1 | (32 << 16));
  file.set([0x42, 0x4d, ...new Uint8Array(header.buffer)]);
  return file;
}

/**
 * @param {Uint8Array} png
 * @returns {string} A data URI of the picture on white.
 */
export function onWhite(png) {
  const { width, height, pixels } = decode(png);
  const file = emptyBitmap(width, height).fill(255, BMP_HEADER);
  for (let at = 0; at < pixels.length; at += 4) {
    const alpha = pixels[at + 3] / 255;
    // Blue comes first in a BMP.
    for (let channel = 0; channel < 3; channel += 1) {
      file[BMP_HEADER + at + channel] -= (255 - pixels[at + 2 - channel]) * alpha;
    }
  }
  return `data:image/bmp;base64,${fromByteArray(file)}`;
}
