// The two things that a Beanconqueror backup leaves to the user: what is espresso, and what is a basket.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { medianOf } from '@/redux/model/readers/foreign/median';
import { countOf } from '@/redux/model/values/countOf';
import { formatNumber } from '@/redux/model/values/numbers';
import { foldText, joinFacts } from '@/redux/model/values/text';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Brew, Content } from './backupContent' */

/** Stands for every preparation that brews name and the backup lacks. */
export const UNKNOWN_PREPARATION = 'unknown';

const BASKET = /basket|sieb|korb|panier|cestello|cesta|canasta|\b(vst|ims|pullman|\d\d? ?g)\b/;
const OTHER_TOOL = /screen|shower|dusch|puck|paper|papier|tamp|wdt|funnel|sieb(trager|halter)/;

/** @param {Brew[]} brews */
function describeBrews(brews) {
  const [dose, beverage] = /** @type {const} */ (['dose', 'yield']).map((key) => {
    const median = medianOf(brews.map((brew) => Number(brew[key])));
    return median !== null && formatNumber(median, 1);
  });
  return joinFacts(
    countOf(brews.length, 'brews'),
    dose && t`usual dose ${dose} g`,
    beverage && t`usual yield ${beverage} g`,
  );
}

/**
 * @param {Content['preparations']} preparations
 * @param {Brew[]} brews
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
    isClear ? choices.filter(({ style }) => style === 'ESPRESSO').map(({ id }) => id) : null,
  );
  return answer && new Set(answer);
}

/**
 * @param {Content['preparations']} machines
 * @param {Questions} questions
 */
export function askWhatIsABasket(machines, questions) {
  const tools = uniqBy(
    machines.flatMap((machine) => machine.tools.map((tool) => ({ ...tool, machineName: machine.name }))),
    'id',
  ).filter(({ id }) => id !== '');
  if (tools.length === 0) return [];
  const answer = questions.ask(
    {
      id: 'baskets',
      prompt: t`Which tools are baskets?`,
      kind: 'many',
      options: tools.map(({ id, name, machineName }) => ({
        value: id,
        label: name || t`Unnamed tool`,
        detail: machineName,
      })),
    },
    tools.filter(({ name }) => BASKET.test(foldText(name)) && !OTHER_TOOL.test(foldText(name))).map(({ id }) => id),
  );
  const chosen = new Set(answer);
  return tools.filter(({ id }) => chosen.has(id));
}
