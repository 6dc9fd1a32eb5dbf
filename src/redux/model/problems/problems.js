// Every error of the app's own, and every reason for quarantine, is a code with values. Its words are made when it is shown.
import { FIELD_FAULTS } from '@/redux/model/records/faults';
import { FEEDBACK_PROBLEMS } from './feedbackProblems';
import { FILE_PROBLEMS } from './fileProblems';
import { LOG_PROBLEMS } from './logProblems';
import { QUARANTINE_REASONS } from './quarantineReasons';
import { SCALE_PROBLEMS } from './scaleProblems';

/** @import { Values } from '@/redux/changes/journalSql' */
/** @import { Fault } from '@/redux/model/records/faults' */

const PROBLEMS = {
  ...FIELD_FAULTS,
  ...FEEDBACK_PROBLEMS,
  ...FILE_PROBLEMS,
  ...LOG_PROBLEMS,
  ...QUARANTINE_REASONS,
  ...SCALE_PROBLEMS,
};

/**
 * @template {keyof typeof PROBLEMS} Code
 * @typedef {Parameters<(typeof PROBLEMS)[Code]> extends [infer Values] ? Values : {}} ValuesOf
 */

/**
 * A code, the values that its sentence takes, and maybe the problem behind it.
 * @typedef {({ [Code in keyof typeof PROBLEMS]: { code: Code } & ValuesOf<Code> }[keyof typeof PROBLEMS] | Fault)
 *   & { cause?: Problem }} Problem
 */

/**
 * @param {Problem} problem
 * @returns {string}
 */
export function describeProblem(problem) {
  const sentence = PROBLEMS[problem.code](/** @type {any} */ (problem));
  return problem.cause ? `${sentence} ${describeProblem(problem.cause)}` : sentence;
}

/** @param {Problem[]} reasons */
export const describeReasons = (reasons) => reasons.map(describeProblem).join(' ');
