// When the last backup was exported. This is a fact about the device, so it is no part of a backup.
import * as v from '@badrap/valita';

import { api, read } from '@/redux/api';
import { INSTANT_TEXT, withDefaults } from '@/redux/model/values/withDefaults';

/** @import { Services } from '@/redux/store' */

/** @type {{ createdAt: string | null, shots: number }} */
const NO_BACKUP = { createdAt: null, shots: 0 };

export const LAST_BACKUP_KEY = 'lastBackup';

/**
 * Imported shots keep their old creation times, so they count by how much the rest has grown.
 * @param {import('@/redux/database/database').Sql} sql
 * @param {Services['device']} device
 */
async function selectLastBackup(sql, device) {
  const schemas = { createdAt: INSTANT_TEXT.nullable(), shots: v.number() };
  const mark = withDefaults(NO_BACKUP, schemas, await device.keyValues.get(LAST_BACKUP_KEY));
  const [{ total, newer }] = await sql.all(
    'SELECT count(*) AS total, count(*) FILTER (WHERE createdAt > ?) AS newer FROM shots',
    [mark.createdAt ?? ''],
  );
  return { createdAt: mark.createdAt, shotsSince: Math.max(newer, total - mark.shots) };
}

export const lastBackupApi = api.injectEndpoints({
  endpoints: (build) => ({
    lastBackup: build.query({
      queryFn: (/** @type {void} */ _, context) =>
        read(selectLastBackup)(/** @type {Services} */ (context.extra).device, context),
      providesTags: ['log', 'lastBackup'],
    }),
  }),
});

export const { useLastBackupQuery } = lastBackupApi;
