// expo-image-manipulator, on the fake picker's photos. As on a phone, it takes only URIs, a bad
// file fails at rendering, and the result lands in the cache. A photo has one `colour`, as RGBA.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import UPNG from 'upng-js';

import RNFS from './fakeFs';

export const MANIPULATOR_FOLDER = join(RNFS.CachesDirectoryPath, 'ImageManipulator');

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const unreleased = new Set();

function shared(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

/** Android drops a JPEG's alpha from premultiplied pixels, which leaves them on black. */
function encode({ width, height, colour }, format) {
  if (format === SaveFormat.PNG) {
    const pixels = Buffer.alloc(width * height * 4, Buffer.from(colour ?? [0, 0, 0, 255]));
    return Buffer.from(UPNG.encode([Uint8Array.from(pixels).buffer], width, height, 0));
  }
  const onBlack = colour?.slice(0, 3).map((value) => Math.round((value * colour[3]) / 255));
  return JSON.stringify({ width, height, colour: onBlack, format });
}

function load(source) {
  if (typeof source !== 'string') return source;
  if (source.startsWith('file:')) return JSON.parse(readFileSync(fileURLToPath(source), 'utf8'));
  const bmp = Buffer.from(source.replace('data:image/bmp;base64,', ''), 'base64');
  const [blue, green, red] = bmp.subarray(bmp.readInt32LE(10));
  return { width: bmp.readInt32LE(18), height: Math.abs(bmp.readInt32LE(22)), colour: [red, green, blue, 255] };
}

async function save(image, format) {
  mkdirSync(MANIPULATOR_FOLDER, { recursive: true });
  const path = join(MANIPULATOR_FOLDER, randomUUID());
  writeFileSync(path, encode(image, format));
  return { uri: pathToFileURL(path).href };
}

export const ImageManipulator = {
  manipulate(source) {
    let wanted = {};
    const context = shared({
      resize(size) {
        wanted = size;
        return context;
      },
      async renderAsync() {
        const photo = load(source);
        if (!photo.width) throw new Error('Could not load the image');
        const { width = photo.width, height = Math.floor((width * photo.height) / photo.width) } = wanted;
        const image = { width, height, colour: photo.colour };
        return shared({ ...image, saveAsync: ({ format }) => save(image, format) });
      },
    });
    return context;
  },
};
