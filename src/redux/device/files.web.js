// The browser's private file system. expo-sqlite keeps a folder of its own at the root.
const appFolder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });

/** @param {string} name */
const privateFolder = async (name) => (await appFolder()).getDirectoryHandle(name, { create: true });

/** @param {Error} error */
function ignoreMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
}

/** @type {typeof import('./files').files} */
export const files = {
  async write(folder, name, pieces) {
    const handle = await (await privateFolder(folder)).getFileHandle(name, { create: true });
    // What a stream holds reaches the file only when the stream closes.
    const stream = await handle.createWritable();
    try {
      for (const piece of pieces) await stream.write(/** @type {BufferSource} */ (piece));
      await stream.close();
    } catch (error) {
      await stream.abort().catch(() => {});
      throw error;
    }
  },

  async read(folder, name) {
    const file = await (await (await privateFolder(folder)).getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  },

  async list(folder) {
    const names = [];
    for await (const handle of /** @type {any} */ (await privateFolder(folder)).values()) {
      // A write that was cut short leaves an empty file, and in Chromium its swap file.
      if (!handle.name.endsWith('.crswap') && (await handle.getFile()).size > 0) names.push(handle.name);
    }
    return names;
  },

  remove: async (folder, name) => (await privateFolder(folder)).removeEntry(name).catch(ignoreMissing),

  removeFolder: async (folder) => (await appFolder()).removeEntry(folder, { recursive: true }).catch(ignoreMissing),
};
