// The beans and equipment that shot files name.
import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';

import { buildRecord, placeItem } from '@/redux/model/readers/foreign/foreignRecords';
import { fitText, keptInNotes } from '@/redux/model/readers/foreign/foreignValues';
import { isUsedBefore, likeness, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { readDate, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';
import { itemIdOf } from '@/redux/model/readers/spreadsheet/records/items';
import { FIELD } from '@/redux/model/records/fields';
import { daysBetween } from '@/redux/model/values/time';

/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */
/** @import { Bean, LibraryKind } from '@/redux/model/records/records' */
/** @import { ShotFile } from './shotFile' */

/** The library's latest beans are offered for shots that name none. */
const MOST_OFFERED = 4;

/** No reading of a date counts that would make the coffee older. */
const OLDEST_DAYS = 1000;

/**
 * The day that a typed roast date means. It is null where several readings fit, or none.
 * @param {string} text
 * @param {string} firstUse The instant of the bag's first shot.
 */
function roastDayOf(text, firstUse) {
  const date = readDate(text);
  if (!date || date.parts.length < 3) return null;
  const days = uniq(/** @type {const} */ (['dmy', 'mdy', 'ymd']).map((order) => toDay(date, order, 0))).filter(
    (day) => {
      const age = day ? daysBetween(day, firstUse.slice(0, 10)) : NaN;
      // A day allows for time zones.
      return age >= -1 && (date.order !== null || age <= OLDEST_DAYS);
    },
  );
  return days.length === 1 ? days[0] : null;
}

/** @param {ShotFile} file */
export const namesNoBean = ({ bean }) => !bean?.name && !bean?.roaster;

/**
 * @param {ShotFile[]} files
 * @param {Bean[]} beans The library's.
 * @param {import('@/redux/model/readers/foreign/questions').Questions} questions
 * @returns {string | null} The name for the shots that have none, or null until the user has answered.
 */
export function askBean(files, beans, questions) {
  const nameless = files.filter(namesNoBean);
  if (nameless.length === 0) return '';
  const open = orderBy(beans, 'createdAt', 'desc').filter(({ archived }) => !archived);
  const options = uniq(open.map(({ name }) => name))
    .slice(0, MOST_OFFERED)
    .map((name) => ({ value: name, label: name }));
  const prompt =
    files.length === 1
      ? t`Which bean was used for this shot?`
      : nameless.length === files.length
        ? t`Which bean was used for these shots?`
        : t`Some files do not name a bean. Which bean was used for their shots?`;
  return questions.ask({ id: 'bean', prompt, kind: 'text', options })?.trim() ?? null;
}

/**
 * Give it the files with a roast date first, and of each kind the oldest first.
 * @param {Parameters<typeof placeItem>[3]} reading
 */
export function createItemFinder(reading) {
  /** By the bag as it is written. Its first shot rules out the most readings. @type {Map<string, string | null>} */
  const roastDays = new Map();
  /** By the bean's name. @type {Map<string, { id: string, roaster: string, roastDate: string | null }[]>} */
  const bags = new Map();

  /**
   * @param {LibraryKind} kind
   * @param {{ id: string, name: string, createdAt: string, notes?: string }} item
   * @param {Values} [details]
   */
  const place = (kind, { name, ...item }, details) =>
    placeItem(
      kind,
      item.id,
      (notices) =>
        buildRecord(
          kind,
          { ...item, updatedAt: item.createdAt },
          { name: fitText(FIELD.name, name), ...details },
          notices,
        ),
      reading,
    );

  return {
    /** @type {(kind: LibraryKind, name: string | undefined, createdAt: string) => string | null} */
    equipmentOf: (kind, name = '', createdAt) =>
      nameKey(name) ? place(kind, { id: itemIdOf(`${kind} ${nameKey(name)}`), name, createdAt }) : null,

    /**
     * @param {ShotFile} file
     * @param {string} givenName For a file that names neither a bean nor its roaster.
     * @param {string} createdAt
     * @returns {{ beanId: string, remarks: Values }} The remarks are for the shot's notes.
     */
    beanOf({ bean }, givenName, createdAt) {
      const { name: ownName = '', roaster = '', roastDate: written = '', notes, details } = bean ?? {};
      const name = ownName || roaster || givenName;
      const key = `beans ${nameKey(name)}`;
      const asWritten = itemIdOf(key, { roaster, roastDate: written });
      if (!roastDays.has(asWritten)) roastDays.set(asWritten, roastDayOf(written, createdAt));
      const roastDate = roastDays.get(asWritten) ?? null;
      const known = bags.get(key) ?? [];
      // A file without a roast date means the latest bag that it can be of.
      const inUse = known.filter((bag) => likeness(bag, { roaster }) >= 0 && !isUsedBefore({ createdAt }, bag));
      const id = roastDate
        ? itemIdOf(key, { roaster, roastDate })
        : ((written ? null : maxBy(inUse, (bag) => bag.roastDate ?? '')?.id) ?? asWritten);
      if (!known.some((bag) => bag.id === id)) bags.set(key, [...known, { id, roaster, roastDate }]);
      const values = { roaster: fitText(FIELD.roaster, roaster), roastDate: { value: roastDate }, ...details };
      /** @param {string} label */
      const isUnclear = (label) => t`${label} is blank, because the file does not make the day clear.`;
      return {
        beanId: place('beans', { id, name, notes, createdAt }, values),
        remarks: written && !roastDate ? { roastDate: keptInNotes(FIELD.roastDate, written, isUnclear) } : {},
      };
    },
  };
}
