// The widths and headings of the dial-in table's columns, which have to fit a small phone in every language.
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';

import { textWidth } from '@/components/theme/textWidth';

/** @typedef {{ head: string, width: number }} Column */

/**
 * Shortens a heading by one step. Several words become the last one: "En tasse" becomes "Tasse".
 * A single word is cut after a consonant, and keeps at least four letters: "Mahlgr.", "Mahlg.", "Mahl.".
 * @param {string} head
 */
const shorten = (head) =>
  head.includes(' ')
    ? upperFirst(head.split(' ').at(-1))
    : /^(.{3,}[^aeiouyàáãéèíóú.]).{2,}$/.exec(head)?.[1].concat('.');

/**
 * Widens each column to fit its heading. If the columns then need more room than there is, the headings that stick out
 * most are abbreviated.
 * @param {Column[]} columns Each as wide as its usual figure.
 * @param {number} room
 * @param {import('react-native').TextStyle} headStyle
 * @returns {Column[]}
 */
function fit(columns, room, headStyle) {
  // The headings are not bold, and so a little narrower than `textWidth` estimates.
  const widthOf = (/** @type {string} */ head) => 0.95 * textWidth(head, headStyle);
  const widened = columns.map(({ head, width }) => ({ head, width: Math.max(width, widthOf(head)) }));
  // With large text the figures take several lines anyway.
  if (sumBy(widened, 'width') <= room || sumBy(columns, 'width') > room) return widened;
  const longest = maxBy(
    columns.filter(({ head, width }) => widthOf(head) > width && shorten(head)),
    ({ head, width }) => widthOf(head) - width,
  );
  const head = longest && shorten(longest.head);
  return head
    ? fit(
        columns.map((column) => (column === longest ? { ...column, head } : column)),
        room,
        headStyle,
      )
    : widened;
}

/** Memoized, since every row of the table calls it with the same arguments. */
export const fitColumns = memoize(fit, (...args) => JSON.stringify(args));
