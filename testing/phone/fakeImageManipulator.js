// expo-image-manipulator, on the fake picker's photos. As on a phone, it takes only URIs, a bad
// file fails at rendering, and the result lands in the cache.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import RNFS from './fakeFs';

export const MANIPULATOR_FOLDER = join(RNFS.CachesDirectoryPath, 'ImageManipulator');

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const unreleased = new Set();

function shared(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

async function save(size, format) {
  mkdirSync(MANIPULATOR_FOLDER, { recursive: true });
  const path = join(MANIPULATOR_FOLDER, randomUUID());
  writeFileSync(path, JSON.stringify({ ...size, format }));
  return { ...size, uri: pathToFileURL(path).href };
}

export const ImageManipulator = {
  manipulate(uri) {
    let wantedWidth;
    const context = shared({
      resize({ width }) {
        wantedWidth = width;
        return context;
      },
      async renderAsync() {
        const photo = JSON.parse(readFileSync(fileURLToPath(uri), 'utf8'));
        if (!photo.width) throw new Error('Could not load the image');
        const width = wantedWidth ?? photo.width;
        const size = { width, height: Math.floor((width * photo.height) / photo.width) };
        return shared({ ...size, saveAsync: ({ format }) => save(size, format) });
      },
    });
    return context;
  },
};
