import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';

import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { describeError } from '@/redux/model/problems/errors';
import { readWhole } from '@/redux/model/values/byteFile';
import { openImport, pickImportFile } from '@/redux/transfer/import/openImport';
import { picker, PICKER_CACHE } from '@/testing/phone/fakeDocumentPicker';
import { handles } from '@/testing/phone/fakeExpoFileSystem';
import { disk } from '@/testing/phone/fakeFs';
import { shareSheet } from '@/testing/phone/fakeShare';
import { decentText, gaggiMate } from '@/testing/shotFiles';
import { files } from './files';
import { pickDocuments } from './pickDocument';
import { sha256 } from './sha256';
import { sharing } from './sharing';

/** Longer than one piece, and no multiple of 3. */
const PIECES = [randomBytes(400_001), Buffer.from('é😀'), randomBytes(5)];
const WHOLE = Buffer.concat(PIECES);

const read = (folder, name) => files.read(folder, name).then(readWhole);

async function appendPieces(append) {
  for (const piece of PIECES) await append(piece);
  return 'a';
}

test('a file of several pieces reads back exactly, from a folder that iCloud leaves out', async () => {
  await Promise.all([files.stream('kept', appendPieces), files.write('kept', 'b', PIECES[1])]);
  expect(WHOLE.equals(await read('kept', 'a'))).toBe(true);
  expect(RNFS.mkdir).toHaveBeenCalledWith(`${RNFS.DocumentDirectoryPath}/kept`, { NSURLIsExcludedFromBackupKey: true });

  await files.write('kept', 'a', PIECES[2]);
  expect(PIECES[2].equals(await read('kept', 'a'))).toBe(true);
  await files.remove('kept', 'a');
  await files.remove('kept', 'a');
  expect(await files.list('kept')).toEqual(['b']);
  await files.removeFolder('kept');
  expect(await files.list('kept')).toEqual([]);
});

test('a write that fails or is killed leaves no file to be listed', async () => {
  RNFS.appendFile.mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
  await expect(files.write('full', 'a', WHOLE)).rejects.toThrow('ENOSPC');
  expect(readdirSync(`${RNFS.DocumentDirectoryPath}/full`)).toEqual([]);

  writeFileSync(`${RNFS.DocumentDirectoryPath}/full/.unfinished`, 'half');
  expect(await files.list('full')).toEqual([]);
  await files.write('full', 'a', WHOLE);
  expect(WHOLE.equals(await read('full', 'a'))).toBe(true);
});

test('a streamed file is listed only once it is whole, and one that is dropped or fails leaves nothing', async () => {
  const fillThen = (end) => async (append) => {
    for (const piece of PIECES) await append(piece);
    expect(await files.list('streamed')).toEqual([]);
    return end();
  };
  const failing = fillThen(() => Promise.reject(new Error('The log changed')));
  await expect(files.stream('streamed', failing)).rejects.toThrow('The log changed');
  expect(readdirSync(`${RNFS.DocumentDirectoryPath}/streamed`)).toEqual([]);
  await files.stream(
    'streamed',
    fillThen(() => null),
  );
  expect(readdirSync(`${RNFS.DocumentDirectoryPath}/streamed`)).toEqual([]);
  await files.stream(
    'streamed',
    fillThen(() => 'a'),
  );
  expect(WHOLE.equals(await read('streamed', 'a'))).toBe(true);
});

test('a slow write holds up no other folder, and its own is removed only after it', async () => {
  let removing;
  await files.stream('slow', async (append) => {
    removing = files.removeFolder('slow');
    await files.write('other', 'a', WHOLE);
    await append(WHOLE);
    return 'a';
  });
  await removing;
  expect([await files.list('slow'), await files.list('other')]).toEqual([[], ['a']]);
});

test('any part of a file can be read, also past its end', async () => {
  await files.write('parts', 'a b%20', WHOLE);
  const { size, slice } = await files.read('parts', 'a b%20');
  for (const [start, end] of [
    [1, 3],
    [100_001, 400_003],
    [size - 2, size + 9],
    [size, size + 9],
  ]) {
    expect(WHOLE.subarray(start, end).equals(await slice(start, end))).toBe(true);
  }
  expect([size, handles.count]).toEqual([WHOLE.length, 0]);
});

