// What only this app's CSV has: ids and times, also for beans and equipment. Someone who edits or copies a row changes
// only an item's name, so this works out which rows still mean the item with that id.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { likeness, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { readDate, toDay } from '@/redux/model/readers/spreadsheet/notation/dates';
import { cellOf, nameOf, textOf } from '@/redux/model/readers/spreadsheet/values/rows';
import { toMoment } from '@/redux/model/readers/spreadsheet/values/timeline';
import { byEntity } from '@/redux/model/records/counts';
import { LIBRARY_KINDS, NAME_KEYS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { isId } from '@/redux/model/values/ids';
import { isDay } from '@/redux/model/values/time';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Bag } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { LogRow } from '@/redux/model/readers/spreadsheet/values/rows' */
/** @import { DatedRow } from '@/redux/model/readers/spreadsheet/values/timeline' */
/** @import { Library, LibraryItem, LibraryKind } from '@/redux/model/records/records' */
/** @typedef {Bag & { name: string }} Named */
/** @typedef {Named & { kind: LibraryKind, id: string, rows: LogRow[] }} Version One name that rows give an id. */
/** @typedef {Awaited<ReturnType<typeof findOwnItems>>} OwnItems */

const EXPORTED_INSTANT = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** null in any other file. @param {LogRow} row @param {string} key */
export function ownIdOf(row, key) {
  const column = row.layout.matches[key];
  const id = column ? textOf(row, column).trim() : '';
  return id && isId(id) ? id : null;
}

/** @param {LogRow} row @param {'createdAt' | 'updatedAt'} key */
export function ownInstantOf(row, key) {
  const cell = cellOf(row, key);
  if (!cell) return null;
  if (EXPORTED_INSTANT.test(cell) && isDay(cell.slice(0, 10))) return cell;
  const date = readDate(cell);
  const day = date?.order && toDay(date, date.order, 0);
  return day && date.clock ? toMoment(day, date.clock).pulledAt : null;
}

/** @param {Named} a @param {Named} b */
const isAlike = (a, b) => nameKey(a.name) === nameKey(b.name) && likeness(a, b) >= 0;

/**
 * @param {DatedRow[]} rows
 * @param {Pause} pause
 */
async function findVersions(rows, pause) {
  /** @type {Map<string, Version>} */
  const versions = new Map();
  await eachWithPauses(rows, pause, ({ row, roastDate }) => {
    for (const kind of row.layout.isExact ? LIBRARY_KINDS : []) {
      const id = ownIdOf(row, REFERENCE_KEYS[kind]);
      const name = id && nameOf(row, NAME_KEYS[kind]);
      if (!id || !name?.trim()) continue;
      const bag = kind === 'beans' ? { roaster: nameOf(row, 'roaster'), roastDate } : null;
      const key = `${kind} ${id} ${name}\n${bag?.roaster} ${bag?.roastDate}`;
      if (!versions.has(key)) versions.set(key, { kind, id, name, ...bag, rows: [] });
      versions.get(key)?.rows.push(row);
    }
  });
  return [...versions.values()];
}

/**
 * The version that keeps the id: the one that is in the library, or else the one in most rows, which renames the item.
 * @param {Version[]} versions Of one id.
 * @param {LibraryItem | undefined} local
 * @param {(version: Version) => Named[]} othersNamed The other items that have its name.
 * @returns {Version | undefined} None when every row was changed to name another item.
 */
function findKeeper(versions, local, othersNamed) {
  const same = local && versions.find((version) => isAlike(version, local));
  if (same) return same;
  // If the item was edited here after the export, a name that is now another item's may have been its own.
  const isAsExported =
    local &&
    (local.updatedAt === local.createdAt ||
      versions.some(({ rows }) => rows.some((row) => (ownInstantOf(row, 'updatedAt') ?? '') >= local.updatedAt)));
  const possible = isAsExported
    ? versions.filter((version) => !othersNamed(version).some((other) => isAlike(other, version)))
    : versions;
  return maxBy(possible, (version) => version.rows.length * 2 - Math.sign(othersNamed(version).length));
}

/**
 * @param {DatedRow[]} rows
 * @param {Library} library
 * @param {Pause} pause
 */
export async function findOwnItems(rows, library, pause) {
  const versions = await findVersions(rows, pause);
  const locals = (versions.length > 0 ? LIBRARY_KINDS : []).flatMap((kind) =>
    library[kind].map((item) => ({ ...item, kind })),
  );
  const stored = new Map(locals.map((item) => [`${item.kind} ${item.id}`, item]));
  const namesakes = groupBy([...locals, ...versions], ({ kind, name }) => `${kind} ${nameKey(name)}`);

  /** @type {Version[]} */
  const items = [];
  /** The rows whose name no longer matches their id, each with the item that has the id. */
  const renamedRows = byEntity(() => /** @type {Map<LogRow, Named>} */ (new Map()));
  for (const ofId of Object.values(groupBy(versions, ({ kind, id }) => `${kind} ${id}`))) {
    const [{ kind, id }] = ofId;
    const local = stored.get(`${kind} ${id}`);
    /** @param {Version} version @returns {Named[]} */
    const othersNamed = ({ name }) =>
      nameKey(name) === nameKey(local?.name ?? '')
        ? []
        : namesakes[`${kind} ${nameKey(name)}`].filter((other) => other.id !== id);
    const keeper = findKeeper(ofId, local, othersNamed);
    if (keeper) items.push(keeper);
    for (const version of ofId.filter((other) => !keeper || !isAlike(other, keeper))) {
      for (const row of version.rows) renamedRows[kind].set(row, keeper ?? /** @type {Named} */ (local));
    }
  }

  return {
    items,

    /** @param {LibraryKind} kind @param {LogRow} row */
    idOf: (kind, row) => (renamedRows[kind].has(row) ? null : ownIdOf(row, REFERENCE_KEYS[kind])),

    /**
     * Whether a row that was given another bean's name still has the old bean's roaster, or its roast date.
     * @param {DatedRow} dated
     * @param {string} key
     */
    isLeftOver({ row, roastDate }, key) {
      const first = renamedRows.beans.get(row);
      if (!first || nameKey(first.name) === nameKey(row.bean)) return false;
      if (key === 'roaster') return nameOf(row, key) === first.roaster;
      return key === 'roastDate' && roastDate !== null && roastDate === first.roastDate;
    },
  };
}
