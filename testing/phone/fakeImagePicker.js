// react-native-image-crop-picker. A photo is a file of JSON, `{ width, height }`, which the fake manipulator reads.
import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import RNFS from './fakeFs';

const IS_IOS = process.env.EXPO_OS === 'ios';

const CONTAINER = join(RNFS.CachesDirectoryPath, '..');
const PICKER_FOLDER = join(RNFS.TemporaryDirectoryPath, 'react-native-image-crop-picker');
/** The user's own files. */
export const GALLERY = join(CONTAINER, 'Pictures', '100% #1');

const refusal = (code) => Object.assign(new Error(code), { code });

const picker = {
  openPicker: jest.fn(),
  openCamera: jest.fn(),
  async clean() {
    if (!existsSync(PICKER_FOLDER)) throw refusal('E_ERROR_WHILE_CLEANING_FILES');
    rmSync(PICKER_FOLDER, { recursive: true });
  },
};

export default picker;

/** The folders that a photo is written to, in order. The app is given the last. */
function foldersOf({ isHeic }, android) {
  if (IS_IOS) return [GALLERY, PICKER_FOLDER];
  return [
    GALLERY,
    ...(android >= 10 ? [join(RNFS.ExternalCachesDirectoryPath, 'temp')] : []),
    ...(isHeic ? [join(RNFS.ExternalDirectoryPath, 'Pictures')] : []),
  ];
}

/** A photo that `isBroken` fails the whole pick, after it was copied. */
export function userPicks(photos, { android = 16 } = {}) {
  picker.openPicker.mockImplementationOnce(async ({ multiple, maxFiles }) => {
    const picked = photos.slice(0, IS_IOS ? maxFiles : undefined).map((photo, index) => {
      const paths = foldersOf(photo, android).map((folder) => {
        mkdirSync(folder, { recursive: true });
        writeFileSync(join(folder, `${index}.photo`), JSON.stringify(photo));
        return join(folder, `${index}.photo`);
      });
      if (photo.isBroken) throw refusal('E_NO_IMAGE_DATA_FOUND');
      return { path: IS_IOS ? paths.at(-1) : `file://${paths.at(-1)}` };
    });
    return multiple ? picked : picked[0];
  });
}

/** The camera writes to the app's own folders, and not to the gallery. */
export function userTakes(photo) {
  picker.openCamera.mockImplementationOnce(async () => {
    const folder = IS_IOS ? PICKER_FOLDER : join(RNFS.ExternalDirectoryPath, 'Pictures');
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'taken.photo'), JSON.stringify(photo));
    return { path: `${IS_IOS ? '' : 'file://'}${join(folder, 'taken.photo')}` };
  });
}

export const cameraRefuses = (code) => picker.openCamera.mockRejectedValueOnce(refusal(code));

/** Every copy of a picked photo on the phone, wherever it is. */
export const photoCopies = () =>
  readdirSync(CONTAINER, { recursive: true }).filter((path) => path.endsWith('.photo') && !path.startsWith('Pictures'));

export const pickerRefuses = (code) => picker.openPicker.mockRejectedValueOnce(refusal(code));
