// react-native-fs on real files. Where the two phones differ, it refuses what either of them refuses.
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const container = fs.mkdtempSync(join(tmpdir(), 'espresso-phone-'));
process.on('exit', () => fs.rmSync(container, { recursive: true, force: true }));

const IS_IOS = process.env.EXPO_OS === 'ios';

const plain = (path) => path.replace(/^file:\/\//, '');

/** With `isFull`, writes fail as RNFSManager.m and RNFSManager.java report it. */
export const disk = { isFull: false };

function refuseIfFull(iosCode, iosMessage) {
  if (!disk.isFull) return;
  const [code, message] =
    process.env.EXPO_OS === 'ios'
      ? [iosCode, iosMessage]
      : ['EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)'];
  throw Object.assign(new Error(message), { code });
}

export default {
  DocumentDirectoryPath: join(container, 'Documents'),
  CachesDirectoryPath: join(container, 'Caches'),
  TemporaryDirectoryPath: join(container, IS_IOS ? 'tmp/' : 'Caches'),
  ExternalCachesDirectoryPath: IS_IOS ? undefined : join(container, 'external/cache'),
  ExternalDirectoryPath: IS_IOS ? null : join(container, 'external/files'),
  mkdir: jest.fn(async (path) => void fs.mkdirSync(plain(path), { recursive: true })),
  exists: async (path) => fs.existsSync(plain(path)),
  stat: async (path) => ({ size: fs.statSync(plain(path)).size }),
  readdir: async (path) => fs.readdirSync(plain(path)),
  unlink: async (path) => fs.rmSync(plain(path), { recursive: true }),
  getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: disk.isFull ? 4096 : 32e9 }),
  async writeFile(path, contents, encoding) {
    refuseIfFull('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    fs.writeFileSync(plain(path), contents, encoding);
  },
  appendFile: jest.fn(async (path, contents, encoding) => {
    refuseIfFull('ERNFS0', 'The operation couldn’t be completed. (RNFS error 0.)');
    fs.appendFileSync(plain(path), contents, encoding);
  }),
  hash: jest.fn(async (path, algorithm) =>
    createHash(algorithm)
      .update(fs.readFileSync(plain(path)))
      .digest('hex'),
  ),
  async read(path, length, position, encoding) {
    if (process.env.EXPO_OS === 'ios') throw new Error('Objective C type NSInteger is unsupported.');
    const bytes = fs.readFileSync(plain(path));
    if (position >= bytes.length) throw new Error('java.lang.IllegalArgumentException: read gave -1 bytes');
    return bytes.toString(encoding, position, position + length);
  },
  async moveFile(from, to) {
    if (fs.existsSync(plain(to))) throw new Error('An item with the same name already exists.');
    fs.renameSync(plain(from), plain(to));
  },
};
