// The widths and heads of the dial-in table's columns, which have to fit a small phone in every language.
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';

import { textWidth } from '@/components/theme/textWidth';

/** @typedef {{ head: string, width: number }} Column */

/**
 * The next shorter form. "En tasse" becomes "Tasse".
 * A word ends in a consonant and keeps four letters: "Mahlgr.", "Mahlg.", "Mahl.".
 * @param {string} head
 */
const shorten = (head) =>
  head.includes(' ')
    ? upperFirst(head.split(' ').at(-1))
    : /^(.{3,}[^aeiouyàáãéèíóú.]).{2,}$/.exec(head)?.[1].concat('.');

/**
 * Widens each column to its head. Where that takes more than the room, the heads that stick out most are abbreviated.
 * @param {Column[]} columns Each as wide as its usual figure.
 * @param {number} room
 * @param {import('react-native').TextStyle} headStyle
 * @returns {Column[]}
 */
function fit(columns, room, headStyle) {
  // The heads are not bold.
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

/** Every row asks. */
export const fitColumns = memoize(fit, (...args) => JSON.stringify(args));
