// The photos' files. Each is named by its SHA-256 and never changes, so the log, its snapshots and its copies share it.
import { fittedThumbnailSize, isSha256 } from '@/redux/model/records/photos';
import { readWhole } from '@/redux/model/values/byteFile';
import { oneAtATime } from '@/redux/model/values/oneAtATime';

/** @import { Device } from '@/redux/device/device' */

const PHOTOS = 'photos';
const THUMBNAILS = 'thumbnails';
const EXTENSION = '.jpg';

/** @param {string} sha256 */
const fileNameOf = (sha256) => sha256 + EXTENSION;

/** @type {WeakMap<Device, { holds: Set<Set<string>>, inTurn: ReturnType<typeof oneAtATime> }>} */
const states = new WeakMap();

/** The files that running jobs hold, and the queue in which storing and removing take turns. @param {Device} device */
function stateOf(device) {
  const state = states.get(device) ?? { holds: new Set(), inTurn: oneAtATime() };
  states.set(device, state);
  return state;
}

/** @param {Device} device @param {Uint8Array} bytes */
const digestOf = (device, bytes) => device.sha256((add) => add(bytes));

/**
 * The SHA-256 of each stored file.
 * @param {Device} device
 */
export const listPhotoFiles = async ({ files }) =>
  (await files.list(PHOTOS)).map((name) => name.slice(0, -EXTENSION.length)).filter(isSha256);

/**
 * @param {Device} device
 * @param {string} sha256
 * @returns {Promise<Uint8Array | null>} null when the file is missing or damaged.
 */
export async function readPhotoFile(device, sha256) {
  const bytes = await device.files.read(PHOTOS, fileNameOf(sha256)).then(readWhole, () => null);
  return bytes && (await digestOf(device, bytes)) === sha256 ? bytes : null;
}

/**
 * A file is stored before its record is, so for a while nothing names it. A hold keeps it from being removed as unused.
 * @param {Device} device
 */
export function holdPhotoFiles(device) {
  const { holds, inTurn } = stateOf(device);
  /** @type {Set<string>} */
  const held = new Set();
  /** @param {string} sha256 */
  const hold = (sha256) => holds.add(held.add(sha256));
  return {
    /**
     * Stores a JPEG, unless an intact file has it already.
     * @param {Uint8Array} bytes
     * @param {string} [expected] Bytes with another SHA-256 are not stored.
     * @returns {Promise<string>} Their SHA-256.
     */
    async store(bytes, expected) {
      const sha256 = await digestOf(device, bytes);
      if (expected !== undefined && expected !== sha256) return sha256;
      hold(sha256);
      await inTurn(async () => {
        if (!(await readPhotoFile(device, sha256))) await device.files.write(PHOTOS, fileNameOf(sha256), bytes);
      });
      return sha256;
    },

    /**
     * Holds files that may be stored already.
     * @param {string[]} names
     * @returns {Promise<string[]>} Those that are not.
     */
    async keep(names) {
      names.forEach(hold);
      const stored = new Set(await inTurn(() => listPhotoFiles(device)));
      return names.filter((sha256) => !stored.has(sha256));
    },

    release() {
      held.clear();
      holds.delete(held);
    },
  };
}

/**
 * Removes a file, unless a job holds it.
 * @param {Device} device
 * @param {string} sha256
 */
export function removePhotoFile(device, sha256) {
  const { holds, inTurn } = stateOf(device);
  return inTurn(async () => {
    if ([...holds].some((held) => held.has(sha256))) return;
    for (const folder of [THUMBNAILS, PHOTOS]) await device.files.remove(folder, fileNameOf(sha256));
  });
}

/** It takes its turn, so that no thumbnail is written afterwards. @param {Device} device */
export const erasePhotoFiles = (device) =>
  stateOf(device).inTurn(() => Promise.all([THUMBNAILS, PHOTOS].map((folder) => device.files.removeFolder(folder))));

/**
 * @param {Device} device
 * @param {string} sha256
 * @returns {Promise<string>} Its URI. It fails when the file is gone.
 */
export const locatePhotoFile = (device, sha256) => device.storedPictureUri(PHOTOS, fileNameOf(sha256));

/**
 * The URI of a small copy, which is made when it is first shown. Where that fails, the photo itself stands in.
 * @param {Device} device
 * @param {string} sha256
 * @param {() => boolean} isWanted A row may have scrolled away before its turn comes.
 */
export function locateThumbnail(device, sha256, isWanted) {
  const locate = () => device.storedPictureUri(THUMBNAILS, fileNameOf(sha256));
  async function make() {
    const uri = await locatePhotoFile(device, sha256);
    if (!isWanted()) return uri;
    try {
      const { downscale } = await device.loadPictureTools();
      await device.files.write(THUMBNAILS, fileNameOf(sha256), await downscale(uri, fittedThumbnailSize));
      return await locate();
    } catch {
      return uri;
    }
  }
  return locate().catch(() => stateOf(device).inTurn(() => locate().catch(make)));
}
