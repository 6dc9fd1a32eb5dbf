// The rules of the forms that freeze a bag, split portions off it, and correct a portion.
import { t } from '@lingui/core/macro';
import defaults from 'lodash/defaults';
import isEmpty from 'lodash/isEmpty';
import round from 'lodash/round';

import { parseNumber } from '@/redux/model/values/numbers';
import { describeFault } from './faults';
import { blankRecord } from './fields';
import { readForm } from './form';
import { labelsFrom, MOST_PORTIONS_AT_ONCE } from './portions';
import { portionsThatAre } from './stock';
import { validateRecord } from './validation';

/** @import { FormValues } from './form' */
/** @import { Bean, Portion } from './records' */
/** @import { Stock } from './stock' */
/** @typedef {{ id: string | null, leftG: number | null, since: string | null }} Source The bag itself has no id. */

/**
 * What a file may hold, but a user may not enter. Without its weight, a portion would stand for the whole bag.
 * @param {Portion} before
 * @param {Portion} after
 * @param {string} today
 */
export function findPortionErrors(before, after, today) {
  /** @type {Record<string, string>} */
  const errors = {};
  if (after.weightG !== before.weightG && !after.weightG) errors.weightG = t`A portion needs a weight.`;
  for (const key of /** @type {const} */ (['frozenDate', 'thawedDate']))
    if (after[key] !== before[key] && (after[key] ?? '') > today) errors[key] = t`That day is in the future.`;
  return errors;
}

/**
 * What there is to freeze: the bag itself, and each thawed portion. The one in use comes first.
 * @param {Bean} bean
 * @param {Stock} stock
 * @returns {Source[]}
 */
function sourcesToFreeze(bean, stock) {
  const sources = [
    { id: null, leftG: stock.inBagG === null ? null : Math.max(stock.inBagG, 0), since: bean.roastDate },
    ...portionsThatAre(stock, 'thawed').map(({ id, leftG, thawedDate }) => ({ id, leftG, since: thawedDate })),
  ];
  return [...sources.filter(({ id }) => id === stock.sourceId), ...sources.filter(({ id }) => id !== stock.sourceId)];
}

/**
 * @param {{ bean: Bean, stock: Stock }} bag
 * @param {FormValues} changes A portion's fields, with `amount` and `count`.
 * @param {string} today
 * @returns {{ values: FormValues, source: Source, errors: Record<string, string>, portions: Portion[] }}
 *   With an error there are no portions. They do not have their own ids and times yet.
 */
export function readFreezing({ bean, stock }, changes, today) {
  const sources = sourcesToFreeze(bean, stock);
  const source = sources.find(({ id }) => id === changes.fromPortionId) ?? sources[0];
  const isFrozenAlready = source.id === null && stock.bagFrozenSince !== null;
  const { amount = isFrozenAlready ? 'portions' : 'all', count: typedCount = '1', weightG, ...typed } = changes;
  const isSplit = amount === 'portions';
  const base = blankRecord('portions', {
    id: 'new',
    beanId: bean.id,
    frozenDate: today,
    weightG: isSplit ? bean.recipeDoseG : source.id && source.leftG !== null ? round(source.leftG, 2) : null,
    createdAt: bean.createdAt,
    updatedAt: bean.createdAt,
  });
  const fields = { ...typed, fromPortionId: source.id, ...(isSplit && weightG !== undefined && { weightG }) };
  const { values, valid, errors } = readForm('portions', base, fields, 'C');

  const count = isSplit ? (parseNumber(typedCount) ?? 0) : 1;
  if (!Number.isInteger(count) || count < 1 || count > MOST_PORTIONS_AT_ONCE)
    errors.count = t`Enter a whole number from 1 to ${{ most: MOST_PORTIONS_AT_ONCE }}.`;
  if (isSplit && !valid.weightG) errors.weightG ??= t`A portion needs a weight.`;
  if (!isSplit && isFrozenAlready) errors.amount = t`This bag is in the freezer already.`;
  defaults(errors, findPortionErrors(base, valid, today));
  if (source.since && valid.frozenDate < source.since)
    errors.frozenDate = source.id ? t`The portion was thawed after that day.` : t`The bag was roasted after that day.`;

  const portions = isEmpty(errors)
    ? labelsFrom(valid.label || null, count).map((label) => validateRecord('portions', { ...valid, label }))
    : [];
  // Its number can make a label too long.
  const [fault] = portions.flatMap(({ faults = [] }) => faults);
  if (fault) errors[fault.key] = describeFault(fault);
  return {
    values: { ...values, amount, count: typedCount },
    source,
    errors,
    portions: fault ? [] : portions.flatMap(({ record }) => record ?? []),
  };
}
