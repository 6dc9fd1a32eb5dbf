// Finds the shots, or the items in quarantine, of rows whose ids are not known.
import uniqBy from 'lodash/uniqBy';

import { eachWithPauses, filterWithPauses } from '@/redux/model/values/eachWithPauses';
import { isStableId } from '@/redux/model/values/ids';
import { addDays } from '@/redux/model/values/time';
import { comparable, comparableInQuarantine } from './importEntries';
import { identityOf, pairRows } from './pairRows';
import { tellSharedIdsApart } from './sharedIds';

/** @import { Span } from './localLog' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Match } from './mergeMatch' */
/** @import { Row } from './pairRows' */
/** @import { Context } from './recogniseShots' */
/** @import { Values } from './versions' */
/** @typedef {{ id: string, entry?: ImportEntry, isOfFile: boolean }} Unclaimed */
/** @typedef {Row & { entry?: ImportEntry, shot?: Values, isQuarantined?: boolean }} Former */

/** @type {Span} */
const ALL_DAYS = ['0', '9'];

/** @param {Values} [shot] Readers order the rows of one instant by their creation times. */
const placeOf = (shot) => Date.parse(shot?.createdAt) - Date.parse(shot?.pulledAt);

/**
 * With a day to spare for other time zones.
 * @param {Match[]} matches
 * @returns {Span}
 */
function spanOf(matches) {
  const days = [...new Set(matches.map(({ record }) => record.pulledAt.slice(0, 10)))].sort();
  return [addDays(days[0], -1), addDays(days[days.length - 1], 2)];
}

/**
 * The shots that earlier imports made from rows, and that no row of this file claims.
 * @param {Match[]} known
 * @param {Match[]} unknown
 * @param {Context} context
 * @returns {Promise<Unclaimed[]>}
 */
async function findUnclaimed(known, unknown, { isOurCsv, table, rejectedIds, local }) {
  const claimed = new Set([...known.map(({ localId }) => localId), ...rejectedIds]);
  const sources = new Set(known.flatMap(({ entry }) => entry?.source || []));
  // Without a source to go by, any shot that was made from a row can be this file's.
  const span = sources.size > 0 ? undefined : known.length > 0 || table?.hasOpenDates ? ALL_DAYS : spanOf(unknown);
  const but = [...known.map(({ id }) => id), ...rejectedIds];
  const entries = (await local.entriesOfFiles({ sources: [...sources, ''], span, but })).filter(
    ({ id, localId }) => isStableId(localId) && isStableId(id) !== isOurCsv && !claimed.has(localId),
  );
  const remembered = new Set(entries.map(({ localId }) => localId));
  const others = span && !isOurCsv ? await local.shotsFromRows(span) : [];
  const overlaps = known.length > 0;
  return [
    ...entries.map((entry) => ({
      id: entry.localId,
      entry,
      isOfFile: entry.source ? sources.has(entry.source) : overlaps,
    })),
    ...others.filter((id) => !claimed.has(id) && !remembered.has(id)).map((id) => ({ id, isOfFile: overlaps })),
  ];
}

/**
 * Each as it is now, and as its file had it.
 * @param {Unclaimed[]} unclaimed
 * @param {Context} context
 */
async function toFormers(unclaimed, { keys, local, pause }) {
  const shots = await local.records(
    'shots',
    unclaimed.map(({ id }) => id),
  );
  /** @type {Former[]} */
  const formers = [];
  await eachWithPauses(unclaimed, pause, ({ id, entry, isOfFile }) => {
    const shot = shots.get(id);
    for (const fileValues of [shot && comparable(shot, keys), entry?.fileValues]) {
      if (fileValues) formers.push({ id, fileValues, place: placeOf(shot), isOfFile, entry, shot });
    }
  });
  return formers;
}

/**
 * The rows that have the note that another row with the same figures had.
 * @param {Match[]} matches
 */
