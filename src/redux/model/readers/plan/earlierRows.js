// The rows of earlier imports that the rows of a file are compared with.
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { addDays } from '@/redux/model/values/time';
import { comparable, comparableInQuarantine } from './comparable';
import { isOfRow, NO_SHEET } from './importEntries';
import { wasEdited } from './versions';

/** @import { ImportEntry } from './importEntries' */
/** @import { Span } from './localLog' */
/** @import { Context, Match } from './matches' */
/** @import { Values } from './versions' */

/**
 * @typedef {object} EarlierRow
 * @property {string} id
 * @property {string} source
 * @property {string} localId
 * @property {Values} fileValues
 * @property {ImportEntry} [entry]
 * @property {Values} [shot] Absent if it was deleted.
 * @property {boolean} [isQuarantined]
 */

/** Release 1.0.0 wrote no import entries. Its shots stand in for their rows, as if all were from this one sheet. */
export const FIRST_RELEASE = '1.0.0';

/** @type {Span} */
const ALL_DAYS = ['0', '9'];

/** This many of a file's first rows are tried with every bean of the library. */
const ROWS_TRIED = 10;

/**
 * @param {ImportEntry} entry
 * @returns {EarlierRow}
 */
const fromEntry = (entry) => ({ ...entry, fileValues: entry.fileValues ?? {}, entry });

/**
 * @param {Values} shot
 * @param {Values} fileValues
 * @returns {EarlierRow}
 */
const fromShot = (shot, fileValues) => ({
  id: shot.id,
  localId: shot.id,
  source: FIRST_RELEASE,
  fileValues,
  shot,
});

/**
 * The earlier rows that have the id of one of these rows. Two sheets can both have it.
 * @param {Match[]} rows
 * @param {Context} context
 * @returns {Promise<EarlierRow[]>}
 */
export async function findWithSameIds(rows, { local, pause }) {
  /** @type {Map<string, Match>} */
  const rowsById = new Map();
  await eachWithPauses(rows, pause, (row) => rowsById.set(row.record.id, row));
  const entries = (await local.entriesById('shots', [...rowsById.keys()])).filter(isOfRow);
  const shotIds = (await local.shotsWithoutEntry(ALL_DAYS)).filter((id) => rowsById.has(id));
  const shots = await local.records('shots', shotIds);
  /** @param {Values} shot @param {string} key */
  function wasChangedHere(shot, key) {
    const kind = LIBRARY_KINDS.find((each) => REFERENCE_KEYS[each] === key);
    const item = kind && local.library[kind].get(shot[key]);
    return wasEdited(shot, key) || (item && wasEdited(item, 'name'));
  }
  const fromShots = await mapWithPauses([...shots.values()], pause, (shot) => {
    // What the row said about a field that has been edited here is not known. Most likely it still says the same.
    const { keys, fileValues } = /** @type {Match} */ (rowsById.get(shot.id));
    const [edited, others] = partition(keys, (key) => wasChangedHere(shot, key));
    return fromShot(shot, { ...comparable(shot, others), ...pick(fileValues, edited) });
  });
  return [...(await mapWithPauses(entries, pause, fromEntry)), ...fromShots];
}

/**
 * The days of some rows, and one more on each side for other time zones.
 * @param {{ record: Values }[]} rows
 * @param {Context['pause']} pause
 * @returns {Promise<Span>}
 */
async function spanOf(rows, pause) {
  let [first, last] = [rows[0].record.pulledAt, rows[0].record.pulledAt];
  await eachWithPauses(rows, pause, ({ record: { pulledAt } }) => {
    if (pulledAt < first) first = pulledAt;
    if (pulledAt > last) last = pulledAt;
  });
  return [addDays(first.slice(0, 10), -1), addDays(last.slice(0, 10), 2)];
}

/**
 * The earlier rows of some sheets, or of no sheet, whose ids the file does not have.
 * @param {{ ids: string[], keys: string[], sheets: string[], unplaced: { record: Values }[] }} file
 *   Its `unplaced` rows can be from any sheet, so every earlier row on their days is wanted too.
 * @param {Context} context
 * @returns {Promise<EarlierRow[]>}
 */
export async function findWithOtherIds({ ids, keys, sheets, unplaced }, { checked, local, pause }) {
  const but = [...ids, ...checked.rejected.map(({ itemId }) => itemId)];
  const span =
    unplaced.length === 0 ? undefined : checked.table?.hasOpenDates ? ALL_DAYS : await spanOf(unplaced, pause);
  const entries = await local.entriesOfRows({ sources: [...sheets, NO_SHEET], span, but });
  const days = sheets.includes(FIRST_RELEASE) ? ALL_DAYS : span;
  const shots = await local.records('shots', days ? difference(await local.shotsWithoutEntry(days), but) : []);
  return [
    ...entries.map(fromEntry),
    ...(await mapWithPauses([...shots.values()], pause, (shot) => fromShot(shot, comparable(shot, keys)))),
  ];
}

/**
 * The earlier rows that had no date, and differ from rows of the file in no more than their bean. Their day was only
 * the user's answer, so no search by days finds them. Their ids do.
 * @param {string[]} keys
 * @param {Context} context
 * @returns {Promise<EarlierRow[]>}
 */
export async function findUnderOtherBeans(keys, { checked: { table }, local, pause }) {
  const idsUnder = table?.idsUnder;
  if (!idsUnder) return [];
  const withoutEntry = new Set(await local.shotsWithoutEntry(ALL_DAYS));
  /** @param {string[]} ids */
  async function undatedAmong(ids) {
    const entries = (await local.entriesById('shots', ids)).filter(isOfRow).map(fromEntry);
    const shots = await local.records(
      'shots',
      ids.filter((id) => withoutEntry.has(id)),
    );
    return [
      ...entries.filter(({ fileValues }) => !fileValues.pulledAt),
      ...[...shots.values()].map((shot) => fromShot(shot, comparable(shot, keys))),
    ];
  }

  // A bean that was renamed here has its first name in its entry.
  const { beans } = local.library;
  const named = [
    ...beans.values(),
    ...(await local.entriesByLocalId('beans', [...beans.keys()])).map((it) => it.fileValues),
  ];
  const names = uniq(named.flatMap((bean) => (bean?.name ? nameKey(bean.name) : [])));
  const tried = await mapWithPauses(names, pause, (name) => idsUnder(name, ROWS_TRIED));
  const found = new Set((await undatedAmong(tried.flat())).map(({ id }) => id));
  const used = names.filter((_, index) => tried[index].some((id) => found.has(id)));
  return undatedAmong(used.flatMap((name) => idsUnder(name)));
}

/**
 * The rows in quarantine that the file no longer has in that faulty form.
 * @param {Match[]} rows
 * @param {Context} context
 * @returns {Promise<EarlierRow[]>}
 */
export async function findInQuarantine(rows, { checked, local, pause }) {
  const stillFaulty = new Set(checked.rejected.map(({ itemId }) => itemId));
  const raws = (await local.quarantinedRows()).filter(({ id }) => !stillFaulty.has(id));
  return mapWithPauses(raws, pause, (raw) => {
    const fileValues = comparableInQuarantine('shots', raw, rows[0].keys);
    return { id: raw.id, localId: raw.id, source: NO_SHEET, fileValues, isQuarantined: true };
  });
}

/**
 * @param {EarlierRow[]} rows Changed in place.
 * @param {Context} context
 */
export async function addShots(rows, { local }) {
  const ids = rows.map(({ localId }) => localId);
  const shots = await local.records('shots', ids);
  for (const row of rows) row.shot = shots.get(row.localId);
}
