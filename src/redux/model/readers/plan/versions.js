// Two versions of one record: what they differ in, and which values the user wants.
import omit from 'lodash/omit';

import { timeOf } from '@/redux/model/records/fieldTimes';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @typedef {Record<string, any>} Values A record of any entity, or a part of one. */
/** @typedef {'local' | 'file' | 'both' | 'join' | 'delete'} Choice With `both`, two records or two notes both stay. */

/**
 * A choice in the preview, about a local record.
 * @typedef {object} Offer
 * @property {string} id The key of the user's answer.
 * @property {'sameRecord' | 'unclear' | 'cleared' | 'change' | 'conflict' | 'older' | 'best' | 'deleted' | 'twin'} topic
 *   The part of the preview that shows it. screens/Import/topics.js says what each means.
 * @property {Values} local
 * @property {Values} values The file's.
 * @property {Choice[]} choices
 * @property {Choice | null} usual What holds without an answer. With null, nothing is imported until there is one.
 * @property {Choice | null} choice
 * @property {boolean} [isOlder] All that is known of the file's version is that its time is earlier.
 */

/**
 * What an import does with one record.
 * @typedef {object} Step
 * @property {Entity} entity
 * @property {Values} record The file's version.
 * @property {Values} [original] That as the file has it, where `record` is in this log's ids.
 * @property {Values} [before] The local one. It is read only where something may change.
 * @property {Values} [after] What is written.
 * @property {Offer} [offer] About the record as a whole.
 * @property {Offer[]} [offers] About some of its fields.
 * @property {boolean} [claimsBest] The file marks this shot.
 * @property {Entity[]} [unlinkedFrom] The kinds of which it names an unknown record, and is stored without that link.
 * @property {boolean} [isGone] It was here before, and was deleted or merged into another.
 * @property {boolean} [isDeletedHere] Only "Bring back what you removed" adds it.
 * @property {boolean} [mustStay] It holds what was typed into a merged item.
 * @property {boolean} [isLocalOnly] The file does not have it, and `record` is the local one.
 * @property {boolean} [isRemoved] The import takes the local one out.
 */

/** The record as the import leaves it. @param {Step} step @returns {any} */
export const resultOf = ({ before, after, isRemoved }) => (isRemoved ? undefined : (after ?? before));

/**
 * Whether a field has changed since some time.
 * An edit made in release 1.0.0 or 1.1.0 counts for every field of its record.
 * @param {any} record
 * @param {string} key
 * @param {string} [since]
 */
export const wasEdited = (record, key, since = record.createdAt) => timeOf(record, key) > since;

/**
 * @param {Omit<Offer, 'choice'>} offer
 * @param {Answers} answers
 * @returns {Offer}
 */
export const makeOffer = (offer, answers) => ({
  ...offer,
  choice: offer.choices.find((choice) => choice === answers[offer.id]) ?? offer.usual,
});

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
  const topic = isOpen ? 'sameRecord' : usual === 'local' ? 'conflict' : 'change';
  const offer = makeOffer({ id, topic, local, values, choices, usual }, answers);
  const { choice } = offer;
  const taken = choice === 'file' ? values : choice === 'local' && usual === 'local' ? omit(values, contested) : {};
  return { offer, taken };
}
