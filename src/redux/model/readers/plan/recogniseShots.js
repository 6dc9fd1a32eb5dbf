// Finds the local shot of each row: from entry, by its id, or as the correction of a row that has left the file.
import { eachWithPauses, filterWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { isStableId, stableId } from '@/redux/model/values/ids';
import { findCorrections } from './findCorrections';
import { comparableRow } from './keepUnsaid';
import { findLinkedShots } from './links';
import { isUnchangedInFile } from './importEntries';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { TableFacts } from '@/redux/model/readers/reading' */
/** @import { LocalLog } from './localLog' */
/** @import { Match } from './mergeMatch' */
/** @import { Values } from './versions' */
/** @typedef {{ keys: string[], isOurCsv: boolean, table?: TableFacts, rejectedIds: string[], local: LocalLog, pause: Pause }} Context */

/**
 * Sets `entry` and `localId` where a row has kept its id, and `isIdTaken` where that id is now another row's shot.
 * @param {Match[]} matches Changed in place.
 * @param {Context} context
 */
async function findById(matches, { isOurCsv, local, pause }) {
  const entries = await local.entriesById(
    'shots',
    matches.map(({ id }) => id),
  );
  const linked = isOurCsv ? await findLinkedShots(local) : undefined;
  /** @param {Match} match */
  const localIdOf = ({ id, record }) => entries.get(id)?.localId ?? linked?.get(record.id) ?? record.id;
  const times = await local.updateTimes('shots', await mapWithPauses(matches, pause, localIdOf));
  // A row that was finished leaves its id to the next unfinished one like it.
  const doubtful = isOurCsv ? [] : matches.map(({ id }) => id).filter((id) => times.has(id) && !entries.has(id));
  const others = (await local.entriesByLocalId('shots', doubtful.filter(isStableId))).filter(({ id }) =>
    isStableId(id),
  );
  const ofOtherRows = new Set(others.map(({ localId }) => localId));
  const claimed = new Set();

  await eachWithPauses(matches, pause, (match) => {
    const [entry, localId] = [entries.get(match.id), localIdOf(match)];
    if (!entry && !times.has(localId)) return;
    if (claimed.has(localId) || (!entry && ofOtherRows.has(localId))) return void (match.isIdTaken = true);
    claimed.add(localId);
    Object.assign(match, { entry, localId, isGone: !times.has(localId) });
  });
}

/**
 * @param {Values[]} records
 * @param {Context} context
 * @returns {Promise<{ shots: Match[], left: string[] }>} `left` is what `findCorrections` returns.
 */
export async function recogniseShots(records, context) {
  const { keys, isOurCsv, local, pause } = context;
  const seenKeys = [...keys, 'isPersonalBest'];
  /** @type {Match[]} */
  const matches = [];
  await eachWithPauses(records, pause, (record) => {
    // Our CSV has the shot's own id. Each exported version of it is changed in a spreadsheet on its own.
    const id = isOurCsv ? `${record.id} ${stableId(record.updatedAt).slice(0, 8)}` : record.id;
    matches.push({
      entity: 'shots',
      id,
      record,
      keys: seenKeys,
      fileValues: comparableRow(record, seenKeys, context.table),
    });
  });
  await findById(matches, context);
  const left = await findCorrections(matches, context);

  const changed = await filterWithPauses(
    matches,
    pause,
    (match) => match.localId && !match.isGone && !match.before && !isUnchangedInFile(match),
  );
  const shots = await local.records(
    'shots',
    changed.map(({ localId }) => String(localId)),
  );
  for (const match of changed) match.before = shots.get(String(match.localId));
  return { shots: matches, left };
}
