// What the user is told of a plan.
import { byEntity } from '@/redux/model/records/counts';
import { isInFuture } from '@/redux/model/values/time';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { BestConflict } from './planBests' */
/** @import { Rejected } from './planQuarantine' */
/** @import { Offer, Step, Values } from './versions' */

/**
 * @typedef {{ added: number, updated: number, unchanged: number, quarantined: number, leftOut?: number }} Tally
 *   `leftOut`, where there are any: deleted, discarded or merged away here, and not brought back.
 */

/**
 * A local record that changes, or that the file has in another version.
 * @typedef {object} Difference
 * @property {Entity} entity
 * @property {Values} local
 * @property {Values} record The file's version.
 * @property {Values} offered Those of its values that differ.
 * @property {Values} result What becomes of the local record.
 * @property {Offer} [offer] Absent when only the mark of personal best changes.
 */

/**
 * @typedef {object} Outcome
 * @property {Record<Entity, Tally>} tallies
 * @property {(BestConflict & { beanName: string })[]} conflicts
 * @property {number} keptNewer Records that the file holds in an older version.
 * @property {number} keptEdits Other records whose local values stay, since they may be edits.
 * @property {{ count: number, latest: string }} future The file's update times that are still to come.
 * @property {number} unlinkedBags Beans that arrive without their link to a previous bag.
 * @property {number} gone Records of the file that were deleted or discarded here.
 * @property {boolean} addsAgain Whether those come back.
 * @property {number} putRight Rows that leave quarantine.
 */

/**
 * @param {Step} step
 * @returns {Difference[]}
 */
function differenceOf({ entity, record, before, after, offer }) {
  const local = offer?.local ?? before;
  if (!local) return [];
  const result = (before && after) ?? local;
  const mark = result.isPersonalBest === local.isPersonalBest ? null : { isPersonalBest: result.isPersonalBest };
  return offer || mark ? [{ entity, local, record, offered: { ...offer?.values, ...mark }, result, offer }] : [];
}

/** @param {Difference} difference */
const changesLocal = ({ local, offered, result }) => Object.keys(offered).some((key) => result[key] !== local[key]);

/**
 * @param {Step[]} steps
 * @param {{ unfit: Rejected[], leftOut: Rejected[], quarantined: Rejected[] }} rejected
 *   An unfit record that is neither has been corrected here.
 * @param {boolean} hasUpdateTimes
 */
export function describePlan(steps, { unfit, leftOut, quarantined }, hasUpdateTimes) {
  const differences = steps.filter(({ before, offer }) => before || offer).flatMap(differenceOf);
  const tallies = byEntity(() => /** @type {Tally} */ ({ added: 0, updated: 0, unchanged: 0, quarantined: 0 }));
  /** @param {{ entity: Entity }[]} list @param {keyof Tally} fate */
  function count(list, fate) {
    for (const { entity } of list) {
      tallies[entity][fate] = (tallies[entity][fate] ?? 0) + 1;
      if (fate !== 'unchanged') tallies[entity].unchanged -= 1;
    }
  }
  count(steps, 'unchanged');
  count(unfit, 'unchanged');
  count(
    steps.filter(({ before, after }) => after && !before),
    'added',
  );
  count(differences.filter(changesLocal), 'updated');
  count(quarantined, 'quarantined');
  count([...steps.filter(({ isGone, after }) => isGone && !after), ...leftOut], 'leftOut');

  const kept = differences.filter(({ offer }) => offer?.usual === 'local' && offer.choice === 'local');
  const keptNewer = kept.filter(({ offer }) => offer?.isOlder).length;
  const now = new Date(Date.now()).toISOString();
  const later = hasUpdateTimes ? steps.filter(({ record }) => record.updatedAt > now) : [];
  const ahead = later.map(({ record }) => record.updatedAt).filter(isInFuture);
  const future = { count: ahead.length, latest: ahead.reduce((a, b) => (a > b ? a : b), '') };
  return { differences, tallies, keptNewer, keptEdits: kept.length - keptNewer, future };
}
