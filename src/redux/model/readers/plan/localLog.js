// What a plan asks of the log on this device. Shots are looked up, since there can be very many.
import { byEntity } from '@/redux/model/records/counts';

/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { REFERENCES } from '@/redux/model/records/kinds' */
/** @import { ItemIdOf } from '@/redux/model/records/merges' */
/** @import { Entity, Library, LibraryKind, Records, Shot } from '@/redux/model/records/records' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Values } from './versions' */
/** @typedef {[from: string, to: string]} Span Days. */

/**
 * @typedef {object} LocalLog
 * @property {Record<keyof Library, Map<string, Values>>} library By id.
 * @property {Map<string, Deletion>} deletions By `keyOfItem`.
 * @property {ItemIdOf} follow To the item that took the place of one that was merged away.
 * @property {Shot[]} bests
 * @property {(entity: Entity, ids: string[]) => Promise<Map<string, string>>} updateTimes Of those that exist.
 * @property {<E extends Entity>(entity: E, ids: string[]) => Promise<Map<string, Records[E]>>} records Those in `library` are the same objects.
 * @property {(reference: (typeof REFERENCES)[number], ids: string[]) => Promise<Values[]>} referrers The records that name one of these.
 * @property {(span: Span) => Promise<string[]>} shotsWithoutEntry The ids of those from rows that have no import entry.
 * @property {(kind: LibraryKind) => Promise<Record<string, { shots: number } | undefined>>} usage By the item's id.
 * @property {(entity: Entity, ids: string[]) => Promise<ImportEntry[]>} entriesById Newest first.
 * @property {(entity: Entity) => Promise<ImportEntry[]>} entriesWithOtherId Those whose `localId` is not their `id`.
 * @property {(entity: Entity, localIds: string[]) => Promise<ImportEntry[]>} entriesByLocalId
 * @property {(wanted: { sources: string[], span?: Span, but: string[] }) => Promise<ImportEntry[]>} entriesOfRows
 *   Those of the sources, and those within the span, that have none of the ids in `but`.
 * @property {() => Promise<Values[]>} quarantinedRows Those of other apps' files.
 */

const noMap = async () => new Map();
const noList = async () => [];

/**
 * Replace is a merge into this.
 * @type {LocalLog}
 */
export const EMPTY_LOG = {
  library: byEntity(() => new Map()),
  deletions: new Map(),
  follow: (_, id) => id,
  bests: [],
  updateTimes: noMap,
  records: noMap,
  referrers: noList,
  shotsWithoutEntry: noList,
  usage: async () => ({}),
  entriesById: noList,
  entriesWithOtherId: noList,
  entriesByLocalId: noList,
  entriesOfRows: noList,
  quarantinedRows: noList,
};
