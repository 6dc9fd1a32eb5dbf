// Releases 1.0.0 and 1.1.0 imported each of Beanconqueror's tubes as a bean. When such a tube arrives as a portion, its
// bean is merged into the bag, and the portion takes what was entered here.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';

import { cutTo } from '@/redux/model/readers/foreign/foreignValues';
import { OF_TUBE, remarksOnTube } from '@/redux/model/readers/foreign/tubeRemarks';
import { decide } from '@/redux/model/records/deletions';
import { isSameVersion, withChanges, withConsequences } from '@/redux/model/records/edits';
import { BEST, editTimeOf, timesOf } from '@/redux/model/records/fieldTimes';
import { withGains } from '@/redux/model/records/gains';
import { referencesTo } from '@/redux/model/records/kinds';
import { keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { joinNotes } from '@/redux/model/records/noteEdits';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { byId } from '@/redux/model/values/ids';
import { LIMITS } from '@/redux/model/values/limits';
import { keepWeighings } from './tubeWeighings';
import { wasEdited } from './versions';

/** @import { ItemIdOf } from '@/redux/model/records/merges' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { Context } from './matches' */
/** @import { TubeMatch } from './recogniseTubes' */
/** @import { Step } from './versions' */

/** A tube's bean that is not the bag itself. @param {TubeMatch} tube */
const leaves = ({ bean, record }) => bean !== undefined && bean.id !== record.beanId;

/** A bean into which the user has merged the others is no longer about one tube. @param {TubeMatch} tube */
const hasOwnBean = (tube) => tube.bean !== undefined && (leaves(tube) || !tube.bag.isMerged);

/**
 * A portion, with the dates and the weight that the user gave its bean.
 * @param {any} portion
 * @param {any} bean
 */
function withEditsOf(portion, bean) {
  const edited = pickBy(bean, (value, key) => value !== null && wasEdited(bean, key));
  const { bagWeightG: weightG = portion.weightG, frozenDate, thawedDate } = { ...portion, ...edited };
  const dates = thawedDate && thawedDate < frozenDate ? {} : { frozenDate, thawedDate };
  return withChanges(portion, { weightG, ...dates, isUsedUp: portion.isUsedUp || bean.archived });
}

/**
 * Gives a bag the details that only its tubes have, and each portion what was entered for its tube.
 * @param {any} stored The bag.
 * @param {TubeMatch[]} tubes
 * @param {(tube: TubeMatch) => Step} stepOf Its portion's, which is changed in place.
 */
function joinBag(stored, tubes, stepOf) {
  const [{ bag: match }] = tubes;
  const beans = /** @type {any[]} */ (tubes.filter(leaves).map(({ bean }) => bean));
  const bag = sortBy(beans, 'updatedAt').reduceRight(
    (target, bean) => withGains('beans', { ...bean, ...OF_TUBE, archived: true }, target),
    stored,
  );
  for (const tube of tubes.filter(hasOwnBean)) {
    const [step, bean] = [stepOf(tube), /** @type {any} */ (tube.bean)];
    const portion = withEditsOf(step.after, bean);
    const remarks = leaves(tube) && bean.updatedAt > bean.createdAt ? remarksOnTube(bean, bag) : [];
    const { notes } = joinNotes(remarks.join('\n') || null, portion.notes);
    step.after = withChanges(portion, { notes: notes && cutTo(notes, LIMITS.noteLength) });
  }
  const portions = tubes.map((tube) => /** @type {any} */ (stepOf(tube).after));
  const hasDatesOfTube =
    bag.frozenDate !== match.record.frozenDate && portions.some(({ frozenDate }) => frozenDate === bag.frozenDate);
  return withChanges(bag, {
    ...(hasDatesOfTube && pick(match.record, 'frozenDate', 'thawedDate')),
    archived: bag.archived && portions.every(({ isUsedUp }) => isUsedUp),
  });
}

/**
 * Each tube could have a marked best, and a bag has one: the user's own latest mark, or else the latest shot.
 * @param {LocalLog} local
 * @param {ItemIdOf} follow
 * @returns {Set<string>} The shots that lose their marks.
 */
function findSurplusBests({ bests }, follow) {
  const ofBags = Object.values(groupBy(bests, ({ beanId }) => `:${follow('beans', beanId)}`));
  const kept = ofBags.map((shots) => maxBy(shots, (shot) => `${editTimeOf(shot, BEST) ?? ''} ${shot.pulledAt}`));
  return new Set(bests.filter((shot) => !kept.includes(shot)).map(({ id }) => id));
}

/**
 * @param {TubeMatch[]} all
 * @param {Context} context
 */
export function foldTubes(all, { checked, local, pause }) {
  const arriving = all.filter(({ isNew, isGone }) => isNew && !isGone);
  const ofBean = new Map(arriving.flatMap((tube) => (tube.bean ? [[tube.bean.id, tube]] : [])));
  const portions = byId(arriving.map(({ record }) => /** @type {{ id: string, beanId: string }} */ (record)));
  const inFile = byId(arriving.length > 0 ? checked.records.shots : []);
  /** @type {ItemIdOf} */
  const follow = (entity, id) => (entity === 'beans' && ofBean.get(id)?.record.beanId) || id;

  /** A shot that is on a tube's bean came from that tube. Of one on the bag, the file may know. @param {any} shot */
  function portionIdOf(shot) {
    const [tube, given] = [ofBean.get(shot.beanId), inFile.get(shot.id)];
    if (tube && (leaves(tube) || !(given || tube.bag.isMerged))) return tube.record.id;
    const portion = portions.get(given?.portionId ?? '');
    return portion && portion.beanId === shot.beanId ? portion.id : null;
  }
  /** Without new times. @param {Entity} entity @param {any} record */
  const folded = (entity, record) => ({
    ...withItemsOf(record, follow),
    ...(entity === 'shots' && { portionId: record.portionId ?? portionIdOf(record) }),
  });

  return {
    follow,
    /** The log as the file's shots are compared with it, so that no shot's move is offered as a change. @type {LocalLog} */
    local:
      arriving.length === 0
        ? local
        : {
            ...local,
            records: async (entity, ids) =>
              byId([...(await local.records(entity, ids)).values()].map((record) => folded(entity, record))),
            entriesById: async (entity, ids) =>
              (await local.entriesById(entity, ids)).map((entry) => ({
                ...entry,
                fileValues: withItemsOf(entry.fileValues, follow),
              })),
          },

    /**
     * @param {Step[]} steps Changed in place.
     * @returns A marker for each tube, which leads to its bag from another device's backup too.
     */
    async plan(steps) {
      if (arriving.length === 0) return [];
      const byKey = new Map(
        steps.map((step) => [
          keyOfItem({ entity: step.entity, id: (step.before ?? step.after ?? step.record).id }),
          step,
        ]),
      );
      /** @param {Entity} entity @param {any} record */
      function stepFor(entity, record) {
        const key = keyOfItem({ entity, id: record.id });
        /** @type {Step} */
        const step = byKey.get(key) ?? { entity, record, isLocalOnly: true };
        if (!byKey.has(key)) steps.push(step);
        byKey.set(key, step);
        return step;
      }

      const bags = Object.values(groupBy(arriving, ({ record }) => `:${record.beanId}`));
      await eachWithPauses(bags, pause, (tubes) => {
        const { beanId } = tubes[0].record;
        const before = local.library.beans.get(beanId);
        if (!before && !tubes.some(({ bean }) => bean)) return;
        const step = stepFor('beans', before ?? { id: beanId });
        const bag = joinBag(step.after ?? before, tubes, ({ record }) => stepFor('portions', record));
        Object.assign(step, {
          before,
          after: bag === before ? undefined : withConsequences(bag, withItemsOf(bag, follow)),
        });
      });

      const surplus = findSurplusBests(local, follow);
      const beanIds = [...ofBean.keys(), ...bags.map(([{ record }]) => record.beanId)];
      for (const reference of referencesTo('beans')) {
        await eachWithPauses(/** @type {any[]} */ (await local.referrers(reference, beanIds)), pause, (before) => {
          const step = stepFor(reference.from, before);
          const { portionId, [reference.key]: beanId } = step.after ?? folded(reference.from, before);
          const base = { ...(step.after ?? before), ...pick(before, reference.key, 'portionId') };
          const moved = withConsequences(base, withItemsOf({ id: before.id, [reference.key]: beanId }, follow));
          const after = withChanges(moved, { portionId, ...(surplus.has(before.id) && { [BEST]: false }) });
          Object.assign(step, { before, after: isSameVersion(after, before) ? undefined : after });
        });
      }

      for (const tubes of bags) {
        const weighed = tubes
          .filter(hasOwnBean)
          .flatMap(({ bean, record }) => (bean?.weighedAt ? { bean, step: stepFor('portions', record) } : []));
        if (weighed.length > 0) keepWeighings(stepFor('beans', { id: tubes[0].record.beanId }), weighed, steps);
      }

      for (const { bean } of arriving.filter(leaves))
        Object.assign(stepFor('beans', bean), { before: bean, after: undefined, isGone: true, isRemoved: true });
      return arriving.flatMap(({ beanIdInFile: id, record: { beanId: intoId }, bean }) => {
        const earlier = local.deletions.get(keyOfItem({ entity: 'beans', id }));
        if (id === intoId || (earlier && !bean)) return [];
        return decide(
          { entity: 'beans', id, intoId, ...(bean && { fieldTimes: timesOf(/** @type {any} */ (bean)) }) },
          earlier,
        );
      });
    },
  };
}
