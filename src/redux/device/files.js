import RNFS from 'react-native-fs';

/**
 * The absolute path of a folder in the app's own storage, which is kept out of iCloud.
 * Store only relative paths: the iOS container can move.
 * @param {string} name
 */
export async function privateFolder(name) {
  const path = `${RNFS.DocumentDirectoryPath}/${name}`;
  await RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}

export const files = {};
