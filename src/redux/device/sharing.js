import { Platform } from 'react-native';
import Share from 'react-native-share';

import { cacheFolder, removePath, writePath } from './files';

/** @typedef {{ name: string, type: string, pieces: Uint8Array[] }} OutgoingFile */

/** Android shares only from the cache. */
const exportsFolder = () => cacheFolder('exports');

const eraseCopies = async () => removePath(await exportsFolder());

export const sharing = {
  /**
   * Opens the share sheet. The copy stays until the next export, since the other app may read it later.
   * @param {OutgoingFile} file
   * @returns {Promise<boolean | null>} False when the sheet was closed without a choice, and null when that is unknown.
   */
  async share({ name, type, pieces }) {
    await eraseCopies();
    const path = `${await exportsFolder()}/${name}`;
    await writePath(path, pieces);
    const { success } = await Share.open({ url: `file://${path}`, type, failOnCancel: false });
    // Most Android apps give no result, which arrives as a cancel.
    return success || (Platform.OS === 'android' ? null : false);
  },
  eraseCopies,
};
