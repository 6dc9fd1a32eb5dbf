import pick from 'lodash/pick';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { contentKeys } from '@/redux/model/records/fields';
import { KINDS } from '@/redux/model/records/kinds';
import { keyOfItem } from '@/redux/model/records/merges';
import { joinNotes } from '@/redux/model/records/noteEdits';
import { LIBRARY_KINDS } from '@/redux/model/records/records';
import { makeOffer } from './versions';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { Offer, Values } from './versions' */

/**
 * Offers to join each item that is new here with a local one that the other device has never had, and that looks the same.
 * @param {Map<string, Values>} inFile By `keyOfItem`.
 * @param {Map<string, Deletion>} theirDeletions
 * @param {LocalLog} local
 * @param {Answers} answers
 * @returns {{ entity: Entity, record: any, offer: Offer }[]}
 */
export const offerJoins = (inFile, theirDeletions, local, answers) =>
  LIBRARY_KINDS.flatMap((entity) => {
    /** @param {Values} item */
    const lookOf = (item) => JSON.stringify(KINDS[entity].sameIf?.map((key) => nameKey(`${item[key] ?? ''}`)));
    const onlyHere = new Map();
    for (const [id, item] of local.library[entity]) {
      const key = keyOfItem({ entity, id });
      if (!inFile.has(key) && !theirDeletions.has(key)) onlyHere.set(lookOf(item), item);
    }
    return [...inFile].flatMap(([key, record]) => {
      const isNew = key === keyOfItem({ entity, id: record.id }) && !local.library[entity].has(record.id);
      const twin = isNew && !local.deletions.has(key) && onlyHere.get(lookOf(record));
      if (!twin || !joinNotes(twin.notes, record.notes).fit) return [];
      const values = pick(record, contentKeys(entity));
      const offer = makeOffer(
        { id: `${key} twin`, topic: 'twin', local: twin, values, choices: ['both', 'join'], usual: 'both' },
        answers,
      );
      return { entity, record, offer };
    });
  });
