import { t } from '@lingui/core/macro';

import { writePlan } from '@/redux/transfer/log/planSql';
import { quarantineRecords, removeItems } from '@/redux/transfer/quarantine/quarantineSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Plan } from '@/redux/model/readers/plan/plan' */
/** @import { Pace } from '@/redux/transfer/job/progress' */

/**
 * Writes a plan's records, and quarantines the rest. Call it within a transaction.
 * @param {Sql} sql
 * @param {Plan} plan
 * @param {string} sourceFile
 * @param {Pace} pace
 */
export async function storePlan(sql, plan, sourceFile, pace) {
  await writePlan(sql, plan, pace);
  await removeItems(sql, plan.putRight);
  await quarantineRecords(sql, sourceFile, plan.quarantined, pace(t`Moving records to quarantine`));
}
