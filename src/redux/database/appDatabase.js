import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { device } from '@/redux/device/device';
import { createDatabase } from './database';
import { claimDatabaseFolder } from './folder';
import { createLogFiles } from './logFiles';

/** Starts to open the log of this device. */
export function openAppDatabase() {
  const sqlite = { openDatabaseAsync, deleteDatabaseAsync };
  return createDatabase(createLogFiles({ sqlite, device, claimFolder: claimDatabaseFolder }));
}
