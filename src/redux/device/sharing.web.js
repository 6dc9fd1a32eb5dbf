import chunk from 'lodash/chunk';

const PIECES_PER_PART = 16;

/**
 * A page holds a second copy of a Blob's bytes until the browser has taken them over, which a read waits for.
 * @param {Uint8Array[]} pieces
 * @param {string} type
 */
async function toBlob(pieces, type) {
  const parts = [];
  for (const some of chunk(/** @type {BlobPart[]} */ (pieces), PIECES_PER_PART)) {
    await parts.at(-1)?.slice(0, 1).arrayBuffer();
    parts.push(new Blob(some));
  }
  return new Blob(parts, { type });
}

/** The browser reads the file from this address after the click, in its own time. */
let latestUrl = '';

const eraseCopies = async () => URL.revokeObjectURL(latestUrl);

/** @type {typeof import('./sharing').sharing} */
export const sharing = {
  async share({ name, type, pieces }) {
    await eraseCopies();
    latestUrl = URL.createObjectURL(await toBlob(pieces, type));
    Object.assign(document.createElement('a'), { href: latestUrl, download: name }).click();
    return true;
  },
  eraseCopies,
};
