import { readFileSync } from 'node:fs';

import RNFS from './fakeFs';

/**
 * What the user does in the share sheet, and the files that other apps received. On Android the result is that of
 * the receiving app, and most set none (RNShareImpl.java): `receiverReports` stands for one that does.
 */
export const shareSheet = { isDismissed: false, receiverReports: false, received: [] };

export default {
  open: jest.fn(async ({ url, type, failOnCancel = true }) => {
    const isAndroid = process.env.EXPO_OS === 'android';
    const path = url.replace(/^file:\/\//, '');
    // Android's file provider knows only the cache.
    if (!path.startsWith(RNFS.CachesDirectoryPath)) throw new Error('Uri.getScheme() on a null object reference');
    if (!shareSheet.isDismissed) {
      shareSheet.received.push({ name: path.split('/').pop(), type, bytes: readFileSync(path) });
      if (!isAndroid) return { success: true, message: 'com.apple.DocumentManagerUICore.SaveToFiles' };
      if (shareSheet.receiverReports) return { success: true };
    }
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: isAndroid ? 'CANCELED' : '' };
  }),
};
