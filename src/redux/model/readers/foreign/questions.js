import { isDay } from '@/redux/model/values/time';

/** @import { Answers, Question } from '@/redux/model/readers/reading' */

/**
 * The user's answer, when it is one that the question can have.
 * @param {Pick<Question, 'kind' | 'options'>} question
 * @param {Answers[string] | undefined} given
 */
function validAnswer({ kind, options }, given) {
  /** @param {string} value */
  const isOption = (value) => options.some((option) => option.value === value);
  if (kind === 'many') return Array.isArray(given) ? given.filter(isOption) : null;
  if (typeof given !== 'string') return null;
  const isValid = kind === 'one' ? isOption(given) : kind === 'day' ? isDay(given) : given.trim() !== '';
  return isValid ? given : null;
}

/**
 * Gathers the questions of one reading.
 * @param {Answers} answers
 */
export function createQuestions(answers) {
  /** @type {Question[]} */
  const list = [];
  return {
    answers,
    list,
    /**
     * Adds a question, and returns the answer in force. It is open exactly when there is none.
     * @template {Question['kind']} K
     * @param {{ id: string, prompt: string, kind: K, options?: Question['options'] }} question
     * @param {(K extends 'many' ? string[] : string) | null} [own] The reader's answer, when the file makes it clear.
     */
    ask({ options = [], ...question }, own = null) {
      const answer = validAnswer({ kind: question.kind, options }, answers[question.id]) ?? own;
      list.push({ ...question, options, answer, open: answer === null });
      return /** @type {typeof own} */ (answer);
    },
  };
}

/** @typedef {ReturnType<typeof createQuestions>} Questions */
