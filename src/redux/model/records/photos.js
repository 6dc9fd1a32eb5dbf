// A photo is a small record that a bean or a shot owns, and a JPEG file that is named by its SHA-256.

/** @import { Photo } from './records' */
/** @typedef {{ beanId: string, shotId?: undefined } | { shotId: string, beanId?: undefined }} PhotoOwner */
/** @typedef {Pick<Photo, 'id' | 'sha256'>} ShownPhoto */
/** @typedef {{ width: number, height: number }} Size */

/** For one bean or shot. A merge can bring more, and then keeps them all. */
export const MOST_PHOTOS = 6;

const LONGEST_SIDE = 1600;

/** @param {string} text */
export const isSha256 = (text) => /^[0-9a-f]{64}$/.test(text);

/**
 * The size to store a photo in, or null when it fits already.
 * @param {Size} size
 * @returns {Size | null}
 */
export function fittedPhotoSize({ width, height }) {
  const scale = LONGEST_SIDE / Math.max(width, height);
  const scaled = (/** @type {number} */ side) => Math.max(1, Math.round(side * scale));
  return scale < 1 ? { width: scaled(width), height: scaled(height) } : null;
}

/**
 * The position of a photo that comes after these.
 * @param {Pick<Photo, 'position'>[]} photos
 */
export const nextPosition = (photos) => Math.max(0, ...photos.map(({ position }) => position)) + 1;
