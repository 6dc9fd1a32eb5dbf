// A field that holds several ids keeps them as one text: sorted, with a space between them, and null for none. So it
// is compared, copied and stored like any other value. A field with one id reads as a set of one.
import xor from 'lodash/xor';

/** @typedef {string | null} IdSet */

/** @param {unknown} set Anything but text, as in quarantine, holds none. */
export const idsIn = (set) => (typeof set === 'string' && set !== '' ? set.split(' ') : []);

/** @param {string[]} ids @returns {IdSet} */
export const toIdSet = (ids) => [...new Set(ids)].sort().join(' ') || null;

/** @param {IdSet | undefined} set @param {string} id */
export const hasId = (set, id) => idsIn(set).includes(id);

/**
 * @param {IdSet | undefined} set
 * @param {string} id
 * @param {boolean} isIn
 */
export const withId = (set, id, isIn) => (isIn ? toIdSet([...idsIn(set), id]) : filterIds(set, (each) => each !== id));

/** @param {IdSet | undefined} set @param {(id: string) => unknown} isKept */
export const filterIds = (set, isKept) => toIdSet(idsIn(set).filter(isKept));

/** The ids that are in one of two sets only. @param {IdSet | undefined} a @param {IdSet | undefined} b */
export const differingIds = (a, b) => xor(idsIn(a), idsIn(b));

/**
 * A set after the change that made `to` of `from`. Its other ids stay as they are.
 * @param {IdSet | undefined} set
 * @param {IdSet | undefined} from
 * @param {IdSet | undefined} to
 */
export const withSameChange = (set, from, to) =>
  differingIds(from, to).reduce((result, id) => withId(result, id, hasId(to, id)), set ?? null);
