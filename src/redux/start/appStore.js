import '@/redux/device/pluralRules';

import once from 'lodash/once';

import { followLocale } from '@/redux/app/localeSlices';
import { takeDeviceUnit } from '@/redux/app/preferencesSlice';
import { readAhead } from '@/redux/app/readAhead';
import { openAppDatabase } from '@/redux/database/appDatabase';
import { device } from '@/redux/device/device';
import { systemOffsets } from '@/redux/device/timeZone';
import { freezerApi } from '@/redux/library/freezerApi';
import { libraryApi } from '@/redux/library/libraryApi';
import { speakEnglish } from '@/redux/model/values/language';
import { setDeviceOffsets } from '@/redux/model/values/time';
import { draftsApi } from '@/redux/shots/editor/draftsApi';
import { shotsApi } from '@/redux/shots/shotsApi';
import { createStore } from '@/redux/store';
import { lastBackupApi } from '@/redux/transfer/export/lastBackup';
import { guardLog, scheduleGuard } from '@/redux/transfer/guardLog';

/** The running app's store, on the real database and device. */
export const getAppStore = once(() => {
  speakEnglish();
  setDeviceOffsets(systemOffsets());
  const services = { database: openAppDatabase(), device };
  const store = createStore(services);
  scheduleGuard(store, services.database, guardLog(store, services));
  store.stored.then(({ preferences }) => {
    store.dispatch(followLocale());
    if (!preferences) store.dispatch(takeDeviceUnit());
    // What Log shows is read while the router starts. The notices are read first: arriving late, they would shift the
    // buttons under the user's finger.
    const {
      today,
      preferences: { lastBeanId },
    } = store.getState();
    store.dispatch(
      readAhead(
        draftsApi.endpoints.drafts.initiate(),
        lastBackupApi.endpoints.backupNotice.initiate(today),
        libraryApi.endpoints.library.initiate(),
        libraryApi.endpoints.upkeep.initiate(),
        freezerApi.endpoints.freezer.initiate(),
        shotsApi.endpoints.log.initiate(lastBeanId),
      ),
    );
  });
  return store;
});
