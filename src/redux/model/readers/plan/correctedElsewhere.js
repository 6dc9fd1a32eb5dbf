// One device can have a row only as it was, and the other only as it was corrected. No id then shows that their two
// shots are one, so they are paired as rows are when a sheet is imported again, and the user is asked.
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { withFieldsOf, withValues } from '@/redux/model/records/edits';
import { contentKeys } from '@/redux/model/records/fields';
import { keyOfItem } from '@/redux/model/records/merges';
import { filterWithPauses, mapWithPauses, partitionWithPauses } from '@/redux/model/values/eachWithPauses';
import { isStableId } from '@/redux/model/values/ids';
import { comparable } from './comparable';
import { addShots, FIRST_RELEASE, findWithOtherIds } from './earlierRows';
import { isOfRow } from './importEntries';
import { withOffset } from './mergeMatch';
import { CLOSE, LOOSE, pairRows } from './pairRows';
import { offerValues } from './versions';

/** @import { ImportEntry } from './importEntries' */
/** @import { Context } from './matches' */
/** @import { Offer, Values } from './versions' */

const KEYS = contentKeys('shots').filter((key) => key !== 'utcOffsetMinutes');

/** @param {Values[]} records */
const idsOf = (records) => records.map(({ id }) => id);

/**
 * The local sheet for each of the backup's sheets. One shot that both logs have is enough to tell.
 * @param {Values[]} shared
 * @param {(shot: Values) => string} sheetOf
 * @param {Context} context
 */
async function findLocalSheets(shared, sheetOf, { local }) {
  const samples = uniqBy(shared.filter(sheetOf), sheetOf);
  const entries = await local.entriesByLocalId('shots', idsOf(samples));
  const sources = new Map(entries.filter(isOfRow).map(({ localId, source }) => [localId, source]));
  return new Map(samples.map((shot) => [sheetOf(shot), sources.get(shot.id) ?? FIRST_RELEASE]));
}

/**
 * The rows of local shots that the other device has never had.
 * @param {Parameters<typeof findWithOtherIds>[0]} file
 * @param {Context} context
 */
async function findOnlyHere(file, context) {
  const inFile = new Set(file.ids);
  const rows = uniqBy(await findWithOtherIds(file, context), 'localId').filter(({ localId }) => !inFile.has(localId));
  await addShots(rows, context);
  return new Set(rows.filter(({ shot }) => shot));
}

/**
 * @param {Values[]} shots The backup's, with the local ids that are known.
 * @param {ImportEntry[]} entries Likewise.
 * @param {string[]} deletedIds Of the shots that were deleted there.
 * @param {Context} context
 * @returns {Promise<Map<string, Offer>>} The question for each shot that may be a local one, by the shot's id.
 */
export async function offerCorrections(shots, entries, deletedIds, context) {
  const { local, pause, answers } = context;
  const fromRows = await filterWithPauses(shots, pause, ({ id }) => isStableId(id));
  const here = await local.updateTimes('shots', idsOf(fromRows));
  const [shared, others] = await partitionWithPauses(fromRows, pause, ({ id }) => here.has(id));
  const added = others.filter(({ id }) => !local.deletions.has(keyOfItem({ entity: 'shots', id })));
  if (added.length === 0) return new Map();

  const theirs = new Map(entries.filter(isOfRow).map((entry) => [entry.localId, entry]));
  /** @param {Values} shot */
  const sheetOf = ({ id }) => theirs.get(id)?.source ?? FIRST_RELEASE;
  const localSheets = await findLocalSheets(shared, sheetOf, context);
  const unplaced = added.filter((shot) => !localSheets.has(sheetOf(shot))).map((record) => ({ record }));
  const ids = [...idsOf(fromRows), ...deletedIds];
  const earlierRows = await findOnlyHere({ ids, keys: KEYS, sheets: [...localSheets.values()], unplaced }, context);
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
