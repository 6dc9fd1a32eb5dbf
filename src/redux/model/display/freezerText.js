// How portions, and what is in the freezer, read on screen.
import { t } from '@lingui/core/macro';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import { FIELD } from '@/redux/model/records/fields';
import { isWholeBag } from '@/redux/model/records/portions';
import { portionsThatAre } from '@/redux/model/records/stock';
import { countOf } from '@/redux/model/values/countOf';
import { withMarks } from '@/redux/model/values/numbers';
import { foldForSearch, hasWords, searchWords } from '@/redux/model/values/search';
import { joinFacts } from '@/redux/model/values/text';
import { formatDay } from './dateText';
import { searchTextWithNotes } from './itemText';

/** @import { Bean, Portion } from '@/redux/model/records/records' */
/** @import { Stock, StockedPortion } from '@/redux/model/records/stock' */

/** "18 g", "18.5 g". @param {number} grams */
export const formatGrams = (grams) => `${withMarks(Math.round(grams * 10) / 10)}\u00a0g`;

/** @param {Pick<Portion, 'label' | 'weightG'>} portion */
export const namePortion = (portion) => portion.label ?? (isWholeBag(portion) ? t`Whole bag` : t`Portion`);

/**
 * "Frozen 3 Oct 2026 · Thawed 5 Nov 2026".
 * @param {import('@/redux/model/records/portions').Freeze} freeze
 */
export const describeFreeze = ({ frozenDate, thawedDate }) =>
  joinFacts(t`Frozen ${{ day: formatDay(frozenDate) }}`, thawedDate && t`Thawed ${{ day: formatDay(thawedDate) }}`);

/** @param {StockedPortion} portion */
export function describePortion(portion) {
  const { weightG, leftG, state, shots } = portion;
  const [left, weight] = [formatGrams(leftG), formatGrams(Number(weightG))];
  return joinFacts(
    state === 'usedUp' || left === weight ? weight : t`${left} of ${weight} left`,
    describeFreeze(portion),
    shots > 0 && countOf(shots, 'shots'),
    state === 'usedUp' && FIELD.isUsedUp.label(),
  );
}

/** The grams that are known to be in the freezer. @param {Stock} stock */
const frozenGramsOf = (stock) =>
  sumBy(portionsThatAre(stock, 'frozen'), 'leftG') + (stock.bagFrozenSince ? Math.max(stock.inBagG ?? 0, 0) : 0);

/**
 * What some bags have in the freezer: "10 portions · 1 bag · 430 g".
 * @param {Stock[]} stocks
 */
export function describeFrozen(stocks) {
  const portions = sumBy(stocks, (stock) => portionsThatAre(stock, 'frozen').length);
  const bags = stocks.filter(({ bagFrozenSince }) => bagFrozenSince);
  const weight = formatGrams(sumBy(stocks, frozenGramsOf));
  const isPartlyKnown = bags.some(({ inBagG }) => inBagG === null);
  return joinFacts(
    portions > 0 && countOf(portions, 'portions'),
    bags.length > 0 && countOf(bags.length, 'wholeBags'),
    isPartlyKnown ? sumBy(stocks, frozenGramsOf) > 0 && t`at least ${weight}` : weight,
  );
}

/**
 * "Frozen since 3 Oct 2026", of the coffee that has been in the freezer longest.
 * @param {Stock} stock
 */
export function describeFrozenSince(stock) {
  const days = [...portionsThatAre(stock, 'frozen').map(({ frozenDate }) => frozenDate), stock.bagFrozenSince ?? []];
  return t`Frozen since ${{ day: formatDay(String(min(days.flat()))) }}`;
}

/** "K08 · 18 g". @param {StockedPortion} portion */
export const nameNextToThaw = ({ label, leftG }) => joinFacts(label, formatGrams(leftG));

/**
 * What freezing will do.
 * @param {number | null} leftG What there is to take from, if that is known.
 * @param {number} frozenG
 */
export function describeSplit(leftG, frozenG) {
  const [weight, rest] = [formatGrams(frozenG), formatGrams(Math.abs((leftG ?? 0) - frozenG))];
  if (leftG === null) return t`${weight} in all.`;
  return leftG - frozenG > -0.05
    ? t`${weight} in all, which leaves ${rest}.`
    : t`${weight} in all, which is ${rest} more than the log has left.`;
}

/**
 * The bags that a search finds and, of the other bags, the portions that it finds by their labels or notes.
 * @param {{ bean: Bean, stock: Stock }[]} bags
 * @param {string} search
 * @returns {{ bean: Bean, stock: Stock, portion?: StockedPortion }[]}
 */
export function searchFreezer(bags, search) {
  const words = searchWords(search);
  return bags.flatMap((bag) => {
    /** @param {Portion[]} portions */
    const isFoundWith = (portions) =>
      hasWords(
        searchTextWithNotes(bag.bean) +
          foldForSearch(portions.map(({ label, notes }) => ['', label, notes].join('\n')).join('')),
        words,
      );
    if (isFoundWith(bag.stock.bagFreezes.filter(({ thawedDate }) => !thawedDate))) return [bag];
    const found = portionsThatAre(bag.stock, 'frozen').filter((portion) => isFoundWith([portion]));
    return found.map((portion) => ({ ...bag, portion }));
  });
}
