// Rows of two sheets that agree in day, bean and figures have one id. Where the user kept both, the later one is
// remembered under a spare id.
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

import { filterWithPauses } from '@/redux/model/values/eachWithPauses';
import { isStableId, stableId } from '@/redux/model/values/ids';
import { isUnchangedInFile, isSame } from './importEntries';

/** @import { LocalLog } from './localLog' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Match } from './mergeMatch' */

/**
 * Sets each row's first `spareId` that is free.
 * @param {Match[]} rows Changed in place.
 * @param {LocalLog} local
 * @returns {Promise<Map<Match, ImportEntry[]>>} What is remembered under the others.
 */
async function recallSpares(rows, local) {
  const spares = new Map();
  for (let count = 1, open = rows; open.length > 0; count += 1) {
    const ids = open.map((match) => (match.spareId = stableId(`${match.id} spare ${count}`)));
    const entries = await local.entriesById('shots', ids);
    open = open.filter(({ spareId = '' }) => entries.has(spareId));
    for (const match of open) spares.set(match, [...(spares.get(match) ?? []), entries.get(match.spareId ?? '')]);
  }
  return spares;
}

/**
 * Gives each row the shot that it equals, or else that of the sheet from which most of the other rows came.
 * @param {Match[]} known Changed in place.
 * @param {LocalLog} local
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 */
export async function tellSharedIdsApart(known, local, pause) {
  const changed = await filterWithPauses(known, pause, (match) => isStableId(match.id) && !isUnchangedInFile(match));
  const spares = await recallSpares(changed, local);
  if (spares.size === 0) return;

  /** @param {Match} match */
  const entriesOf = (match) => [match.entry, ...(spares.get(match) ?? [])];
  const equals = new Map(
    known.map((match) => [match, entriesOf(match).find((entry) => isUnchangedInFile({ ...match, entry }))]),
  );
  const votes = countBy([...equals.values()].flatMap((entry) => entry?.source || []));
  const times = await local.updateTimes(
    'shots',
    [...spares.values()].flat().map(({ localId }) => localId),
  );
  for (const match of spares.keys()) {
    /** Likeness only breaks a tie. @param {ImportEntry | undefined} each */
    const weightOf = (each) =>
      (votes[each?.source ?? ''] ?? 0) * 100 +
      match.keys.filter((key) => !each?.fileValues || isSame(match.fileValues[key], each.fileValues[key])).length;
    const entry = equals.get(match) ?? maxBy(entriesOf(match), weightOf);
    if (!entry || entry === match.entry) continue;
    Object.assign(match, { id: entry.id, entry, localId: entry.localId, isGone: !times.has(entry.localId) });
  }
}
