// Tcl's lists, in which Decent's app stores a shot.

/**
 * The end of the group that starts at a brace, or -1. A backslash escapes the next character.
 * @param {string} text
 * @param {number} start
 */
function endOfGroup(text, start) {
  const marks = /\\[^]|[{}]/g;
  marks.lastIndex = start;
  for (let depth = 0, mark = marks.exec(text); mark; mark = marks.exec(text)) {
    if (mark[0] === '{') depth += 1;
    else if (mark[0] === '}' && (depth -= 1) === 0) return mark.index;
  }
  return -1;
}

/** @param {string} word */
const unescape = (word) => word.replace(/\\([^])/g, (_, next) => (next === 'n' ? '\n' : next === 't' ? '\t' : next));

/**
 * Reads alternating keys and values. A group is given as its text. A word that starts a line is always a key, so that
 * one stray word does not shift all pairs after it.
 * @param {string} text
 * @returns {{ pairs: Record<string, string>, isWhole: boolean }} Unless it is whole, the last group never closes.
 */
export function readPairs(text) {
  const starts = /\n|\{|(?:\\[^]|[^ \t\n\\])+/g;
  /** @type {string[][]} */
  const pairs = [];
  let [isWhole, startsLine] = [true, true];
  for (let match = starts.exec(text); match; match = isWhole ? starts.exec(text) : null) {
    const [token] = match;
    const end = token === '{' ? endOfGroup(text, match.index) : null;
    isWhole = end !== -1;
    if (end !== null) starts.lastIndex = end + 1;
    if (token !== '\n') {
      const word = end === null ? unescape(token) : text.slice(match.index + 1, isWhole ? end : undefined);
      const isValue = pairs.at(-1)?.length === 1 && (!startsLine || end !== null);
      if (isValue) pairs[pairs.length - 1].push(word);
      else pairs.push([word]);
    }
    startsLine = token === '\n';
  }
  return { pairs: Object.fromEntries(pairs.filter(({ length }) => length === 2)), isWhole };
}
