// The file handles and the folder picker of expo-file-system, on real files. It refuses what either phone refuses.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { disk } from './fakeFs';

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

/** How many are open. */
export const handles = { count: 0 };

/** The causes as Foundation and java.nio word them. Foundation uses the phone's language. */
const DISK_FULL =
  process.env.EXPO_OS === 'ios' ? 'Die Datei konnte nicht gesichert werden.' : 'No space left on device';

/** The path that the user chooses next, or null to cancel. */
export const folderPicker = { choice: null };

class Entry {
  constructor(uri) {
    this.path = fileURLToPath(uri);
    this.name = basename(this.path);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (folderPicker.choice) return new Directory(pathToFileURL(folderPicker.choice).href);
    const code = process.env.EXPO_OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error(code), { code });
  }

  list = () =>
    fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(pathToFileURL(join(this.path, entry.name)).href));
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });

  open(mode) {
    // On iOS no mode makes a file.
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    handles.count += 1;
    return {
      offset: mode === FileMode.Append ? fs.fstatSync(descriptor).size : 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes) {
        if (disk.isFull) throw new Error(`Unable to write to a file handle: ${DISK_FULL}`);
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close() {
        fs.closeSync(descriptor);
        handles.count -= 1;
      },
    };
  }
}
