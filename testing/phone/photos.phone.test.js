import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { beanconquerorWithPhotos } from '@/testing/beanconquerorFolder.mjs';
import { folderPicker, handles } from './fakeExpoFileSystem';
import RNFS from './fakeFs';
import { unreleased } from './fakeImageManipulator';
import ImagePicker, { cameraRefuses, GALLERY, photoCopies, userPicks, userTakes } from './fakeImagePicker';
import { type } from './user';

configure({ asyncUtilTimeout: 20_000 });

async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // A press returns its job, which may wait on a timer that only the next query advances.
  await act(async () => void fireEvent.press(button));
}

const sizesIn = (name) =>
  readdirSync(join(RNFS.DocumentDirectoryPath, name))
    .map((file) => JSON.parse(readFileSync(join(RNFS.DocumentDirectoryPath, name, file))))
    .map(({ width, height }) => `${width}×${height}`)
    .sort();

test('a new bag takes photos from the camera and the library, and no full-size copy stays', async () => {
  renderRouter('./src/navigations', { initialUrl: '/library' });
  await press('Add bean');
  await type('Name', 'Nyeri AA');
  expect(ImagePicker.openCamera).not.toHaveBeenCalled();
  cameraRefuses('E_NO_CAMERA_PERMISSION');
  await press('Take photo');
  await screen.findByText(/no access to the camera.*system settings/);

  userTakes({ width: 3000, height: 4000 });
  await press('Take photo');
  await screen.findByRole('button', { name: 'Photo' });
  await screen.findByRole('button', { name: 'Save', disabled: false });
  userPicks([{ width: 800, height: 600 }]);
  await press('Add photos');
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  expect(ImagePicker.openPicker).toHaveBeenLastCalledWith(expect.objectContaining({ maxFiles: 5 }));

  await press('Save');
  await press('Photo of Nyeri AA');
  await screen.findByText('1/2');
  await waitFor(() => expect(sizesIn('thumbnails')).toEqual(['288×384', '384×288']));
  expect(sizesIn('photos')).toEqual(['1200×1600', '800×600']);
  expect([photoCopies(), unreleased.size]).toEqual([[], 0]);
  for (const folder of ['photos', 'thumbnails'])
    expect(RNFS.mkdir).toHaveBeenCalledWith(join(RNFS.DocumentDirectoryPath, folder), {
      NSURLIsExcludedFromBackupKey: true,
    });

  await press('Delete photo');
  await screen.findByText('Deleted: Photo · Nyeri AA');
});

test('Beanconqueror’s folder is read where it is, and a cancelled choice does nothing', async () => {
  const folder = join(GALLERY, 'Beanconqueror');
  mkdirSync(join(folder, 'Download'), { recursive: true });
  const zip = beanconquerorWithPhotos({ bean: ['photo_1.jpg'], brew: ['photo_2.jpg'] });
  writeFileSync(join(folder, 'Download', 'Beanconqueror.zip'), zip);
  writeFileSync(join(folder, 'photo_1.jpg'), JSON.stringify({ width: 3200, height: 1000 }));

  renderRouter('./src/navigations', { initialUrl: '/import' });
  await press('Choose folder');
  await screen.findByRole('button', { name: 'Choose folder', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
  folderPicker.choice = folder;
  await press('Choose folder');
  await screen.findByText(/^1 photo: The file is missing/);
  await press('Merge');
  await press('Confirm');
  await screen.findByText('Import complete');
  expect(sizesIn('photos')).toContain('1600×500');
  expect([readdirSync(folder).sort(), handles.count]).toEqual([['Download', 'photo_1.jpg'], 0]);
});
