import { t } from '@lingui/core/macro';

import { planImport } from '@/redux/model/readers/plan/plan';
import { storePlan } from '@/redux/transfer/import/storePlan';
import { selectLocalLog } from '@/redux/transfer/log/localLogSql';
import { addSideRows } from '@/redux/transfer/log/sideTables';

/**
 * Merges what a snapshot holds into the log, as an import does. Call it within a transaction.
 * @param {import('@/redux/database/database').Sql} sql
 * @param {Pick<import('@/redux/transfer/snapshots/snapshotFiles').OpenSnapshot, 'checked' | 'tables'>} snapshot
 * @param {string} name The source of anything that goes to quarantine.
 * @param {import('@/redux/transfer/job/progress').Pace} pace
 */
export async function mergeSnapshot(sql, { checked, tables }, name, pace) {
  const plan = await planImport(checked, await selectLocalLog(sql, pace), pace(t`Comparing with your log`));
  await storePlan(sql, plan, name, pace);
  await addSideRows(sql, tables);
  return plan;
}
