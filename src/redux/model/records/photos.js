// A photo is a small record that a bean or a shot owns, and a JPEG file that is named by its SHA-256.

/** @import { Photo } from './records' */
/** @typedef {{ beanId: string, shotId?: undefined } | { shotId: string, beanId?: undefined }} PhotoOwner */
/** @typedef {Pick<Photo, 'id' | 'sha256'>} ShownPhoto */
/** @typedef {{ width: number, height: number }} Size */
/** @typedef {'isDouble' | 'noRoom'} Refusal */

/** For one bean or shot. A merge can bring more, and then keeps them all. */
export const MOST_PHOTOS = 6;

const LONGEST_SIDE = 1600;

/** The shorter side, since a thumbnail fills a square: about 100 dp at three pixels each. */
const THUMBNAIL_SIDE = 288;

/** @param {string} text */
export const isSha256 = (text) => /^[0-9a-f]{64}$/.test(text);

/**
 * @param {Size} size
 * @param {number} scale
 * @returns {Size | null} null keeps the size: no picture is enlarged.
 */
function scaledDown({ width, height }, scale) {
  const scaled = (/** @type {number} */ side) => Math.max(1, Math.round(side * scale));
  return scale < 1 ? { width: scaled(width), height: scaled(height) } : null;
}

/** @param {Size} size */
export const fittedPhotoSize = (size) => scaledDown(size, LONGEST_SIDE / Math.max(size.width, size.height));

/** @param {Size} size */
export const fittedThumbnailSize = (size) => scaledDown(size, THUMBNAIL_SIDE / Math.min(size.width, size.height));

/**
 * Why one more photo cannot join these, if it cannot.
 * @param {ShownPhoto[]} photos
 * @param {ShownPhoto} photo
 * @returns {Refusal | null}
 */
export function refusalOf(photos, { sha256 }) {
  if (photos.some((other) => other.sha256 === sha256)) return 'isDouble';
  return photos.length >= MOST_PHOTOS ? 'noRoom' : null;
}

/**
 * The position of a photo that comes after these.
 * @param {Pick<Photo, 'position'>[]} photos
 */
export const nextPosition = (photos) => Math.max(0, ...photos.map(({ position }) => position)) + 1;
