// Merges a record of another app's file, or of our CSV, with its local one, field by field:
// what changed in the file is taken, unless that field was changed here too.
import pick from 'lodash/pick';

import { withChanges } from '@/redux/model/records/edits';
import { isSame, comparable } from './importEntries';
import { isBlank } from '@/redux/model/records/fields';
import { offerValues, wasEdited } from './versions';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Step, Values } from './versions' */

/**
 * @typedef {object} Match
 * @property {Entity} entity
 * @property {string} id The one under which it is remembered.
 * @property {Values} record
 * @property {string[]} keys The fields that the file has for it.
 * @property {Values} fileValues Their values.
 * @property {string} [localId] Absent for a new record.
 * @property {Values} [before] The local record, where the file may change it.
 * @property {ImportEntry} [entry]
 * @property {'sure' | 'unsure'} [guess] It was found by likeness, not by an id.
 * @property {boolean} [isGone] It was deleted or discarded here.
 * @property {boolean} [isMerged] Its item was merged into the one with `localId`. Undo can end that, so it is not remembered.
 * @property {boolean} [isIdTaken]
 * @property {string} [spareId] The id under which it is remembered, if its own turns out to be another file's row.
 * @property {number} [ownLength] That of the user's own note, where remarks follow it.
 * @property {boolean} [isRenamed] The row names an item that was found by likeness, and is asked about.
 * @property {string} [itemId] The item in quarantine that this row puts right.
 */

/** Release 1.0.0 lacked these, so a record that it imported has them blank whatever was edited there. */
const LATER_KEYS = ['pressureBar', 'grinderRpm', 'firstDripS', 'tdsPercent', 'price', 'frozenDate', 'thawedDate'];

/**
 * The fields to take from the file, and those among them that may hold an edit made here.
 * @param {Match} match
 * @param {Values} before
 * @param {boolean} isOurCsv
 */
function findChanges({ record, keys, fileValues, entry, guess }, before, isOurCsv) {
  const here = comparable(before, keys);
  const differing = keys.filter((key) => key !== 'isPersonalBest' && !isSame(fileValues[key], here[key]));
  const isUnedited = !wasEdited(before) || (isOurCsv && record.updatedAt >= before.updatedAt);
  const base = entry?.fileValues ?? (isUnedited ? here : null);
  if (base) {
    const changed = differing.filter((key) => !isSame(fileValues[key], base[key]));
    return { changed, contested: changed.filter((key) => !isSame(here[key], base[key])), isUnclear: false };
  }
  // Nothing tells which side changed. A row with a new id has changed for certain, so it fills blanks and asks for the rest.
  const changed = differing.filter((key) => !isBlank(record[key]));
  /** @param {string} key */
  const fills = (key) => isBlank(before[key]) && (guess || (!isOurCsv && LATER_KEYS.includes(key)));
  const contested = changed.filter((key) => !fills(key));
  return { changed, contested, isUnclear: Boolean(guess) && contested.length > 0 };
}

/**
 * @param {Match} match
 * @param {Values} before
 * @param {boolean} isOurCsv
 * @param {Answers} answers
 * @returns {Pick<Step, 'after' | 'offer'>}
 */
export function mergeMatch(match, before, isOurCsv, answers) {
  const { entity, id, record, guess, isRenamed } = match;
  const { changed, contested, isUnclear } = findChanges(match, before, isOurCsv);
  if (changed.length === 0 && (guess !== 'unsure' || isRenamed)) return {};

  const withOffset = (/** @type {string[]} */ keys) =>
    keys.includes('pulledAt') ? [...keys, 'utcOffsetMinutes'] : keys;
  const { offer, taken } = offerValues(
    {
      id: `${entity} ${id}`,
      local: before,
      values: pick(record, withOffset(changed)),
      contested: withOffset(contested),
      isGuess: Boolean(guess),
      isOpen: isUnclear || guess === 'unsure',
    },
    answers,
  );
  if (Object.keys(taken).length === 0) return { offer };
  return { offer, after: withChanges(/** @type {any} */ (before), taken) };
}
