// A change file holds the rows that were written after an automatic copy began, and has that copy's serial. Each line
// is one JSON entry. A copy and the change files from its serial on give the log as it was last saved.
import { toUtf8 } from '@/redux/model/formats/backupFormat';
import { CHANGES, COPIES, listChangeFiles, listSaved, nextSerial } from './shelves';

/** @import { ChangedRows } from '@/redux/database/uncopiedRows' */
/** @import { Device } from '@/redux/device/device' */

/** Each entry starts with it, so that one which was cut short does not run into the next. */
const LINE_BREAK = '\n';

/** @param {number} serial */
const nameOf = (serial) => `${serial}.jsonl`;

/** @param {Device} device @param {number} serial */
export const readChangeFile = ({ files }, serial) => files.read(CHANGES, nameOf(serial));

/**
 * The serial of the file that takes the next entry.
 * @param {Device} device
 */
export async function currentChangeFile(device) {
  const [[newestCopy], serials] = await Promise.all([listSaved(device, COPIES), listChangeFiles(device)]);
  return Math.max(newestCopy?.serial ?? 0, ...serials);
}

/**
 * @param {Device} device
 * @param {number} serial
 * @param {ChangedRows} changes
 */
export const appendEntry = ({ files }, serial, changes) =>
  files.append(CHANGES, nameOf(serial), toUtf8(LINE_BREAK + JSON.stringify(changes)));

/**
 * Call it before a copy reads the log, so that whatever the copy misses goes into the new file.
 * @param {Device} device
 * @returns {Promise<number>} The serial for the copy.
 */
export async function startChangeFile(device) {
  const serial = await nextSerial(device);
  await device.files.append(CHANGES, nameOf(serial), toUtf8(LINE_BREAK));
  return serial;
}

/**
 * Whether any row was written since the copy with this serial began.
 * @param {Device} device
 * @param {number} since
 */
export async function hasChangesSince(device, since) {
  const serials = (await listChangeFiles(device)).filter((serial) => serial >= since);
  const files = await Promise.all(serials.map((serial) => readChangeFile(device, serial)));
  return files.some(({ size }) => size > LINE_BREAK.length);
}

/**
 * @param {Device} device
 * @param {number} from The first serial to remove.
 * @param {number} before The first to keep.
 * @returns {Promise<number>} How many were removed.
 */
export async function removeChangeFiles(device, from, before) {
  const serials = (await listChangeFiles(device)).filter((serial) => serial >= from && serial < before);
  for (const serial of serials) await device.files.remove(CHANGES, nameOf(serial));
  return serials.length;
}
