// Merges a CSV that this app exported. Its rows have their shots' ids, and the update times that those had then.
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import pick from 'lodash/pick';

import { withValues } from '@/redux/model/records/edits';
import { contentKeys, isBlank } from '@/redux/model/records/fields';
import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { byId, stableId } from '@/redux/model/values/ids';
import { comparable } from './comparable';
import { isForeign, OUR_CSV } from './importEntries';
import { recogniseById, toShotMatches } from './matches';
import { planMatches } from './planMatches';
import { recogniseItems } from './recogniseItems';
import { recogniseRows } from './recogniseRows';
import { wasEdited } from './versions';

/** @import { Context, Match } from './matches' */

/** @param {Match['record']} shot */
const wasEverEdited = ({ createdAt, updatedAt }) => updatedAt > createdAt;

/**
 * A row says when its shot was last changed, but not in which fields. Any value may be that new. A blank most likely is
 * not, and must not clear what was typed on another device.
 * @param {any} shot
 */
function withUnknownEdits(shot) {
  if (!wasEverEdited(shot)) return shot;
  const filled = contentKeys('shots').filter((key) => !isBlank(shot[key]));
  return withValues({ ...shot, updatedAt: shot.createdAt }, pick(shot, filled), { at: shot.updatedAt });
}

/**
 * @param {Match[]} exported Changed in place.
 * @param {Context} context
 */
async function recogniseExported(exported, context) {
  const { local, pause } = context;
  const entries = await local.entriesById(
    'shots',
    exported.map(({ record }) => record.id),
  );
  // A link finds the shot of another device's row. An id that this log has itself needs none.
  const [ofCsv, links] = partition(
    entries.filter((entry) => !isForeign(entry)),
    ({ source }) => source === OUR_CSV,
  );
  const ownIds = await local.updateTimes('shots', [...byId(links).keys()]);
  await recogniseById(exported, byId([...links.filter(({ id }) => !ownIds.has(id)), ...ofCsv]), context);
  const editedIds = exported.flatMap(({ record, localId }) => (localId && wasEverEdited(record) ? localId : []));
  const givenByFiles = groupBy(await local.entriesByLocalId('shots', editedIds), ({ localId }) => `:${localId}`);
  await eachWithPauses(exported, pause, (match) => {
    Object.assign(match, {
      source: OUR_CSV,
      exportedAt: match.record.updatedAt,
      givenByFiles: givenByFiles[`:${match.localId}`],
    });
    match.record = withUnknownEdits(match.record);
    // What an export of another version of the shot said does not show what was changed in this one.
    match.fileValues.version = stableId(match.record.updatedAt).slice(0, 8);
    if (match.entry?.fileValues?.version !== match.fileValues.version) match.entry = undefined;
  });
}

/**
 * The file may hold only some of an item's shots. Another name in those is no reason to rename it for the rest.
 * @param {import('./recogniseItems').ItemMatch[]} items Changed in place.
 * @param {Match[]} shots
 * @param {Context} context
 */
async function askAboutNewNames(items, shots, { local }) {
  const countRows = memoize((/** @type {string} */ key) =>
    countBy(shots, ({ localId, record }) => localId && record[key]),
  );
  for (const item of items) {
    const { entity, record, before, fileValues } = item;
    if (
      !before ||
      entity === 'tags' ||
      wasEdited(before, 'name') ||
      comparable(before, ['name']).name === fileValues.name
    )
      continue;
    const rows = countRows(REFERENCE_KEYS[entity])[before.id] ?? 0;
    if (((await local.usage(entity))[before.id]?.shots ?? 0) <= rows) continue;
    Object.assign(item, { guess: 'unsure', newId: stableId(`${record.id} ${fileValues.name}`) });
  }
}

/** @type {import('./plan').Merge} */
export async function mergeOurCsv(checked, local, pause, answers) {
  const context = { checked, local, pause, answers };
  // An item's import entry belongs to the sheet that brought the item, so our CSV neither uses nor changes it.
  const items = await recogniseItems(context);
  for (const item of items) Object.assign(item, { source: undefined, entry: undefined });
  const shots = await toShotMatches(items, context);
  // Rows that the user added to the file have no id, like those of any sheet.
  const [added, exported] = partition(shots, 'facts');
  await recogniseExported(exported, context);
  const missing = await recogniseRows(added, context);
  await askAboutNewNames(items, shots, context);
  return planMatches(items, shots, missing, context);
}
