import sumBy from 'lodash/sumBy';

/** In ems of a bold face. The first pattern that a character matches counts. @type {[RegExp, number][]} */
const WIDTHS = [
  [/[\u2E80-\uFFEF]/, 1],
  [/[fijlłrtI .,:()’]/, 0.35],
  [/[mwMW%]/, 0.89],
  [/[A-ZÀ-Þ]/, 0.7],
];

/**
 * About the room that text needs on one line. A phone's layout cannot ask for the width of a word, and would break it.
 * @param {string} text
 * @param {import('react-native').TextStyle} style One of the text size's `type`.
 */
export function textWidth(text, { fontSize = 0, letterSpacing = 0 }) {
  const ems = sumBy([...text], (character) => WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 0.6);
  return ems * fontSize + text.length * letterSpacing;
}
