// A Hebrew name or a direction mark would otherwise reorder the words and figures that stand beside it.

/** Right-to-left scripts, and the characters that set a direction. */
const SETS_DIRECTION =
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc]|[\ud802\ud803\ud83a\ud83b]./;
const [OPEN, CLOSE] = ['\u2068', '\u2069'];
/** A browser takes a paragraph's direction from its first letter, even from one in an isolate. */
const LEFT_TO_RIGHT = '\u200e';

/**
 * Wraps a line in Unicode's isolate marks. The line may hold unpaired marks of its own, so enough are added to balance
 * them.
 * @param {string} line
 */
function enclose(line) {
  let [depth, lowest] = [0, 0];
  for (const mark of line.match(/[\u2066-\u2069]/g) ?? []) {
    depth += mark === CLOSE ? -1 : 1;
    lowest = Math.min(lowest, depth);
  }
  return LEFT_TO_RIGHT + OPEN.repeat(1 - lowest) + line + CLOSE.repeat(1 - lowest + depth);
}

/**
 * Keeps a text's writing direction from affecting the text around it on screen. Most texts stay as they are.
 * `t` and `joinFacts` do this to each of their values, so never store what they make of a user's text.
 * @param {string} text
 */
export const isolate = (text) => (SETS_DIRECTION.test(text) ? text.replace(/.+/g, enclose) : text);
