// Merges a spreadsheet or another app's log, which may have been imported before in another version.
import partition from 'lodash/partition';

import { byId, isStableId } from '@/redux/model/values/ids';
import { isForeign } from './importEntries';
import { recogniseById, toShotMatches } from './matches';
import { planMatches } from './planMatches';
import { planOwned } from './planOwned';
import { recogniseItems } from './recogniseItems';
import { recogniseRows } from './recogniseRows';

/** @type {import('./plan').Merge} */
export async function mergeRows(checked, local, pause, answers) {
  const context = { checked, local, pause, answers };
  const items = await recogniseItems(context);
  const shots = await toShotMatches(items, context);
  const [rows, withOwnIds] = partition(shots, ({ record }) => isStableId(record.id));
  const entries = await local.entriesById(
    'shots',
    withOwnIds.map(({ record }) => record.id),
  );
  await recogniseById(withOwnIds, byId(entries.filter(isForeign)), context);
  const merged = await planMatches(items, shots, await recogniseRows(rows, context), context);
  return { ...merged, steps: [...merged.steps, ...(await planOwned([...items, ...shots], merged.steps, context))] };
}
