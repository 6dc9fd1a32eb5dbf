// The one way to change a stored record: the editors, changes to many records, Undo, "Merge into…" and imports use it.
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { nextUpdateTime } from '@/redux/model/values/time';
import { BEST, editTimeOf, laterOf, replacedInBoth, timeKeyOf, timeOf, timesOf, withTimes } from './fieldTimes';
import { hasEditsOf, noteEditId, withNoteEdit } from './noteEdits';
import { changedMemberKeys, memberKey, membersOf } from './setTimes';

/** @import { Timed } from './fieldTimes' */
/** @typedef {Record<string, any>} Values */

const BOOKKEEPING = ['id', 'createdAt', 'updatedAt', 'fieldTimes'];

/**
 * The keys of the changes that give a record another value.
 * @param {Values} record
 * @param {Values} changes
 */
export const changedKeys = (record, changes) =>
  Object.keys(changes).filter((key) => changes[key] !== record[key] && key in record && !BOOKKEEPING.includes(key));

/**
 * Whether two versions of a record agree in every value and every time.
 * @param {Values} a
 * @param {Values} b
 */
export const isSameVersion = (a, b) =>
  changedKeys(a, b).length === 0 && BOOKKEEPING.every((key) => isEqual(a[key], b[key]));

/**
 * @typedef {object} How
 * @property {string} [at] When the change was made, if not now.
 * @property {string} [noteEdit] One id for all the saves of a note that is saved as it is typed.
 */

/**
 * Sets fields, each with a later time than it had, whatever the clock says.
 * @template {Timed} T
 * @param {T} record
 * @param {Values} values
 * @param {How} [how]
 * @returns {T}
 */
export function withValues(record, values, { at, noteEdit } = {}) {
  if (isEmpty(values)) return record;
  const times = timesOf(record);
  const changed = { ...times.changed };
  let { replaced } = times;
  for (const key in values) {
    changed[timeKeyOf(key)] = nextUpdateTime(timeOf(record, key), at);
    for (const member of changedMemberKeys(record, key, values[key]))
      changed[member] = nextUpdateTime(timeOf(record, member), at);
    const earlier = editTimeOf(record, key);
    if (earlier) replaced = replacedInBoth(replaced, { [timeKeyOf(key)]: [earlier] });
  }
  const noteEdits =
    'notes' in values
      ? withNoteEdit(times.noteEdits, noteEdit ?? noteEditId(changed.notes, values.notes))
      : times.noteEdits;
  return withTimes({ ...record, ...values }, { ...times, changed, replaced, noteEdits });
}

/**
 * A record after a change. Only the fields that get another value get a new time.
 * @template {Timed} T
 * @param {T} record
 * @param {Partial<T>} changes
 * @param {How} [how]
 * @returns {T}
 */
export function withChanges(record, changes, how) {
  return withValues(record, pick(changes, changedKeys(record, changes)), how);
}

/**
 * For a change that only follows from another, as when a shot follows its bean into a merge. Each field keeps its
 * place in time, so that it never replaces what someone has typed into it on another device.
 * @template {Timed} T
 * @param {T} record
 * @param {Values} changes
 * @returns {T}
 */
export const withConsequences = (record, changes) =>
  changedKeys(record, changes).reduce((result, key) => {
    const members = changedMemberKeys(result, key, changes[key]);
    const at = (members.length > 0 ? members : [key]).map((each) => timeOf(result, each)).reduce(laterOf);
    return withValues(result, { [key]: changes[key] }, { at });
  }, record);

/**
 * The record with some fields as another version has them, and with that version's times for them.
 * @template {Timed} T
 * @param {T} record
 * @param {T} version
 * @param {string[]} keys
 * @returns {T}
 */
export function withFieldsOf(record, version, keys) {
  if (keys.length === 0) return record;
  const times = timesOf(record);
  const changed = { ...times.changed };
  const members = keys.flatMap((key) => membersOf([record, version], key).map((id) => memberKey(key, id)));
  for (const key of [...keys, ...members]) changed[timeKeyOf(key)] = timeOf(version, key);
  // A mark that was never changed has no time at all.
  if (keys.includes(BEST) && !editTimeOf(version, BEST)) delete changed[BEST];
  const { noteEdits } = keys.includes('notes') ? timesOf(version) : times;
  return withTimes({ ...record, ...pick(version, keys) }, { ...times, changed, noteEdits });
}

/**
 * Whether one version's value of a field was entered by someone who had the other's before them.
 * @param {Timed} later
 * @param {Timed} earlier
 * @param {string} key
 */
export const wasWrittenOver = (later, earlier, key) =>
  key === 'notes'
    ? hasEditsOf(timesOf(later).noteEdits, timesOf(earlier).noteEdits)
    : Boolean(timesOf(later).replaced?.[timeKeyOf(key)]?.includes(timeOf(earlier, key)));

/**
 * Notes that another device's value of a field was shown and not taken.
 * @template {Timed} T
 * @param {T} record
 * @param {string} key
 * @param {string} time That value's.
 * @returns {T}
 */
export function withTurnedDown(record, key, time) {
  const times = timesOf(record);
  return withTimes(record, { ...times, turnedDown: { ...times.turnedDown, [key]: time } });
}

/**
 * @param {Timed} record
 * @param {string} key
 * @param {string} time
 */
export const hasTurnedDown = ({ fieldTimes }, key, time) => fieldTimes?.turnedDown?.[key] === time;
