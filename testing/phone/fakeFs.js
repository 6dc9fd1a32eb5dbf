import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const container = mkdtempSync(join(tmpdir(), 'espresso-phone-'));

export default {
  DocumentDirectoryPath: join(container, 'Documents'),
  CachesDirectoryPath: join(container, 'Caches'),
  mkdir: jest.fn(async (path) => void mkdirSync(path, { recursive: true })),
};
