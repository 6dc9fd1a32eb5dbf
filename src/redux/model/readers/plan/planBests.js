// A bean has one personal best. The local one stays unless the user takes the file's, and a bean without one takes the file's.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { hasTurnedDown, withChanges, withFieldsOf, withTurnedDown } from '@/redux/model/records/edits';
import { BEST, editTimeOf } from '@/redux/model/records/fieldTimes';
import { makeOffer, resultOf } from './versions';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { ItemIdOf } from '@/redux/model/records/merges' */
/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Step, Values } from './versions' */
/** @typedef {{ beanId: string, keeps: 'local' | 'file' }} BestConflict A shot that does not get the file's mark. */

/**
 * @param {Step[]} steps Their marks are set in place. A step is added for each local best that has none.
 * @param {Shot[]} localBests
 * @param {object} context
 * @param {ItemIdOf} context.follow To the bean that one is merged into.
 * @param {boolean} context.hasTimes The file is a backup, so each step has the later of the two marks already.
 * @param {Answers} context.answers
 * @returns {{ released: Values[], conflicts: BestConflict[] }}
 *   `released` are the local bests that lose their mark or their bean, unmarked. Writing them first frees their beans.
 */
export function planBests(steps, localBests, { follow, hasTimes, answers }) {
  const bests = new Map(localBests.map((shot) => [shot.id, shot]));
  /** @param {Step} step */
  const isLocalBest = ({ record, before = record }) => BEST in before && bests.has(before.id);
  const marked = steps.filter((step) => step.claimsBest || step.after?.[BEST] || isLocalBest(step));
  const byId = new Map(marked.map((step) => [(step.before ?? step.record).id, step]));
  const ours = localBests.map((shot) => {
    const known = byId.get(shot.id);
    if (known) return Object.assign(known, { before: shot });
    const step = /** @type {Step} */ ({ entity: 'shots', record: shot, before: shot, isLocalOnly: true });
    for (const list of [steps, marked]) list.push(step);
    return step;
  });

  /** @param {Step} step */
  const beanOf = (step) => resultOf(step)?.beanId;
  // A mark that was given within another bean than the shot ends up in says nothing of this one.
  const holders = groupBy(
    ours.filter((step) => beanOf(step) === follow('beans', step.before?.beanId)),
    beanOf,
  );
  const claims = groupBy(
    marked.filter((step) => step.claimsBest && beanOf(step) === step.record.beanId),
    beanOf,
  );
  /** @type {BestConflict[]} */
  const conflicts = [];

  /** @param {string} beanId @returns {Step | undefined} */
  function settle(beanId) {
    const claim = maxBy(claims[beanId], (step) => resultOf(step).updatedAt);
    // After "Merge into…" there can be several, of which some may have lost their marks.
    /** @param {Step} step */
    const rankOf = (step) =>
      (resultOf(step)[BEST] ? 3 : 0) + (step === claim ? 2 : Number(step.before?.beanId === beanId));
    const holder = maxBy(holders[beanId], rankOf);
    const others = (claims[beanId] ?? []).filter((step) => step !== claim && step !== holder);
    conflicts.push(...others.map(() => /** @type {const} */ ({ beanId, keeps: holder ? 'local' : 'file' })));
    if (!holder) return claim && (!hasTimes || resultOf(claim)[BEST]) ? claim : undefined;
    // The other device may have removed the mark later than it was given here.
    if (!claim || claim === holder) return resultOf(holder)[BEST] ? holder : undefined;

    const markedAt = editTimeOf(/** @type {any} */ (claim.record), BEST) ?? claim.record.createdAt;
    if (claim.before && hasTurnedDown(/** @type {any} */ (claim.before), BEST, markedAt)) return holder;
    const offer = makeOffer(
      {
        id: `${beanId} best`,
        topic: 'best',
        local: resultOf(holder),
        values: {},
        choices: ['local', 'file'],
        usual: 'local',
      },
      answers,
    );
    claim.offers = [...(claim.offers ?? []), offer];
    if (offer.choice === 'file') {
      holder.after = withChanges(resultOf(holder), { [BEST]: false });
      return claim;
    }
    conflicts.push({ beanId, keeps: 'local' });
    if (hasTimes) claim.after = withTurnedDown(resultOf(claim), BEST, markedAt);
    return holder;
  }
  const winners = new Set(Object.keys({ ...holders, ...claims }).map(settle));

  for (const step of marked) {
    const [shot, isBest] = [resultOf(step), winners.has(step)];
    if (!shot || shot[BEST] === isBest) continue;
    // A shot that only keeps or lacks the mark that it had here is no news to another device.
    if (step.before?.[BEST] === isBest) step.after = withFieldsOf(shot, step.before, [BEST]);
    else step.after = isBest ? withChanges(shot, { [BEST]: true }) : { ...shot, [BEST]: false };
  }
  const released = ours.filter((step) => !winners.has(step) || beanOf(step) !== step.before?.beanId);
  return { released: released.map(({ before }) => ({ ...before, [BEST]: false })), conflicts };
}
