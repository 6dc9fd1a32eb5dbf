// The beans and equipment that the rows name.
import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import pickBy from 'lodash/pickBy';

import { buildRecord, NO_TIME, placeItem } from '@/redux/model/readers/foreign/foreignRecords';
import { fitText, inNotes, keptInNotes, remarkOf } from '@/redux/model/readers/foreign/foreignValues';
import { isUsedBefore, likeness, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { DETAIL_KEYS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { nameOf } from '@/redux/model/readers/spreadsheet/values/rows';
import { FIELD } from '@/redux/model/records/fields';
import { NAME_KEYS } from '@/redux/model/records/records';
import { stableId } from '@/redux/model/values/ids';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { foldText } from '@/redux/model/values/text';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Bag, LibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */
/** @import { DatedRow } from '@/redux/model/readers/spreadsheet/values/timeline' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { LibraryKind } from '@/redux/model/records/records' */
/** @import { OwnItems } from './ownItems' */
/** @typedef {Bag & { id: string, createdAt?: string }} KnownBag */

/** How many earlier bags of a name a row is compared with. An older one is still found by its id. */
const MOST_OPEN_BAGS = 20;

const ROAST_WORD = / (roast|rostung|branding|palon[ae])$|^(torrefaction|tueste|tostatura|torra) /;
const ROAST_LEVELS = Object.entries({
  light: /^(light|helle?|claire?|clar[ao]|chiar[ao]|lichte?|jasn[aeo]|浅煎り?|浅度?烘焙?)$/,
  medium: /^(medium|med|mittel|mittlere|moyen(ne)?|medi[ao]|sredni[aeo]|中煎り?|中度?烘焙?)$/,
  dark: /^(dark|dunkel|dunkle|foncee?|[eo]?scur[ao]|donkere?|ciemn[aeo]|深煎り?|深度?烘焙?)$/,
});

/** @param {string} cell @returns {Fitted} */
export function fitRoastLevel(cell) {
  const word = foldText(cell).replace(ROAST_WORD, '');
  const level = ROAST_LEVELS.find(([, pattern]) => pattern.test(word))?.[0];
  return level ? { value: level } : { value: 'other', remark: remarkOf(FIELD.roastLevel.label(), cell) };
}

/** @type {(field: Field, cell: string, dated: DatedRow) => Fitted} */
function fitDetail(field, cell, { roastDate }) {
  if (field !== FIELD.roastDate) return field === FIELD.roastLevel ? fitRoastLevel(cell) : fitText(field, cell);
  const explain = (/** @type {string} */ label) =>
    t`${label} is blank, because the file's value is not a date on or before the day of the shot.`;
  return roastDate ? { value: roastDate } : keptInNotes(field, cell, explain);
}

/**
 * Whether a row can belong to a bag: roaster and roast date agree, and no shot would be older than the roast.
 * @param {KnownBag} bag
 * @param {Bag & { createdAt: string }} row
 */
const fitsBag = (bag, row) =>
  likeness(bag, row) >= 0 &&
  !isUsedBefore(bag, row) &&
  !(isUsedBefore(row, bag) && row.createdAt < (bag.createdAt ?? '9'));

/**
 * The id of an item that a file only names.
 * @param {string} name Its kind, and the key of its name.
 * @param {Bag} [bag]
 */
export const itemIdOf = (name, { roaster, roastDate } = {}) =>
  stableId(`${name} ${nameKey(roaster ?? '')} ${roastDate ?? ''}`);

/** @param {{ matcher: LibraryMatcher, notices: Notices, own: OwnItems }} reading */
export function createItemFinder({ own, ...reading }) {
  /** By kind and name. The bag that was used most recently is last. @type {Map<string, KnownBag[]>} */
  const bagsByName = new Map(Object.entries(groupBy(own.items, ({ kind, name }) => `${kind} ${nameKey(name)}`)));
  /** The beans that this file describes, by its id for them. @type {Map<string, Record<string, unknown>>} */
  const beans = new Map();
  const keyOf = onceForEach(nameKey);

  /**
   * A row that leaves the roaster or the roast date blank means the bag that was in use. Equipment has neither, so one name is one item.
   * @param {string} name With its kind.
   * @param {Bag & { createdAt: string }} details
   * @param {string | null} ownId
   */
  function idOfBag(name, details, ownId) {
    const bags = bagsByName.get(name) ?? [];
    /** @type {KnownBag} */
    const bag = findLast(bags, (known) => (ownId ? known.id === ownId : fitsBag(known, details))) ?? {
      id: ownId ?? itemIdOf(name, details),
    };
    if (details.createdAt > NO_TIME) bag.createdAt ??= details.createdAt;
    bag.roaster ||= details.roaster;
    bag.roastDate ||= details.roastDate;
    if (bags.at(-1) !== bag)
      bagsByName.set(name, [...bags.filter((other) => other !== bag).slice(-MOST_OPEN_BAGS), bag]);
    return bag.id;
  }

  /**
   * The id of the item that a row names. A later row fills in details that a bean's first row left blank. A conflicting
   * or invalid one goes into the notes.
   * @param {LibraryKind} kind
   * @param {DatedRow} dated
   * @param {string} createdAt
   * @param {Values} shot Changed in place.
   */
  return function itemOf(kind, dated, createdAt, shot) {
    const { row } = dated;
    const name = nameOf(row, NAME_KEYS[kind]);
    if (name === '' || keyOf(name) === '') return null;
    /** @type {Values} */
    const details = {};
    for (const key of kind === 'beans' ? DETAIL_KEYS : []) {
      const cell = nameOf(row, key);
      if (cell && !own.isLeftOver(dated, key)) details[key] = fitDetail(FIELD[key], cell, dated);
    }
    const [roaster, roastDate] = [details.roaster && nameOf(row, 'roaster'), details.roastDate && dated.roastDate];
    const id = idOfBag(`${kind} ${keyOf(name)}`, { roaster, roastDate, createdAt }, own.idOf(kind, row));
    /** @param {Notices | null} notices */
    function build(notices) {
      const values = { name: fitText(FIELD.name, name), ...pickBy(details, ({ value }) => value !== null) };
      const item = buildRecord(kind, { id, createdAt, updatedAt: createdAt }, values, notices);
      if (kind === 'beans' && !beans.has(id)) beans.set(id, item);
      return item;
    }
    const localId = placeItem(kind, id, build, reading);

    const bean = beans.get(id) ?? {};
    for (const [key, detail] of Object.entries(details)) {
      bean[key] ??= detail.value;
      if (detail.value === null) shot[key] = detail;
      else if (keyOf(String(bean[key])) !== keyOf(String(detail.value))) {
        const label = FIELD[/** @type {keyof FIELD} */ (key)].label();
        const notice = t`${label} differs from an earlier row for that bean. The bean keeps the first value, and this one goes into the notes.`;
        shot[key] = { ...inNotes(label, nameOf(row, key)), notice };
      }
    }
    return localId;
  };
}
