// An import entry says which local record a record of a file became, and what the file said about it.
// With it, a later version of the file changes that record instead of adding another.
import * as v from '@badrap/valita';
import groupBy from 'lodash/groupBy';

import { ENTITIES } from '@/redux/model/records/records';
import { isId, isStableId } from '@/redux/model/values/ids';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Values } from './versions' */

/**
 * @typedef {object} ImportEntry
 * @property {Entity} entity
 * @property {string} id The record's id in the file. A record that has no usable one gets it from its content.
 * @property {string} source The file: a token that all versions of one sheet share, or one of the three below.
 * @property {string} localId If the log has no such record, the user has deleted or discarded it.
 * @property {Values | null} fileValues What the file said at its last import, as `comparable` gives it.
 */

/** The record is not in any sheet that the log knows, or it has an id that does not depend on a sheet. */
export const NO_SHEET = '';
export const OUR_CSV = 'ourCsv';
/** Such an entry is a link: it says that another device has this local record under another id. */
export const OTHER_DEVICE = 'otherDevice';

/** Whether an entry is about a spreadsheet or another app's file. @param {ImportEntry} entry */
export const isForeign = ({ source }) => source !== OUR_CSV && source !== OTHER_DEVICE;

/** Whether it is about a row whose id comes from its content. @param {ImportEntry} entry */
export const isOfRow = (entry) => entry.entity === 'shots' && isForeign(entry) && isStableId(entry.id);

/** @param {Entity} entity @param {string} id @param {string} localId @returns {ImportEntry} */
export const toLink = (entity, id, localId) => ({ entity, id, localId, source: OTHER_DEVICE, fileValues: null });

/**
 * A backup holds entries in groups, since each group counts as one record against the limit on a file's size.
 * @param {ImportEntry[]} entries
 */
export const toBackupGroups = (entries) =>
  Object.values(groupBy(entries, ({ entity, source }) => `${entity} ${source}`)).map((group) => ({
    entity: group[0].entity,
    source: group[0].source,
    records: group.map(({ id, localId, fileValues }) => ({ id, ...(localId !== id && { localId }), seen: fileValues })),
  }));

const BACKUP_GROUP = v.object({
  entity: v.union(...ENTITIES.map((entity) => v.literal(entity))),
  source: v.string(),
  records: v.array(
    v.object({
      id: v.string(),
      localId: v.string().assert(isId).optional(),
      seen: v.record(v.union(v.string(), v.number(), v.boolean())).nullable(),
    }),
  ),
});

/**
 * Release 1.1.0 wrote a link's id as "A=B", and that of a row of our CSV as "id version".
 * @param {ImportEntry} entry
 * @returns {ImportEntry[]}
 */
function upgrade(entry) {
  const { entity, localId, fileValues } = entry;
  const ends = entry.id.split('=');
  if (ends.length > 1) return ends.filter((end) => end !== localId).map((end) => toLink(entity, end, localId));
  const [id, version] = entry.id.split(' ');
  return [version ? { ...entry, id, source: OUR_CSV, fileValues: { ...fileValues, version } } : entry];
}

/**
 * @param {unknown} group
 * @returns {ImportEntry[]} None, when it cannot be read.
 */
export function fromBackupGroup(group) {
  const result = BACKUP_GROUP.try(group, { mode: 'strip' });
  if (!result.ok) return [];
  const { entity, source, records } = result.value;
  return records.flatMap(({ id, localId = id, seen }) => upgrade({ entity, id, localId, source, fileValues: seen }));
}
