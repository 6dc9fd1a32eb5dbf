// Merges a spreadsheet or another app's log, which may have been imported before in another version.
import { partitionWithPauses } from '@/redux/model/values/eachWithPauses';
import { byId, isStableId } from '@/redux/model/values/ids';
import { allowForEarlierReleases } from './earlierBeans';
import { foldTubes } from './foldTubes';
import { isForeign } from './importEntries';
import { recogniseById, toShotMatches } from './matches';
import { planMatches } from './planMatches';
import { planOwned } from './planOwned';
import { recogniseItems } from './recogniseItems';
import { recogniseRows } from './recogniseRows';
import { recogniseTubes } from './recogniseTubes';

/** @type {import('./plan').Merge} */
export async function mergeRows(checked, local, pause, answers) {
  const asStored = { checked, local, pause, answers };
  const items = await recogniseItems(asStored);
  allowForEarlierReleases(items, asStored);
  const tubes = await recogniseTubes(items, asStored);
  const folding = foldTubes(tubes, asStored);

  const context = { ...asStored, local: folding.local };
  const shots = await toShotMatches(items, context);
  const [rows, withOwnIds] = await partitionWithPauses(shots, pause, ({ record }) => isStableId(record.id));
  const entries = await context.local.entriesById(
    'shots',
    withOwnIds.map(({ record }) => record.id),
  );
  await recogniseById(withOwnIds, byId(entries.filter(isForeign)), context);
  const merged = await planMatches(items, shots, await recogniseRows(rows, context), context, tubes);
  const steps = [...merged.steps, ...(await planOwned([...items, ...tubes, ...shots], merged.steps, context))];
  return { ...merged, steps, deletions: await folding.plan(steps), follow: folding.follow };
}
