import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { deleteShots } from '@/redux/changes/changeSql';
import { deletePhoto } from '@/redux/changes/photoSql';
import { undo } from '@/redux/changes/undoSlice';
import { storeItemDraft } from '@/redux/library/itemDrafts';
import { putPhotoFirst } from '@/redux/photos/photosSql';
import { choosePhotos, locatePhoto } from '@/redux/photos/photoThunks';
import { exportSnapshot } from '@/redux/transfer/export/exportSnapshot';
import { exportBackup } from '@/redux/transfer/export/exportThunks';
import { applyImport } from '@/redux/transfer/import/importThunks';
import { deleteAllData, eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { recoverLog } from '@/redux/transfer/recovery/faultThunks';
import { restoreSnapshot } from '@/redux/transfer/recovery/restoreThunks';
import { takeManualSnapshot } from '@/redux/transfer/snapshots/snapshotThunks';
import { freshApps } from '@/testing/freshApps';
import { change, exchange } from '@/testing/mergeSteps';
import { addPhotos, aPicture, nameOf, photosOf, picturesOf, storedNames, withPictures } from '@/testing/photos';
import { aBean, aShot } from '@/testing/records';

const apps = freshApps();
const openApp = async (...args) => withPictures(await apps.openApp(...args));
const LOG = { beans: [aBean()], shots: [aShot({ notes: 'Not a list: "photoFiles":[{' })] };
const [BEAN, SHOT] = [{ beanId: 'bean' }, { shotId: 'shot' }];
const [A, B, C] = [aPicture('a'), aPicture('b'), aPicture('c')];
const toastOf = (app) => app.getState().toast.message;

async function appWithPhotos() {
  const app = await openApp(LOG);
  await addPhotos(app, BEAN, A, B);
  await addPhotos(app, SHOT, C, A);
  return app;
}

async function expectAllPhotos(app) {
  expect(await picturesOf(app, BEAN)).toEqual([A, B]);
  expect(await picturesOf(app, SHOT)).toEqual([C, A]);
}

/** Unused files are removed once after each start. */
async function restart(app) {
  app.close();
  const next = await openApp(undefined, app.folder);
  await next.rest();
  return next;
}

const refuseFiles =
  (folder) =>
  (name, [where]) => {
    if (name === 'files.write' && where === folder) throw new Error('ENOSPC: no space left on device');
  };

describe('adding', () => {
  test('takes six, and says what was left out', async () => {
    const app = await openApp(LOG);
    const eight = [1, 2, 3, 4, 5, 6, 7, 8].map((seed) => aPicture(seed));
    await addPhotos(app, BEAN, eight[0]);
    await addPhotos(app, BEAN, Buffer.from('%PDF'), ...eight);
    expect(await picturesOf(app, BEAN)).toEqual(eight.slice(0, 6));
    expect(storedNames(app)).toHaveLength(6);
    expect(toastOf(app)).toBe(
      '1 photo was not added. A chosen file is not a picture that this device can read. A chosen photo is here already. The limit is 6 photos. The rest were left out.',
    );
  });

  test('on a full disk says so, and changes nothing', async () => {
    const app = await appWithPhotos();
    const before = await app.records();
    app.onCall = refuseFiles('photos');
    await addPhotos(app, BEAN, aPicture(1), aPicture(2));
    expect(toastOf(app)).toMatch(/^2 photos were not added\. .*(full|space)/);
    expect(await app.records()).toEqual(before);
  });

  test('the same picture again mends its damaged file', async () => {
    const app = await appWithPhotos();
    writeFileSync(join(app.folder, 'photos', `${nameOf(B)}.jpg`), 'rot');
    await addPhotos(app, BEAN, B);
    await expectAllPhotos(app);
  });

  test('on two devices keeps every photo, in one order', async () => {
    const [a, b] = [await openApp(LOG), await openApp(LOG)];
    await addPhotos(a, BEAN, ...[1, 2, 3, 4].map((seed) => aPicture(seed)));
    await addPhotos(b, BEAN, ...[5, 6, 7, 8].map((seed) => aPicture(seed)));
    await change(b, putPhotoFirst, (await photosOf(b, BEAN))[3].id);
    await exchange(a, b);
    const pictures = await picturesOf(a, BEAN);
    expect([pictures.length, pictures[0]]).toEqual([8, aPicture(8)]);
    expect(await picturesOf(b, BEAN)).toEqual(pictures);
  });
});

describe('a backup', () => {
  test('carries each file once', async () => {
    const backup = await (await appWithPhotos()).backup();
    expect(
      JSON.parse(backup)
        .photoFiles.map(({ sha256 }) => sha256)
        .sort(),
    ).toEqual([A, B, C].map(nameOf).sort());
    const next = await openApp();
    await next.import(backup, 'replace');
    await expectAllPhotos(next);
  });

  test.each([
    [
      'indented, with a byte-order mark and CRLF',
      (json) => `\ufeff${JSON.stringify(json, null, 2).replaceAll('\n', '\r\n')}`,
    ],
    ['with its photos first', ({ photoFiles, ...rest }) => JSON.stringify({ photoFiles, ...rest })],
    ['with its slashes escaped', (json) => JSON.stringify(json).replaceAll('/', '\\/')],
  ])('is read %s', async (_, rewrite) => {
    const next = await openApp();
    await next.import(rewrite(JSON.parse(await (await appWithPhotos()).backup())), 'replace');
    await expectAllPhotos(next);
  });

  test.each([
    ['a changed letter', (text, at) => text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1)],
    ['bytes that are no JSON', (text, at) => `${text.slice(0, at)}"\0\\${text.slice(at)}`],
    ['a lost end', (text, at) => text.slice(0, at) + text.slice(text.indexOf('}', at) + 1)],
  ])('with %s in a photo loses only that, and an intact one fills it in', async (_, damage) => {
    const backup = String(await (await appWithPhotos()).backup());
    const next = await openApp();
    const preview = await next.preview(damage(backup, backup.indexOf(B.toString('base64')) + 100));
    expect(preview.notices).toEqual(['1 photo: The picture is missing from this backup, or damaged.']);
    await next.dispatch(applyImport(preview, 'replace'));
    expect([await picturesOf(next, BEAN), await picturesOf(next, SHOT)]).toEqual([
      [A, null],
      [C, A],
    ]);
    await next.import(backup);
    await expectAllPhotos(next);
  });

  test('that is cut off among its photos still gives the log', async () => {
    const backup = await (await appWithPhotos()).backup();
    const next = await openApp();
    await next.import(backup.subarray(0, -500), 'replace');
    expect((await next.records()).shots).toEqual(LOG.shots);
    expect(storedNames(next)).toHaveLength(2);
  });

  test('counts a photo whose file is lost', async () => {
    const app = await appWithPhotos();
    rmSync(join(app.folder, 'photos', `${nameOf(B)}.jpg`));
    expect(await app.dispatch(exportBackup())).toMatchObject({ shots: 1, lostPhotos: 1 });
    expect(JSON.parse(app.shared[0].bytes).photoFiles).toHaveLength(2);
  });

  test('whose import is called off leaves no file', async () => {
    const next = await openApp();
    const file = await next.open(await (await appWithPhotos()).backup());
    await next.rest();
    expect(storedNames(next)).toHaveLength(3);
    await file.close();
    expect(storedNames(next)).toEqual([]);
  });

  test('gives its shots on a disk with no room for its photos', async () => {
    const backup = await (await appWithPhotos()).backup();
    const next = await openApp();
    next.onCall = refuseFiles('photos');
    const preview = await next.preview(backup);
    expect(preview.notices).toEqual([expect.stringMatching(/^4 photos: .*free some space and import the file again/)]);
    await next.dispatch(applyImport(preview, 'merge'));
    expect((await next.records()).shots).toEqual(LOG.shots);
    next.onCall = undefined;
    await next.import(backup);
    await expectAllPhotos(next);
  });
});

