// @ts-expect-error The package ships no types.
import MurmurHash3 from 'imurmurhash';

/** @param {number} half */
const toDigits = (half) => half.toString(16).padStart(4, '0');

/** @param {string} text @param {number} seed */
function hashOf(text, seed) {
  const hash = MurmurHash3(text, seed).result();
  // Engines write a small integer many times quicker than one of 32 bits.
  return toDigits(hash >>> 16) + toDigits(hash & 0xffff);
}

/**
 * A UUID (version 8) that the same content always gives. Changing how it is made would
 * make every user's next import add their whole log again.
 * @param {string} content
 */
export function stableId(content) {
  // The hash reads one byte for each character, so wider characters could collide. They are written as their codes.
  const text = content.replace(/[^\0-\x7f]/g, (character) => `\\${character.charCodeAt(0)};`);
  const [a, b, c] = [hashOf(text, 1), hashOf(text, 2), hashOf(text, 3)];
  return `${a}-${b.slice(0, 4)}-8${b.slice(4, 7)}-8${b[7]}00-0000${c}`;
}

/**
 * The same for content that names its record, as a date does a machine's shot. Import takes it for the record's own id,
 * and does not look for a similar one.
 * @param {string} content
 */
export const stableOwnId = (content) => stableId(content).replace(/0000(?=\w{8}$)/, '0001');

/** @param {string} id */
export const isStableId = (id) => /^\w{8}-\w{4}-8\w{3}-8\w00-0000\w{8}$/.test(id);

/** @param {string} text */
export const isId = (text) => /^[\w-]{1,64}$/.test(text);

/**
 * @template {{ id: string }} T
 * @param {T[]} records
 */
export const byId = (records) => new Map(records.map((record) => [record.id, record]));
