import { createHash, randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { backupOf } from '../testing/backupOf.js';
import { beanconquerorWithPhotos } from '../testing/beanconquerorFolder.mjs';
import { chooseFile, confirmImport, exportAs, fileOf, importFile } from './support/dataSteps.mjs';
import { aPhoto, aPicture, PLACE_IN_EXIF, sizeOf } from './support/pictures.mjs';
import { expect, test } from './support/test.mjs';
import { drawn } from './support/touch.mjs';
import { addPhotos } from './support/tours/photos.mjs';

const photosOf = (page, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => aPhoto(page, { hue: 40 * index })));
const inStrip = ({ page }) => page.getByRole('group', { name: 'Photos' }).getByRole('button', { name: /^Photo/ });
const heading = ({ page }) => page.getByRole('dialog').getByRole('heading');
const sourceOf = (control) => control.locator('img').getAttribute('src');

/** The names in one of the app's folders. */
const filesIn = (page, name) =>
  page.evaluate(async (folder) => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    const names = await Array.fromAsync((await files.getDirectoryHandle(folder, { create: true })).keys());
    return names.filter((each) => !each.startsWith('.'));
  }, name);

async function openBean(app, name = 'Nyeri AA') {
  await app.page.goto('/library');
  await app.open(name);
}

async function backupFrom(app) {
  await app.page.goto('/export');
  return (await exportAs(app, 'JSON backup')).text;
}

test('a photo is stored upright, at most 1,600 px a side, and without EXIF data', async ({ app, page }) => {
  await app.addBean();
  await app.openNewShot({ Dose: 18 });
  const camera = await addPhotos(app, await aPhoto(page, { width: 4000, height: 3000, orientation: 6 }), 'Take photo');
  expect(await camera.getAttribute('capture')).toBe('environment');
  await addPhotos(app, await aPicture(page, { width: 900, height: 9000 }));
  await expect(inStrip(app)).toHaveCount(2);

  const files = JSON.parse(await backupFrom(app)).photoFiles.map(({ base64 }) => Buffer.from(base64, 'base64'));
  expect((await Promise.all(files.map((file) => sizeOf(page, file)))).sort()).toEqual([
    [1200, 1600],
    [160, 1600],
  ]);
  for (const file of files) expect(file.toString('latin1')).not.toMatch(new RegExp(`Exif|${PLACE_IN_EXIF}`));
});

test('a bean takes six, and a file that is no picture costs only itself', async ({ app, page }) => {
  await app.addBean();
  await openBean(app);
  await addPhotos(app, [fileOf('notes.jpg', 'not a picture'), ...(await photosOf(page, 7))]);
  await expect(inStrip(app)).toHaveCount(6);
  await expect(page.getByRole('alert')).toContainText(/1 photo was not added.*not a picture.*The limit is 6 photos/);
  await expect(app.button('Add photos')).toBeHidden();
});

test('by touch, a thumbnail in Library opens the photos, which a swipe turns', async ({ app, page, context }) => {
  app.byTouch();
  await app.addBean();
  await openBean(app);
  await addPhotos(app, [await aPhoto(page, { width: 1200, height: 1600, hue: 5 }), ...(await photosOf(page, 2))]);
  await page.goto('/library');
  await expect(app.button('Photo of Nyeri AA').locator('img')).toHaveJSProperty('naturalWidth', 288);
  await app.tap('Photo of Nyeri AA');
  await expect(page.getByRole('figure', { name: 'Photo 1 of 3' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );

  const session = await context.newCDPSession(page);
  const finger = (type, ...xs) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 400 })) });
  await finger('touchStart', 350);
  for (let x = 320; x > 40; x -= 30) await finger('touchMove', x).then(() => drawn(page));
  await finger('touchEnd');
  await expect(page.getByRole('figure', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 0.99 });
  await expect(heading(app)).toHaveText('2/3');
  await app.confirm('Photo 3 of 3');
  await expect(heading(app)).toHaveText('3/3');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('figure', { name: 'Photo 3 of 3' })).toBeInViewport({ ratio: 0.99 });
  await expect(heading(app)).toHaveText('3/3');
});

test('a bag has its thumbnail in the freezer too', async ({ app, page }) => {
  await app.addBean();
  await openBean(app);
  await addPhotos(app, await aPhoto(page));
  await app.tap('Freeze');
  await app.tap('Save');
  await expect(app.text(/^Frozen: /)).toBeVisible();
  await page.goto('/library');
  await app.tap('Freezer');
  await expect(app.button('Thaw Nyeri AA')).toBeVisible();
  await expect(app.button('Photo of Nyeri AA').locator('img')).toHaveJSProperty('complete', true);
});

test('a photo can be shown first, deleted and brought back, also with its shot', async ({ app, page }) => {
  await app.addBean();
  await app.openNewShot({ Dose: 18 });
  await addPhotos(app, await photosOf(page, 3));
  const third = await sourceOf(app.button('Photo 3 of 3'));
  await app.tap('Photo 3 of 3');
  await expect(page.getByRole('figure', { name: 'Photo 3 of 3' })).toBeInViewport({ ratio: 0.99 });
  await app.tap('Put first');
  await expect.poll(() => sourceOf(app.button('Photo 1 of 3'))).toBe(third);

  await app.tap('Photo 1 of 3');
  await app.tap('Delete photo');
  await expect(inStrip(app)).toHaveCount(2);
  await app.tap('Undo');
  await expect.poll(() => sourceOf(app.button('Photo 1 of 3'))).toBe(third);
  await app.tap('Delete');
  await app.tap('Undo');
  await app.open('Last shot');
  await expect(inStrip(app)).toHaveCount(3);
});

