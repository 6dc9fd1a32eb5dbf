import { t } from '@lingui/core/macro';

/** @import { Questions } from './questions' */

export const OUR_SCALE = 5;

/** A workbook holds 80% as 0.8, which is out of 1. */
const SCALES = [1, OUR_SCALE, 10, 20, 100];

/**
 * @param {{ id: string, label: string, highest: number }} ratings
 * @param {number | null} own The top of the scale, when the file makes it clear.
 * @param {Questions} questions
 * @returns {number | null} null until the user has answered.
 */
export function askScale({ label, highest, ...question }, own, questions) {
  const tops = new Set([...SCALES.filter((top) => top > 1 || highest <= 1), own ?? OUR_SCALE]);
  const options = [...tops].map((top) => ({ value: `${top}`, label: t`Out of ${top}` }));
  const prompt = t`What is the scale of “${label}”? Its highest rating is ${highest}.`;
  const answer = questions.ask(
    { ...question, prompt, kind: 'one', options, isMinor: own === OUR_SCALE },
    own === null ? null : `${own}`,
  );
  return answer === null ? null : Number(answer);
}