function findShuffled(matches) {
  const noted = matches.filter(({ fileValues, entry }) => fileValues.notes !== entry?.fileValues?.notes);
  if (!noted.some(({ entry }) => entry)) return [];
  const earlier = new Set(noted.map((match) => `${identityOf(match)} ${match.entry?.fileValues?.notes}`));
  return noted.filter(
    (match) => match.fileValues.notes && earlier.has(`${identityOf(match)} ${match.fileValues.notes}`),
  );
}

/**
 * Rows that are all alike have their ids by their order, so those shift when one of them changes or moves.
 * Such rows give up their shots, and are paired like the others.
 * @param {Match[]} known Changed in place.
 * @param {{ fileValues: Values }[]} changed
 * @returns {Unclaimed[]}
 */
function releaseTwins(known, changed) {
  const identities = new Set(changed.map(identityOf));
  const twins = known.filter((match) => !match.isGone && isStableId(match.id) && identities.has(identityOf(match)));
  const released = twins.map(({ localId, entry }) => ({ id: String(localId), entry, isOfFile: true }));
  for (const twin of twins) Object.assign(twin, { localId: undefined, entry: undefined, isIdTaken: true });
  return released;
}

/**
 * @param {Match[]} matches Changed in place.
 * @param {Context} context
 * @returns {Promise<string[]>} The source of each shot that an earlier version of the file held, and this one lacks.
 */
export async function findCorrections(matches, context) {
  const { keys, rejectedIds, local, pause } = context;
  const quarantined = new Map((await local.quarantinedRows()).map((raw) => [raw.id, raw]));
  for (const id of rejectedIds) quarantined.delete(id);
  await eachWithPauses(matches, pause, (match) => {
    if (quarantined.delete(match.record.id)) match.itemId = match.record.id;
  });

  const findUnknown = () =>
    filterWithPauses(matches, pause, ({ localId, itemId, record }) => !localId && !itemId && isStableId(record.id));
  const [known, unknown] = [matches.filter(({ localId }) => localId), await findUnknown()];
  await tellSharedIdsApart(known, local, pause);
  const shuffled = findShuffled(matches);
  if (unknown.length + shuffled.length === 0) return [];
  await pause(1, 1);
  const formers = await toFormers(await findUnclaimed(known, unknown, context), context);
  await eachWithPauses([...quarantined.values()], pause, (raw) => {
    const fileValues = comparableInQuarantine('shots', raw, keys);
    formers.push({ id: raw.id, fileValues, place: NaN, isOfFile: known.length > 0, isQuarantined: true });
  });
  if (formers.length + shuffled.length === 0) return [];
  const held = new Map(known.filter(({ spareId }) => spareId).map((match) => [match, String(match.localId)]));
  const twins = await toFormers(releaseTwins(known, [...unknown, ...shuffled, ...formers]), context);

  const rows = (await findUnknown()).map((match) => ({
    id: match.id,
    fileValues: match.fileValues,
    place: placeOf(match.record),
    match,
  }));
  const pairs = await pairRows(rows, [...formers, ...twins], context);
  for (const { match } of rows) {
    const { former, isSure, isRedated } = pairs.get(match.id) ?? {};
    // Without a shot there is nothing to ask about, and nothing that a new one could double.
    if (!former || !(isSure || isRedated || former.shot)) continue;
    const { id, entry, shot, isQuarantined } = former;
    if (isQuarantined) match.itemId = id;
    else Object.assign(match, { entry, localId: id, before: shot, isGone: !shot, guess: isSure ? 'sure' : 'unsure' });
  }
  const paired = new Set([...pairs.values()].map(({ former }) => former.id));
  // A row that gave up another sheet's shot leaves that sheet its id.
  for (const [match, id] of held) if (id !== match.localId && !paired.has(id)) match.id = match.spareId ?? match.id;
  const left = formers.filter(({ id, isOfFile, shot }) => isOfFile && shot && !paired.has(id));
  return uniqBy(left, 'id').map(({ entry }) => entry?.source ?? '');
}