test('the photo of a new bag is kept with its form, and saved with it', async ({ app, page }) => {
  await app.tap('Add bean');
  await addPhotos(app, await photosOf(page, 1));
  await app.tap('Cancel');
  await app.confirm('Keep editing');
  await page.reload();
  await expect(inStrip(app).locator('img')).toHaveCount(1);
  await app.fill({ Name: 'Guji' });
  await app.tap('Save');
  await app.tab('Library');
  await expect(app.button('Photo of Guji').locator('img')).toHaveCount(1);
  await app.tap('Add bean');
  await expect(app.button('Add photos')).toBeVisible();
  await expect(inStrip(app)).toHaveCount(0);
});

test('erasing removes the files, and the backup brings them back', async ({ app, page }) => {
  await app.addBean();
  await openBean(app);
  await addPhotos(app, await photosOf(page, 2));
  await expect(inStrip(app).locator('img')).toHaveCount(2);
  const backup = await backupFrom(app);
  await page.goto('/settings');
  await app.open('Delete all data');
  await page.getByRole('checkbox', { name: 'Erase every copy too' }).click();
  await app.confirm('Delete');
  await expect(app.text('All data erased')).toBeVisible();
  await expect
    .poll(async () => [...(await filesIn(page, 'photos')), ...(await filesIn(page, 'thumbnails'))])
    .toEqual([]);

  await importFile(app, fileOf('backup.json', backup.replace('"base64":"', '"base64":"AAAA')), 'Replace');
  await expect(app.text('1 photo: The picture is missing from this backup, or damaged.')).toBeVisible();
  await openBean(app);
  await expect(inStrip(app).locator('img')).toHaveCount(1);
  await inStrip(app)
    .filter({ hasNot: page.locator('img') })
    .click();
  await expect(app.text('This photo’s file is missing')).toBeInViewport();
  await importFile(app, fileOf('backup.json', backup));
  await openBean(app);
  await expect(inStrip(app).locator('img')).toHaveCount(2);
});

test('a full disk refuses a photo with its cause, and takes it once there is room', async ({ app, page, origin }) => {
  await app.addBean();
  await app.openNewShot({ Dose: 18 });
  const photo = await aPhoto(page, { width: 1200, height: 1600 });
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await addPhotos(app, photo);
  await expect(page.getByRole('alert').filter({ hasText: /1 photo was not added.*(full|space)/ })).toBeVisible();
  await expect(inStrip(app)).toHaveCount(0);
  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await addPhotos(app, photo);
  await expect(inStrip(app).locator('img')).toHaveCount(1);
});

test('a large backup is put together in the site’s storage, which the next visit clears', async ({
  app,
  page,
}, testInfo) => {
  await app.addBean();
  const { data } = JSON.parse(await backupFrom(app));
  const [{ id: beanId, createdAt, updatedAt }] = data.beans;
  const photoFiles = Array.from({ length: 50 }, () => randomBytes(600_000)).map((bytes) => ({
    sha256: createHash('sha256').update(bytes).digest('hex'),
    base64: bytes.toString('base64'),
  }));
  const photos = photoFiles.map(({ sha256 }, position) => ({
    id: sha256,
    beanId,
    sha256,
    position,
    createdAt,
    updatedAt,
  }));
  // Playwright would take many seconds to hand the page a buffer of this size.
  const path = testInfo.outputPath('large.json');
  await writeFile(path, JSON.stringify({ ...JSON.parse(backupOf({ ...data, photos })), photoFiles }));
  await importFile(app, path);

  const digestsOf = (files) => new Set(files.map(({ base64 }) => createHash('sha256').update(base64).digest('hex')));
  expect(digestsOf(JSON.parse(await backupFrom(app)).photoFiles)).toEqual(digestsOf(photoFiles));
  expect(await filesIn(page, 'exports')).not.toEqual([]);
  await page.reload();
  await expect.poll(() => filesIn(page, 'exports').catch(() => null)).toEqual([]);
});

test('Beanconqueror’s zip alone counts its photos, and its folder or a zip of that fills them in', async ({
  app,
  page,
}, testInfo) => {
  const [front, back, cup] = await photosOf(page, 3);
  const zip = beanconquerorWithPhotos({ bean: [front.name, back.name], brew: [cup.name] });
  await importFile(app, fileOf('Beanconqueror.zip', zip));
  await expect(app.text('3 photos: The file is missing')).toBeVisible();

  const folder = testInfo.outputPath('Export');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'Beanconqueror.zip'), zip);
  for (const { name, buffer } of [front, cup]) await writeFile(join(folder, name), buffer);
  await page.goto('/import');
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Choose folder');
  await (await chooser).setFiles(folder);
  await expect(app.text('1 photo: The file is missing')).toBeVisible();
  await confirmImport(app);

  await page.goto('/import');
  await chooseFile(
    app,
    fileOf('Export.zip', zipSync({ Export: { 'Beanconqueror.zip': zip, [back.name]: back.buffer } })),
  );
  await confirmImport(app);
  await expect(app.text('The file is missing')).toBeHidden();
  await page.goto('/');
  await app.open('Last shot');
  await expect(inStrip(app).locator('img')).toHaveCount(1);
  const { data, photoFiles } = JSON.parse(await backupFrom(app));
  expect([data.beans, data.shots, data.photos, photoFiles].map(({ length }) => length)).toEqual([1, 1, 3, 3]);
});
