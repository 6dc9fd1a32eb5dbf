import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';

import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { describeError } from '@/redux/model/problems/errors';
import { picker, PICKER_CACHE } from '@/testing/phone/fakeDocumentPicker';
import { disk } from '@/testing/phone/fakeFs';
import { shareSheet } from '@/testing/phone/fakeShare';
import { files } from './files';
import { pickDocument } from './pickDocument';
import { sha256 } from './sha256';
import { sharing } from './sharing';

/** Longer than one piece, and no multiple of 3. */
const PIECES = [randomBytes(400_001), Buffer.from('é😀'), randomBytes(5)];
const WHOLE = Buffer.concat(PIECES);

test('a file of several pieces reads back exactly, from a folder that iCloud leaves out', async () => {
  await Promise.all([files.write('kept', 'a', PIECES), files.write('kept', 'b', [PIECES[1]])]);
  expect(WHOLE.equals(await files.read('kept', 'a'))).toBe(true);
  expect(RNFS.mkdir).toHaveBeenCalledWith(`${RNFS.DocumentDirectoryPath}/kept`, { NSURLIsExcludedFromBackupKey: true });

  await files.write('kept', 'a', [PIECES[2]]);
  expect(PIECES[2].equals(await files.read('kept', 'a'))).toBe(true);
  await files.remove('kept', 'a');
  await files.remove('kept', 'a');
  expect(await files.list('kept')).toEqual(['b']);
  await files.removeFolder('kept');
  expect(await files.list('kept')).toEqual([]);
});

test('a write that fails or is killed leaves no file to be listed', async () => {
  RNFS.appendFile.mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
  await expect(files.write('full', 'a', PIECES)).rejects.toThrow('ENOSPC');
  expect(readdirSync(`${RNFS.DocumentDirectoryPath}/full`)).toEqual([]);

  writeFileSync(`${RNFS.DocumentDirectoryPath}/full/.unfinished`, 'half');
  expect(await files.list('full')).toEqual([]);
  await files.write('full', 'a', PIECES);
  expect(WHOLE.equals(await files.read('full', 'a'))).toBe(true);
});

test('SHA-256 covers the pieces in order', async () => {
  const expected = createHash('sha256').update(WHOLE).digest('hex');
  expect([await sha256(PIECES), await sha256([WHOLE])]).toEqual([expected, expected]);
});

test('a file is shared from the cache, which keeps only the last, and closing the sheet is no error', async () => {
  const cache = `${RNFS.CachesDirectoryPath}/exports`;
  shareSheet.receiverReports = true;
  expect(await sharing.share({ name: 'a.csv', type: 'text/csv', pieces: PIECES })).toBe(true);
  expect(shareSheet.received).toMatchObject([{ name: 'a.csv', type: 'text/csv' }]);
  expect(WHOLE.equals(shareSheet.received[0].bytes)).toBe(true);

  shareSheet.isDismissed = true;
  expect(await sharing.share({ name: 'b.csv', type: 'text/csv', pieces: PIECES })).toBe(
    Platform.OS === 'ios' ? false : null,
  );
  expect(readdirSync(cache)).toEqual(['b.csv']);
  await sharing.eraseCopies();
  expect(existsSync(cache)).toBe(false);
});

test('a picked file is read or refused by its size, and its copy is deleted either way', async () => {
  const checkSize = jest.fn();
  expect(await pickDocument(checkSize)).toBeNull();

  picker.choice = { name: 'Mein Log.json (1)', bytes: WHOLE };
  const { name, bytes } = await pickDocument(checkSize);
  expect([name, WHOLE.equals(bytes), checkSize.mock.calls]).toEqual([picker.choice.name, true, [[WHOLE.length]]]);

  checkSize.mockImplementation(() => {
    throw new Error('Too large');
  });
  await expect(pickDocument(checkSize)).rejects.toThrow('Too large');
  expect(readdirSync(PICKER_CACHE)).toEqual([]);
});

test.each(['before', 'during'])('a disk that is full %s a write is named as the cause', async (moment) => {
  const append = RNFS.appendFile.getMockImplementation();
  RNFS.appendFile.mockImplementationOnce((...call) => append(...call).then(() => (disk.isFull = true)));
  disk.isFull = moment === 'before';
  const message = await files.write('filled', 'a', PIECES).catch(describeError);
  disk.isFull = false;
  RNFS.appendFile.mockReset().mockImplementation(append);
  expect(message).toBe('The device is out of storage space.');
  expect(readdirSync(`${RNFS.DocumentDirectoryPath}/filled`)).toEqual([]);
});
