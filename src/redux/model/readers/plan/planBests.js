// A bean has one personal best. The local mark stays, unless the import updates that very shot.

/** @import { Shot } from '@/redux/model/records/records' */

/**
 * @param {Shot[]} shots Those to be written.
 * @param {Shot[]} localBests
 * @returns {{ shots: Shot[], released: Shot[], conflicts: { beanId: string, keeps: 'local' | 'file' }[] }}
 *   `released` are the local bests among `shots`, unmarked. Writing them first frees their beans.
 */
export function planBests(shots, localBests) {
  const staying = new Map(localBests.map((shot) => [shot.id, shot]));
  /** @type {Shot[]} */
  const released = [];
  /** @type {Map<string, Shot>} */
  const winners = new Map();
  const localBestOf = new Map(localBests.map(({ beanId, id }) => [beanId, id]));
  /** @param {Shot} shot */
  const isLocalBest = (shot) => localBestOf.get(shot.beanId) === shot.id;

  for (const shot of shots) {
    if (staying.delete(shot.id)) released.push({ ...shot, isPersonalBest: false });
    if (!shot.isPersonalBest) continue;
    const rival = winners.get(shot.beanId);
    if (!rival || isLocalBest(shot) || (!isLocalBest(rival) && shot.updatedAt > rival.updatedAt)) {
      winners.set(shot.beanId, shot);
    }
  }
  for (const shot of staying.values()) winners.set(shot.beanId, shot);

  /** @type {ReturnType<typeof planBests>['conflicts']} */
  const conflicts = [];
  const planned = shots.map((shot) => {
    const winner = shot.isPersonalBest && winners.get(shot.beanId);
    if (!winner || winner === shot) return shot;
    conflicts.push({ beanId: shot.beanId, keeps: isLocalBest(winner) ? 'local' : 'file' });
    return { ...shot, isPersonalBest: false };
  });
  return { shots: planned, released, conflicts };
}
