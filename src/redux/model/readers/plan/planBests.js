// A bean has one personal best. The local one stays, and a bean without one takes the file's.

/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Step, Values } from './versions' */
/** @typedef {{ beanId: string, keeps: 'local' | 'file' }} BestConflict A shot that does not get the file's mark. */

/**
 * @param {Step[]} steps Those of shots. Their marks are set in place.
 * @param {Shot[]} localBests
 * @returns {{ released: Values[], conflicts: BestConflict[] }}
 *   `released` are the local bests that move to another bean, unmarked. Writing them first frees their beans.
 */
export function planBests(steps, localBests) {
  /** @type {Values[]} */
  const released = steps
    .filter(({ before, after }) => before?.isPersonalBest && after && after.beanId !== before.beanId)
    .map(({ before }) => ({ ...before, isPersonalBest: false }));
  const staying = new Map(localBests.map(({ beanId, id }) => [beanId, id]));
  for (const { beanId } of released) staying.delete(beanId);

  // A mark that was given within another bean than the shot ends up in says nothing of this one.
  const claims = steps
    .filter(({ claimsBest }) => claimsBest)
    .flatMap(({ record, before, after = before }) => (after && after.beanId === record.beanId ? after : []));
  /** @type {Map<string, Values>} */
  const latest = new Map();
  for (const shot of claims) {
    if (shot.updatedAt > (latest.get(shot.beanId)?.updatedAt ?? '')) latest.set(shot.beanId, shot);
  }
  /** @param {Values} shot */
  const isBest = ({ id, beanId }) => id === (staying.get(beanId) ?? latest.get(beanId)?.id);

  for (const step of steps) {
    const shot = step.after ?? step.before;
    if (shot && shot.isPersonalBest !== isBest(shot)) step.after = { ...shot, isPersonalBest: isBest(shot) };
  }
  return {
    released,
    conflicts: claims
      .filter((shot) => !isBest(shot))
      .map(({ beanId }) => ({ beanId, keeps: staying.has(beanId) ? 'local' : 'file' })),
  };
}
