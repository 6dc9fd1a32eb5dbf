import { plural, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { grindKey, parseNumber } from '@/redux/model/values/numbers';
import { joinFacts } from '@/redux/model/values/text';

/** @typedef {{ grinderId: string | null, grindSetting: string, count: number }} SettingCount */

/**
 * The range of each grinder's settings that are numbers, and its most used. The busiest grinder comes first.
 * @param {SettingCount[]} settings
 */
export function summariseGrinds(settings) {
  const grinders = Object.values(groupBy(settings, 'grinderId')).map((own) => {
    const merged = Object.values(groupBy(own, ({ grindSetting }) => `:${grindKey(grindSetting)}`)).map((spellings) => ({
      text: sortBy(spellings, ({ count }) => -count)[0].grindSetting,
      count: sumBy(spellings, 'count'),
    }));
    const numbers = sortBy(
      merged.filter(({ text }) => numberIn(text) !== null),
      ({ text }) => numberIn(text),
    );
    const most = maxBy(merged, 'count')?.count ?? 0;
    return {
      grinderId: own[0].grinderId,
      count: sumBy(merged, 'count'),
      range: numbers.length > 0 ? [numbers[0].text, numbers[numbers.length - 1].text] : null,
      mostUsed: sortBy(
        merged.filter(({ count }) => count === most),
        ({ text }) => numberIn(text),
      ).map(({ text }) => text),
      mostUsedCount: most,
    };
  });
  return sortBy(grinders, ({ count }) => -count);
}

/** @param {string} setting */
function numberIn(setting) {
  const number = parseNumber(setting);
  return Number.isNaN(number) ? null : number;
}

const MOST_NAMED = 3;

/**
 * "9.5 to 14 · most used 11, on 34 shots".
 * @param {ReturnType<typeof summariseGrinds>[number]} use
 */
export function describeGrindUse({ range, mostUsed, mostUsedCount }) {
  const settings = mostUsed.slice(0, MOST_NAMED).join(', ') + (mostUsed.length > MOST_NAMED ? ', …' : '');
  return joinFacts(
    range && range[0] !== range[1] && t`${{ least: range[0] }} to ${{ most: range[1] }}`,
    mostUsed.length === 1
      ? plural(mostUsedCount, { one: `most used ${settings}, on # shot`, other: `most used ${settings}, on # shots` })
      : plural(mostUsedCount, {
          one: `most used ${settings}, on # shot each`,
          other: `most used ${settings}, on # shots each`,
        }),
  );
}
