import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { files, storedFile } from './files.web';

/** Each Blob costs a call to the browser's own process. */
const PIECES_PER_PART = 16;

/** The browser keeps a Blob in memory, so past this size an export's parts go to the site's storage. */
const MOST_IN_MEMORY = 20_000_000;

/** They stay in memory all the same where they would leave the log less room than this. */
const ROOM_TO_LEAVE = 200_000_000;

const EXPORTS = 'exports';
const AFTER_START_MS = 5000;

/**
 * @param {Uint8Array[]} pieces
 * @param {string} name
 * @returns {Promise<Blob | null>} null when there is no room.
 */
async function toStoredPart(pieces, name) {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  if (quota - usage < ROOM_TO_LEAVE) return null;
  await files.stream(EXPORTS, async (append) => {
    for (const piece of pieces) await append(new Uint8Array(piece));
    return name;
  });
  return storedFile(EXPORTS, name);
}

/**
 * A Blob needs no room in the site's storage, so a log can be exported when that is full.
 * @param {string} type
 * @param {import('@/redux/model/values/byteFile').Fill} fill
 */
async function toBlob(type, fill) {
  /** @type {[Blob[], Uint8Array<any>[]]} */
  const [parts, waiting] = [[], []];
  let size = 0;
  await fill(async (bytes) => {
    size += bytes.length;
    if (waiting.push(bytes) < PIECES_PER_PART) return;
    // A page holds a second copy of a Blob's bytes until the browser has taken them over, and reading a byte waits for
    // that.
    await parts.at(-1)?.slice(0, 1).arrayBuffer();
    const pieces = waiting.splice(0);
    const stored = size > MOST_IN_MEMORY && (await toStoredPart(pieces, `${parts.length}`).catch(() => null));
    parts.push(stored || new Blob(pieces));
  });
  return new Blob([...parts, ...waiting], { type });
}

/** The browser reads the file from this address after the click, in its own time. */
let latestUrl = '';

const inTurn = oneAtATime();

async function removeLatest() {
  URL.revokeObjectURL(latestUrl);
  await files.removeFolder(EXPORTS);
}

// The parts of an earlier visit. A private window has no storage, and so none.
setTimeout(() => inTurn(async () => latestUrl || removeLatest()).catch(() => {}), AFTER_START_MS);

/** @type {typeof import('./sharing').sharing} */
export const sharing = {
  prepare: (name, type, fill) =>
    inTurn(async () => {
      await removeLatest().catch(() => {});
      latestUrl = URL.createObjectURL(await toBlob(type, fill));
      return { name, type, url: latestUrl };
    }),

  async share({ name, url }) {
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    return true;
  },

  eraseCopies: () => inTurn(removeLatest),
};
