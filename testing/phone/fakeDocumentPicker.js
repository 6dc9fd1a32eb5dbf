import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';

import RNFS from './fakeFs';

export const PICKER_CACHE = `${RNFS.CachesDirectoryPath}/DocumentPicker`;

/** The `{ name, bytes }` that the user chooses next, a list of them, or null to cancel. */
export const picker = { choice: null };

/** As on both phones, the app gets a copy in its cache, under a new name and a percent-encoded address. */
export const getDocumentAsync = jest.fn(async ({ multiple }) => {
  if (!picker.choice) return { canceled: true, assets: null };
  const assets = [picker.choice]
    .flat()
    .slice(0, multiple ? undefined : 1)
    .map(({ name, bytes }) => {
      const copy = `${PICKER_CACHE}/${randomUUID()}${extname(name)}`;
      mkdirSync(PICKER_CACHE, { recursive: true });
      writeFileSync(copy, bytes);
      return { name, uri: pathToFileURL(copy).href, size: bytes.length };
    });
  return { canceled: false, assets };
});
