import { readFileSync } from 'node:fs';

import RNFS from './fakeFs';

/** What the user does in the share sheet, and the files that other apps received. */
export const shareSheet = { isDismissed: false, received: [] };

export default {
  open: jest.fn(async ({ url, type, failOnCancel = true }) => {
    const path = url.replace(/^file:\/\//, '');
    // Android's file provider knows only the cache.
    if (!path.startsWith(RNFS.CachesDirectoryPath)) throw new Error('Uri.getScheme() on a null object reference');
    if (shareSheet.isDismissed) {
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true, message: 'CANCELED' };
    }
    shareSheet.received.push({ name: path.split('/').pop(), type, bytes: readFileSync(path) });
    return { success: true, message: 'com.example.files' };
  }),
};
