/** Each Blob costs a call to the browser's own process. */
const PIECES_PER_PART = 16;

/**
 * A Blob needs no room in the site's storage, so a log can be exported when that is full.
 * @param {string} type
 * @param {import('@/redux/model/values/byteFile').Fill} fill
 */
async function toBlob(type, fill) {
  /** @type {[Blob[], BlobPart[]]} */
  const [parts, waiting] = [[], []];
  await fill(async (bytes) => {
    if (waiting.push(/** @type {BlobPart} */ (bytes)) < PIECES_PER_PART) return;
    // A page holds a second copy of a Blob's bytes until the browser has taken them over, and reading a byte waits for
    // that.
    await parts.at(-1)?.slice(0, 1).arrayBuffer();
    parts.push(new Blob(waiting.splice(0)));
  });
  return new Blob([...parts, ...waiting], { type });
}

/** The browser reads the file from this address after the click, in its own time. */
let latestUrl = '';

const eraseCopies = async () => URL.revokeObjectURL(latestUrl);

/** @type {typeof import('./sharing').sharing} */
export const sharing = {
  async prepare(name, type, fill) {
    const blob = await toBlob(type, fill);
    await eraseCopies();
    latestUrl = URL.createObjectURL(blob);
    return { name, type, url: latestUrl };
  },

  async share({ name, url }) {
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    return true;
  },

  eraseCopies,
};
