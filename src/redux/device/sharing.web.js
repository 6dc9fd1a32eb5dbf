/** The browser reads the file from this address after the click, in its own time. */
let latestUrl = '';

const eraseCopies = async () => URL.revokeObjectURL(latestUrl);

/** @type {typeof import('./sharing').sharing} */
export const sharing = {
  async share({ name, type, pieces }) {
    await eraseCopies();
    latestUrl = URL.createObjectURL(new Blob(/** @type {BlobPart[]} */ (pieces), { type }));
    Object.assign(document.createElement('a'), { href: latestUrl, download: name }).click();
    return true;
  },
  eraseCopies,
};
