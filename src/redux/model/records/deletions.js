// A record that was deleted, or merged into another, leaves a marker, so that no backup brings it back unasked.
import * as v from '@badrap/valita';

import { isId } from '@/redux/model/values/ids';
import { nextUpdateTime } from '@/redux/model/values/time';
import { FIELD_TIMES, UTC_INSTANT } from './fieldTimes';
import { ENTITIES } from './records';

/** @import { FieldTimes } from './fieldTimes' */
/** @import { Entity } from './records' */

/**
 * The user's last decision about a record. It holds nothing of the record's content.
 * @typedef {object} Deletion
 * @property {Entity} entity
 * @property {string} id
 * @property {string} decidedAt
 * @property {boolean} [isUndone] The record was brought back. The marker stays, so that this reaches other devices too.
 * @property {string} [intoId] The item that it was merged into.
 * @property {FieldTimes} [fieldTimes] Those of a merged item, which tell the edits that the merge did not include.
 */

/**
 * A decision that replaces an earlier one, whatever the clock says.
 * @param {Omit<Deletion, 'decidedAt'>} decision
 * @param {Deletion} [earlier]
 * @param {string} [at] When it was made, if not now.
 * @returns {Deletion}
 */
export const decide = (decision, earlier, at) => ({ ...decision, decidedAt: nextUpdateTime(earlier?.decidedAt, at) });

/**
 * Sorts by time. In a tie, what keeps more of the record comes later.
 * @param {Deletion} [deletion]
 */
export const rankOf = (deletion) =>
  deletion ? `${deletion.decidedAt} ${deletion.isUndone ? 1 : 0} ${deletion.intoId ?? ''}` : '';

const ID = v.string().assert(isId);

const IN_BACKUP = v.object({
  entity: v.union(...ENTITIES.map((entity) => v.literal(entity))),
  id: ID,
  decidedAt: UTC_INSTANT,
  isUndone: v.boolean().optional(),
  intoId: ID.optional(),
  fieldTimes: FIELD_TIMES.optional(),
});

/**
 * @param {unknown} entry Of a backup's list `deletions`.
 * @returns {Deletion[]} None, when it cannot be read.
 */
export function readDeletion(entry) {
  const result = IN_BACKUP.try(entry, { mode: 'strip' });
  return result.ok ? [result.value] : [];
}

/**
 * Release 1.1.0 kept only merges, in `mergedItems`. There an `intoId` of null meant Undo.
 * @param {any} entry
 */
export const readMergedItem = (entry) =>
  readDeletion(entry?.intoId === null ? { ...entry, intoId: undefined, isUndone: true } : entry);
