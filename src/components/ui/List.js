import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { GUTTER, makeStyles } from '@/components/theme/theme';
import { IN_READING_ORDER } from './readingOrder';
import { Heading } from './Text';

/** A screenful at once. By default the list draws and measures two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/**
 * A virtualised list that fills a Screen with `scrolls={false}`.
 * @template T
 * @param {import('@shopify/flash-list').FlashListProps<T> & { topKey?: unknown, shownIndex?: number }} props When `topKey`
 *   changes, the list goes back to its top, and when `shownIndex` does, to that row.
 */
export function List({ topKey, shownIndex = -1, ...props }) {
  const styles = useStyles();
  const list = useRef(/** @type {import('@shopify/flash-list').FlashListRef<T> | null} */ (null));
  useEffect(() => list.current?.scrollToTop({ animated: false }), [topKey]);
  useEffect(() => {
    if (shownIndex >= 0) list.current?.scrollToIndex({ index: shownIndex, viewPosition: 0.5, animated: false });
  }, [shownIndex]);
  return (
    <FlashList
      ref={list}
      drawDistance={120}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a new first row would be added out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...IN_READING_ORDER}
      {...props}
    />
  );
}

/**
 * A row of a List. Rows that follow each other look like one Card.
 * @param {{ isFirst: boolean, children: import('react').ReactNode }} props
 */
export function ListCell({ isFirst, children }) {
  const styles = useStyles();
  return <View style={[styles.cell, isFirst && styles.first]}>{children}</View>;
}

/** @param {{ text: string }} props */
export function ListHeading({ text }) {
  const styles = useStyles();
  return (
    <Heading variant="caption" style={styles.heading}>
      {text}
    </Heading>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  cell: { backgroundColor: colors.paper, borderWidth: 1, borderTopWidth: 0, borderColor: colors.rule },
  heading: { paddingTop: 12, paddingBottom: 6 },
  first: { borderTopWidth: 1 },
}));
