// react-native-image-crop-picker. A photo is a file of JSON, `{ width, height }`, which the fake manipulator reads.
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import RNFS from './fakeFs';

const IS_IOS = process.env.EXPO_OS === 'ios';

export const PICKER_FOLDER = join(RNFS.CachesDirectoryPath, 'react-native-image-crop-picker');
/** Up to Android 9, the picker returns the user's own files. */
export const GALLERY = join(RNFS.CachesDirectoryPath, '..', 'Pictures', '100% #1');

const refusal = (code) => Object.assign(new Error(code), { code });

const picker = {
  openPicker: jest.fn(),
  async clean() {
    if (!existsSync(PICKER_FOLDER)) throw refusal('E_ERROR_WHILE_CLEANING_FILES');
    rmSync(PICKER_FOLDER, { recursive: true });
  },
};

export default picker;

export function userPicks(photos) {
  picker.openPicker.mockImplementationOnce(async ({ multiple, maxFiles }) => {
    const folder = IS_IOS ? PICKER_FOLDER : GALLERY;
    mkdirSync(folder, { recursive: true });
    const picked = photos.slice(0, IS_IOS ? maxFiles : undefined).map((photo, index) => {
      const path = join(folder, `${index}.png`);
      writeFileSync(path, JSON.stringify(photo));
      return { path: IS_IOS ? path : `file://${path}` };
    });
    return multiple ? picked : picked[0];
  });
}

export const pickerRefuses = (code) => picker.openPicker.mockRejectedValueOnce(refusal(code));
