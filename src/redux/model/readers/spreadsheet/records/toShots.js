// The last stage builds the shots, with their beans and equipment.
import { t } from '@lingui/core/macro';
import unary from 'lodash/unary';

import { buildRecord, keepOneBestPerBean, NO_TIME } from '@/redux/model/readers/foreign/foreignRecords';
import { inNotes, storable } from '@/redux/model/readers/foreign/foreignValues';
import { createLibraryMatcher, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { cellIn } from '@/redux/model/readers/spreadsheet/columns/columns';
import { TARGETS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { cellOf, textOf } from '@/redux/model/readers/spreadsheet/values/rows';
import { lacksDate, toMoment } from '@/redux/model/readers/spreadsheet/values/timeline';
import { latestDay } from '@/redux/model/readers/spreadsheet/values/years';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { createItemFinder } from './items';
import { findOwnItems, ownIdOf, ownInstantOf } from './ownItems';
import { createCounter, createRowIds } from './rowIds';
import { createTagReader } from './tags';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Reading, TableFacts } from '@/redux/model/readers/reading' */
/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */
/** @import { Asking, LogRow } from '@/redux/model/readers/spreadsheet/values/rows' */
/** @import { DatedRow } from '@/redux/model/readers/spreadsheet/values/timeline' */
/** @import { Library, Shot } from '@/redux/model/records/records' */

/**
 * @param {DatedRow} dated A row without a bean, or without a readable date in the past.
 * @param {boolean} isPast
 * @returns {Problem}
 */
function faultOf({ day, row: { number: row, date } }, isPast) {
  if (day) return isPast ? { code: 'rowWithoutBean', row } : { code: 'rowInFuture', row, date: day };
  return date ? { code: 'rowWithUnreadDate', row, date: date.slice(0, 40) } : { code: 'rowWithoutDate', row };
}

/**
 * Without a date, only the notes tell a row from another day's. Ids must stay those of release 1.1.0, which took no
 * date from among other words, and kept the link around a bean's name.
 * @param {(row: LogRow) => Values} valuesOf
 * @param {string} [otherBean] The ids are then those of undated rows with this bean.
 * @returns {(dated: DatedRow, values?: Values) => string}
 */
function createIds(valuesOf, otherBean) {
  const idOfRow = createRowIds();
  return ({ row, day, clock }, values) => {
    const isUndated = otherBean || lacksDate(row) || row.isDateInText;
    const cells = row.written ?? row.cells;
    const when = isUndated ? nameKey(cellIn(cells, row.layout.matches.notes)) : (day ?? row.date);
    const ownClock = isUndated && !cellOf(row, 'clock') ? null : clock;
    const written = values && !row.written ? values : valuesOf({ ...row, cells });
    return idOfRow(when, ownClock, otherBean ?? row.beanInId ?? row.bean, written);
  };
}

/**
 * @param {DatedRow[]} rows Oldest first.
 * @param {(row: LogRow) => Values} valuesOf
 * @param {Library} library
 * @param {Asking} asking
 */
export async function toShots(rows, valuesOf, library, { notices, pause }) {
  const own = await findOwnItems(rows, library, pause);
  const matcher = createLibraryMatcher(library, new Set(own.items.map(({ id }) => id)), notices);
  const tagsOf = createTagReader(matcher, library);
  const itemOf = createItemFinder({ matcher, notices, own });
  const [idOfRow, countAtInstant, countOwnId] = [createIds(valuesOf), createCounter(), createCounter()];
  const lastDay = latestDay();
  const noClock = t`The file gives no time of day, so noon or the time of a neighbouring row is used. The rows keep their order.`;
  /** @type {Shot[]} */
  const shots = [];
  /** @type {Reading['rejected']} */
  const rejected = [];
  /** @type {TableFacts['rows']} */
  const facts = new Map();

  await eachWithPauses(rows, pause, (dated) => {
    const { row, day } = dated;
    const values = Object.assign(valuesOf(row), tagsOf(row));
    const clockCell = dated.clock ? '' : cellOf(row, 'clock');
    if (clockCell) values.clock = inNotes(TARGETS.clock.label(), clockCell);

    const moment = day ? toMoment(day, dated.usedClock) : { pulledAt: row.date, utcOffsetMinutes: null };
    const isPast = day !== null && (day <= lastDay || row.layout.isExact);
    // The app orders shots of one instant by their creation time, so each gets a millisecond more than the last.
    const place = isPast ? countAtInstant(moment.pulledAt) : 0;
    const madeAt = place > 0 ? new Date(Date.parse(moment.pulledAt) + place).toISOString() : moment.pulledAt;
    // A record that claimed to be made in the future would win every merge against later edits.
    const createdAt = ownInstantOf(row, 'createdAt') ?? (isPast ? madeAt : NO_TIME);
    const [ownId, note] = [ownIdOf(row, 'id'), textOf(row, row.layout.matches.notes)];
    /** @type {Record<string, any>} */
    const known = {
      id: ownId && countOwnId(ownId) === 0 ? ownId : idOfRow(dated, values),
      ...moment,
      notes: note,
      createdAt,
      updatedAt: ownInstantOf(row, 'updatedAt') ?? createdAt,
    };
    for (const kind of LIBRARY_KINDS) known[REFERENCE_KEYS[kind]] = itemOf(kind, dated, createdAt, values);

    if (isPast && known.beanId) {
      if (!dated.clock) notices.count('shots', noClock);
      const shot = buildRecord('shots', known, values, notices);
      const ownLength = (shot.notes ?? '') === note ? undefined : storable(note).length;
      if (shot.id !== ownId) {
        facts.set(shot.id, { hasClock: dated.clock !== null, namesBag: dated.roastDate !== null, ownLength });
      }
      shots.push(shot);
    } else {
      const raw = buildRecord('shots', known, values, null);
      const inSheet = row.sheet.name ? [/** @type {const} */ ({ code: 'inSheet', sheet: row.sheet.name })] : [];
      rejected.push({ entity: 'shots', raw, reasons: [faultOf(dated, isPast), ...inSheet] });
    }
  });
  keepOneBestPerBean(shots, notices);
  const undated = rows.filter(({ row }) => !row.layout.matches.pulledAt);
  /** @type {TableFacts['idsUnder']} */
  const idsUnder = undated[0] && ((bean, most) => undated.slice(0, most).map(unary(createIds(valuesOf, bean))));
  return { records: { ...matcher.added, shots }, rejected, matched: matcher.matched, facts: { rows: facts, idsUnder } };
}
