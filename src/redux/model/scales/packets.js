// Bytes as a scale sends them. A Bluetooth packet can hold a part of a frame, or several frames.

/** @typedef {number[]} Bytes */

/** @param {string} hex @returns {Bytes} */
export const fromHex = (hex) => (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));

/** @param {Bytes} bytes */
export const bigEndian = (bytes) => bytes.reduce((value, byte) => value * 256 + byte, 0);

/** @param {Bytes} bytes */
export const littleEndian = (bytes) => bytes.reduceRight((value, byte) => value * 256 + byte, 0);

/**
 * Reads a number as two's complement.
 * @param {number} value
 * @param {number} bits
 */
export const signed = (value, bits) => (value >= 2 ** (bits - 1) ? value - 2 ** bits : value);

/** @param {Bytes} bytes */
export const xorOf = (bytes) => bytes.reduce((all, byte) => all ^ byte, 0);

/** @param {Bytes} bytes */
export const sumOf = (bytes) => bytes.reduce((all, byte) => all + byte, 0) % 256;

/**
 * @typedef {object} Framing
 * @property {string[]} headers In hex. Every frame starts with one of them.
 * @property {(start: Bytes) => number} lengthOf NaN while too few bytes have come to tell.
 * @property {(frame: Bytes) => boolean} [isSound] By its checksum, where that can be trusted.
 */

/** A damaged length would otherwise hold up the frames behind it. */
const LONGEST_FRAME = 64;

/**
 * Returns a function that takes each packet, and gives the frames that it completes. Bytes of no sound frame are dropped.
 * @param {Framing} framing
 * @returns {(packet: Bytes) => Bytes[]}
 */
export function createFramer({ headers, lengthOf, isSound = () => true }) {
  const starts = headers.map(fromHex);
  /** As far as the bytes go. @param {Bytes} bytes @param {Bytes} header */
  const matches = (bytes, header) => header.slice(0, bytes.length).every((byte, at) => byte === bytes[at]);
  /** The frame at the start of some bytes: null if there is none, and undefined while it is unfinished. @param {Bytes} bytes */
  function frameAt(bytes) {
    const length = starts.some((header) => matches(bytes, header)) ? lengthOf(bytes) : Infinity;
    if (length > LONGEST_FRAME) return null;
    if (!(length <= bytes.length)) return undefined;
    return isSound(bytes.slice(0, length)) ? bytes.slice(0, length) : null;
  }
  /** @type {Bytes} */
  let rest = [];

  return (packet) => {
    // A packet that starts with a whole frame shows that the unfinished one was cut off.
    rest = frameAt(packet) ? packet : [...rest, ...packet];
    const frames = [];
    while (rest.length > 0) {
      const frame = frameAt(rest);
      if (frame === undefined) break;
      if (frame) frames.push(frame);
      rest = rest.slice(frame?.length ?? 1);
    }
    return frames;
  };
}
