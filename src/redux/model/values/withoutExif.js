import { joinBytes } from './byteFile';

const [MARK, START_OF_IMAGE, EXIF, START_OF_SCAN] = [0xff, 0xd8, 0xe1, 0xda];

/**
 * A JPEG without its EXIF segments. iOS writes one even into a picture that it has just drawn.
 * @param {Uint8Array} jpeg
 */
export function withoutExif(jpeg) {
  if (jpeg[0] !== MARK || jpeg[1] !== START_OF_IMAGE) return jpeg;
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (jpeg[at] === MARK && jpeg[at + 1] !== START_OF_SCAN && at + 4 <= jpeg.length) {
    const end = at + 2 + jpeg[at + 2] * 256 + jpeg[at + 3];
    if (jpeg[at + 1] !== EXIF) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return joinBytes([...kept, jpeg.subarray(at)]);
}
