// Finds the local shot of each row whose id comes from its content: date, bean and figures.
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { eachWithPauses, filterWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';
import { isUnchanged } from './comparable';
import {
  addShots,
  FIRST_RELEASE,
  findInQuarantine,
  findUnderOtherBeans,
  findWithOtherIds,
  findWithSameIds,
} from './earlierRows';
import { NO_SHEET } from './importEntries';
import { CLOSE, figuresOf, LOOSE, mainValuesOf, pairRows, READ_DIFFERENTLY, SAME_FIGURES } from './pairRows';
import { findSheetByLikeness, isCertain, isVersionOf, mostCommonSheet } from './sameSheet';

/** @import { EarlierRow } from './earlierRows' */
/** @import { Context, Match } from './matches' */

/**
 * @typedef {object} MissingRows
 * @property {EarlierRow[]} rows Of the earlier sheet that is most like the file, those that it does not have unchanged.
 * @property {boolean} isSameSheet The file is a version of that sheet.
 */

/**
 * Finds the sheet with which the file shares the most rows, and the rows that have kept their ids and their values.
 * @param {Match[]} rows
 * @param {EarlierRow[]} withSameIds
 * @param {Context} context
 */
async function findUnchanged(rows, withSameIds, { pause }) {
  const withId = groupBy(withSameIds, 'id');
  const equals = await mapWithPauses(rows, pause, (row) =>
    // The entry of a row that was discarded from quarantine has no values.
    (withId[row.record.id] ?? []).filter((earlier) => earlier.entry?.fileValues === null || isUnchanged(row, earlier)),
  );
  const sheet = mostCommonSheet(equals.flat());
  /** @type {Map<Match, EarlierRow>} */
  const unchanged = new Map();
  const claimed = new Set();
  await eachWithPauses(rows, pause, (row, index) => {
    const earlier = equals[index].find(({ source }) => source === sheet || source === NO_SHEET);
    if (!earlier || claimed.has(earlier.localId)) return;
    claimed.add(earlier.localId);
    unchanged.set(row, earlier);
  });
  return { sheet, unchanged, claimed };
}

/**
 * The earlier rows that the changed and the new rows may be, each with its shot.
 * @param {Match[]} rows
 * @param {EarlierRow[]} withSameIds
 * @param {Awaited<ReturnType<typeof findUnchanged>>} found Rows that need pairing after all are taken out of `unchanged`.
 * @param {Context} context
 */
async function findCandidates(rows, withSameIds, { sheet, unchanged, claimed }, context) {
  const { pause } = context;
  const others = await filterWithPauses(rows, pause, (row) => !unchanged.has(row));
  const unclaimed = withSameIds.filter(({ localId }) => !claimed.has(localId));
  const sheets = [...(sheet ? [sheet] : []), ...new Set(unclaimed.map(({ source }) => source))];
  const ids = await mapWithPauses(rows, pause, ({ record }) => record.id);
  const candidates = [
    ...unclaimed,
    ...(await findWithOtherIds({ ids, keys: rows[0].keys, sheets, unplaced: sheet ? [] : others }, context)),
    ...(await findInQuarantine(rows, context)),
  ].filter(({ localId }) => !claimed.has(localId));

  // Rows with the same main values get their ids by their order, so a change to one can shift the ids of the others.
  if (others.length > 0 && unchanged.size > 0) {
    const shifting = new Set(await mapWithPauses([...others, ...candidates], pause, mainValuesOf));
    await eachWithPauses([...unchanged], pause, ([row, earlier]) => {
      if (shifting.has(mainValuesOf(row)) && unchanged.delete(row)) candidates.push(earlier);
    });
  }
  await addShots(candidates, context);
  // A shot can have entries from other sheets, and one for an older version of its row from another device.
  const likeliestFirst = sortBy(candidates, [
    ({ source }) => source !== sheet,
    (earlier) => figuresOf(earlier) !== figuresOf({ fileValues: earlier.shot ?? {} }),
  ]);
  return uniqBy(likeliestFirst, 'localId');
}

/**
 * Pairs the rows of a file that is like no known sheet with undated ones under another bean. Two beans can have the
 * same figures, so the user is always asked.
 * @param {import('./pairRows').Pairing<Match, EarlierRow>} pairing
 * @param {EarlierRow[]} taken By other rows of the file.
 * @param {Context} context
 */
async function askAboutOtherBeans(pairing, taken, context) {
  const paired = new Set(taken.map(({ localId }) => localId));
  const found = uniqBy(await findUnderOtherBeans(pairing.keys, context), 'localId');
  await addShots(found, context);
  const earlierRows = new Set(found.filter(({ localId, shot }) => shot && !paired.has(localId)));
  for (const { row, earlier } of await pairRows({ ...pairing, earlierRows }, SAME_FIGURES)) {
    Object.assign(row, { entry: earlier.entry, localId: earlier.localId, before: earlier.shot, guess: 'unsure' });
  }
}

/**
 * @param {Match[]} rows Changed in place.
 * @param {Context} context
 * @returns {Promise<MissingRows>}
 */
export async function recogniseRows(rows, context) {
  if (rows.length === 0) return { rows: [], isSameSheet: false };
  const { checked, local, pause } = context;
  const withSameIds = await findWithSameIds(rows, context);
  const found = await findUnchanged(rows, withSameIds, context);
  const candidates = await findCandidates(rows, withSameIds, found, context);
  const { unchanged } = found;

  /** @type {Set<Match>} */
  const open = new Set();
  await eachWithPauses(rows, pause, (row) => {
    if (unchanged.has(row)) return;
    row.source = found.sheet;
    open.add(row);
  });
  const pairing = { rows: open, earlierRows: new Set(candidates), keys: rows[0].keys, pause };
  const close = await pairRows(pairing, CLOSE);
  const redated = new Set(checked.table?.hasOpenDates ? await pairRows(pairing, READ_DIFFERENTLY) : []);
  const sheet = found.sheet ?? findSheetByLikeness([...close, ...redated]);
  for (const row of open) row.source = sheet;
  const pairs = [...close, ...redated, ...(await pairRows(pairing, LOOSE))];
  const isSameSheet = isVersionOf(sheet, [...unchanged.values()], pairs, [...pairing.earlierRows]);

  // A file that is no version of a known sheet becomes a sheet of its own.
  const newToken = stableId(JSON.stringify([rows[0].fileValues, rows.at(-1)?.fileValues, sheet])).slice(0, 8);
  const ids = await mapWithPauses(rows, pause, (row) => unchanged.get(row)?.localId ?? row.record.id);
  const stored = await local.updateTimes('shots', ids);
  const usedIds = new Set([...found.claimed, ...candidates.flatMap(({ entry }) => entry?.localId ?? [])]);
  await eachWithPauses(rows, pause, (row, index) => {
    const [earlier, id] = [unchanged.get(row), ids[index]];
    row.source = isSameSheet && sheet !== FIRST_RELEASE ? sheet : newToken;
    if (earlier) Object.assign(row, { entry: earlier.entry, localId: id, isGone: !stored.has(id) });
    // The row's id can be that of another row's shot: from another sheet, or from before that row was corrected.
    else if (stored.has(id) || usedIds.has(id)) row.newId = stableId(`${id} ${Date.now()}`);
  });
  await eachWithPauses(pairs, pause, (pair) => {
    const { id, localId, source, entry, shot, isQuarantined } = pair.earlier;
    const isSure = isCertain(
      pair,
      isSameSheet && (source === NO_SHEET ? pair.replaced.length === 0 : source === sheet),
    );
    // Without a shot there is nothing to ask about, and nothing that a new shot could double.
    if (!shot && !isSure && !redated.has(pair)) return;
    const guess = !isSure ? 'unsure' : id === pair.row.record.id ? undefined : 'sure';
    if (isQuarantined) pair.row.quarantineId = id;
    else Object.assign(pair.row, { entry, localId, before: shot, isGone: !shot, guess });
  });
  if (!sheet && open.size > 0)
    await askAboutOtherBeans(pairing, [...pairs.map(({ earlier }) => earlier), ...unchanged.values()], context);
  return { rows: candidates.filter(({ source }) => source === sheet), isSameSheet };
}