describe('SHA-256', () => {
  const SCRATCH = `${RNFS.DocumentDirectoryPath}/scratch`;
  const TEXTS = [PIECES[0].toString('hex'), 'é😀\0', 'end'];
  const MANY = Array(9).fill(TEXTS).flat();
  const sha256Of = (texts) =>
    sha256(async (add) => {
      for (const text of texts) await add(text);
    });
  const expectedOf = (texts) => createHash('sha256').update(texts.join('')).digest('hex');

  test('covers the pieces in order, and its first use removes what a kill left', async () => {
    await files.write('scratch', 'left', WHOLE);
    const expected = expectedOf(TEXTS);
    expect([await sha256Of(TEXTS), await sha256Of([TEXTS.join('')])]).toEqual([expected, expected]);
    expect([RNFS.hash.mock.calls, readdirSync(SCRATCH)]).toEqual([[], []]);
  });

  test('of much is left to a native thread, two at once too, and no file stays', async () => {
    const lists = [MANY, MANY.slice(1)];
    expect(await Promise.all(lists.map(sha256Of))).toEqual(lists.map(expectedOf));
    expect([RNFS.hash.mock.calls.length, readdirSync(SCRATCH), handles.count]).toEqual([2, [], 0]);
  });

  test('is done with bytes once they are added', async () => {
    const digest = await sha256(async (add) => {
      for (const bytes of TEXTS.map((text) => Buffer.from(text))) {
        await add(bytes);
        bytes.fill(0);
      }
    });
    expect(digest).toBe(expectedOf(TEXTS));
  });

  test('takes bytes and text alike', async () => {
    for (const texts of [TEXTS, MANY]) {
      const mixed = texts.map((text, index) => (index % 2 ? Buffer.from(text) : text));
      expect(await sha256Of(mixed)).toBe(expectedOf(texts));
    }
  });

  test('of much names a full disk, and no file stays', async () => {
    disk.isFull = true;
    const message = await sha256Of(MANY).catch(describeError);
    disk.isFull = false;
    expect([message, readdirSync(SCRATCH), handles.count]).toEqual(['The device is out of storage space.', [], 0]);
  });
});

test('a file is shared from the cache, which keeps only the last, and closing the sheet is no error', async () => {
  const cache = `${RNFS.CachesDirectoryPath}/exports`;
  const share = async (name) => sharing.share(await sharing.prepare(name, 'text/csv', (append) => append(WHOLE)));
  shareSheet.receiverReports = true;
  expect(await share('a.csv')).toBe(true);
  expect(shareSheet.received).toMatchObject([{ name: 'a.csv', type: 'text/csv' }]);
  expect(WHOLE.equals(shareSheet.received[0].bytes)).toBe(true);

  shareSheet.isDismissed = true;
  expect(await share('b.csv')).toBe(Platform.OS === 'ios' ? false : null);
  expect(readdirSync(cache)).toEqual(['b.csv']);
  await sharing.eraseCopies();
  expect(existsSync(cache)).toBe(false);
});

test('a picked file is read or refused, and its copy is deleted either way', async () => {
  expect(await pickDocuments()).toEqual([]);

  picker.choice = { name: 'Mein Log.json (1)', bytes: WHOLE };
  const [{ name, file, release }] = await pickDocuments();
  expect([name, WHOLE.equals(await readWhole(file))]).toEqual([picker.choice.name, true]);
  await release();

  const services = [null, null, { device: { pickDocuments, nextTurn: async () => {} } }];
  const open = async () => openImport(await pickImportFile()(...services))(...services);
  picker.choice = { name: 'Letter.pdf', bytes: '%PDF-1.7' };
  await expect(open()).rejects.toThrow('PDF');
  picker.choice = { name: 'Shots.csv', bytes: 'Bean,Dose\nGayo,18' };
  expect(await open()).toHaveProperty('source');
  picker.choice = [decentText(), gaggiMate()].map((bytes, at) => ({ name: `${at}.shot`, bytes }));
  expect(await open()).toMatchObject({ name: '2 files', source: {} });
  expect(readdirSync(PICKER_CACHE)).toEqual([]);
});

test.each(['before', 'during'])('a disk that is full %s a write is named as the cause', async (moment) => {
  const append = RNFS.appendFile.getMockImplementation();
  RNFS.appendFile.mockImplementationOnce((...call) => append(...call).then(() => (disk.isFull = true)));
  disk.isFull = moment === 'before';
  const message = await files.write('filled', 'a', WHOLE).catch(describeError);
  disk.isFull = false;
  RNFS.appendFile.mockReset().mockImplementation(append);
  expect(message).toBe('The device is out of storage space.');
  expect(readdirSync(`${RNFS.DocumentDirectoryPath}/filled`)).toEqual([]);
});

test('a file that the system cleared while it was written is not passed off as whole', async () => {
  const folder = `${RNFS.DocumentDirectoryPath}/cleared`;
  const writing = files.stream('cleared', async (append) => {
    await append(PIECES[0]);
    await RNFS.unlink(`${folder}/${readdirSync(folder)[0]}`);
    await append(PIECES[1]);
    return 'a';
  });
  await expect(writing).rejects.toThrow('could not be written');
  expect(readdirSync(folder)).toEqual([]);
});
