// A match is a record of a spreadsheet, of another app's file or of our CSV, with what is known of its local record.
import without from 'lodash/without';

import { contentKeys, isBlank } from '@/redux/model/records/fields';
import { mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { comparable, dayIn } from './comparable';
import { NO_SHEET } from './importEntries';
import { createRepointer } from './itemReferences';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers, RowFacts } from '@/redux/model/readers/reading' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { ImportEntry } from './importEntries' */
/** @import { LocalLog } from './localLog' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { Values } from './versions' */
/** @typedef {{ checked: CheckedRecords, local: LocalLog, pause: Pause, answers: Answers }} Context */

/**
 * @typedef {object} Match
 * @property {Entity} entity
 * @property {Values} record The file's version.
 * @property {string[]} keys The fields that the file has for it.
 * @property {Values} fileValues Their values, as `comparable` gives them.
 * @property {RowFacts} [facts] Of a spreadsheet's row.
 * @property {string} [exportedAt] Of our CSV: the update time that the record had when it was exported.
 * @property {ImportEntry[]} [givenByFiles] Of our CSV: all import entries of the local record.
 * @property {string} [source] That of the import entry to write. Without it, none is written.
 * @property {ImportEntry} [entry] That of the last import.
 * @property {string} [localId] Absent for a new record.
 * @property {Values} [before] The local record, where the file may change it.
 * @property {string[]} [uncontested] Fields whose new values cost nothing that was typed here.
 * @property {'sure' | 'unsure'} [guess] The local record was found by likeness, so the user can keep both.
 * @property {string} [newId] The id to add it under, where its own belongs to another local record.
 * @property {boolean} [isGone] It was deleted or discarded here.
 * @property {boolean} [isMerged] The item was merged into the one with `localId`.
 * @property {boolean} [namesRenamedItem] The question about that item then covers a row with no other change.
 * @property {string} [quarantineId] The item in quarantine that this row corrects.
 */

/**
 * A match for each shot of the file, with no local record yet.
 * @param {import('./recogniseItems').ItemMatch[]} items
 * @param {Context} context
 * @returns {Promise<Match[]>}
 */
export async function toShotMatches(items, { checked: { records, table, hasDates, withoutBean }, pause }) {
  // A field that is blank in every row is taken for a column that the file does not have.
  const keys = ['isPersonalBest'];
  for (const key of without(contentKeys('shots'), 'utcOffsetMinutes', hasDates ? '' : 'pulledAt')) {
    await pause(1, 1);
    if (records.shots.some((/** @type {Values} */ shot) => !isBlank(shot[key]))) keys.push(key);
  }
  const repoint = createRepointer(items);
  return mapWithPauses(records.shots, pause, (shot) => {
    const [record, facts] = [repoint(shot), table?.rows.get(shot.id)];
    const ownKeys = withoutBean?.has(shot.id) ? without(keys, 'beanId') : keys;
    const fileValues = comparable(record, ownKeys);
    // A row without a time of day borrows its neighbour's, which changes as rows are added.
    if (fileValues.pulledAt && facts?.hasClock === false) fileValues.pulledAt = `${dayIn(fileValues)}T12:00`;
    if (fileValues.notes) fileValues.ownLength = facts?.ownLength;
    return { entity: 'shots', record, keys: ownKeys, fileValues, facts };
  });
}

/**
 * Finds the local shots of records that have ids of their own.
 * @param {Match[]} matches Changed in place.
 * @param {Map<string, ImportEntry>} entries By the file's id.
 * @param {Context} context
 */
export async function recogniseById(matches, entries, { local, pause }) {
  const localIds = await mapWithPauses(matches, pause, ({ record: { id } }) => entries.get(id)?.localId ?? id);
  const stored = await local.updateTimes('shots', localIds);
  matches.forEach((match, index) => {
    const [entry, localId] = [entries.get(match.record.id), localIds[index]];
    match.source ??= entry?.source ?? NO_SHEET;
    if (entry || stored.has(localId)) Object.assign(match, { entry, localId, isGone: !stored.has(localId) });
  });
}
