// How this device writes dates and numbers. Screens follow it, and files do not.

/**
 * @typedef {object} Formats
 * @property {string} dateLocale The app's language in the device's region.
 * @property {boolean} uses24HourClock
 * @property {number} firstWeekday 0 is Sunday.
 * @property {string} decimalMark
 * @property {string} groupMark
 */

/** @type {Formats} */
const FIXED = { dateLocale: 'en-GB', uses24HourClock: true, firstWeekday: 1, decimalMark: '.', groupMark: ',' };

let current = FIXED;

export const deviceFormats = () => current;

/** @param {Formats} formats */
export const setDeviceFormats = (formats) => void (current = formats);

/**
 * Writes text whose dates and numbers are the same on every device.
 * @template T
 * @param {() => T} write It must not be asynchronous.
 */
export function inFixedFormats(write) {
  const before = current;
  current = FIXED;
  try {
    return write();
  } finally {
    current = before;
  }
}
