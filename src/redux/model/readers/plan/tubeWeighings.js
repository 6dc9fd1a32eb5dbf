// A tube could be weighed while it was a bean of its own. A portion has no weighing, only the weight that it began with.
import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { withChanges } from '@/redux/model/records/edits';
import { resultOf } from './versions';

/** @import { Step, Values } from './versions' */

/**
 * Gives each portion the weight that leaves it with what was weighed. The bag's own figure is its weight less those of
 * its portions, so the bag gets a weighing that keeps that figure as it was.
 * @param {Step} bagStep Changed in place.
 * @param {{ bean: Values, step: Step }[]} tubes Those that were weighed, each with its portion's step.
 * @param {Step[]} steps All of the plan, with the shots and portions in their bags.
 */
export function keepWeighings(bagStep, tubes, steps) {
  const bag = resultOf(bagStep);
  const [shots, portions] = ['shots', 'portions'].map((entity) =>
    steps.flatMap((step) => (step.entity === entity && resultOf(step)?.beanId === bag.id ? resultOf(step) : [])),
  );
  /** @param {string | null} id A portion's, or null for the bag itself. @param {string} until */
  const takenFrom = (id, until) =>
    sumBy(shots, (shot) => (shot.portionId === id && shot.pulledAt <= until && shot.doseG) || 0) +
    sumBy(portions, (part) => (part.fromPortionId === id && part.createdAt <= until && part.weightG) || 0);

  for (const { bean, step } of tubes) {
    const weightG = round(bean.weighedG + takenFrom(resultOf(step).id, bean.weighedAt), 2);
    step.after = withChanges(resultOf(step), { weightG });
  }
  // The weighing of a bag that was one of the tubes is about that tube.
  if (bag.weighedAt && !tubes.some(({ bean }) => bean.id === bag.id)) return;
  const weighedAt = bag.bagWeightG === null ? null : maxBy(tubes, 'bean.weighedAt')?.bean.weighedAt;
  const weighedG = weighedAt && round(Math.max(0, bag.bagWeightG - takenFrom(null, weighedAt)), 2);
  bagStep.after = withChanges(bag, { weighedG, weighedAt });
}
