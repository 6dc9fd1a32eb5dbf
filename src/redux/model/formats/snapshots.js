// A snapshot is a backup file whose name says what it holds, so it can be listed without the database.
// An automatic copy is the same, with reasons and a folder of its own.
import { fromByteArray, toByteArray } from 'base64-js';
import maxBy from 'lodash/maxBy';

import { byEntity, totalOf } from '@/redux/model/records/counts';
import { LISTED_KINDS } from '@/redux/model/records/kinds';
import { deviceDayOf } from '@/redux/model/values/time';
import { toUtf8 } from './backupFormat';

/** @typedef {'before_replace' | 'before_merge' | 'manual'} SnapshotReason */
/** @typedef {'at_rest' | 'before_update'} CopyReason */

/**
 * @typedef {object} Snapshot
 * @property {string} id
 * @property {number} serial Each file's is higher than those before it, whatever the clock says. 0 up to release 1.1.0.
 * @property {string} createdAt
 * @property {SnapshotReason | CopyReason} reason
 * @property {string} filePath Within its folder.
 * @property {import('@/redux/model/records/counts').Counts} counts
 * @property {string} [precedes] The name of the file that was imported or restored next.
 */

export const MOST_SNAPSHOTS = 10;
export const NEWEST_COPIES = 3;

/** An imported file's name is cut to this, so that in base64 the whole name stays within a file system's 255 bytes. */
const MOST_NAME_BYTES = 108;

const FILE_NAME =
  /^(?:(\d{1,9})-)?(\d{1,15})\.(before_replace|before_merge|manual|at_rest|before_update)\.(\d+(?:-\d+){4,})\.([\w-]+)(?:\.((?:[\w=-]{4})+))?\.json$/;

/** @param {string} name */
function encodeName(name) {
  const characters = [...name];
  const cutTo = (/** @type {number} */ length) => toUtf8(`${characters.slice(0, length).join('')}…`);
  let bytes = toUtf8(name);
  for (let length = MOST_NAME_BYTES; bytes.length > MOST_NAME_BYTES; length -= 1) bytes = cutTo(length);
  return fromByteArray(bytes).replaceAll('+', '-').replaceAll('/', '_');
}

/** @param {Omit<Snapshot, 'filePath'>} snapshot */
export const snapshotFileName = ({ id, serial, createdAt, reason, counts, precedes }) =>
  [
    `${serial}-${Date.parse(createdAt)}`,
    reason,
    LISTED_KINDS.map((entity) => counts[entity]).join('-'),
    id,
    ...(precedes ? [encodeName(precedes)] : []),
    'json',
  ].join('.');

/**
 * @param {string} filePath
 * @returns {Snapshot | undefined}
 */
export function snapshotOfFile(filePath) {
  const [, serial = 0, time, reason, counts, id, precedes] = FILE_NAME.exec(filePath) ?? [];
  if (!id) return undefined;
  return {
    id,
    serial: Number(serial),
    createdAt: new Date(Number(time)).toISOString(),
    reason: /** @type {Snapshot['reason']} */ (reason),
    filePath,
    counts: byEntity((entity) => Number(counts.split('-')[LISTED_KINDS.indexOf(entity)] ?? 0)),
    ...(precedes && { precedes: new TextDecoder().decode(toByteArray(precedes)) }),
  };
}

/** @type {(a: Snapshot, b: Snapshot) => number} */
export const newestFirst = (a, b) => b.serial - a.serial || (a.createdAt < b.createdAt ? 1 : -1);

/** @param {Pick<Snapshot, 'reason'>} snapshot */
export const isAutomatic = ({ reason }) => reason === 'at_rest' || reason === 'before_update';

/** @param {Pick<Snapshot, 'counts'>} snapshot */
export const holdsRecords = ({ counts }) => totalOf(counts) > 0;

/**
 * The snapshots to delete when there are too many: first those of an empty log, then the oldest.
 * @param {Snapshot[]} snapshots Newest first.
 */
export const surplusSnapshots = (snapshots) =>
  [...snapshots.filter(holdsRecords), ...snapshots.filter((snapshot) => !holdsRecords(snapshot))].slice(MOST_SNAPSHOTS);

/**
 * The copy with the most shots always stays, so a log that was emptied and begun again cannot push it out.
 * @param {Snapshot[]} copies Newest first.
 */
export function surplusCopies(copies) {
  const fullest = maxBy(copies, ({ counts }) => counts.shots);
  return copies.slice(NEWEST_COPIES).filter((copy) => copy !== fullest);
}

/**
 * The next to give way on a full disk: the oldest, but never the newest whole copy of the log.
 * @param {Snapshot[]} saved Snapshots and copies, newest first.
 */
export function nextToGiveWay(saved) {
  const newestWhole = saved.find(isAutomatic) ?? saved.find(holdsRecords);
  return saved.filter((each) => each !== newestWhole).at(-1);
}

/**
 * Whether a log that has changed since its newest copy gets another: once a day, and at once after an import, a
 * restore or "Delete all data", each of which leaves a snapshot.
 * @param {Snapshot} newest
 * @param {Snapshot[]} snapshots
 * @param {string} today
 */
export const isCopyDue = (newest, snapshots, today) =>
  deviceDayOf(newest.createdAt) !== today ||
  snapshots.some((snapshot) => snapshot.reason !== 'manual' && newestFirst(snapshot, newest) < 0);
