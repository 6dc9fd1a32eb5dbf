// Two sheets can share a row by chance, so a shared row does not make one the corrected version of the other.
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import memoize from 'lodash/memoize';

import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { isStableId, stableId } from '@/redux/model/values/ids';
import { isSame, comparable } from './importEntries';
import { EQUIPMENT_KEYS, hasClock } from './pairRows';
import { wasEdited } from './versions';

/** @import { LocalLog } from './localLog' */
/** @import { Match } from './mergeMatch' */
/** @import { ItemMatch } from './recogniseItems' */
/** @typedef {{ match: Match, source: string, differs: boolean, vote: number }} Witness `vote` is 1, or less for each value that it replaces. */

/** @param {string | null} notes @param {string | null} earlier */
const hasLinesOf = (notes, earlier) => difference(earlier?.split('\n'), notes?.split('\n') ?? []).length === 0;

/**
 * What a row tells of its file. A value or a line of the notes that was added, or another name for the bean, is no
 * disagreement.
 * @param {Match} match
 * @param {Set<string | undefined>} renamedHere
 * @returns {Omit<Witness, 'match'>}
 */
function testimonyOf(match, renamedHere) {
  const { record, keys, fileValues, entry, before, guess } = match;
  const source = entry?.source ?? '';
  // A shot that was edited here, and of which nothing is remembered, keeps its values anyway.
  const base = before && (entry?.fileValues ?? (wasEdited(before) ? null : comparable(before, keys)));
  if (!base || !isStableId(match.id)) return { source, differs: false, vote: guess === 'unsure' ? -1 : 1 };
  const changed = keys.filter(
    (key) => key !== 'isPersonalBest' && !isSame(fileValues[key], base[key]) && !renamedHere.has(base[key]),
  );
  const replaced = changed.filter(
    (key) => key in base && key !== 'beanId' && !(key === 'notes' && hasLinesOf(record.notes, before?.notes)),
  );
  const isSameMinute = hasClock(match) && fileValues.pulledAt === base.pulledAt;
  const isCertain = isSameMinute && !replaced.some((key) => EQUIPMENT_KEYS.includes(key));
  const against = Math.max(isCertain ? 0 : replaced.length, Number(guess === 'unsure'));
  return { source, differs: changed.length > 0 && !isCertain, vote: -against || 1 };
}

/**
 * A file is a version of an earlier one when the rows that it has as they were make up for those that it lacks and
 * the values that it replaces. Any other changes nothing unasked. Rows with ids of their own leave no doubt.
 * @param {Match[]} shots Changed in place.
 * @param {ItemMatch[]} renamed The items that were found by their rows. Changed in place.
 * @param {string[]} left The source of each shot whose row has left the file.
 * @param {(match: Match) => Match} asSaid
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 * @returns {Promise<string | undefined>} The source that this file is a version of.
 */
export async function confirmSameFile(shots, renamed, left, asSaid, pause) {
  const renamedHere = new Set(renamed.filter(({ guess }) => !guess).map(({ localId }) => localId));
  const known = shots.filter(({ localId }) => localId);
  const witnesses = await mapWithPauses(known, pause, (match) => ({
    match,
    ...testimonyOf(asSaid(match), renamedHere),
  }));
  const balances = countBy(left);
  for (const source in balances) balances[source] *= -1;
  let whole = -left.length;
  for (const { source, vote } of witnesses) {
    balances[source] = (balances[source] ?? 0) + vote;
    whole += vote;
  }
  /** @param {Witness} witness */
  const isTrusted = ({ match, source }) => !isStableId(match.id) || (source ? balances[source] : whole) >= 0;

  const doubted = witnesses.filter((witness) => witness.differs && !isTrusted(witness)).map(({ match }) => match);
  for (const match of doubted) match.guess = 'unsure';
  const inDoubt = new Set(doubted.flatMap(({ record }) => Object.values(REFERENCE_KEYS).map((key) => record[key])));
  for (const item of renamed) if (item.guess && inDoubt.has(item.id)) item.guess = 'unsure';
  return witnesses.find((witness) => witness.source && witness.match.guess !== 'unsure' && isTrusted(witness))?.source;
}

/**
 * Our CSV may hold only some of an item's shots. Another name in those is then no reason to rename it for the rest.
 * @param {ItemMatch[]} items Changed in place.
 * @param {Match[]} shots
 * @param {LocalLog} local
 */
export async function doubtRenames(items, shots, local) {
  const rowsBy = memoize((/** @type {string} */ key) =>
    countBy(shots, ({ localId, record }) => localId && record[key]),
  );
  for (const item of items) {
    const { entity, id, before, fileValues } = item;
    if (!before || wasEdited(before) || comparable(before, ['name']).name === fileValues.name) continue;
    const rows = rowsBy(REFERENCE_KEYS[entity])[before.id] ?? 0;
    if (((await local.usage(entity))[before.id]?.shots ?? 0) <= rows) continue;
    Object.assign(item, { guess: 'unsure', spareId: stableId(`${id} ${fileValues.name}`) });
  }
}
