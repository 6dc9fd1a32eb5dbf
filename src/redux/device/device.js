// Everything that the app asks of the phone or browser. A `.web.js` twin takes the type of its native file.
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import { files } from './files';
import { installation } from './installation';
import { keyValues } from './keyValues';
import { nextTurn } from './nextTurn';
import { erasePhotoCopies } from './photoCopies';
import { pickDocument } from './pickDocument';
import { setScreenAwake, tick } from './senses';
import { sha256 } from './sha256';
import { shareText } from './shareText';
import { sharing } from './sharing';

/** @typedef {typeof device} Device */

export const device = {
  erasePhotoCopies,
  files,
  installation,
  keyValues,
  nextTurn,
  pickDocument,
  sha256,
  shareText,
  sharing,
  setScreenAwake,
  tick,
  loadFeedbackTools: () => import('./feedbackTools'),
  newId: () => randomUUID(),
  uses24HourClock: () => getCalendars()[0].uses24hourClock !== false,
};