describe('the files', () => {
  test('are shared by snapshots and copies, which bring them back', async () => {
    let app = await appWithPhotos();
    await app.dispatch(takeManualSnapshot());
    await app.rest();
    for (const folder of ['snapshots', 'copies'].map((name) => join(app.folder, name))) {
      const text = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8');
      expect([text.includes(nameOf(A)), text.includes(A.toString('base64'))]).toEqual([true, false]);
    }
    expect(storedNames(app)).toHaveLength(3);
    await app.dispatch(deleteAllData());
    app = await restart(app);
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    await expectAllPhotos(app);
  });

  test('go into a snapshot that is exported', async () => {
    const [app, next] = [await appWithPhotos(), await openApp()];
    await app.dispatch(takeManualSnapshot());
    await app.dispatch(exportSnapshot((await app.snapshots())[0]));
    await next.import(app.shared[0].bytes, 'replace');
    await expectAllPhotos(next);
  });

  test('outlive a database that is lost', async () => {
    let app = await appWithPhotos();
    await app.rest();
    await addPhotos(app, BEAN, aPicture('late'));
    await app.copyChanges();
    app.close();
    rmSync(app.databasePath);
    app = await restart(app);
    await app.dispatch(recoverLog());
    expect(await picturesOf(app, BEAN)).toEqual([A, B, aPicture('late')]);
  });

  test('stay for Undo, also after a restart', async () => {
    let app = await appWithPhotos();
    const changes = [
      await change(app, deletePhoto, (await photosOf(app, BEAN))[1].id),
      await change(app, deleteShots, { ids: ['shot'] }),
    ];
    expect([await picturesOf(app, BEAN), await picturesOf(app, SHOT)]).toEqual([[A], []]);
    app = await restart(app);
    for (const { id } of changes) await app.dispatch(undo(id));
    await expectAllPhotos(app);
  });

  test('stay for a draft, and go with their thumbnails once nothing names them', async () => {
    let app = await openApp(LOG);
    app.picks = [A, B];
    const photos = [];
    await app.dispatch(choosePhotos('library', [], (photo) => void photos.push(photo)));
    for (const { sha256 } of photos) await app.dispatch(locatePhoto(sha256, { isWanted: () => true }));
    await app.dispatch(storeItemDraft('beans:', { photos: [photos[1]] }));
    app = await restart(app);
    expect([storedNames(app), storedNames(app, 'thumbnails')]).toEqual([[nameOf(B)], [nameOf(B)]]);
  });

  test('stand in for a thumbnail that has no room', async () => {
    const app = await appWithPhotos();
    app.onCall = refuseFiles('thumbnails');
    const uri = await app.dispatch(locatePhoto(nameOf(B), { isWanted: () => true }));
    expect(readFileSync(new URL(uri))).toEqual(B);
  });

  test('are erased with everything else, even a thumbnail that is being made', async () => {
    const app = await appWithPhotos();
    const making = [A, B, C].map((each) => app.dispatch(locatePhoto(nameOf(each), { isWanted: () => true })));
    await Promise.allSettled([app.dispatch(eraseEverything()), ...making]);
    expect([storedNames(app), storedNames(app, 'thumbnails')]).toEqual([[], []]);
  });
});
