// What people write in a cell to repeat the one above.

export const DITTO_MARK = /^(?:["“”„″〃»«]{1,2}|''|,,|[-–—] ?(?:["“”„″〃]|''|,,|\/\/|\|\|) ?[-–—])$/;
const UP = /^(?:\^{1,3}|[↑⬆⇧]\ufe0f?)$/;
export const DOWN_ARROW = /^[↓⬇⇩]\ufe0f?$/;
const WORD =
  /^(?:same|(?:same |see |as |same as )above|ditt?o|dto|idem|gleich|wie oben|s\. ?o|pareil|igual|uguale|(?:het)?zelfde|j\.? ?w|同上|同じ)\.?$/i;
const LONGEST = 14;

/** @param {string} cell Trimmed. */
export const isDitto = (cell) =>
  cell.length <= LONGEST && !(cell >= '0' && cell < ':') && (DITTO_MARK.test(cell) || UP.test(cell) || WORD.test(cell));
