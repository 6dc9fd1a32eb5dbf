// The list leaves each row where it was first drawn in the page, which the Tab key and screen readers follow.
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

/** @param {Element} parent */
function sortRows(parent) {
  const indexOf = (/** @type {Element} */ row) => Number(row.getAttribute('data-index'));
  const rows = [...parent.children].sort((a, b) => indexOf(a) - indexOf(b));
  // A row that moves loses the focus, so the others move around it.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const still = focused < 0 ? rows.length >> 1 : focused;
  for (let at = still + 1; at < rows.length; at += 1)
    if (rows[at - 1].nextSibling !== rows[at]) rows[at - 1].after(rows[at]);
  for (let at = still - 1; at >= 0; at -= 1)
    if (rows[at + 1].previousSibling !== rows[at]) rows[at + 1].before(rows[at]);
}

/** @param {import('react-native').ViewProps & { index: number, ref: import('react').RefObject<any> }} props */
function Cell({ index, ref, ...props }) {
  useLayoutEffect(() => sortRows(ref.current.parentElement), [index, ref]);
  return <View ref={ref} {...props} {...{ dataSet: { index } }} />;
}

/** @type {typeof import('./readingOrder').IN_READING_ORDER} */
export const IN_READING_ORDER = { CellRendererComponent: Cell };
