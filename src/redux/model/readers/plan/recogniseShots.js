// Finds the local shot of each row: from memory, by its id, or as the correction of a row that has left the file.
import { soundValues } from '@/redux/model/records/salvage';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { isStableId, stableId } from '@/redux/model/values/ids';
import { addDays } from '@/redux/model/values/time';
import { isSame, seenIn } from './memory';
import { pairRows } from './pairRows';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { LocalLog, Span } from './localLog' */
/** @import { Memory } from './memory' */
/** @import { Match } from './mergeMatch' */
/** @import { Row } from './pairRows' */
/** @import { Values } from './versions' */
/** @typedef {{ keys: string[], isOurCsv: boolean, rejectedIds: string[], local: LocalLog, pause: Pause }} Context */
/** @typedef {Row & { memory?: Memory, shot?: Values, isQuarantined?: boolean }} Former */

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
 * Sets `memory` and `localId` where a row has kept its id, and `isIdTaken` where that id is now another row's shot.
 * @param {Match[]} matches Changed in place.
 * @param {Context} context
 */
async function findById(matches, { isOurCsv, local, pause }) {
  const memories = await local.recall(
    'shots',
    matches.map(({ id }) => id),
  );
  /** @param {Match} match */
  const localIdOf = ({ id, record }) => memories.get(id)?.localId ?? record.id;
  const times = await local.updateTimes('shots', matches.map(localIdOf));
  // A row that was finished leaves its id to the next unfinished one like it.
  const doubtful = isOurCsv ? [] : matches.map(({ id }) => id).filter((id) => times.has(id) && !memories.has(id));
  const others = (await local.recallOf('shots', doubtful.filter(isStableId))).filter(({ id }) => isStableId(id));
  const ofOtherRows = new Set(others.map(({ localId }) => localId));
  const claimed = new Set();

  await eachWithPauses(matches, pause, (match) => {
    const [memory, localId] = [memories.get(match.id), localIdOf(match)];
    if (!memory && !times.has(localId)) return;
    if (claimed.has(localId) || (!memory && ofOtherRows.has(localId))) return void (match.isIdTaken = true);
    claimed.add(localId);
    Object.assign(match, { memory, localId, isGone: !times.has(localId) });
  });
}

/**
 * What earlier imports stored or quarantined, and no row of this file claims.
 * @param {Match[]} known
 * @param {Match[]} unknown
 * @param {Values[]} quarantined
 * @param {Context} context
 * @returns {Promise<Former[]>}
 */
async function findFormers(known, unknown, quarantined, { keys, isOurCsv, rejectedIds, local, pause }) {
  const claimed = new Set([...known.map(({ localId }) => localId), ...rejectedIds]);
  const sources = new Set(known.flatMap(({ memory }) => memory?.source || []));
  // Without a source to go by, any shot that was made from a row can be this file's.
  const span = sources.size > 0 ? undefined : known.length > 0 ? ALL_DAYS : spanOf(unknown);
  const but = [...known.map(({ id }) => id), ...rejectedIds];
  const memories = (await local.recallRows({ sources: [...sources, ''], span, but })).filter(
    ({ id, localId }) => isStableId(localId) && isStableId(id) !== isOurCsv && !claimed.has(localId),
  );
  const remembered = new Set(memories.map(({ localId }) => localId));
  const unremembered = (span && !isOurCsv ? await local.shotsFromRows(span) : []).filter(
    (id) => !claimed.has(id) && !remembered.has(id),
  );
  const shots = await local.shots([...remembered, ...unremembered]);

  /** @type {Former[]} */
  const formers = [];
  /** @param {string} id @param {Memory} [memory] */
  function add(id, memory) {
    const shot = shots.get(id);
    const isOfFile = memory?.source ? sources.has(memory.source) : known.length > 0;
    for (const seen of [shot && seenIn(shot, keys), memory?.seen]) {
      if (seen) formers.push({ id, seen, place: placeOf(shot), isOfFile, memory, shot });
    }
  }
  await eachWithPauses(memories, pause, (memory) => add(memory.localId, memory));
  await eachWithPauses(unremembered, pause, (id) => add(id));
  await eachWithPauses(quarantined, pause, (raw) => {
    if (claimed.has(raw.id)) return;
    const seen = seenIn(soundValues('shots', raw), keys);
    formers.push({ id: raw.id, seen, place: NaN, isOfFile: known.length > 0, isQuarantined: true });
  });
  return formers;
}

/**
 * @param {Match[]} matches Changed in place.
 * @param {Context} context
 */
async function findCorrections(matches, context) {
  const { keys, local, pause } = context;
  const quarantined = await local.quarantinedRows();
  const quarantinedIds = new Set(quarantined.map(({ id }) => id));
  for (const match of matches) if (quarantinedIds.has(match.record.id)) match.itemId = match.record.id;

  const unknown = matches.filter(({ localId, itemId, record }) => !localId && !itemId && isStableId(record.id));
  if (unknown.length === 0) return;
  const known = matches.filter(({ localId }) => localId);
  const formers = await findFormers(known, unknown, quarantined, context);
  if (formers.length === 0) return;
  const rows = unknown.map(({ id, seen, record }) => ({ id, seen, place: placeOf(record) }));
  const pairs = await pairRows(rows, formers, keys, pause);
  for (const match of unknown) {
    const { former, isSure } = pairs.get(match.id) ?? {};
    // Without a shot there is nothing to ask about, and nothing that a new one could double.
    if (!former || !(isSure || former.shot)) continue;
    const { id, memory, shot, isQuarantined } = former;
    if (isQuarantined) match.itemId = id;
    else Object.assign(match, { memory, localId: id, before: shot, isGone: !shot, guess: isSure ? 'sure' : 'unsure' });
  }
}

/**
 * @param {Values[]} records
 * @param {Context} context
 * @returns {Promise<Match[]>}
 */
export async function recogniseShots(records, context) {
  const { keys, isOurCsv, local, pause } = context;
  const seenKeys = [...keys, 'isPersonalBest'];
  /** @type {Match[]} */
  const matches = [];
  await eachWithPauses(records, pause, (record) => {
    // Our CSV has the shot's own id. Each exported version of it is changed in a spreadsheet on its own.
    const id = isOurCsv ? `${record.id} ${stableId(record.updatedAt).slice(0, 8)}` : record.id;
    matches.push({ entity: 'shots', id, record, keys: seenKeys, seen: seenIn(record, seenKeys) });
  });
  await findById(matches, context);
  await findCorrections(matches, context);

  /** @param {Match} match */
  const isAsSeen = ({ seen, memory }) => seenKeys.every((key) => memory?.seen && isSame(seen[key], memory.seen[key]));
  const changed = matches.filter((match) => match.localId && !match.isGone && !match.before && !isAsSeen(match));
  const shots = await local.shots(changed.map(({ localId }) => String(localId)));
  for (const match of changed) match.before = shots.get(String(match.localId));
  return matches;
}
