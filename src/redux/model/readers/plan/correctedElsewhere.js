// One device can have a row only as it was, and the other only as it was corrected. No id then shows that their two
// shots are one, so they are paired as rows are when a sheet is imported again, and the user is asked.
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { withFieldsOf, withValues } from '@/redux/model/records/edits';
import { contentKeys } from '@/redux/model/records/fields';
import { keyOfItem } from '@/redux/model/records/merges';
import { mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { isStableId } from '@/redux/model/values/ids';
import { comparable } from './comparable';
import { FIRST_RELEASE, findWithOtherIds } from './earlierRows';
import { isOfRow } from './importEntries';
import { withOffset } from './mergeMatch';
import { CLOSE, LOOSE, pairRows } from './pairRows';
import { offerValues } from './versions';

/** @import { ImportEntry } from './importEntries' */
/** @import { Context } from './matches' */
/** @import { Offer, Values } from './versions' */

const KEYS = contentKeys('shots').filter((key) => key !== 'utcOffsetMinutes');

/**
 * @param {Values[]} shots The backup's, with the local ids that are known.
 * @param {ImportEntry[]} entries Likewise.
 * @param {string[]} deletedIds Of the shots that were deleted there.
 * @param {Context} context
 * @returns {Promise<Map<string, Offer>>} The question for each shot that may be a local one, by the shot's id.
 */
export async function offerCorrections(shots, entries, deletedIds, context) {
  const { local, pause, answers } = context;
  const fromRows = shots.filter(({ id }) => isStableId(id));
  const here = await local.updateTimes(
    'shots',
    fromRows.map(({ id }) => id),
  );
  const added = fromRows.filter(({ id }) => !here.has(id) && !local.deletions.has(keyOfItem({ entity: 'shots', id })));
  if (added.length === 0) return new Map();

  // A shot that both logs have tells which local sheet each of the backup's sheets is.
  const theirs = new Map(entries.filter(isOfRow).map((entry) => [entry.localId, entry]));
  /** @param {Values} shot */
  const sheetOf = ({ id }) => theirs.get(id)?.source ?? FIRST_RELEASE;
  const shared = uniqBy(
    fromRows.filter((shot) => here.has(shot.id) && sheetOf(shot)),
    sheetOf,
  );
  const ours = (
    await local.entriesByLocalId(
      'shots',
      shared.map(({ id }) => id),
    )
  ).filter(isOfRow);
  const localSheets = new Map(
    shared.map((shot) => [sheetOf(shot), ours.findLast(({ localId }) => localId === shot.id)?.source ?? FIRST_RELEASE]),
  );

  const inFile = new Set([...fromRows.map(({ id }) => id), ...deletedIds]);
  const unplaced = added.filter((shot) => !localSheets.has(sheetOf(shot))).map((record) => ({ record }));
  const found = await findWithOtherIds(
    { ids: [...inFile], keys: KEYS, sheets: [...localSheets.values()], unplaced },
    context,
  );
  const onlyHere = uniqBy(
    found.filter(({ localId }) => !inFile.has(localId)),
    'localId',
  );
  const stored = await local.records(
    'shots',
    onlyHere.map(({ localId }) => localId),
  );
  const earlierRows = new Set(
    onlyHere.flatMap((row) => (stored.has(row.localId) ? { ...row, shot: stored.get(row.localId) } : [])),
  );
  const rows = await mapWithPauses(earlierRows.size > 0 ? added : [], pause, (record) => ({
    record,
    source: localSheets.get(sheetOf(record)),
    fileValues: theirs.get(record.id)?.fileValues ?? comparable(record, KEYS),
  }));

  const pairs = await pairRows({ rows: new Set(rows), earlierRows, keys: KEYS, pause }, [...CLOSE, ...LOOSE]);
  return new Map(
    pairs.map(({ row: { record, fileValues }, earlier: { shot = {} }, replaced }) => {
      const values = pick(record, withOffset(replaced.filter((key) => key in fileValues)));
      const question = { id: `shots ${record.id}`, local: shot, values, contested: [], isGuess: true, isOpen: true };
      return [record.id, offerValues(question, answers).offer];
    }),
  );
}

/** Whether the user has said that the two are one shot. @param {Offer} offer */
export const isOneShot = ({ choice }) => choice === 'local' || choice === 'file';

/**
 * The two versions with the values that the user chose. They count as a new edit, so they reach the other device too.
 * @param {Offer} offer
 * @param {any} ours
 * @param {any} theirs
 */
export function withChosenValues({ choice, values }, ours, theirs) {
  const chosen = withValues(ours, choice === 'file' ? values : pick(ours, Object.keys(values)));
  return [chosen, withFieldsOf(theirs, chosen, Object.keys(values))];
}
