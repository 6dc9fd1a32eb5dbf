import { foldText } from '@/redux/model/values/text';

/**
 * A pattern for folded text that also finds Japanese and Chinese words, which no spaces mark off.
 * @param {RegExp} pattern
 * @param {string} words With spaces between them. They are folded here, since folding splits "ド" in two.
 */
export const orWords = (pattern, words) =>
  new RegExp([pattern.source, ...foldText(words).split(/\s+/)].join('|'), pattern.flags);
