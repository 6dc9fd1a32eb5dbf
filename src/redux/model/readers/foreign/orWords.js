import { foldText } from '@/redux/model/values/text';

/**
 * Adds Japanese and Chinese words to a pattern. They need no word boundary, since those languages have no spaces.
 * @param {RegExp} pattern
 * @param {string} words With spaces between them. They go through foldText like the text that is searched, which changes "ド".
 */
export const orWords = (pattern, words) =>
  new RegExp([pattern.source, ...foldText(words).split(/\s+/)].join('|'), pattern.flags);
