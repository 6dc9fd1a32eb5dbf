import { t } from '@lingui/core/macro';

import { COPIED_TABLES } from '@/redux/database/uncopiedRows';
import { hasChangesSince } from '@/redux/transfer/snapshots/changeFiles';
import { COPIES, listSaved } from '@/redux/transfer/snapshots/shelves';
import { takeCopy } from '@/redux/transfer/snapshots/takeCopy';
import { fillGaps } from './fillGaps';
import { openLastSaved } from './lastSaved';
import { mendReferences } from './standIns';

/**
 * Before another log takes the place of an unreadable one, this makes a whole copy of the newest copy and its changes.
 * Otherwise the last saves would be only in change files, which later copies remove.
 * @param {import('@/redux/database/database').Sql} empty The new log, within its transaction. It is empty again afterwards.
 * @param {import('@/redux/transfer/snapshots/snapshotFiles').JobContext} context
 */
export async function keepLastSaved(empty, context) {
  const [newest] = await listSaved(context.device, COPIES);
  if (!(await hasChangesSince(context.device, newest?.serial ?? 0))) return;
  const lastSaved = await openLastSaved(context);
  await empty.exec('SAVEPOINT empty');
  await fillGaps(empty, lastSaved, new Set(COPIED_TABLES), context.pace(t`Writing records`));
  await mendReferences(empty, lastSaved.copy?.checked.records);
  await takeCopy(empty, 'at_rest', context);
  await empty.exec('ROLLBACK TO empty');
}
