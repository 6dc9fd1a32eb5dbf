import { zipSync } from 'fflate';

import { deleteShots } from '@/redux/changes/changeSql';
import { deletePhoto } from '@/redux/changes/photoSql';
import { fileOf } from '@/redux/model/values/byteFile';
import { applyImport, previewImport } from '@/redux/transfer/import/importThunks';
import { openImport } from '@/redux/transfer/import/openImport';
import { beanconquerorWithPhotos } from '@/testing/beanconquerorFolder.mjs';
import { freshApps } from '@/testing/freshApps';
import { change, exchange, mergeInto } from '@/testing/mergeSteps';
import { aPicture, picturesOf, storedNames, withPictures } from '@/testing/photos';
import { aBean } from '@/testing/records';

const apps = freshApps();
const openApp = async (records) => withPictures(await apps.openApp(records));

const [FRONT, BACK, CUP] = ['front', 'back', 'cup'].map((seed) => aPicture(seed));
const ZIP = beanconquerorWithPhotos({ bean: ['/photo_1.jpg', 'photo_2.JPG'], brew: ['photo_3.jpg'] });
const PHOTOS = { 'photo_1.jpg': FRONT, 'photo_2.jpg': BACK, 'photo_3.jpg': CUP };
const FOLDER = { 'Beanconqueror.zip': ZIP, ...PHOTOS };

const asFolder = (files) => ({
  name: 'Export',
  files: Object.entries(files).map(([name, bytes], index) => ({
    name,
    size: bytes.length,
    modifiedAt: index,
    open: async () => fileOf([bytes]),
  })),
});
const asFile = (bytes) => ({ name: 'Export.zip', file: fileOf([bytes]) });

/** Merges it, and gives the notices that count photos. */
async function bring(app, picked) {
  const file = await app.dispatch(openImport(picked));
  const preview = await app.dispatch(previewImport(file, {}));
  await app.dispatch(applyImport(preview, 'merge'));
  await file.close();
  return preview.notices.filter((notice) => /^\d+ photos?:/.test(notice));
}

async function shown(app) {
  const { beans, shots } = await app.records();
  expect([beans.length, shots.length, await app.quarantine()]).toEqual([1, 1, []]);
  return [await picturesOf(app, { beanId: beans[0].id }), await picturesOf(app, { shotId: shots[0].id })];
}

test.each([
  ['Android’s folder', asFolder(FOLDER)],
  ['an iPhone’s folder', asFolder({ ...PHOTOS, 'Download/Beanconqueror_export/Beanconqueror.zip': ZIP })],
  ['a zip of the folder', asFile(zipSync({ Export: FOLDER }))],
  [
    'a Mac’s zip of it',
    asFile(zipSync({ Export: FOLDER, __MACOSX: { '._Beanconqueror.zip': CUP, 'photo_1.jpg': CUP } })),
  ],
])('%s brings the photos, and a second import adds nothing', async (_, picked) => {
  const app = await openApp();
  expect(await bring(app, picked)).toEqual([]);
  expect(await shown(app)).toEqual([[FRONT, BACK], [CUP]]);
  const records = await app.records();
  await bring(app, picked);
  expect(await app.records()).toEqual(records);
});

test('missing files are counted, and later imports fill them in at their places', async () => {
  const app = await openApp();
  expect(await bring(app, asFile(ZIP))).toEqual([expect.stringMatching(/^3 photos: The file is missing/)]);
  expect(await shown(app)).toEqual([[], []]);
  const part = { 'Beanconqueror.zip': ZIP, 'photo_2.jpg': BACK };
  expect(await bring(app, asFolder(part))).toEqual([expect.stringMatching(/^2 photos: The file is missing/)]);
  expect(await bring(app, asFolder(FOLDER))).toEqual([]);
  expect(await bring(app, asFile(ZIP))).toEqual([]);
  expect(await shown(app)).toEqual([[FRONT, BACK], [CUP]]);
});

test('unreadable pictures, copies and those past six are counted', async () => {
  const app = await openApp();
  const pictures = [Buffer.from('not a picture'), FRONT, FRONT, ...[1, 2, 3, 4, 5, 6, 7].map((seed) => aPicture(seed))];
  const files = Object.fromEntries(pictures.map((picture, index) => [`photo_${index}.jpg`, picture]));
  const zip = beanconquerorWithPhotos({ bean: Object.keys(files) });
  expect(await bring(app, asFolder({ 'Beanconqueror.zip': zip, ...files }))).toEqual([
    '1 photo: The file is not a picture that this device can read.',
    '1 photo: Left out as a copy of another photo.',
    '2 photos: Left out, because the limit is 6 for each bean or shot.',
  ]);
  expect((await shown(app))[0]).toEqual(pictures.slice(2, 8));
  expect(storedNames(app)).toHaveLength(6);
});

test('a photo that was deleted stays away', async () => {
  const app = await openApp();
  await bring(app, asFolder(FOLDER));
  await change(app, deletePhoto, (await app.records()).photos.find(({ shotId }) => shotId).id);
  await bring(app, asFolder(FOLDER));
  expect(await shown(app)).toEqual([[FRONT, BACK], []]);
});

test('a new photo does not bring back a shot that was deleted', async () => {
  const app = await openApp();
  await bring(app, asFile(ZIP));
  await change(app, deleteShots, { ids: [(await app.records()).shots[0].id] });
  await bring(app, asFolder(FOLDER));
  const { shots, photos } = await app.records();
  expect([shots.length, photos.length, await app.quarantine()]).toEqual([0, 2, []]);
});

test('photos follow a bean that was merged into another since', async () => {
  const app = await openApp({ beans: [aBean({ name: 'Typed here' })] });
  await bring(app, asFile(ZIP));
  await mergeInto(app, 'beans', (await app.records()).shots[0].beanId, 'bean');
  await bring(app, asFolder(FOLDER));
  expect(await shown(app)).toEqual([[FRONT, BACK], [CUP]]);
});

test('two devices that both import the folder have each photo once', async () => {
  const [a, b] = [await openApp(), await openApp()];
  for (const app of [a, b]) await bring(app, asFolder(FOLDER));
  await exchange(a, b);
  for (const app of [a, b]) expect(await shown(app)).toEqual([[FRONT, BACK], [CUP]]);
});

test('a disk that fills up costs only the photos', async () => {
  const app = await openApp();
  app.onCall = (name, [folder]) => {
    if (name === 'files.write' && folder === 'photos' && storedNames(app).length > 0) throw new Error('ENOSPC');
  };
  expect(await bring(app, asFolder(FOLDER))).toEqual([expect.stringMatching(/^3 photos: .*free some space/)]);
  expect([await shown(app), storedNames(app)]).toEqual([[[], []], []]);
});

test('of several backups the newest is read, and a folder without one is refused', async () => {
  const app = await openApp();
  await bring(app, asFolder({ 'Beanconqueror (1).zip': beanconquerorWithPhotos({}), ...FOLDER }));
  expect(await shown(app)).toEqual([[FRONT, BACK], [CUP]]);
  await expect(bring(app, asFolder(PHOTOS))).rejects.toThrow('There is no Beanconqueror.zip here');
});
