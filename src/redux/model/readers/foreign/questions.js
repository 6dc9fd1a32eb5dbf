import { isDay } from '@/redux/model/values/time';

/** @import { Answers, Question } from '@/redux/model/readers/reading' */

/**
 * Shortens a file's text to fit into a question.
 * @param {string} text
 * @param {number} most
 */
export const shortened = (text, most) =>
  (text.length > most ? `${[...text.slice(0, most * 2)].slice(0, most - 1).join('')}…` : text).replace(/\s+/g, ' ');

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
 * @typedef {object} Questions
 * @property {Question[]} list
 * @property {(id: string) => Answers[string] | undefined} answerTo
 * @property {<K extends Question['kind']>(
 *   question: Pick<Question, 'id' | 'prompt' | 'isMinor'> & { kind: K, options?: Question['options'] },
 *   own?: AnswerOf<K> | null,
 * ) => AnswerOf<K> | null} ask Adds a question, and returns the user's answer or else `own`, the default for a file that
 *   makes the matter clear. Without either, the question is open and nothing is imported yet.
 * @property {(id: string, prompt: string, labels: Record<string, string>, own?: string | null) => string | null} choose
 *   Asks for one of a few answers, whose labels are given by their values.
 * @property {(index: number, place?: string) => Questions} about Asks into the same list, about one of several tables.
 */

/** @template K @typedef {K extends 'many' ? string[] : string} AnswerOf */

/**
 * Gathers the questions of one reading.
 * @param {Answers} answers
 */
export function createQuestions(answers) {
  /** @type {Question[]} */
  const list = [];
  /** @type {Questions['about']} */
  function about(index, place) {
    const suffix = index > 0 ? `:${index}` : '';
    return {
      list,
      about,
      answerTo: (id) => answers[id + suffix],
      ask({ options = [], ...question }, own = null) {
        const id = question.id + suffix;
        const answer = validAnswer({ kind: question.kind, options }, answers[id]) ?? own;
        list.push({ ...question, id, place, options, answer, open: answer === null });
        return /** @type {typeof own} */ (answer);
      },
      choose(id, prompt, labels, own) {
        const options = Object.entries(labels).map(([value, label]) => ({ value, label }));
        return this.ask({ id, prompt, kind: 'one', options }, own);
      },
    };
  }
  return about(0);
}
