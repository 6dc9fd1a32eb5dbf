// Our CSV gives each bean and equipment twice, by id and by name. Someone who edits or copies a row changes only the name.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { likeness, nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { textOf } from '@/redux/model/readers/spreadsheet/values/rows';
import { LIBRARY_KINDS, NAME_KEYS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { ownIdOf, ownInstantOf } from './ownValues';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Bag } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { LogRow } from '@/redux/model/readers/spreadsheet/values/rows' */
/** @import { DatedRow } from '@/redux/model/readers/spreadsheet/values/timeline' */
/** @import { Library, LibraryItem, LibraryKind } from '@/redux/model/records/records' */
/** @typedef {Bag & { name: string }} Named */
/** @typedef {Named & { kind: LibraryKind, id: string, rows: LogRow[] }} Version An item as some of the rows with its id give it. */
/** @typedef {Awaited<ReturnType<typeof findOwnItems>>} OwnItems */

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
    for (const kind of LIBRARY_KINDS) {
      const id = ownIdOf(row, REFERENCE_KEYS[kind]);
      const name = id && (kind === 'beans' ? row.bean : textOf(row, row.layout.matches[NAME_KEYS[kind]]));
      if (!id || !name?.trim()) continue;
      const bag = kind === 'beans' ? { roaster: textOf(row, row.layout.matches.roaster), roastDate } : null;
      const key = `${kind} ${id} ${name}\n${bag?.roaster} ${bag?.roastDate}`;
      if (!versions.has(key)) versions.set(key, { kind, id, name, ...bag, rows: [] });
      versions.get(key)?.rows.push(row);
    }
  });
  return [...versions.values()];
}

/**
 * The version that the id stands for: the library's, or else the usual one, which may be a new name.
 * @param {Version[]} versions Of one id.
 * @param {LibraryItem | undefined} local
 * @param {(version: Version) => Named[]} othersNamed The other items that have its name.
 * @returns {Version | undefined} None where all of its rows were given to other items.
 */
function findHolder(versions, local, othersNamed) {
  const same = local && versions.find((version) => isAlike(version, local));
  if (same) return same;
  // An item that was changed after the export may have had that name then.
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
  const versions = await findVersions(
    rows.filter(({ row }) => row.layout.isExact),
    pause,
  );
  const locals = (versions.length > 0 ? LIBRARY_KINDS : []).flatMap((kind) =>
    library[kind].map((item) => ({ ...item, kind })),
  );
  const stored = new Map(locals.map((item) => [`${item.kind} ${item.id}`, item]));
  const namesakes = groupBy([...locals, ...versions], ({ kind, name }) => `${kind} ${nameKey(name)}`);

  /** @type {Version[]} */
  const items = [];
  /** The rows that name something else than their id, each with what that id stands for. */
  const strays = Object.fromEntries(LIBRARY_KINDS.map((kind) => [kind, /** @type {Map<LogRow, Named>} */ (new Map())]));
  for (const ofId of Object.values(groupBy(versions, ({ kind, id }) => `${kind} ${id}`))) {
    const [{ kind, id }] = ofId;
    const local = stored.get(`${kind} ${id}`);
    /** @param {Version} version @returns {Named[]} */
    const othersNamed = ({ name }) =>
      nameKey(name) === nameKey(local?.name ?? '')
        ? []
        : namesakes[`${kind} ${nameKey(name)}`].filter((other) => other.id !== id);
    const holder = ofId.length === 1 && !local ? ofId[0] : findHolder(ofId, local, othersNamed);
    if (holder) items.push(holder);
    for (const version of ofId.filter((other) => !holder || !isAlike(other, holder))) {
      for (const row of version.rows) strays[kind].set(row, holder ?? /** @type {Named} */ (local));
    }
  }

  return {
    items,

    /** @param {LibraryKind} kind @param {LogRow} row */
    idOf: (kind, row) => (strays[kind].has(row) ? null : ownIdOf(row, REFERENCE_KEYS[kind])),

    /**
     * A row that was given another bean's name, without the roaster and roast date that it has from the first.
     * @param {DatedRow} dated
     * @returns {DatedRow}
     */
    withoutLeftovers(dated) {
      const { row, roastDate } = dated;
      const first = strays.beans.get(row);
      if (!first || nameKey(first.name) === nameKey(row.bean)) return dated;
      const { roaster: roasterColumn, roastDate: dateColumn } = row.layout.matches;
      const [hasRoaster, hasDate] = [textOf(row, roasterColumn) === first.roaster, roastDate === first.roastDate];
      const leftovers = [hasRoaster && roasterColumn?.index, roastDate && hasDate && dateColumn?.index];
      const cells = row.cells.map((cell, index) => (leftovers.includes(index) ? '' : cell));
      return { ...dated, row: { ...row, cells }, roastDate: hasDate ? null : roastDate };
    },
  };
}
