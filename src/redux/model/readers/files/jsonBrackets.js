// Finds the brackets of JSON that arrives in pieces. It does not validate: JSON.parse does that.

/** Skips to the next bracket in few steps, since Hermes runs a loop over characters slowly. */
const FILLER = /(?:[^"[\]{}]+|"[^"\\]*"){0,200}/y;

/**
 * @param {string} text
 * @param {number} at
 */
function isEscaped(text, at) {
  let backslashes = 0;
  while (text[at - backslashes - 1] === '\\') backslashes += 1;
  return backslashes % 2 === 1;
}

/**
 * The place after the string that starts at `start`.
 * @param {string} text
 * @param {number} start
 */
function endOfString(text, start) {
  for (let quote = text.indexOf('"', start + 1); quote >= 0; quote = text.indexOf('"', quote + 1)) {
    if (!isEscaped(text, quote)) return quote + 1;
  }
  return Infinity;
}

/**
 * Give it piece after piece. It visits each bracket outside strings, with the place after it in that piece.
 * @returns {(piece: string, visit: (bracket: string, end: number) => void) => void}
 */
export function createBracketFinder() {
  /** An opening quote to put before the next piece, when the last one ended inside a string. */
  let openString = '';
  return (piece, visit) => {
    const [text, shift] = [openString + piece, openString.length];
    let at = 0;
    while (at < text.length) {
      FILLER.lastIndex = at;
      FILLER.test(text);
      const mark = text[FILLER.lastIndex];
      at = mark === '"' ? endOfString(text, FILLER.lastIndex) : FILLER.lastIndex + 1;
      if (mark === '{' || mark === '[' || mark === '}' || mark === ']') visit(mark, at - shift);
    }
    openString = at < Infinity ? '' : isEscaped(text, text.length) ? '"\\' : '"';
  };
}
