// A snapshot is a backup file whose name repeats its index row, so it can be listed without the database.
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';

/** @typedef {'before_replace' | 'before_merge' | 'manual'} SnapshotReason */

/**
 * @typedef {object} Snapshot
 * @property {string} id
 * @property {string} createdAt
 * @property {SnapshotReason} reason
 * @property {string} filePath Within the snapshots folder.
 * @property {import('@/redux/model/records/counts').Counts} counts
 */

export const MOST_SNAPSHOTS = 10;

const FILE_NAME = /^(\d{1,15})\.(before_replace|before_merge|manual)\.(\d+(?:-\d+){4})\.([\w-]+)\.json$/;

/** @param {Omit<Snapshot, 'filePath'>} snapshot */
export const snapshotFileName = ({ id, createdAt, reason, counts }) =>
  `${Date.parse(createdAt)}.${reason}.${ENTITIES.map((entity) => counts[entity]).join('-')}.${id}.json`;

/**
 * @param {string} filePath
 * @returns {Snapshot | undefined}
 */
export function snapshotOfFile(filePath) {
  const [, time, reason, counts, id] = FILE_NAME.exec(filePath) ?? [];
  if (!id) return undefined;
  return {
    id,
    createdAt: new Date(Number(time)).toISOString(),
    reason: /** @type {SnapshotReason} */ (reason),
    filePath,
    counts: byEntity((_, index) => Number(counts.split('-')[index])),
  };
}
