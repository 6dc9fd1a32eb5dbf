// Writing and reading the file of a snapshot or an automatic copy.
import { t } from '@lingui/core/macro';

import { LATEST_VERSION } from '@/redux/database/schema';
import { toUtf8, wrapBackup } from '@/redux/model/formats/backupFormat';
import { snapshotFileName } from '@/redux/model/formats/snapshots';
import { UserError } from '@/redux/model/problems/errors';
import { hasData, readBackup } from '@/redux/model/readers/backupReader';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { nextUpdateTime } from '@/redux/model/values/time';
import { selectBackup } from '@/redux/transfer/log/backupSql';
import { selectSideTables } from '@/redux/transfer/log/sideTables';
import { COPIES, folderOf, listSaved, SNAPSHOTS } from './shelves';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Device } from '@/redux/device/device' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */

/**
 * @typedef {object} JobContext
 * @property {Device} device
 * @property {import('@/redux/model/records/preferences').Preferences} preferences
 * @property {import('@/redux/transfer/job/progress').Pace} pace
 * @property {string} [precedes] The name of the file that the job imports.
 * @property {number} [pageSize]
 */

/** @typedef {Awaited<ReturnType<typeof selectContent>>} Content */
/** @typedef {Awaited<ReturnType<typeof openSnapshot>>} OpenSnapshot */

const DAMAGED = /** @type {const} */ ({ code: 'snapshotDamaged' });

/**
 * @param {Sql} sql
 * @param {JobContext} context
 */
export async function selectContent(sql, { device: { sha256 }, preferences, pace, pageSize }) {
  const backup = await selectBackup(sql, { preferences, sha256, pageSize, pause: pace(t`Taking a snapshot`) });
  const tables = await selectSideTables(sql, pageSize);
  return { ...backup, tables, tablesSha256: await sha256(tables) };
}

/**
 * A backup, with the side tables after its `data`.
 * @param {Content} content
 * @param {string} createdAt
 */
export const toPieces = ({ tables, tablesSha256, ...backup }, createdAt) =>
  wrapBackup({ createdAt, ...backup }, [toUtf8(`,"tablesSha256":"${tablesSha256}","tables":`), ...tables]);

/**
 * @param {Uint8Array} bytes
 * @param {Uint8Array[]} pieces
 * @param {Pause} pause
 */
async function isMadeOf(bytes, pieces, pause) {
  let at = 0;
  for (const piece of pieces) {
    await pause(at, bytes.length);
    for (let index = 0; index < piece.length; index += 1) if (bytes[at + index] !== piece[index]) return false;
    at += piece.length;
  }
  return at === bytes.length;
}

/** @param {Device} device @param {Snapshot} snapshot */
export const readSnapshot = ({ files }, snapshot) => files.read(folderOf(snapshot), snapshot.filePath);

/** @param {Device} device @param {Snapshot} snapshot */
export const removeFile = ({ files }, snapshot) => files.remove(folderOf(snapshot), snapshot.filePath);

/**
 * Writes the file and reads it back. A failure leaves none.
 * @param {Content} content
 * @param {Pick<Snapshot, 'id' | 'reason'>} naming
 * @param {JobContext} context
 * @returns {Promise<Snapshot>}
 */
export async function writeSnapshot(content, naming, { device, pace, precedes }) {
  // A clock that was set back must not make the new file the first to be pruned.
  const createdAt = nextUpdateTime((await listSaved(device, SNAPSHOTS, COPIES))[0]?.createdAt);
  const facts = { ...naming, createdAt, counts: content.counts, precedes };
  const snapshot = { ...facts, filePath: snapshotFileName(facts) };
  const pieces = toPieces(content, createdAt);
  try {
    await device.files.write(folderOf(snapshot), snapshot.filePath, pieces);
    const isIntact = await isMadeOf(await readSnapshot(device, snapshot), pieces, pace(t`Reading the snapshot back`));
    if (!isIntact) throw new UserError({ code: 'notReadBack' });
  } catch (error) {
    await removeFile(device, snapshot).catch(() => {});
    throw error;
  }
  return snapshot;
}

/** @param {Uint8Array[]} pieces Each is whole UTF-8. */
function parse(pieces) {
  try {
    return JSON.parse(pieces.map((piece) => new TextDecoder().decode(piece)).join(''));
  } catch {
    return null;
  }
}

/**
 * What a file holds, unless it is damaged. Side tables of another version of the database are left out.
 * @param {Uint8Array[]} pieces
 * @param {JobContext} context
 */
export async function openSnapshot(pieces, { device: { sha256 }, pace }) {
  const json = parse(pieces);
  if (!hasData(json)) throw new UserError(DAMAGED);
  const { facts, reading } = await readBackup(json, sha256, pace(t`Checking the checksum`));
  if (facts.replaceBlocker) throw new UserError(facts.isKnownSchema ? DAMAGED : facts.replaceBlocker);
  const { version, ...tables } = json.tables ?? {};
  const fits = version === LATEST_VERSION;
  if (fits && (await sha256([toUtf8(JSON.stringify(json.tables))])) !== json.tablesSha256) throw new UserError(DAMAGED);
  return {
    facts,
    checked: await checkRecords(reading, pace(t`Checking records`)),
    tables: /** @type {import('@/redux/transfer/log/sideTables').SideTables} */ (fits ? tables : {}),
  };
}
