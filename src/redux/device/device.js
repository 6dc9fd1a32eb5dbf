// Everything that the app asks of the phone or browser. Where a browser differs, Metro picks the `.web.js` file of the
// same name, which is checked against the phone file's types.
import { randomUUID } from 'expo-crypto';

import { files } from './files';
import { installation } from './installation';
import { keyValues } from './keyValues';
import { loadCatalogue } from './loadCatalogue';
import { nextTurn } from './nextTurn';
import { erasePhotoCopies } from './photoCopies';
import { pickPhotos, takePhoto } from './photoPicker';
import { erasePickedCopies, pickDocuments } from './pickDocument';
import { pickFolder } from './pickFolder';
import { storedPictureUri } from './pictureFiles';
import { readLocale } from './readLocale';
import { setScreenAwake, tick } from './timerCues';
import { sha256 } from './sha256';
import { shareText } from './shareText';
import { sharing } from './sharing';

/** @typedef {typeof device} Device */

export const device = {
  erasePhotoCopies,
  erasePickedCopies,
  files,
  installation,
  keyValues,
  loadCatalogue,
  nextTurn,
  readLocale,
  pickDocuments,
  pickFolder,
  pickPhotos,
  sha256,
  shareText,
  sharing,
  setScreenAwake,
  storedPictureUri,
  takePhoto,
  tick,
  loadBluetooth: () => import('./bluetooth'),
  loadFeedbackTools: () => import('./feedbackTools'),
  loadPictureTools: () => import('./downscale'),
  newId: () => randomUUID(),
};
