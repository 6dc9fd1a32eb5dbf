import pick from 'lodash/pick';

import { LIMITS } from '@/redux/model/values/limits';
import { isLongerThan } from '@/redux/model/values/text';
import { nextUpdateTime } from '@/redux/model/values/time';
import { ENTITY_FIELDS, keysOf } from './fields';

/** @import { Entity, LibraryKind, Records } from './records' */

/**
 * What a change to many records did to one of them.
 * @typedef {{ entity: Entity, id: string, from: Record<string, any>, to: Record<string, any>, madeAt: string }} BulkEdit
 */

/**
 * A record after a change. A mark of personal best is not an edit, so alone it leaves the update time.
 * @template {Records[Entity]} T
 * @param {T} record
 * @param {Partial<T>} changes
 * @param {(updatedAt: string) => string} [timeAfter]
 * @returns {T}
 */
export function withChanges(record, changes, timeAfter = nextUpdateTime) {
  const keys = /** @type {(keyof T)[]} */ (Object.keys(changes));
  const isEdited = keys.some((key) => key !== 'isPersonalBest' && changes[key] !== record[key]);
  return { ...record, ...changes, ...(isEdited && { updatedAt: timeAfter(record.updatedAt) }) };
}

/**
 * A record after a change to many, or after its Undo. It is only just newer than it was, so in a merge it replaces an
 * untouched copy, and never a rating or a note that another device has added.
 * @template {Records[Entity]} T
 * @param {T} record
 * @param {Partial<T>} changes
 */
export const withBulkChanges = (record, changes) =>
  withChanges(record, changes, (updatedAt) => new Date(Date.parse(updatedAt) + 1).toISOString());

/**
 * The notes of an item once another is merged into it.
 * @param {Record<string, any>} source
 * @param {Record<string, any>} target
 */
export function joinedNotes(source, target) {
  // It has them already when the same merge came from another device.
  const hasNotes = `\n${target.notes ?? ''}\n`.includes(`\n${source.notes}\n`);
  const notes = [target.notes, !hasNotes && source.notes].filter(Boolean).join('\n');
  return { notes, fit: !isLongerThan(notes, LIMITS.noteLength) };
}

/**
 * What an item gains from another that is merged into it: the details that it lacks, and the other's notes.
 * @param {LibraryKind} kind
 * @param {Record<string, any>} source
 * @param {Record<string, any>} target
 * @returns {Record<string, any>}
 */
export function gainsFrom(kind, source, target) {
  const blanks = keysOf(ENTITY_FIELDS[kind]).filter((key) => target[key] === null && source[key] !== null);
  const { notes, fit } = joinedNotes(source, target);
  const gains = {
    ...pick(source, blanks),
    ...(notes && fit && { notes }),
    archived: source.archived && target.archived,
  };
  if (kind !== 'beans') return gains;
  const previousBagId = [target.previousBagId, source.previousBagId].find(
    (id) => id && id !== source.id && id !== target.id,
  );
  return { ...gains, previousBagId: previousBagId ?? null };
}
