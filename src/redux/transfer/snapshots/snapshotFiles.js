// Writing and reading the file of a snapshot or an automatic copy.
import { t } from '@lingui/core/macro';

import { LATEST_VERSION } from '@/redux/database/schema';
import { buildJson, digestOfJson, toUtf8, wrapBackup } from '@/redux/model/formats/backupFormat';
import { snapshotFileName } from '@/redux/model/formats/snapshots';
import { UserError } from '@/redux/model/problems/errors';
import { hasData, readBackup } from '@/redux/model/readers/backupReader';
import { parseJson } from '@/redux/model/readers/files/jsonPieces';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { eachPiece, fileOf, roomForPiece } from '@/redux/model/values/byteFile';
import { nextUpdateTime } from '@/redux/model/values/time';
import { selectBackup } from '@/redux/transfer/log/backupSql';
import { addSideTables } from '@/redux/transfer/log/sideTables';
import { COPIES, folderOf, listSaved, SNAPSHOTS } from './shelves';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Device } from '@/redux/device/device' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */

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
const NOT_READ_BACK = /** @type {const} */ ({ code: 'notReadBack' });

/**
 * @param {Sql} sql
 * @param {JobContext} context
 */
export async function selectContent(sql, { device: { sha256 }, preferences, pace, pageSize }) {
  const backup = await selectBackup(sql, { preferences, sha256, pageSize, pause: pace(t`Taking a snapshot`) });
  const tables = await buildJson(sha256, (object) => addSideTables(sql, object, pageSize));
  return { ...backup, tables: tables.pieces, tablesSha256: tables.digest };
}

/**
 * A backup, with the side tables after its `data`.
 * @param {Content} content
 * @param {string} createdAt
 */
export const toPieces = ({ tables, tablesSha256, ...backup }, createdAt) =>
  wrapBackup({ createdAt, ...backup }, [toUtf8(`,"tablesSha256":"${tablesSha256}","tables":`), ...tables]);

/**
 * @param {ByteFile} stored
 * @param {ByteFile} written
 * @param {Pause} pause
 */
async function checkSame(stored, written, pause) {
  if (stored.size !== written.size) throw new UserError(NOT_READ_BACK);
  const room = roomForPiece(stored);
  await eachPiece(written, async (expected, start) => {
    const found = await stored.slice(start, start + expected.length, room);
    for (let at = 0; at < expected.length; at += 1) if (found[at] !== expected[at]) throw new UserError(NOT_READ_BACK);
    await pause(start, written.size);
  });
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
    await checkSame(await readSnapshot(device, snapshot), fileOf(pieces), pace(t`Reading the snapshot back`));
  } catch (error) {
    await removeFile(device, snapshot).catch(() => {});
    throw error;
  }
  return snapshot;
}

/**
 * What a file holds, unless it is damaged. Side tables of another version of the database are left out.
 * @param {ByteFile} file
 * @param {JobContext} context
 */
export async function openSnapshot(file, { device: { sha256 }, pace }) {
  const { json } = await parseJson(file, pace(t`Reading the file`), Infinity).catch((error) => {
    // Damage can look like deep nesting, or like one endless text.
    throw error instanceof UserError ? new UserError(DAMAGED) : error;
  });
  const pause = pace(t`Checking the checksum`);
  if (!hasData(json)) throw new UserError(DAMAGED);
  const { facts, reading } = await readBackup(json, sha256, pause);
  if (facts.replaceBlocker) throw new UserError(facts.isKnownSchema ? DAMAGED : facts.replaceBlocker);
  const { version, ...tables } = json.tables ?? {};
  const fits = version === LATEST_VERSION;
  if (fits && (await digestOfJson(sha256, json.tables, pause)) !== json.tablesSha256) throw new UserError(DAMAGED);
  return {
    facts,
    checked: await checkRecords(reading, pace(t`Checking records`)),
    tables: /** @type {import('@/redux/transfer/log/sideTables').SideTables} */ (fits ? tables : {}),
  };
}
