// Finds the local bean, equipment or tag that a file means, and collects those that are new.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { byEntity } from '@/redux/model/records/counts';
import { ITEM_KINDS } from '@/redux/model/records/records';
import { isStableId } from '@/redux/model/values/ids';
import { caseless } from '@/redux/model/values/text';
import { addDays } from '@/redux/model/values/time';
import { NO_TIME } from './foreignRecords';
import { storable } from './foreignValues';

/** @import { ItemKind, Library, LibraryItem, TagType } from '@/redux/model/records/records' */
/** @import { Notices } from './notices' */
/** @typedef {{ roaster?: string | null, roastDate?: string | null }} Bag What tells two bags with one name apart. */
/** @typedef {Omit<LibraryItem, 'notes'> & Bag & { type?: TagType }} Item */
/** @typedef {{ kind: ItemKind, item: Item, localId: string }} Matched `item` is the file's version. */

/** @param {string} name */
export const nameKey = (name) => caseless(storable(name));

/**
 * How many details two bags share, or -1 when one differs.
 * @param {Bag} a
 * @param {Bag} b
 */
export function likeness(a, b) {
  const [hasDates, hasRoasters] = [Boolean(a.roastDate && b.roastDate), Boolean(a.roaster && b.roaster)];
  if (hasDates && a.roastDate !== b.roastDate) return -1;
  if (hasRoasters && a.roaster !== b.roaster && nameKey(a.roaster ?? '') !== nameKey(b.roaster ?? '')) return -1;
  return Number(hasDates) + Number(hasRoasters);
}

/**
 * Whether a bag without a roast date was in use before another was roasted, allowing one day for time zones.
 * @param {Bag & { createdAt?: string }} bag Its creation time is no later than its first shot.
 * @param {Bag} other
 */
export const isUsedBefore = ({ roastDate, createdAt = NO_TIME }, other) =>
  !roastDate &&
  createdAt > NO_TIME &&
  Boolean(other.roastDate) &&
  addDays(createdAt.slice(0, 10), 1) < String(other.roastDate);

/**
 * @param {Library} library
 * @param {Set<string>} idsInFile A local item with one of these ids is in the file as itself, so it is never matched by name.
 * @param {Notices} notices
 */
export function createLibraryMatcher(library, idsInFile, notices) {
  /** @type {Record<ItemKind, Item[]>} */
  const added = { beans: [], machines: [], grinders: [], baskets: [], tags: [] };
  /** @type {Matched[]} */
  const matched = [];
  const taken = new Set(idsInFile);
  const resolved = byEntity(() => /** @type {Map<string, string>} */ (new Map()));
  const stored = new Set(ITEM_KINDS.flatMap((kind) => library[kind].map(({ id }) => `${kind} ${id}`)));
  /** @type {Record<string, Item[]>} */
  const namesakes = Object.assign(
    {},
    ...ITEM_KINDS.map((kind) =>
      groupBy(/** @type {Item[]} */ (library[kind]), ({ name }) => `${kind} ${nameKey(name)}`),
    ),
  );

  /** @param {ItemKind} kind @param {Item} item */
  function findByName(kind, item) {
    const fitting = (namesakes[`${kind} ${nameKey(item.name)}`] ?? []).filter(
      (local) =>
        !taken.has(local.id) &&
        local.type === item.type &&
        likeness(local, item) >= 0 &&
        !isUsedBefore(item, local) &&
        !(isStableId(local.id) && isUsedBefore(local, item)),
    );
    if (fitting.length > 1) {
      notices.count(kind, t`Several items in your library have this name. The closest, most recent match is used.`);
    }
    return maxBy(fitting, (local) => `${likeness(local, item)} ${Number(!local.archived)} ${local.createdAt}`);
  }

  return {
    added,
    matched,
    /**
     * The id under which an item of the file is, or will be, in the library.
     * @param {ItemKind} kind
     * @param {string} id The file's id for it.
     * @param {() => Item} build Called once.
     */
    resolve(kind, id, build) {
      const known = resolved[kind].get(id);
      if (known) return known;
      const item = build();
      const isStored = stored.has(`${kind} ${id}`);
      const localId = isStored ? id : findByName(kind, item)?.id;
      if (localId && !isStored) taken.add(localId);
      if (localId) matched.push({ kind, item, localId });
      else added[kind].push(item);
      resolved[kind].set(id, localId ?? id);
      return localId ?? id;
    },
  };
}

/** @typedef {ReturnType<typeof createLibraryMatcher>} LibraryMatcher */
