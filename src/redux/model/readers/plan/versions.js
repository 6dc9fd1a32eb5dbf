// Two versions of one record: what they differ in, and which values the user wants.
import memoize from 'lodash/memoize';
import omit from 'lodash/omit';

import { ENTITY_FIELDS, keysOf } from '@/redux/model/records/fields';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @typedef {Record<string, any>} Values A record of any entity, or a part of one. */
/** @typedef {'local' | 'file' | 'both'} Choice With `both`, they are two records after all. */

/**
 * What the file would change in a local record.
 * @typedef {object} Offer
 * @property {string} id The key of the user's answer.
 * @property {Values} local
 * @property {Values} values The file's.
 * @property {Choice[]} choices
 * @property {Choice | null} usual What holds without an answer. With null, nothing is imported until there is one.
 * @property {Choice | null} choice
 * @property {boolean} [isOlder] The file's version has an earlier update time.
 */

/**
 * What an import does with one valid record of the file.
 * @typedef {object} Step
 * @property {Entity} entity
 * @property {Values} record The file's version.
 * @property {Values} [original] That as the file has it, where `record` is in this log's ids.
 * @property {Values} [before] The local one. It is read only where something may change.
 * @property {Values} [after] What is written.
 * @property {Offer} [offer]
 * @property {boolean} [claimsBest] The file marks this shot.
 * @property {boolean} [isUnlinked] The bean's previous bag is unknown.
 * @property {boolean} [isGone] It was here before, and was deleted or merged into another.
 */

/** Nobody edits two shots, or one shot twice, within this time. */
const ONE_SAVE_MS = 500;

/** Closer times come from one save, or from changes to many records, which tell nothing of when they were made. */
export const areSavesApart = (/** @type {Values} */ a, /** @type {Values} */ b) =>
  Math.abs(Date.parse(a.updatedAt) - Date.parse(b.updatedAt)) >= ONE_SAVE_MS;

const NO_CONTENT = ['id', 'createdAt', 'updatedAt', 'isPersonalBest'];

/** The fields that an edit changes. A mark of personal best is not one: it is settled for each bean. */
export const contentKeys = memoize(
  /** @param {Entity} entity @returns {string[]} */
  (entity) => keysOf(ENTITY_FIELDS[entity]).filter((key) => !NO_CONTENT.includes(key)),
);

/** @param {unknown} value */
export const isBlank = (value) => value === null || value === undefined || value === false;

/** @param {Values} record */
export const wasEdited = ({ createdAt, updatedAt }) => updatedAt !== createdAt;

/** @param {string} instant */
export const justAfter = (instant) => new Date(Date.parse(instant) + 1).toISOString();

/**
 * Offers the file's values. Without an answer they are taken, but for the contested ones.
 * @param {{ id: string, local: Values, values: Values, contested: string[], isGuess?: boolean, isOpen?: boolean }} difference
 *   `isGuess`: the two may be different records. `isOpen`: only the user can tell.
 * @param {Answers} answers
 * @returns {{ offer: Offer, taken: Values }}
 */
export function offerValues({ id, local, values, contested, isGuess, isOpen }, answers) {
  /** @type {Choice[]} */
  const choices = isGuess ? ['local', 'file', 'both'] : ['local', 'file'];
  const usual = isOpen ? null : contested.length > 0 ? 'local' : 'file';
  const choice = choices.find((each) => each === answers[id]) ?? usual;
  const taken = choice === 'file' ? values : choice === 'local' && usual === 'local' ? omit(values, contested) : {};
  return { offer: { id, local, values, choices, usual, choice }, taken };
}
