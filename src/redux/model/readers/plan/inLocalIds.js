// Gives a backup's records the ids that they have in this log, so that they can be merged by id.
import { byEntity } from '@/redux/model/records/counts';
import { withItemsOf } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { isOneShot, offerCorrections } from './correctedElsewhere';
import { toLink } from './importEntries';
import { findLinks } from './links';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Link } from './links' */
/** @import { Offer, Values } from './versions' */

/**
 * @typedef {object} Arrival
 * @property {Values} record
 * @property {Values} original As the file has it.
 * @property {boolean} isFirstMeeting It and its local version were made separately, and have never been merged.
 * @property {Offer} [offer] The question whether it is a local shot, whose row was corrected.
 */

/** @template {{ entity: Entity }} T @param {T[]} list @param {Entity} entity */
const ofEntity = (list, entity) => list.filter((each) => each.entity === entity);

/** @param {import('./matches').Context} context */
export async function inLocalIds(context) {
  const { checked, local, pause } = context;
  const { records, originals, importEntries, deletions, hasLocalIds } = checked;
  const links = byEntity(() => /** @type {Map<string, Link>} */ (new Map()));
  /** @param {Entity} entity @param {string} id */
  const localIdOf = (entity, id) => links[entity].get(id)?.localId ?? id;
  const isLinked = () => ENTITIES.some((entity) => links[entity].size > 0);
  /** @param {Entity} entity @returns {Promise<Values[]>} */
  const linkedRecords = async (entity) =>
    isLinked()
      ? mapWithPauses(/** @type {Values[]} */ (records[entity]), pause, (record) =>
          withItemsOf({ ...record, id: localIdOf(entity, record.id) }, localIdOf),
        )
      : records[entity];
  /** @param {Entity} entity @returns {Promise<ImportEntry[]>} */
  async function linkedEntries(entity) {
    const entries = ofEntity(importEntries, entity);
    if (!isLinked()) return entries;
    return mapWithPauses(entries, pause, (entry) => ({
      ...entry,
      localId: localIdOf(entity, entry.localId),
      fileValues: withItemsOf(entry.fileValues, localIdOf),
    }));
  }

  /** @type {Map<string, Offer>} */
  let offers = new Map();
  if (!hasLocalIds) {
    for (const entity of ENTITIES) {
      const inFile = [...records[entity], ...ofEntity(deletions, entity)];
      links[entity] = await findLinks(entity, inFile, ofEntity(importEntries, entity), local);
    }
    const deletedIds = ofEntity(deletions, 'shots').map(({ id }) => localIdOf('shots', id));
    offers = await offerCorrections(await linkedRecords('shots'), await linkedEntries('shots'), deletedIds, context);
    for (const [id, offer] of offers)
      if (isOneShot(offer)) links.shots.set(id, { localId: offer.local.id, isNew: true });
  }

  const arrivals = byEntity(() => /** @type {Arrival[]} */ ([]));
  const entries = byEntity(() => /** @type {ImportEntry[]} */ ([]));
  for (const entity of ENTITIES) {
    const linked = await linkedRecords(entity);
    arrivals[entity] = await mapWithPauses(/** @type {Values[]} */ (records[entity]), pause, (given, index) => ({
      record: linked[index],
      original: originals.get(given) ?? given,
      isFirstMeeting: links[entity].get(given.id)?.isNew ?? false,
      offer: entity === 'shots' ? offers.get(given.id) : undefined,
    }));
    const newLinks = [...links[entity]].map(([id, { localId }]) => toLink(entity, id, localId));
    entries[entity] = [...(await linkedEntries(entity)), ...newLinks];
  }
  const markers = deletions.map(({ entity, id, intoId, ...decision }) => ({
    ...decision,
    entity,
    id: localIdOf(entity, id),
    ...(intoId && { intoId: localIdOf(entity, intoId) }),
  }));
  return { arrivals, importEntries: entries, deletions: markers };
}
