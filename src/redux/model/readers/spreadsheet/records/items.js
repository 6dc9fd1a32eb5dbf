// The beans and equipment that the rows name.
import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';

import { buildRecord, placeItem } from '@/redux/model/readers/foreign/foreignRecords';
import { fitText, inNotes, notADate, remarkOf } from '@/redux/model/readers/foreign/foreignValues';
import { likeness, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { textOf } from '@/redux/model/readers/spreadsheet/values/rows';
import { FIELD } from '@/redux/model/records/fields';
import { NAME_KEYS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { stableId } from '@/redux/model/values/ids';
import { foldText } from '@/redux/model/values/text';
import { ownIdOf } from './ownValues';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Bag, LibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */
/** @import { LogRow } from '@/redux/model/readers/spreadsheet/values/rows' */
/** @import { DatedRow } from '@/redux/model/readers/spreadsheet/values/timeline' */
/** @import { LibraryKind } from '@/redux/model/records/records' */

/** How many earlier bags of a name a row is compared with. An older one is still found by its id. */
const MOST_OPEN_BAGS = 20;

const ROAST_LEVELS = Object.entries({
  light: /^(light|helle?|claire?|clar[ao]|chiar[ao]|lichte?|jasn[aeo]|浅煎り?|浅度?烘焙?)$/,
  medium: /^(medium|med|mittel|mittlere|moyen(ne)?|medi[ao]|sredni[aeo]|中煎り?|中度?烘焙?)$/,
  dark: /^(dark|dunkel|dunkle|foncee?|[eo]?scur[ao]|donkere?|ciemn[aeo]|深煎り?|深度?烘焙?)$/,
});

/** @param {string} cell @returns {Fitted} */
function fitRoastLevel(cell) {
  const word = foldText(cell).replace(
    / (roast|rostung|branding|palon[ae])$|^(torrefaction|tueste|tostatura|torra) /,
    '',
  );
  const level = ROAST_LEVELS.find(([, pattern]) => pattern.test(word))?.[0];
  return level ? { value: level } : { value: 'other', remark: remarkOf(FIELD.roastLevel.label(), cell) };
}

/** @type {Record<string, (cell: string, dated: DatedRow) => Fitted>} */
const DETAIL_FITTERS = {
  roaster: (cell) => fitText(FIELD.roaster, cell),
  origin: (cell) => fitText(FIELD.origin, cell),
  process: (cell) => fitText(FIELD.process, cell),
  roastLevel: fitRoastLevel,
  roastDate: (cell, { roastDate }) => (roastDate ? { value: roastDate } : notADate(FIELD.roastDate, cell)),
};

/**
 * What a row says of its bean.
 * @param {DatedRow} dated
 */
function detailsOf(dated) {
  /** @type {Values} */
  const details = {};
  for (const key in DETAIL_FITTERS) {
    const column = dated.row.layout.matches[key];
    const cell = column && textOf(dated.row, column);
    if (cell) details[key] = DETAIL_FITTERS[key](cell, dated);
  }
  return details;
}

/** @param {{ matcher: LibraryMatcher, notices: Notices }} reading */
export function createItemFinder(reading) {
  /** The bags of each kind and name, the one in use last. @type {Map<string, (Bag & { id: string })[]>} */
  const bagsByName = new Map();
  /** The beans that this file describes, by its id for them. @type {Map<string, Record<string, unknown>>} */
  const beans = new Map();
  const keyOf = memoize(nameKey);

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
   * @param {LibraryKind} kind
   * @param {string} name
   * @param {{ id: string, createdAt: string }} stamps
   * @param {Values} details
   */
  function place(kind, name, { id, createdAt }, details) {
    /** @param {Notices | null} notices */
    function build(notices) {
      const values = { name: fitText(FIELD.name, name), ...pickBy(details, ({ value }) => value !== null) };
      const item = buildRecord(kind, { id, createdAt, updatedAt: createdAt }, values, notices);
      if (kind === 'beans' && !beans.has(id)) beans.set(id, item);
      return item;
    }
    return placeItem(kind, id, build, reading);
  }

  return {
    /**
     * @param {Exclude<LibraryKind, 'beans'>} kind
     * @param {LogRow} row
     * @param {string} createdAt
     */
    equipmentOf(kind, row, createdAt) {
      const name = textOf(row, row.layout.matches[NAME_KEYS[kind]]);
      if (name === '' || keyOf(name) === '') return null;
      const id = idOfBag(`${kind} ${keyOf(name)}`, {}, ownIdOf(row, REFERENCE_KEYS[kind]));
      return place(kind, name, { id, createdAt }, {});
    },

    /**
     * A later row can tell what a bean's first row left blank. What the bean cannot hold goes into the shot's notes.
     * @param {DatedRow} dated
     * @param {string} createdAt
     * @param {Values} shot Changed in place.
     */
    beanOf(dated, createdAt, shot) {
      const { row, roastDate } = dated;
      if (keyOf(row.bean) === '') return null;
      const bag = { roaster: textOf(row, row.layout.matches.roaster), roastDate };
      const id = idOfBag(`beans ${keyOf(row.bean)}`, bag, ownIdOf(row, 'beanId'));
      const details = detailsOf(dated);
      const beanId = place('beans', row.bean, { id, createdAt }, details);

      const bean = beans.get(id) ?? {};
      for (const [key, detail] of Object.entries(details)) {
        bean[key] ??= detail.value;
        if (detail.value === null) shot[key] = detail;
        else if (keyOf(String(bean[key])) !== keyOf(String(detail.value))) {
          const label = FIELD[/** @type {keyof FIELD} */ (key)].label();
          const notice = t`${label} differs from an earlier row of that bean. The bean keeps the first, and this one is in the notes.`;
          shot[key] = { ...inNotes(label, textOf(row, row.layout.matches[key])), notice };
        }
      }
      return beanId;
    },
  };
}
