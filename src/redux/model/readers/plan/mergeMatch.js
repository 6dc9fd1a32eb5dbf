// Merges a match field by field: what changed in the file is taken, unless that field was edited here too.
import difference from 'lodash/difference';
import pick from 'lodash/pick';

import { withChanges } from '@/redux/model/records/edits';
import { editTimeOf, hasBeenAt, justAfter } from '@/redux/model/records/fieldTimes';
import { SET_KEYS } from '@/redux/model/records/kinds';
import { comparable, isSame } from './comparable';
import { findSetChanges } from './setChanges';
import { offerValues, wasEdited } from './versions';

/** @import { Match } from './matches' */
/** @import { Step, Values } from './versions' */

/** Release 1.0.0 lacked these fields, so a blank one in a record that it imported was not cleared by the user. */
const LATER_KEYS = [
  'pressureBar',
  'grinderRpm',
  'firstDripS',
  'tdsPercent',
  'price',
  'frozenDate',
  'thawedDate',
  'region',
  'variety',
  'flavours',
  'link',
  'openedDate',
  'isDecaf',
  'buyAgain',
  'portionId',
];

/**
 * Another device's CSV does not say which edits it knew.
 * @param {Match} match
 * @param {any} before
 */
const isFromElsewhere = ({ exportedAt }, before) => Boolean(exportedAt && !hasBeenAt(before, exportedAt));

/**
 * The fields that the file changes, and those among them that were edited here.
 * @param {Match} match
 * @param {Values} before
 */
function findChanges(match, before) {
  const { fileValues, entry, guess, exportedAt, givenByFiles = [] } = match;
  const keys = difference(match.keys, SET_KEYS);
  const here = comparable(before, keys);
  const differing = keys.filter((key) => key !== 'isPersonalBest' && !isSame(fileValues[key], here[key]));
  /** A value that a file gave was at least not typed here. @param {string} key */
  const mayBeUnseen = (key) =>
    isFromElsewhere(match, before) &&
    editTimeOf(/** @type {any} */ (before), key) &&
    !givenByFiles.some(({ fileValues: given }) => given && isSame(here[key], given[key]));
  const edited = difference(differing, match.uncontested ?? []).filter(
    (key) => wasEdited(before, key, exportedAt) || mayBeUnseen(key),
  );
  const earlier = entry?.fileValues;
  if (earlier) {
    const changed = differing.filter((key) => !isSame(fileValues[key], earlier[key]));
    return { changed, contested: changed.filter((key) => edited.includes(key) && !isSame(here[key], earlier[key])) };
  }
  // Without an entry, a blank cell most likely never had the value that was typed here.
  const changed = differing.filter((key) => key in fileValues || !edited.includes(key));
  /** @param {string} key */
  const fillsBlank = (key) => !(key in here) && (guess || (!exportedAt && LATER_KEYS.includes(key)));
  return { changed, contested: changed.filter((key) => edited.includes(key) && !fillsBlank(key)) };
}

/** A shot's offset changes with its date. @param {string[]} keys */
export const withOffset = (keys) => (keys.includes('pulledAt') ? [...keys, 'utcOffsetMinutes'] : keys);

/**
 * @param {Match} match
 * @param {Values} before
 * @param {import('@/redux/model/readers/reading').Answers} answers
 * @returns {Pick<Step, 'after' | 'offer'>}
 */
export function mergeMatch(match, before, answers) {
  const { entity, record, entry, guess, exportedAt } = match;
  const { changed, contested } = findChanges(match, before);
  const sets = findSetChanges(match, before, isFromElsewhere(match, before) ? undefined : exportedAt);
  const values = { ...pick(record, withOffset(changed)), ...sets };
  if (Object.keys(values).length === 0 && (guess !== 'unsure' || match.namesRenamedItem)) return {};

  const { offer, taken } = offerValues(
    {
      id: `${entity} ${record.id}`,
      local: before,
      values,
      contested: withOffset(contested),
      isGuess: Boolean(guess),
      // A row with a new id was changed in the file. Without an entry, only the user knows in which fields.
      isOpen: guess === 'unsure' || (Boolean(guess) && !entry && contested.length > 0),
    },
    answers,
  );
  if (Object.keys(taken).length === 0) return { offer };
  // A value in our CSV is barely newer than the export, so that a later edit on the exporting device still wins a merge.
  const at = exportedAt && justAfter(exportedAt);
  return { offer, after: withChanges(/** @type {any} */ (before), taken, { at }) };
}
