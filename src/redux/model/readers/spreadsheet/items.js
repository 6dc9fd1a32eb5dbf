// The beans and equipment that a table's rows name.
import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import memoize from 'lodash/memoize';

import { BLANK, buildRecord, fitText, notADate, remarkOf } from '@/redux/model/readers/foreign/foreignValues';
import { likeness, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { FIELD } from '@/redux/model/records/fields';
import { stableId } from '@/redux/model/values/ids';
import { foldText } from '@/redux/model/values/text';
import { cellOf } from './shotRows';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Bag, LibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { LibraryKind } from '@/redux/model/records/records' */
/** @import { Matches } from './columns' */
/** @import { Row } from './rows' */
/** @import { Column } from './table' */
/** @import { DatedRow } from './timeline' */

/** How many earlier bags of a name a row is compared with. An older one is still found by its id. */
const MOST_OPEN_BAGS = 20;

const DETAIL_KEYS = /** @type {const} */ (['roaster', 'roastDate', 'origin', 'process', 'roastLevel']);

const ROAST_LEVELS = Object.entries({
  light: /^(light|hell|claire?|claro|chiar[ao])$/,
  medium: /^(medium|med|mittel|moyenne?|medi[ao])$/,
  dark: /^(dark|dunkel|foncee?|oscuro|scur[ao])$/,
});

/** @param {string} cell @returns {Fitted} */
function fitRoastLevel(cell) {
  if (cell === '') return BLANK;
  const word = foldText(cell).replace(/ roast$/, '');
  const level = ROAST_LEVELS.find(([, pattern]) => pattern.test(word))?.[0];
  return level ? { value: level } : { value: 'other', remark: remarkOf(FIELD.roastLevel.label(), cell) };
}

/**
 * @param {Matches} matches
 * @param {(row: Row, column: Column | undefined) => string} textOf
 * @param {LibraryMatcher} matcher
 * @param {Notices} notices
 */
export function createItemFinder(matches, textOf, matcher, notices) {
  /** The bags of each kind and name, the one in use last. @type {Map<string, (Bag & { id: string })[]>} */
  const bagsByName = new Map();
  /** The beans that this file describes, by its id for them. @type {Map<string, Record<string, unknown>>} */
  const beans = new Map();
  const keyOf = memoize(nameKey);
  const detailKeys = DETAIL_KEYS.filter((key) => matches[key]);

  /** @param {DatedRow} dated */
  function fitBean({ row, roastDate }) {
    const roasted = cellOf(row, matches.roastDate);
    return {
      roaster: fitText(FIELD.roaster, textOf(row, matches.roaster)),
      origin: fitText(FIELD.origin, textOf(row, matches.origin)),
      process: fitText(FIELD.process, textOf(row, matches.process)),
      roastLevel: fitRoastLevel(cellOf(row, matches.roastLevel)),
      roastDate: roasted && !roastDate ? notADate(FIELD.roastDate, roasted) : { value: roastDate },
    };
  }

  /**
   * A row that leaves the roaster or the roast date blank means the bag that was in use. Equipment has one "bag".
   * @param {string} name With its kind.
   * @param {Bag} details
   * @param {string | null} ownId
   */
  function idOfBag(name, details, ownId) {
    const bags = bagsByName.get(name) ?? [];
    /** @type {Bag & { id: string }} */
    const bag = findLast(bags, (known) => (ownId ? known.id === ownId : likeness(known, details) >= 0)) ?? {
      id: ownId ?? stableId(`${name} ${nameKey(details.roaster ?? '')} ${details.roastDate ?? ''}`),
    };
    bag.roaster ||= details.roaster;
    bag.roastDate ||= details.roastDate;
    if (bags.at(-1) !== bag)
      bagsByName.set(name, [...bags.filter((other) => other !== bag).slice(-MOST_OPEN_BAGS), bag]);
    return bag.id;
  }

  /**
   * A later row can tell what a bean's first row left blank.
   * @param {Record<string, unknown>} bean Changed in place.
   * @param {DatedRow} dated
   */
  function addDetails(bean, dated) {
    for (const key of detailKeys) {
      const cell = cellOf(dated.row, matches[key]);
      if (cell === '') continue;
      bean[key] ??= fitBean(dated)[key].value;
      const differs = (key === 'origin' || key === 'process') && keyOf(String(bean[key] ?? cell)) !== keyOf(cell);
      if (!differs) continue;
      notices.count(
        'rows',
        key === 'origin'
          ? t`Its origin differs from an earlier row of that bean. The bean keeps the first.`
          : t`Its process differs from an earlier row of that bean. The bean keeps the first.`,
      );
    }
  }

  /**
   * @param {LibraryKind} kind
   * @param {string} name
   * @param {string | null} ownId The id that our own export gives it.
   * @param {DatedRow} dated
   * @param {string} createdAt
   */
  return (kind, name, ownId, dated, createdAt) => {
    if (keyOf(name) === '') return null;
    const isBean = kind === 'beans';
    const details = isBean ? { roaster: textOf(dated.row, matches.roaster), roastDate: dated.roastDate } : {};
    const id = idOfBag(`${kind} ${keyOf(name)}`, details, ownId);
    const bean = isBean && beans.get(id);
    if (bean) addDetails(bean, dated);
    return matcher.resolve(kind, id, () => {
      const fitted = { name: fitText(FIELD.name, name), ...(isBean && fitBean(dated)) };
      const item = buildRecord(kind, { id, createdAt, updatedAt: createdAt }, fitted, notices);
      if (isBean) beans.set(id, item);
      return item;
    });
  };
}
