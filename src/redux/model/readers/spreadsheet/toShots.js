// Builds the shots of a table whose columns, dates and bean are settled.
import { t } from '@lingui/core/macro';

import { buildRecord, keepOneBestPerBean, NO_TIME, remarkOf } from '@/redux/model/readers/foreign/foreignValues';
import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { EQUIPMENT_KINDS, NAME_KEYS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';
import { createItemFinder } from './items';
import { cellOf } from './shotRows';
import { TARGETS } from './targets';
import { toMoment } from './timeline';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { LibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Matches } from './columns' */
/** @import { Row } from './rows' */
/** @import { Column } from './table' */
/** @import { DatedRow } from './timeline' */

/**
 * A value without the places that a spreadsheet drops or adds on saving.
 * @param {Fitted | undefined} fitted
 */
function roughly(fitted) {
  const value = fitted?.value ?? '';
  const number = value === '' ? NaN : Number(value);
  return Number.isNaN(number) ? nameKey(String(value)) : Math.round(number * 10);
}

/**
 * @param {DatedRow} dated A row that lacks its day or its bean.
 * @returns {Problem}
 */
function faultOf({ day, row: { number, date } }) {
  if (day) return { code: 'rowWithoutBean', row: number };
  return date
    ? { code: 'rowWithUnreadDate', row: number, date: date.slice(0, 40) }
    : { code: 'rowWithoutDate', row: number };
}

/**
 * Counts how often each key was seen before.
 * @returns {(key: string) => number}
 */
function createCounter() {
  const counts = new Map();
  return (key) => counts.set(key, (counts.get(key) ?? -1) + 1).get(key);
}

/**
 * @param {DatedRow[]} rows Oldest first.
 * @param {object} settled
 * @param {Matches} settled.matches
 * @param {string | null} settled.onlyBean The user's answer, for a file that names no bean.
 * @param {Column[]} settled.noteColumns Further columns to keep in the notes.
 * @param {ReturnType<typeof import('./ownColumns').findOwnColumns>} settled.own
 * @param {(row: Row) => Record<string, Fitted>} settled.fitCells
 * @param {{ matcher: LibraryMatcher, notices: Notices, pause: Pause }} reading
 */
export async function toShots(rows, { matches, onlyBean, noteColumns, own, fitCells }, { matcher, notices, pause }) {
  const findItem = createItemFinder(matches, own.textOf, matcher, notices);
  const equipmentKinds = EQUIPMENT_KINDS.filter((kind) => matches[NAME_KEYS[kind]]);
  const [countTwins, countAtInstant, countOwnId] = [createCounter(), createCounter(), createCounter()];
  /** @type {Shot[]} */
  const shots = [];
  /** @type {Reading['rejected']} */
  const rejected = [];

  /**
   * From when, which bean and the numbers, so that it outlasts another spelling, new rows and a reworded note.
   * Rows without dates have only their notes to tell them from another day's.
   * @param {DatedRow} dated
   * @param {string} bean
   * @param {Record<string, Fitted>} fitted
   */
  function idOf({ row, day, clock }, bean, { doseG, yieldG, timeS, grindSetting }) {
    const ownId = own.idOf(row, 'id');
    if (ownId && countOwnId(ownId) === 0) return ownId;
    const when = matches.pulledAt ? (day ?? row.date) : nameKey(cellOf(row, matches.notes));
    const content = `${when} ${clock?.time.slice(0, 5) ?? ''}|${nameKey(bean)}|${roughly(doseG)}|${roughly(yieldG)}|${roughly(timeS)}|${roughly(grindSetting)}`;
    return stableId(`${content}|${countTwins(content)}`);
  }

  await eachWithPauses(rows, pause, (dated) => {
    const { row, day } = dated;
    const bean = onlyBean ?? (own.idOf(row, 'beanId') ? own.textOf(row, matches.beanName) : row.bean);
    const fitted = fitCells(row);
    const clockCell = dated.clock ? '' : cellOf(row, matches.clock);
    if (clockCell) fitted.clock = { value: null, remark: remarkOf(TARGETS.clock.label(), clockCell) };
    for (const column of noteColumns) {
      const text = own.textOf(row, column);
      if (text) fitted[`column ${column.index}`] = { value: null, remark: remarkOf(column.label, text) };
    }

    const moment = day ? toMoment(day, dated.usedClock) : { pulledAt: row.date, utcOffsetMinutes: null };
    // Shots of one instant are ordered by their creation time.
    const place = day ? countAtInstant(moment.pulledAt) : 0;
    const createdAt =
      own.instantOf(row, 'createdAt') ??
      (place > 0 ? new Date(Date.parse(moment.pulledAt) + place).toISOString() : day ? moment.pulledAt : NO_TIME);
    /** @type {Partial<Shot>} */
    const known = {
      id: idOf(dated, bean, fitted),
      pulledAt: moment.pulledAt,
      utcOffsetMinutes: moment.utcOffsetMinutes,
      notes: own.textOf(row, matches.notes),
      createdAt,
      updatedAt: own.instantOf(row, 'updatedAt') ?? createdAt,
    };
    const beanId = findItem('beans', bean, own.idOf(row, 'beanId'), dated, createdAt);
    if (beanId) known.beanId = beanId;
    for (const kind of equipmentKinds) {
      const key = REFERENCE_KEYS[kind];
      known[key] = findItem(kind, own.textOf(row, matches[NAME_KEYS[kind]]), own.idOf(row, key), dated, createdAt);
    }

    if (day && beanId) {
      if (!dated.clock)
        notices.count(
          'shots',
          t`The file gives no time of day, so it is noon or that of a row beside it. The rows' order is kept.`,
        );
      return void shots.push(buildRecord('shots', known, fitted, notices));
    }

    const raw = buildRecord('shots', known, fitted, null);
    rejected.push({ entity: 'shots', raw, reasons: [faultOf(dated)] });
  });
  keepOneBestPerBean(shots, notices);
  return { shots, rejected };
}
