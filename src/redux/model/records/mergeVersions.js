// Merges two versions of one record, field by field. The result is the same whichever comes first, and however often
// it is done.
import mergeWith from 'lodash/mergeWith';
import sortBy from 'lodash/sortBy';

import { STAND_IN_TIME } from '@/redux/model/values/time';
import { FIELD_GROUPS, isBadMix } from './fieldGroups';
import { contentKeys, isBlank, timedGroupsOf } from './fields';
import { BEST, editTimeOf, justAfter, laterOf, replacedInBoth, timeOf, timesOf, withTimes } from './fieldTimes';
import { SET_KEYS } from './kinds';
import { editsOfBoth, hasEditsOf, joinNotes, noteEditId } from './noteEdits';
import { mergeSets } from './setTimes';

/** @import { Entity, Stamps } from './records' */
/** @typedef {Stamps & Record<string, any>} Version */

/**
 * Two versions that were made apart, such as a bean and its bare name in a CSV file, share no past. There, a blank that
 * nobody cleared says nothing, and a value that nobody edited is older than any edit.
 * @param {Version} version
 * @param {string} key
 */
function timeWhenApart(version, key) {
  const { base } = timesOf(version);
  return editTimeOf(version, key) ?? (isBlank(version[key]) ? '' : base === version.createdAt ? '0' : base);
}

/**
 * @param {Version} a
 * @param {Version} b
 * @param {string[]} keys Fields that have one time.
 * @param {Version | null} original Of two that were made apart, the first.
 * @returns {Version[]} The one that gives way, and the one whose values hold.
 */
function inOrderOfTime(a, b, keys, original) {
  const [key] = keys;
  const [timeOfA, timeOfB] = original
    ? [timeWhenApart(a, key), timeWhenApart(b, key)]
    : [timeOf(a, key), timeOf(b, key)];
  if (timeOfA !== timeOfB) return timeOfA < timeOfB ? [a, b] : [b, a];
  if (!original && keys.every((each) => a[each] === b[each])) return [a, b];
  // Ties go by rules that both devices reach alike.
  return sortBy(
    [a, b],
    [
      (version) => version.createdAt === original?.createdAt,
      (version) => !isBlank(version[key]),
      (version) => JSON.stringify(keys.map((each) => version[each])),
    ],
  );
}

/**
 * A note from a release or a program that lists no edits counts as one edit.
 * @param {Version} version
 */
export const noteEditsOf = (version) =>
  timesOf(version).noteEdits ?? { [noteEditId(timeOf(version, 'notes'), version.notes)]: 1 };

/**
 * Gives the note its text where the edits that went into both versions say more than their times.
 * @param {Version} earlier
 * @param {Version} later
 * @returns {{ notes: string | null, noteEdits: import('./noteEdits').NoteEdits, isNew?: boolean, clashes?: boolean }}
 */
function mergeNotes(earlier, later) {
  const earlierEdits = timesOf(earlier).noteEdits;
  const laterEdits = earlierEdits && earlier.notes !== later.notes ? noteEditsOf(later) : timesOf(later).noteEdits;
  const noteEdits = editsOfBoth(earlierEdits, laterEdits);
  if (earlier.notes === later.notes || hasEditsOf(laterEdits, earlierEdits)) return { notes: later.notes, noteEdits };
  if (hasEditsOf(earlierEdits, laterEdits)) return { notes: earlier.notes, noteEdits };
  const { notes, fit } = joinNotes(earlier.notes, later.notes);
  return fit ? { notes, noteEdits, isNew: notes !== later.notes } : { notes: later.notes, noteEdits, clashes: true };
}

/**
 * @template {Version} T
 * @param {Entity} entity
 * @param {T} a
 * @param {T} b
 * @param {boolean} [wereMadeApart]
 * @returns {{ merged: T, clashes: string[][] }} `clashes` are fields whose values cannot be combined. They are all
 *   taken from the version that changed one of them last.
 */
export function mergeVersions(entity, a, b, wereMadeApart = false) {
  const [first, second] = sortBy([a, b], [({ createdAt }) => createdAt === STAND_IN_TIME, 'createdAt', 'updatedAt']);
  const original = wereMadeApart ? first : null;
  /** @type {Version} */
  const merged = { ...first };
  /** @type {Record<string, string>} */
  const changed = {};
  /** @type {string[][]} */
  const clashes = [];
  let noteEdits;

  for (const keys of timedGroupsOf(entity)) {
    const [key] = keys;
    if (SET_KEYS.includes(key)) {
      const set = mergeSets([first, second], key, wereMadeApart);
      merged[key] = set.value;
      Object.assign(changed, set.changed);
      continue;
    }
    const [earlier, later] = inOrderOfTime(first, second, keys, original);
    for (const each of keys) merged[each] = later[each];
    changed[key] = timeOf(later, key);
    // The result has to win against the other version next time too, when the two may no longer count as made apart.
    const isAtRisk = original && earlier.createdAt === first.createdAt && timeOf(earlier, key) >= changed[key];
    if (isAtRisk && keys.some((each) => earlier[each] !== later[each])) changed[key] = justAfter(timeOf(earlier, key));
    if (key !== 'notes') continue;
    const note = mergeNotes(earlier, later);
    [merged.notes, noteEdits] = [note.notes, note.noteEdits];
    if (note.isNew) changed.notes = justAfter(changed.notes);
    if (note.clashes) clashes.push(keys);
  }

  for (const group of FIELD_GROUPS.filter(({ keys }) => contentKeys(entity).includes(keys[0]))) {
    if (!isBadMix(group, merged, [a, b])) continue;
    const { keys } = group;
    const [, later] = sortBy(
      [first, second],
      [
        (version) => keys.map((key) => timeOf(version, key)).reduce(laterOf),
        (version) => JSON.stringify(keys.map((key) => version[key])),
      ],
    );
    for (const key of keys.filter((each) => merged[each] !== later[each])) {
      [merged[key], changed[key]] = [later[key], justAfter(changed[key])];
    }
    clashes.push(keys);
  }

  // A shot alone does not decide its mark, since a bean has only one: planBests.js has the last word.
  if (BEST in merged) {
    const [, later] = sortBy([first, second], [(version) => editTimeOf(version, BEST) ?? '', BEST]);
    merged[BEST] = later[BEST];
    if (editTimeOf(later, BEST)) changed[BEST] = timeOf(later, BEST);
  }

  const [times, otherTimes] = [timesOf(first), timesOf(second)];
  return {
    merged: withTimes(/** @type {T} */ (merged), {
      base: original ? times.base : laterOf(times.base, otherTimes.base),
      changed,
      replaced: replacedInBoth(times.replaced, otherTimes.replaced),
      noteEdits,
      turnedDown: mergeWith({ ...times.turnedDown }, otherTimes.turnedDown, (time = '', other) => laterOf(time, other)),
    }),
    clashes,
  };
}
