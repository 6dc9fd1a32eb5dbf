// Base64 from bytes to bytes. Libraries go through strings, which for a photo make ten times its size in garbage.

const DIGITS = Uint8Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/', (digit) =>
  digit.charCodeAt(0),
);
const VALUES = Uint8Array.from({ length: 256 }, (_, byte) => Math.max(DIGITS.indexOf(byte), 0));
const PADDING = '='.charCodeAt(0);

/** @param {Uint8Array} bytes */
export function toBase64(bytes) {
  const { length } = bytes;
  const digits = new Uint8Array(4 * Math.ceil(length / 3));
  for (let from = 0, to = 0; from < length; from += 3, to += 4) {
    // A byte past the end counts as 0.
    const group = (bytes[from] << 16) | (bytes[from + 1] << 8) | bytes[from + 2];
    digits[to] = DIGITS[group >> 18];
    digits[to + 1] = DIGITS[(group >> 12) & 63];
    digits[to + 2] = DIGITS[(group >> 6) & 63];
    digits[to + 3] = DIGITS[group & 63];
  }
  return digits.fill(PADDING, Math.ceil((4 * length) / 3));
}

/**
 * It checks nothing: what is not base64 gives bytes that fail their checksum.
 * @param {Uint8Array} digits
 */
export function fromBase64(digits) {
  let { length } = digits;
  while (digits[length - 1] === PADDING) length -= 1;
  const bytes = new Uint8Array(Math.floor((3 * length) / 4));
  for (let from = 0, to = 0; from < length; from += 4, to += 3) {
    const group =
      (VALUES[digits[from]] << 18) |
      (VALUES[digits[from + 1]] << 12) |
      (VALUES[digits[from + 2]] << 6) |
      VALUES[digits[from + 3]];
    // A byte past the end is dropped.
    bytes[to] = group >> 16;
    bytes[to + 1] = group >> 8;
    bytes[to + 2] = group;
  }
  return bytes;
}
