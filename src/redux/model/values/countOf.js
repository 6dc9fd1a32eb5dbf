import { plural, t } from '@lingui/core/macro';

/** @satisfies {Record<string, (count: number) => string>} */
const COUNTED = {
  shots: (count) => plural(count, { one: '# shot', other: '# shots' }),
  beans: (count) => plural(count, { one: '# bean', other: '# beans' }),
  machines: (count) => plural(count, { one: '# machine', other: '# machines' }),
  grinders: (count) => plural(count, { one: '# grinder', other: '# grinders' }),
  baskets: (count) => plural(count, { one: '# basket', other: '# baskets' }),
  events: (count) => plural(count, { one: '# event', other: '# events' }),
  curves: (count) => plural(count, { one: '# curve', other: '# curves' }),
  portions: (count) => plural(count, { one: '# portion', other: '# portions' }),
  bags: (count) => plural(count, { one: '# bag', other: '# bags' }),
  wholeBags: (count) => plural(count, { one: '# whole bag', other: '# whole bags' }),
  photos: (count) => plural(count, { one: '# photo', other: '# photos' }),
  tags: (count) => plural(count, { one: '# tag', other: '# tags' }),
  records: (count) => plural(count, { one: '# record', other: '# records' }),
  items: (count) => plural(count, { one: '# item', other: '# items' }),
  files: (count) => plural(count, { one: '# file', other: '# files' }),
  rows: (count) => plural(count, { one: '# row', other: '# rows' }),
  brews: (count) => plural(count, { one: '# brew', other: '# brews' }),
};

/** @typedef {keyof typeof COUNTED} Counted */

/**
 * "1 shot", "1,200 shots", to stand alone. Within a sentence, a count needs a plural of its own.
 * @param {number} count
 * @param {Counted} what
 */
export const countOf = (count, what) => COUNTED[what](count);

/**
 * "3 shots: Yield is blank."
 * @param {number} count
 * @param {Counted} what
 * @param {string} sentence What is true of each of them.
 */
export const countedSentence = (count, what, sentence) => t`${{ counted: countOf(count, what) }}: ${sentence}`;
