// What an item gains when another is merged into it.
import difference from 'lodash/difference';
import pick from 'lodash/pick';

import { withChanges } from './edits';
import { FIELD_GROUPS, isBadMix } from './fieldGroups';
import { contentKeys, isBlank } from './fields';
import { editTimeOf, justAfter, timeOf, timesOf, withTimes } from './fieldTimes';
import { editsOfBoth, hasEditsOf, joinNotes } from './noteEdits';

/** @import { FieldGroup } from './fieldGroups' */
/** @import { FieldTimes } from './fieldTimes' */
/** @import { Version } from './mergeVersions' */
/** @import { Entity } from './records' */

/** These are not simply taken where the target has none. */
const WITH_OWN_RULES = ['name', 'notes', 'archived', 'previousBagId'];

/**
 * The keys of an item's details, with those together that belong together.
 * @param {Entity} kind
 * @returns {FieldGroup[]}
 */
function detailGroupsOf(kind) {
  const keys = difference(contentKeys(kind), WITH_OWN_RULES);
  const groups = FIELD_GROUPS.filter((group) => keys.includes(group.keys[0]));
  const alone = difference(keys, ...groups.map((group) => group.keys));
  return [...groups, ...alone.map((key) => ({ keys: [key], rules: [] }))];
}

/**
 * The source's details that the target takes. A group is taken only if the two agree on the rest of it, so that
 * the price of one bag never goes with the weight of another.
 * @param {Entity} kind
 * @param {Version} source
 * @param {Version} target
 * @param {(key: string) => boolean} isWanted
 */
function takenDetails(kind, source, target, isWanted) {
  const keys = detailGroupsOf(kind).flatMap((group) => {
    const differing = group.keys.filter((key) => !isBlank(source[key]) && source[key] !== target[key]);
    const wanted = differing.filter(isWanted);
    const contradicts = differing.some((key) => !isBlank(target[key]) && !wanted.includes(key));
    return contradicts || isBadMix(group, { ...target, ...pick(source, wanted) }, [source, target]) ? [] : wanted;
  });
  return pick(source, keys);
}

/**
 * The details that the target lacks, and the source's notes. The two are one bag, so its later weighing holds.
 * @param {Entity} kind
 * @param {Version} source
 * @param {Version} target
 * @returns {Record<string, any>}
 */
export function gainsFrom(kind, source, target) {
  const { notes, fit } = joinNotes(target.notes, source.notes);
  const previousBagId = [target.previousBagId, source.previousBagId].find(
    (id) => id && id !== source.id && id !== target.id,
  );
  const newer = source.weighedAt > target.weighedAt ? ['weighedG', 'weighedAt'] : [];
  return {
    ...takenDetails(kind, source, target, (key) => isBlank(target[key]) || newer.includes(key)),
    ...(fit && 'notes' in target && { notes }),
    ...('previousBagId' in target && { previousBagId: previousBagId ?? null }),
    archived: source.archived && target.archived,
  };
}

/**
 * The keys of the source's details that go when it is merged, since the target keeps its own.
 * @param {Entity} kind
 * @param {Version} source
 * @param {Version} target
 */
export function detailsLeftBehind(kind, source, target) {
  const result = { ...target, ...gainsFrom(kind, source, target) };
  return difference(contentKeys(kind), WITH_OWN_RULES).filter(
    (key) => !isBlank(source[key]) && source[key] !== result[key],
  );
}

/**
 * Each value keeps the time that it had in the source, so it never replaces a later edit from another device.
 * @template {Version} T
 * @param {T} target
 * @param {Version} source
 * @param {Record<string, any>} gains
 * @returns {T}
 */
function withValuesFrom(target, source, gains) {
  const result = Object.keys(gains).reduce(
    (item, key) => withChanges(item, /** @type {Partial<T>} */ ({ [key]: gains[key] }), { at: timeOf(source, key) }),
    target,
  );
  if (!('notes' in gains)) return result;
  const times = timesOf(result);
  return withTimes(result, { ...times, noteEdits: editsOfBoth(times.noteEdits, timesOf(source).noteEdits) });
}

/**
 * The target after "Merge into…".
 * @template {Version} T
 * @param {Entity} kind
 * @param {Version} source
 * @param {T} target
 */
export const withGains = (kind, source, target) => withValuesFrom(target, source, gainsFrom(kind, source, target));

/**
 * The target with what was typed into the source on a device that did not know of the merge yet.
 * @template {Version} T
 * @param {Entity} kind
 * @param {Version} source
 * @param {T} target It has its gains already.
 * @param {FieldTimes} [merged] The source's times when it was merged. Release 1.1.0 kept none, so any edit may be new.
 * @returns {{ target: T, isWhole: boolean }} It is not whole when the two notes are too long together.
 */
export function withLaterEdits(kind, source, target, merged = { base: source.createdAt, changed: {} }) {
  /** @param {string} key */
  const wasMissed = (key) => timeOf(source, key) > (merged.changed[key] ?? merged.base);
  /** @param {string} key */
  const fillsBlank = (key) => isBlank(target[key]) && !editTimeOf(target, key);
  // A value that the target gained is dated no earlier than the target itself, however old it is.
  /** @param {string} key */
  const typedAt = (key) => (timeOf(target, key) === justAfter(timesOf(target).base) ? '' : timeOf(target, key));
  /** @param {string} key */
  const isLaterEdit = (key) => (editTimeOf(source, key) ?? '') > typedAt(key);
  const details = takenDetails(kind, source, target, (key) => wasMissed(key) && (fillsBlank(key) || isLaterEdit(key)));

  const { noteEdits } = timesOf(source);
  const hasNewNote = noteEdits
    ? !hasEditsOf(editsOfBoth(merged.noteEdits, timesOf(target).noteEdits), noteEdits)
    : wasMissed('notes');
  const { notes, fit } = joinNotes(target.notes, hasNewNote ? source.notes : null);
  return { target: withValuesFrom(target, source, { ...details, ...(hasNewNote && fit && { notes }) }), isWhole: fit };
}
