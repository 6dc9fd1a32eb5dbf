// What the preview shows of two versions of a record, and what the user's choices make of them.
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';

import { hasTurnedDown, wasWrittenOver, withFieldsOf, withTurnedDown, withValues } from '@/redux/model/records/edits';
import { contentKeys, isBlank, timedGroupsOf } from '@/redux/model/records/fields';
import { editTimeOf, timeOf, timesOf, withTimes } from '@/redux/model/records/fieldTimes';
import { SET_KEYS } from '@/redux/model/records/kinds';
import { mergeVersions, noteEditsOf } from '@/redux/model/records/mergeVersions';
import { editsOfBoth } from '@/redux/model/records/noteEdits';
import { isInFuture } from '@/redux/model/values/time';
import { isLostIn, withLostLinks } from './lostLinks';
import { makeOffer } from './versions';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Version } from '@/redux/model/records/mergeVersions' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Choice, Offer, Values } from './versions' */

/**
 * Fields with one `card` are shown together, and have one choice.
 * @typedef {{ card: string, topic: Offer['topic'], usual: Choice | null, isShownOnce?: boolean, isOlder?: boolean }} Verdict
 */

/**
 * @param {string[]} keys Fields with one time, in which the two versions differ.
 * @param {{ local: Version, file: Version, merged: Version, clashes: string[][], hasTimes: boolean }} versions
 *   Unless the file `hasTimes` for this record's fields, the newer version wins, as the format promises.
 * @returns {Verdict}
 */
function verdictOn(keys, { local, file, merged, clashes, hasTimes }) {
  const [key] = keys;
  const clash = clashes.find((group) => group.includes(key));
  if (clash) return { card: clash[0], topic: 'unclear', usual: null };
  const [winner, loser] = keys.every((each) => merged[each] === local[each]) ? [local, file] : [file, local];
  if (merged[key] !== winner[key]) return { card: key, topic: 'conflict', usual: 'both', isShownOnce: true };

  const usual = winner === local ? 'local' : 'file';
  if (!SET_KEYS.includes(key) && editTimeOf(loser, key) && !wasWrittenOver(winner, loser, key)) {
    // One of the two clocks was wrong, so the times do not tell which change came later.
    if (hasTimes && isInFuture(timeOf(winner, key))) return { card: key, topic: 'unclear', usual: null };
    if (editTimeOf(winner, key)) return { card: key, topic: 'conflict', usual, isShownOnce: true };
  }
  if (winner === file) {
    const topic = isBlank(file[key]) && !editTimeOf(file, key) ? 'cleared' : 'change';
    return { card: topic, topic, usual };
  }
  const isOurPast = editTimeOf(local, key) && (editTimeOf(file, key) || timeOf(file, key) <= timesOf(local).base);
  return isOurPast
    ? { card: 'older', topic: 'older', usual }
    : { card: 'kept', topic: 'conflict', usual, isOlder: true };
}

/**
 * In a file without field times the newer version wins, so its note replaces the local one and is not joined with it.
 * @param {Version} given
 * @param {Version} local
 */
function asWrittenOver(given, local) {
  const { noteEdits } = timesOf(local);
  if (given.fieldTimes || !noteEdits || given.notes === local.notes || given.updatedAt <= timeOf(local, 'notes'))
    return given;
  return withTimes(given, { ...timesOf(given), noteEdits: editsOfBoth(noteEdits, noteEditsOf(given)) });
}

/**
 * @param {Entity} entity
 * @param {any} inLog
 * @param {any} given The file's version.
 * @param {{ original: Values, wereMadeApart: boolean, answers: Answers }} context `original` is as the file has it.
 * @returns {{ merged: Values, offers: Offer[] }}
 */
export function mergeWithOffers(entity, inLog, given, { original, wereMadeApart, answers }) {
  const stored = withLostLinks(inLog, given);
  const [stated, absent] = partition(contentKeys(entity), (key) => key in original && !isLostIn(given, stored, key));
  // Against a file without field times, the local value stays on equal times. Of two versions that were made apart it
  // then becomes the later one, so that the two logs still end up alike.
  const tied = stated.filter((key) => !given.fieldTimes && timeOf(stored, key) === given.updatedAt);
  const kept = tied.filter(
    (key) => wereMadeApart && stored[key] !== given[key] && !isBlank(stored[key]) && !isBlank(given[key]),
  );
  const local = withValues(stored, pick(stored, kept), { at: given.updatedAt });
  const theirs = withFieldsOf(asWrittenOver(given, local), local, wereMadeApart ? absent : [...absent, ...tied]);
  const result = mergeVersions(entity, local, theirs, wereMadeApart);
  // Two sets of tags never conflict, so what the file offers is the merged set.
  const file = withFieldsOf(
    theirs,
    result.merged,
    SET_KEYS.filter((key) => theirs[key] !== local[key]),
  );

  /** @param {string[]} keys */
  function isWorthShowing(keys) {
    const [key] = keys;
    if (keys.every((each) => local[each] === file[each])) return false;
    if (keys.some((each) => result.merged[each] !== local[each])) return true;
    return !hasTurnedDown(local, key, timeOf(file, key)) && !(wereMadeApart && isBlank(file[key]));
  }
  const verdicts = timedGroupsOf(entity)
    .filter(isWorthShowing)
    .map((keys) => ({ keys, ...verdictOn(keys, { local, file, ...result, hasTimes: Boolean(given.fieldTimes) }) }));

  let { merged } = result;
  const offers = Object.values(groupBy(verdicts, 'card')).map((together) => {
    const [{ card, topic, usual, isShownOnce, isOlder }] = together;
    const keys = together.flatMap((verdict) => verdict.keys);
    /** @type {Choice[]} */
    const choices = usual === 'both' ? ['local', 'file', 'both'] : ['local', 'file'];
    const id = `${entity} ${local.id} ${card}`;
    const offer = makeOffer({ id, topic, local, values: pick(file, keys), choices, usual, isOlder }, answers);
    // What the user chooses against the times is a new edit, which holds in later merges on both devices.
    const isOverruled = offer.choice !== usual;
    if (isOverruled) merged = withValues(merged, pick(offer.choice === 'file' ? file : local, keys));
    if ((isOverruled || isShownOnce) && offer.choice !== 'file') {
      for (const verdict of together) merged = withTurnedDown(merged, verdict.keys[0], timeOf(file, verdict.keys[0]));
    }
    return offer;
  });
  return { merged, offers };
}
