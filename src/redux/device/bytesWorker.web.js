// Writes a file. A worker's access handles are the one way to do that which Chromium, Firefox and Safari before 26 all have.

/** @type {{ folder: FileSystemDirectoryHandle, file: any, access: any, size: number }} */
let open;

const STEPS = {
  /** Opens a file at its end, and makes it if need be. @param {string[]} path */
  async resume(path) {
    let folder = await navigator.storage.getDirectory();
    for (const name of path.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
    const file = /** @type {any} */ (await folder.getFileHandle(path[path.length - 1], { create: true }));
    const access = await file.createSyncAccessHandle();
    open = { folder, file, access, size: access.getSize() };
  },

  /** Opens a file empty. @param {string[]} path */
  async start(path) {
    await STEPS.resume(path);
    open.access.truncate(0);
    open.size = 0;
  },

  /** @param {Uint8Array} piece */
  append(piece) {
    const written = open.access.write(piece, { at: open.size });
    open.size += written;
    if (written < piece.length) throw new Error('ENOSPC');
  },

  flush: () => open.access.flush(),

  /** @param {string} name */
  async finish(name) {
    open.access.flush();
    open.access.close();
    // Safari has only this form of `move`.
    await open.file.move(open.folder, name);
  },

  /** A file cannot be removed while it is open. */
  close: () => open?.access.close(),
};

/** @typedef {keyof typeof STEPS} Step */

self.onmessage = async (/** @type {MessageEvent<[Step, any]>} */ { data: [step, value] }) => {
  try {
    self.postMessage({ result: await STEPS[step](value) });
  } catch (/** @type {any} */ error) {
    self.postMessage({ error: { name: error.name, message: error.message } });
  }
};

export {};
