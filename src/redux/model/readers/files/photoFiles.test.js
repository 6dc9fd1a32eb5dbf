import fc from 'fast-check';

import { createPhotoSifter } from './photoFiles';

const note = fc.constantFrom('', 'photoFiles', '"photoFiles":[', '\\"photoFiles": [{', '}]');

test('wherever the pieces end, each photo comes out whole and the rest stays JSON', () =>
  fc.assert(
    fc.asyncProperty(
      note,
      fc.array(fc.uint8Array({ minLength: 1, maxLength: 60 }), { maxLength: 3 }),
      fc.constantFrom(0, 2),
      fc.integer({ min: 1, max: 90 }),
      async (notes, photos, indent, pieceBytes) => {
        const photoFiles = photos.map((bytes, at) => ({
          sha256: `${at}`,
          base64: Buffer.from(bytes).toString('base64'),
        }));
        const file = Buffer.from(JSON.stringify({ data: { notes }, photoFiles, after: notes }, null, indent));
        const [json, found] = [[], []];
        const sifter = createPhotoSifter(
          (bytes) => json.push(bytes),
          async (_, bytes) => found.push(bytes),
        );
        for (let at = 0; at < file.length; at += pieceBytes) await sifter.push(file.subarray(at, at + pieceBytes));
        sifter.finish();
        expect(found).toEqual(photos);
        expect(JSON.parse(Buffer.concat(json))).toEqual({ data: { notes }, photoFiles: [], after: notes });
      },
    ),
  ));
