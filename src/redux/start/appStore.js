import '@/redux/device/pluralRules';

import once from 'lodash/once';

import { followLocale } from '@/redux/app/localeSlices';
import { takeDeviceUnit } from '@/redux/app/preferencesSlice';
import { openAppDatabase } from '@/redux/database/appDatabase';
import { device } from '@/redux/device/device';
import { systemOffsets } from '@/redux/device/timeZone';
import { libraryApi } from '@/redux/library/libraryApi';
import { speakEnglish } from '@/redux/model/values/language';
import { setDeviceOffsets } from '@/redux/model/values/time';
import { shotsApi } from '@/redux/shots/shotsApi';
import { createStore } from '@/redux/store';
import { callAtRest, guardLog } from '@/redux/transfer/guardLog';

/** The running app's store, on the real database and device. */
export const getAppStore = once(() => {
  speakEnglish();
  setDeviceOffsets(systemOffsets());
  const services = { database: openAppDatabase(), device };
  const store = createStore(services);
  callAtRest(store, guardLog(store, services));
  store.stored.then(({ preferences }) => {
    store.dispatch(followLocale());
    if (!preferences) store.dispatch(takeDeviceUnit());
    // What Log shows is read while the router starts.
    store.dispatch(shotsApi.util.prefetch('log', store.getState().preferences.lastBeanId, {}));
    store.dispatch(libraryApi.util.prefetch('library', undefined, {}));
  });
  return store;
});
