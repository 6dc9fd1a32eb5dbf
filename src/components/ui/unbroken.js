/** @import { ReactNode } from 'react' */

/**
 * Keeps each figure on one line with its unit.
 * @param {string[]} parts Text and figures, by turns.
 * @returns {ReactNode}
 */
export const unbroken = (parts) =>
  parts.map((part, index) => (index % 2 ? part.replace(' ', '\u00a0') : part)).join('');
