import { readFileSync } from 'node:fs';

import { fileOf } from '@/redux/model/values/byteFile';
import { listZip, unzipEntry } from './zip';

/** Written by Python's zipfile, with its limits lowered so that every size and place is in the Zip64 fields. */
const ZIP_64 = readFileSync('testing/fixtures/zip64.zip');

async function contentOf(bytes) {
  const content = {};
  for (const entry of await listZip(fileOf([bytes])))
    content[entry.name] = Buffer.from(await unzipEntry(entry, async () => {})).toString();
  return content;
}

test('the format of zips over 4 GB is read', async () => {
  expect(await contentOf(ZIP_64)).toEqual({ 'a.txt': 'first', 'b/é.txt': 'second' });
});

test('any changed byte gives the same content or an error of the app’s own', async () => {
  for (const at of ZIP_64.keys()) {
    const outcome = await contentOf(ZIP_64.map((byte, index) => (index === at ? byte ^ 0xff : byte))).then(
      (content) => Object.values(content).join(),
      (error) => error.problem?.code ?? error,
    );
    expect(outcome).toMatch(/^(first,second|zipDamaged|zipLocked|zipOverflows|tooManyFiles|unzippedTooLarge)$/);
  }
});
