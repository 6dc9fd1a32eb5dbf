import { t } from '@lingui/core/macro';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { FIELD } from '@/redux/model/records/fields';
import { isolate } from '@/redux/model/values/isolate';
import { spokenLanguage } from '@/redux/model/values/language';
import { withMarks } from '@/redux/model/values/numbers';
import { foldForSearch, hasWords } from '@/redux/model/values/search';
import { joinFacts } from '@/redux/model/values/text';
import { formatDay } from './dateText';

/** @import { Basket, Bean, Equipment } from '@/redux/model/records/records' */
/** @import { Display } from './format' */

/**
 * What tells a bean or a piece of equipment from another of the same name.
 * @param {Partial<Bean & Basket>} item
 */
export const describeItem = ({ roaster, roastDate, model, nominalDoseG, archived }) =>
  joinFacts(
    roaster,
    roastDate && t`Roasted ${{ day: formatDay(roastDate) }}`,
    model,
    typeof nominalDoseG === 'number' && `${withMarks(nominalDoseG)} g`,
    archived && t`Archived`,
  );

const SEARCHED_KEYS = /** @type {const} */ ([
  'name',
  'roaster',
  'origin',
  'region',
  'variety',
  'process',
  'flavours',
  'model',
]);
const SEARCHED_FLAGS = /** @type {const} */ (['isDecaf', 'buyAgain']);

/** A roast level, "Decaf" and "Buy again" are found by their names in the language in use. */
const searchTextsIn = memoize(
  (/** @type {string} */ _language) => /** @type {WeakMap<object, string>} */ (new WeakMap()),
);

/**
 * An item's name and details, as a search compares them.
 * @param {Partial<Bean & Equipment>} item
 */
export function searchTextOf(item) {
  const searchTexts = searchTextsIn(spokenLanguage());
  const known = searchTexts.get(item);
  if (known !== undefined) return known;
  const { roastLevel, link, openedDate } = item;
  const text = foldForSearch(
    [
      ...SEARCHED_KEYS.map((key) => item[key]),
      roastLevel && FIELD.roastLevel.choices?.[roastLevel](),
      ...SEARCHED_FLAGS.map((key) => (item[key] ? FIELD[key].label() : '')),
      openedDate,
      link?.replace(/^https?:\/\/(www\.)?|[?#].*/gi, ''),
    ].join('\n'),
  );
  searchTexts.set(item, text);
  return text;
}

/** @type {WeakMap<object, string>} */
const foldedNotes = new WeakMap();

/**
 * The same, with a bean's notes. Those of equipment stay out: History would list nearly every shot for a word in them.
 * @param {Partial<Bean & Equipment>} item
 */
export function searchTextWithNotes(item) {
  if (!item.notes || !('roaster' in item)) return searchTextOf(item);
  if (!foldedNotes.has(item)) foldedNotes.set(item, foldForSearch(item.notes));
  return `${searchTextOf(item)}\n${foldedNotes.get(item)}`;
}

/**
 * The words of a search that only a bean's notes hold.
 * @param {Partial<Bean & Equipment>} item
 * @param {string[]} words
 */
export const wordsOnlyInNotes = (item, words) =>
  words.filter((word) => hasWords(searchTextWithNotes(item), [word]) && !hasWords(searchTextOf(item), [word]));

/** @typedef {{ bean: Bean, name: () => string, number: number | null }} NamedBag `number` is there when only it tells the bag apart. */

/**
 * Bags of one name are told apart by the first of these that can do it: roast date, roaster, or the order in which they came.
 * @param {Bean[]} namesakes
 * @returns {NamedBag[]}
 */
function tellApart(namesakes) {
  const [dates, roasters] = [countBy(namesakes, 'roastDate'), countBy(namesakes, 'roaster')];
  return sortBy(namesakes, 'createdAt', 'id').map((bean, index) => {
    const { roastDate, roaster } = bean;
    if (namesakes.length === 1) return { bean, name: () => bean.name, number: null };
    if (roastDate && dates[roastDate] === 1)
      return { bean, name: () => `${isolate(bean.name)} (${formatDay(roastDate)})`, number: null };
    if (roaster && roasters[roaster] === 1)
      return { bean, name: () => `${isolate(bean.name)} (${isolate(roaster)})`, number: null };
    const number = index + 1;
    return { bean, name: () => t`${{ name: bean.name }} (bag ${number})`, number };
  });
}

/** @type {WeakMap<Bean[], Map<string, NamedBag>>} */
const namedLibraries = new WeakMap();

/**
 * The library's beans by id, each with a name that no other has.
 * @param {Bean[]} beans
 */
export function nameBags(beans) {
  const bags =
    namedLibraries.get(beans) ??
    new Map(
      Object.values(groupBy(beans, ({ name }) => `:${name.toLowerCase()}`))
        .flatMap(tellApart)
        .map((bag) => [bag.bean.id, bag]),
    );
  namedLibraries.set(beans, bags);
  return bags;
}

/**
 * A name that no other of its kind has. Namesakes are told apart by their details, or by the order in which they came.
 * @param {string | null} id
 * @param {Equipment[]} [items] All of that kind.
 */
export function equipmentNameOf(id, items = []) {
  const item = items.find((each) => each.id === id);
  if (!item) return null;
  const namesakes = sortBy(
    items.filter(({ name }) => name.toLowerCase() === item.name.toLowerCase()),
    'createdAt',
    'id',
  );
  if (namesakes.length === 1) return item.name;
  const details = describeItem(item);
  const areUnique = details && countBy(namesakes, describeItem)[details] === 1;
  return `${isolate(item.name)} (${areUnique ? details : namesakes.indexOf(item) + 1})`;
}

/**
 * For where the roaster and the roast date stand beside the name.
 * @param {{ id: string, name: string }} item
 * @param {Map<string, NamedBag> | undefined} bags
 */
export const nameBesideDetails = ({ id, name }, bags) => (bags?.get(id)?.number ? bags.get(id)?.name() : null) ?? name;

/**
 * @param {{ beanId: string, beanName: string }} shot
 * @param {Display} display
 */
export const bagNameOf = ({ beanId, beanName }, { bags }) => bags?.get(beanId)?.name() ?? beanName;
