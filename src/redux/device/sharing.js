import { Platform } from 'react-native';
import Share from 'react-native-share';

import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { cacheFolder, removePath, writeWhole } from './files';

/** @typedef {{ name: string, type: string, url: string }} OutgoingFile */

/** Android shares only from the cache. */
const exportsFolder = () => cacheFolder('exports');

const removeExports = async () => removePath(await exportsFolder());

const inTurn = oneAtATime();

export const sharing = {
  /**
   * Writes a file to share. It stays until the next export, since the other app may read it later.
   * @type {(name: string, type: string, fill: import('@/redux/model/values/byteFile').Fill) => Promise<OutgoingFile>}
   */
  prepare: (name, type, fill) =>
    inTurn(async () => {
      const folder = await removeExports().then(exportsFolder);
      await writeWhole(folder, (append) => fill(append).then(() => name));
      return { name, type, url: `file://${folder}/${name}` };
    }),

  /**
   * Opens the share sheet.
   * @param {OutgoingFile} file
   * @returns {Promise<boolean | null>} False when the sheet was closed without a choice, and null when that is unknown.
   */
  async share({ url, type }) {
    const { success } = await Share.open({ url, type, failOnCancel: false });
    // Most Android apps give no result, which arrives as a cancel.
    return success || (Platform.OS === 'android' ? null : false);
  },

  eraseCopies: () => inTurn(removeExports),
};
