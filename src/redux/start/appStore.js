import '@/redux/device/pluralRules';

import once from 'lodash/once';

import { openAppDatabase } from '@/redux/database/appDatabase';
import { device } from '@/redux/device/device';
import { speakEnglish } from '@/redux/model/values/language';
import { createStore } from '@/redux/store';

/** The running app's store, on the real database and device. */
export const getAppStore = once(() => {
  speakEnglish();
  return createStore({ database: openAppDatabase(), device });
});
