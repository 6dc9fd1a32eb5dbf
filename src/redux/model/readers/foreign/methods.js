// Which brews of a log are espresso.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { countOf } from '@/redux/model/values/countOf';
import { LIMITS } from '@/redux/model/values/limits';
import { formatNumber } from '@/redux/model/values/numbers';
import { foldText, joinFacts } from '@/redux/model/values/text';
import { ESPRESSO_METHOD, OTHER_METHOD } from './methodVocabulary';
import { usualOf } from './usualOf';

/** @import { Questions } from './questions' */
/** @typedef {{ id: string, name: string, style: string }} Preparation The style is '' where it is not known. */
/** @typedef {{ preparationId: string, dose: number | string, yield: number | string, time: number | string }} BrewFigures */

/** The id for all preparations that brews refer to but that are missing from the file. */
export const UNKNOWN_PREPARATION = 'unknown';

export const [ESPRESSO, OTHER] = ['ESPRESSO', 'OTHER'];
const LARGEST_SHOT = { yield: 100, time: 90 };

/** @param {string} name */
const plainName = (name) => foldText(name.slice(0, LIMITS.nameLength)).replace(/[_-]/g, ' ');

/** @param {string} name */
export const namesOtherMethod = (name) => OTHER_METHOD.test(plainName(name));

/** @param {string} name */
export const namesMethod = (name) => namesOtherMethod(name) || ESPRESSO_METHOD.test(plainName(name));

/** @param {BrewFigures} brew */
export const isTooLargeForShot = (brew) =>
  Number(brew.yield) > LARGEST_SHOT.yield || Number(brew.time) > LARGEST_SHOT.time;

/**
 * Guesses whether a preparation is espresso. Only its first brew counts, so that the guess stays the same as the file grows.
 * @param {string} name
 * @param {BrewFigures[]} brews Its own.
 */
export function guessStyle(name, brews) {
  const first = brews.find((brew) => Number(brew.yield) > 0 || Number(brew.time) > 0);
  const isShotSized = first !== undefined && !isTooLargeForShot(first);
  if (namesOtherMethod(name)) return isShotSized ? '' : OTHER;
  return isShotSized || namesMethod(name) ? ESPRESSO : '';
}

/** @param {BrewFigures[]} brews */
function describeBrews(brews) {
  const [dose, beverage] = /** @type {const} */ (['dose', 'yield']).map((key) => {
    const usual = usualOf(brews.map((brew) => Number(brew[key])));
    return usual !== null && formatNumber(usual, 1);
  });
  return joinFacts(
    countOf(brews.length, 'brews'),
    dose && t`usual dose ${dose} g`,
    beverage && t`usual yield ${beverage} g`,
  );
}

/**
 * @param {Preparation[]} preparations
 * @param {BrewFigures[]} brews
 * @param {Questions} questions
 * @returns {Set<string> | null} The preparations' ids, or null until the user has answered.
 */
export function askWhatIsEspresso(preparations, brews, questions) {
  const ids = new Set(preparations.map(({ id }) => id));
  const groups = groupBy(
    brews,
    ({ preparationId }) => `:${ids.has(preparationId) ? preparationId : UNKNOWN_PREPARATION}`,
  );
  /** @param {string} id */
  const brewsWith = (id) => groups[`:${id}`] ?? [];
  const unknown = { id: UNKNOWN_PREPARATION, name: t`No preparation`, style: '' };
  const choices = brewsWith(unknown.id).length > 0 ? [...preparations, unknown] : preparations;
  if (choices.length === 0) return new Set();

  const isClear =
    preparations.length > 0 && preparations.every(({ id, style }) => style !== '' || brewsWith(id).length === 0);
  const answer = questions.ask(
    {
      id: 'espresso',
      prompt: t`Which preparations are espresso?`,
      kind: 'many',
      options: choices.map(({ id, name }) => ({
        value: id,
        label: name || t`Unnamed preparation`,
        detail: describeBrews(brewsWith(id)),
      })),
    },
    isClear ? choices.filter(({ style }) => style === ESPRESSO).map(({ id }) => id) : null,
  );
  return answer && new Set(answer);
}
