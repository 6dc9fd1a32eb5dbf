import fc from 'fast-check';

import { fromBase64, toBase64 } from './base64';

test('bytes of any length are written and read as Node does it', () =>
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) => {
      const text = Buffer.from(bytes).toString('base64');
      expect(Buffer.from(toBase64(bytes)).toString()).toBe(text);
      for (const digits of [text, text.replaceAll('=', '')]) expect(fromBase64(Buffer.from(digits))).toEqual(bytes);
    }),
  ));
