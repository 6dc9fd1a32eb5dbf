import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { keyValues } from '@/redux/device/keyValues';
import { createDatabase } from './database';
import { createDriver } from './driver';
import { claimDatabaseFolder } from './folder';

/** Starts to open the log of this device. */
export function openAppDatabase() {
  const sqlite = { openDatabaseAsync, deleteDatabaseAsync };
  const { open, spares } = createDriver({ sqlite, keyValues, claimFolder: claimDatabaseFolder });
  return createDatabase(open, spares);
}
